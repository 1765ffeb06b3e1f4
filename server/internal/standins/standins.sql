-- name: GetStandInDriver :one
select * from stand_in_drivers where id = $1;

-- name: InsertStandInDriver :exec
insert into stand_in_drivers (id, circle_id, name, phone, link_token) values ($1, $2, $3, $4, $5);

-- name: UpdateStandInDriver :exec
update stand_in_drivers set name = $2, phone = $3 where id = $1;

-- name: DeleteStandInDriver :exec
delete from stand_in_drivers where id = $1;

-- name: GetStandInDriverByToken :one
select * from stand_in_drivers where link_token = $1;

-- name: ListStandInDriversOfCircle :many
select * from stand_in_drivers where circle_id = $1;

-- name: SetStandInLinkToken :exec
update stand_in_drivers set link_token = $2 where id = $1;
