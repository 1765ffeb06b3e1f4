-- name: DeleteExpiredSignInCodes :exec
delete from sign_in_codes where expires_at < @now;

-- name: DeleteExpiredAuthTokens :exec
delete from auth_tokens where expires_at < @now;

-- name: DeleteExpiredRateLimits :exec
delete from rate_limits where window_ends_at < @now;

-- name: DeleteOldIdempotencyKeys :execrows
delete from idempotency_keys where (user_id, key) in (
    select old_keys.user_id, old_keys.key from idempotency_keys old_keys
    where old_keys.created_at < @created_before
    order by old_keys.created_at
    limit 10000
);
