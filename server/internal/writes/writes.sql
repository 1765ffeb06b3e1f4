-- name: InsertScope :exec
insert into scopes (id) values ($1);

-- name: IncrementScopeRevision :execrows
update scopes set revision = revision + 1, locked_by_xid = txid_current() where id = $1;

-- name: DeleteScope :exec
-- Cascades to the circle or user and to all of its rows.
delete from scopes where id = $1;

-- name: InsertIdempotencyKey :execrows
-- Waits for a transaction that is inserting the same key.
insert into idempotency_keys (user_id, key, request_hash, created_at) values ($1, $2, $3, $4)
on conflict do nothing;

-- name: GetIdempotencyKey :one
select * from idempotency_keys where user_id = $1 and key = $2;

-- name: SetIdempotencyOutcome :exec
update idempotency_keys set outcome = $3 where user_id = $1 and key = $2;
