-- name: IncrementRateLimit :one
insert into rate_limits as limits (key, attempt_count, window_ends_at) values (@key, 1, @window_ends_at)
on conflict (key) do update set
    attempt_count = case when limits.window_ends_at > @now then limits.attempt_count + 1 else 1 end,
    window_ends_at = case when limits.window_ends_at > @now then limits.window_ends_at else excluded.window_ends_at end
returning attempt_count;

-- name: DecrementRateLimit :exec
update rate_limits set attempt_count = attempt_count - 1 where key = $1 and attempt_count > 0;
