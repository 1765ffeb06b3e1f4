-- A scope is a circle or a user. A write locks its scopes by incrementing revision.
create table scopes (
    id uuid primary key,
    revision bigint not null default 1,
    locked_by_xid bigint not null default txid_current(),
    pruned_revision bigint not null default 0 -- Tombstones up to this revision have been deleted.
);

-- The latest change of each entity. Only record_sync_change adds to it.
create table sync_changes (
    scope_id uuid not null references scopes on delete cascade,
    entity_type text collate "C" not null,
    entity_id uuid not null,
    revision bigint not null,
    is_deleted boolean not null,
    primary key (scope_id, entity_type, entity_id)
);

create index sync_changes_page_index on sync_changes (scope_id, revision, entity_type, entity_id);

-- Trigger arguments: the entity type, and the name of the column that holds the scope id.
create function record_sync_change() returns trigger language plpgsql as $$
declare
    changed_row record;
    changed_scope_id uuid;
    changed_scope scopes;
begin
    if tg_op = 'DELETE' then
        changed_row := old;
    else
        changed_row := new;
    end if;

    case tg_argv[1]
        when 'id' then changed_scope_id := changed_row.id;
        when 'circle_id' then changed_scope_id := changed_row.circle_id;
        when 'user_id' then changed_scope_id := changed_row.user_id;
        when 'owner_user_id' then changed_scope_id := changed_row.owner_user_id;
    end case;

    select * into changed_scope from scopes where id = changed_scope_id;
    if not found then
        return null; -- The scope is being deleted, and its change log with it.
    end if;
    if changed_scope.locked_by_xid <> txid_current() then
        raise exception 'write to % without the scope lock: scope_id=%', tg_table_name, changed_scope_id;
    end if;

    insert into sync_changes (scope_id, entity_type, entity_id, revision, is_deleted)
    values (changed_scope_id, tg_argv[0], changed_row.id, changed_scope.revision, tg_op = 'DELETE')
    on conflict (scope_id, entity_type, entity_id)
    do update set revision = excluded.revision, is_deleted = excluded.is_deleted;
    return null;
end
$$;

-- No foreign key: the row is inserted before any scope is locked, and outlives its user.
create table idempotency_keys (
    user_id uuid not null,
    key text not null,
    request_hash bytea not null,
    outcome jsonb,
    created_at timestamptz not null,
    primary key (user_id, key)
);

create index idempotency_keys_created_at_index on idempotency_keys (created_at);

-- Fixed-window counters, shared by all server processes.
create table rate_limits (
    key text primary key,
    attempt_count integer not null,
    window_ends_at timestamptz not null
);
