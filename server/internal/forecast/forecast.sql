-- name: GetFreshForecast :one
select * from forecasts
where lat_tenths = @lat_tenths and lng_tenths = @lng_tenths and date = @date and fetched_at >= @min_fetched_at;

-- name: RecordForecastRequest :one
-- A new location is due at once.
insert into forecast_locations (lat_tenths, lng_tenths, requested_at, next_fetch_at)
values (@lat_tenths, @lng_tenths, @now, @now)
on conflict (lat_tenths, lng_tenths) do update set requested_at = @now
returning next_fetch_at;

-- name: ListDueForecastLocations :many
select lat_tenths, lng_tenths from forecast_locations where next_fetch_at <= @now order by next_fetch_at limit @max_count;

-- name: ScheduleForecastFetch :exec
update forecast_locations set next_fetch_at = $3 where lat_tenths = $1 and lng_tenths = $2;

-- name: UpsertForecast :exec
insert into forecasts (lat_tenths, lng_tenths, date, high_c, low_c, precip_prob, summary, fetched_at)
values ($1, $2, $3, $4, $5, $6, $7, $8)
on conflict (lat_tenths, lng_tenths, date) do update set
    high_c = $4, low_c = $5, precip_prob = $6, summary = $7, fetched_at = $8;

-- name: DeleteUnusedForecastLocations :exec
delete from forecast_locations where requested_at < @requested_before;

-- name: DeleteStaleForecasts :exec
delete from forecasts where fetched_at < @fetched_before;
