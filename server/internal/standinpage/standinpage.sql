-- name: ListMembersWithPhone :many
select user_id, display_name, phone from members join users on users.id = user_id
where circle_id = $1 and phone is not null;
