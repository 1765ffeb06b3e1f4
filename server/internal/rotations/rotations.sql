-- name: GetRotation :one
select * from rotations where id = $1;

-- name: ListRotationsOfCircle :many
select * from rotations where circle_id = $1;

-- name: ListRotationsOfSources :many
select * from rotations where series_id = any(@source_ids::uuid[]) or feed_id = any(@source_ids::uuid[]) order by id;

-- name: InsertRotation :exec
-- The columns are in table order, so that a Rotation converts to the parameters.
insert into rotations (id, circle_id, created_by_user_id, series_id, feed_id, drivers, counted_from)
values ($1, $2, $3, $4, $5, $6, $7);

-- name: UpdateRotation :exec
update rotations set drivers = $2, counted_from = $3 where id = $1;

-- name: TransferRotations :exec
update rotations set created_by_user_id = @new_user_id where circle_id = @circle_id and created_by_user_id = @old_user_id;

-- name: DeleteRotation :exec
delete from rotations where id = $1;

-- name: ListEventsOfRotationSource :many
select * from events
where (series_id = sqlc.narg(series_id)::uuid or feed_id = sqlc.narg(feed_id)::uuid) and end_at > @ends_after and not cancelled
order by start_at, id;

-- name: ListEventsDrivenBy :many
-- Covers every circle of the drivers.
-- Travel and buffer last under two days, so the bound on depart_at skips only drives that end before ends_after.
select * from events
where end_at > @ends_after and start_at < @starts_before and not cancelled
    and id in (
        select event_id from drive_slots
        where depart_at > sqlc.arg(ends_after)::timestamptz - interval '2 days'
            and (driver_user_id = any(@driver_ids::uuid[]) or stand_in_driver_id = any(@driver_ids::uuid[]))
    );
