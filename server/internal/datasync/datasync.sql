-- name: ListReadableScopes :many
-- Returns no row for a revoked token. The epoch changes when PostgreSQL restarts or is restored.
select
    scopes.id,
    scopes.revision,
    scopes.pruned_revision,
    (extract(epoch from pg_postmaster_start_time()) || '-' || 'sync_changes'::regclass::oid)::text as epoch
from (select @user_id::uuid as id union all select members.circle_id from members where members.user_id = @user_id::uuid) as readable
join scopes on scopes.id = readable.id
where exists (select from auth_tokens where auth_tokens.id = @token_id)
order by scopes.id;

-- name: ListSyncChanges :many
select revision, entity_type, entity_id, is_deleted
from sync_changes
where scope_id = @scope_id
    and (revision, entity_type, entity_id) > (@revision::bigint, @entity_type::text, @entity_id::uuid)
order by revision, entity_type, entity_id
limit @row_limit::integer;

-- name: PruneTombstones :exec
-- Keeps at most max_count, the latest. The caller holds the scope's lock.
with pruned as (
    delete from sync_changes
    where sync_changes.scope_id = @scope_id and sync_changes.is_deleted and sync_changes.revision <= (
        select tombstones.revision from sync_changes tombstones
        where tombstones.scope_id = @scope_id and tombstones.is_deleted
        order by tombstones.revision desc
        limit 1 offset sqlc.arg(max_count)::integer
    )
    returning sync_changes.revision
)
update scopes set pruned_revision = (select max(pruned.revision) from pruned)
where scopes.id = @scope_id and exists (select from pruned);
