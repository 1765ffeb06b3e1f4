-- name: GetKid :one
select * from kids where id = $1;

-- name: ListKidsOfCircle :many
select * from kids where circle_id = $1 order by name, id;

-- name: InsertKid :exec
insert into kids (id, circle_id, profile_id, name, color, guardian_user_ids, driver_notes) values ($1, $2, $3, $4, $5, $6, $7);

-- name: UpdateKid :exec
update kids set name = $2, color = $3, guardian_user_ids = $4, driver_notes = $5 where id = $1;

-- name: DeleteKid :exec
delete from kids where id = $1;

-- name: ListEventsOfKid :many
select * from events
where events.id = any(array(
    select own_events.id from events own_events where own_events.kid_ids @> array[@kid_id::uuid]
    union
    select event_id from drive_slots where rider_kid_ids @> array[@kid_id::uuid]
));

-- name: DeleteFeedsOfOnlyKid :exec
delete from schedule_feeds where circle_id = @circle_id and kid_ids = array[@kid_id::uuid];

-- name: RemoveKidFromFeeds :exec
update schedule_feeds set kid_ids = array_remove(kid_ids, @kid_id::uuid)
where circle_id = @circle_id and @kid_id::uuid = any(kid_ids);

-- name: ListCopiesOfKid :many
-- The result includes the kid's own row.
select copies.* from kids copies join kids on kids.profile_id = copies.profile_id where kids.id = $1 order by copies.circle_id;

-- name: AddGuardianToCopies :exec
update kids set guardian_user_ids = array_append(guardian_user_ids, @user_id::uuid)
where profile_id = @profile_id and @user_id::uuid <> all(guardian_user_ids)
    and exists (select from members where members.circle_id = kids.circle_id and members.user_id = @user_id::uuid);

-- name: AddGuardianToCopiesInCircle :exec
update kids set guardian_user_ids = array_append(kids.guardian_user_ids, @user_id::uuid)
where kids.circle_id = @circle_id and @user_id::uuid <> all(kids.guardian_user_ids)
    and exists (select from kids copies where copies.profile_id = kids.profile_id and @user_id::uuid = any(copies.guardian_user_ids));
