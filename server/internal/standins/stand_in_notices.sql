-- name: GetStandInNotice :one
select * from stand_in_notices where id = $1;

-- name: ListStandInNoticesOfCircle :many
select stand_in_notices.* from stand_in_notices join stand_in_drivers on stand_in_drivers.id = stand_in_driver_id
where stand_in_drivers.circle_id = $1;

-- name: InsertStandInNotice :exec
insert into stand_in_notices (
    id, circle_id, stand_in_driver_id, user_id, text, content, created_at, shared_with_user_ids, due_at, expires_at
)
values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: DeleteStandInNotice :exec
delete from stand_in_notices where id = $1;
