-- name: DeleteExpiredSignInCodes :exec
delete from sign_in_codes where expires_at < @now;

-- name: DeleteExpiredAuthTokens :exec
delete from auth_tokens where expires_at < @now;

-- name: DeleteExpiredRateLimits :exec
delete from rate_limits where window_ends_at < @now;

-- name: DeleteOldIdempotencyKeys :exec
delete from idempotency_keys where created_at < @created_before;
