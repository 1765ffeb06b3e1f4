-- name: UpsertDevice :exec
-- A phone that changed accounts without signing out must not get the previous account's messages.
with previous_registration as (
    delete from devices where devices.push_token = @push_token and devices.auth_token_id <> @auth_token_id
)
insert into devices (auth_token_id, platform, push_token) values (@auth_token_id, @platform, @push_token)
on conflict (auth_token_id) do update set platform = excluded.platform, push_token = excluded.push_token;

-- name: DeleteDevice :exec
delete from devices where auth_token_id = $1;

-- name: ListDevicesOfUser :many
select devices.* from devices join auth_tokens on auth_tokens.id = devices.auth_token_id where auth_tokens.user_id = $1;
