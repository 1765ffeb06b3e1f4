-- name: GetUser :one
select * from users where id = $1;

-- name: ListUsers :many
select * from users where id = any(@ids::uuid[]);

-- name: UpdateUser :exec
update users set
    display_name = $2, phone = $3, time_zone = $4, home_address = $5, home_lat = $6, home_lng = $7,
    lead_buffer_min = $8, notify_prefs = $9, uses_24_hour_clock = $10
where id = $1;

-- name: TouchMembersOfUser :exec
-- A synced member row shows the user's name and phone, so it must enter the change log with them.
update members set role = role where user_id = $1;

-- name: DeleteSignInCodeOfUser :exec
delete from sign_in_codes using users where users.id = $1 and sign_in_codes.email = users.email;

-- name: DeleteIdempotencyKeysOfUser :exec
-- A stored rejection quotes the user's input. The key of the running write has no outcome yet, and stays.
delete from idempotency_keys where user_id = $1 and outcome is not null;
