-- name: GetCircle :one
select * from circles where id = $1;

-- name: GetCircleByInviteCode :one
select * from circles where invite_code = any(@invite_codes::text[]) limit 1;

-- name: InsertCircle :exec
insert into circles (id, name, invite_code, owner_id, time_zone) values ($1, $2, $3, $4, $5);

-- name: RenameCircle :exec
update circles set name = $2 where id = $1;

-- name: SetInviteCode :exec
update circles set invite_code = $2 where id = $1;

-- name: SetCircleOwner :exec
with promotion as (update members set role = 'organizer' where circle_id = @circle_id and user_id = @user_id)
update circles set owner_id = @user_id where circles.id = @circle_id;

-- name: GetMember :one
select * from members where circle_id = $1 and user_id = $2;

-- name: ListUserIDsOfCircle :many
-- The organizer comes first, then the longest-standing member.
select user_id from members where circle_id = $1 order by role, joined_at, id;

-- name: ListCircleIDsOfUser :many
select circle_id from members where user_id = $1 order by circle_id;

-- name: InsertMember :one
insert into members (id, circle_id, user_id, role, joined_at) values ($1, $2, $3, $4, $5) returning *;

-- name: DeleteMember :one
delete from members where circle_id = $1 and user_id = $2 returning *;
