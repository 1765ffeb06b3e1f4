drop table rate_limits, idempotency_keys, sync_changes, scopes;
drop function record_sync_change;
