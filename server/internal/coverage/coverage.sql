-- name: GetCoverageRequest :one
select * from coverage_requests where id = $1;

-- name: InsertCoverageRequest :one
insert into coverage_requests (id, circle_id, drive_slot_id, from_user_id, note, target_user_ids, created_at)
values ($1, $2, $3, $4, $5, $6, $7)
returning *;

-- name: SetCoverageRequestRecipients :exec
update coverage_requests set target_user_ids = $2, declined_user_ids = $3 where id = $1;

-- name: ListPendingCoverageRequestsOfCircle :many
select * from coverage_requests where circle_id = $1 and state = 'pending';
