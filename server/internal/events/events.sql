-- name: FindVenueCoordinates :one
select lat, lng from events
where circle_id = @circle_id and lower(location_text) = lower(@location_text) and lat is not null
limit 1;

-- name: GetSeries :one
select * from series where id = $1;

-- name: UpsertSeries :exec
-- The columns are in table order, so that a Series converts to the parameters.
insert into series (id, circle_id, rule, start_date, start_time, duration_min, time_zone, deleted_dates)
values ($1, $2, $3, $4, $5, $6, $7, $8)
on conflict (id) do update set
    rule = $3, start_date = $4, start_time = $5, duration_min = $6, time_zone = $7, deleted_dates = $8;

-- name: DeleteSeriesIfEmpty :exec
delete from series where series.id = $1 and not exists (select from events where series_id = series.id);

-- name: ListEventsOfSeries :many
select * from events where series_id = @series_id::uuid order by occurrence_date;
