-- name: GetEvent :one
select * from events where id = $1;

-- name: GetEventOfDriveSlot :one
select events.* from events join drive_slots on drive_slots.event_id = events.id where drive_slots.id = $1;

-- name: ListFutureEventsOfPerson :many
-- The events with a drive that a member or stand-in drives, or that a member gave to a stand-in.
-- Travel and buffer last under two days, so the bound on depart_at skips only finished drives.
select * from events
where end_at > @now
    and events.circle_id = any(@circle_ids::uuid[])
    and id in (
        select event_id from drive_slots
        where depart_at > sqlc.arg(now)::timestamptz - interval '2 days' and (
            driver_user_id = @person_id::uuid
            or stand_in_driver_id = @person_id::uuid
            or (assigned_by_user_id = @person_id::uuid and stand_in_driver_id is not null)
        )
    )
order by start_at;

-- name: CountEventsOfCircle :one
select count(*) from events where circle_id = $1;

-- name: ListDriveSlotsOfEvents :many
select * from drive_slots where event_id = any(@event_ids::uuid[]) order by direction, position;

-- name: UpsertEvent :batchexec
-- The columns are in table order, so that an Event converts to the parameters.
insert into events (
    id, circle_id, created_by_user_id, title, type, sport, setting, kid_ids, start_at, end_at, time_zone,
    utc_offset_minutes, all_day, is_time_tbd, is_end_estimated, location_text, lat, lng, arrival_offset_minutes,
    travel_duration_minutes, no_ride_directions, not_riding_kid_ids, cancelled, series_id, occurrence_date,
    feed_id, external_uid, feed_state, team_id, edited_fields
) values (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
    $16, $17, $18, $19, $20, $21, $22, $23, $24, $25, $26, $27, $28, $29, $30
)
on conflict (id) do update set
    title = $4, type = $5, sport = $6, setting = $7, kid_ids = $8, start_at = $9, end_at = $10, time_zone = $11,
    utc_offset_minutes = $12, all_day = $13, is_time_tbd = $14, is_end_estimated = $15, location_text = $16,
    lat = $17, lng = $18, arrival_offset_minutes = $19, travel_duration_minutes = $20, no_ride_directions = $21,
    not_riding_kid_ids = $22, cancelled = $23, series_id = $24, occurrence_date = $25, feed_id = $26,
    external_uid = $27, feed_state = $28, team_id = $29, edited_fields = $30;

-- name: UpsertDriveSlot :batchexec
-- The columns are in table order, so that a DriveSlot converts to the parameters.
insert into drive_slots (
    id, circle_id, event_id, direction, position, seats, rider_kid_ids, state, driver_user_id, stand_in_driver_id,
    assigned_by_user_id, is_confirmed, rotation_id, depart_at, travel_minutes, is_travel_fallback, declined_driver_ids
) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
on conflict (id) do update set
    seats = $6, rider_kid_ids = $7, state = $8, driver_user_id = $9, stand_in_driver_id = $10,
    assigned_by_user_id = $11, is_confirmed = $12, rotation_id = $13, depart_at = $14, travel_minutes = $15,
    is_travel_fallback = $16, declined_driver_ids = $17;

-- name: IsEventOrDriveSlotID :one
select (exists (select from events where events.id = @id) or exists (select from drive_slots where drive_slots.id = @id))::boolean;

-- name: DeleteEvents :exec
delete from events where id = any(@ids::uuid[]);

-- name: DeleteDriveSlots :exec
delete from drive_slots where id = any(@ids::uuid[]);

-- name: ListPendingCoverageRequestsOfSlots :many
select * from coverage_requests where drive_slot_id = any(@drive_slot_ids::uuid[]) and state = 'pending';

-- name: EndCoverageRequest :one
update coverage_requests set state = $2, accepted_by = $3 where id = $1 returning *;
