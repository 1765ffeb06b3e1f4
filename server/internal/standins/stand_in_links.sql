-- name: GetStandInDriverByToken :one
select * from stand_in_drivers where link_token = $1;

-- name: ListStandInsOfCircle :many
select * from stand_in_drivers where circle_id = $1;

-- name: SetStandInLinkToken :exec
update stand_in_drivers set link_token = $2 where id = $1;
