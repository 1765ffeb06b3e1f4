-- name: ReplaceSignInCode :exec
insert into sign_in_codes (email, code_hmac, expires_at) values ($1, $2, $3)
on conflict (email) do update set code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInCodeAttempt :execrows
update sign_in_codes set attempt_count = attempt_count + 1
where email = @email and expires_at > @now and attempt_count < @max_attempt_count;

-- name: ConsumeSignInCode :execrows
delete from sign_in_codes where email = $1 and code_hmac = $2;

-- name: GetUserByEmail :one
select * from users where email = $1;

-- name: InsertUser :one
insert into users (id, email, time_zone, created_at) values ($1, $2, $3, $4) returning *;

-- name: InsertAuthToken :exec
insert into auth_tokens (id, user_id, expires_at) values ($1, $2, $3);

-- name: HasAuthToken :one
select exists (select from auth_tokens where id = $1);

-- name: DeleteAuthToken :exec
delete from auth_tokens where id = $1;
