-- name: InsertNotification :batchexec
-- Also queues the delivery. A repeated id changes nothing.
with inserted as (
    insert into notifications (id, user_id, kind, ref_id, title, body, target_type, target_id, send_at, expires_at, ride_keys)
    values (@id, @user_id, @kind, @ref_id, @title, @body, @target_type, @target_id, @send_at, @expires_at, @ride_keys)
    on conflict do nothing
    returning id, user_id, ref_id, send_at
)
insert into notification_deliveries (notification_id, user_id, ref_id, priority, next_attempt_at)
select inserted.id, inserted.user_id, inserted.ref_id, sqlc.arg(priority)::integer, inserted.send_at from inserted;

-- name: InsertUnpublishedNotices :exec
insert into unpublished_notices (user_id, message) select unnest(@user_ids::uuid[]), unnest(@messages::jsonb[]);

-- name: DequeueUnpublishedNotices :many
with deleted as (delete from unpublished_notices where user_id = $1 returning sequence_number, message)
select deleted.message from deleted order by deleted.sequence_number;

-- name: DeleteNotification :exec
delete from notifications where id = $1;

-- name: DeleteOldNotifications :exec
delete from notifications where user_id = @user_id and send_at < @sent_before;

-- name: MarkNotificationsRead :exec
update notifications set read_at = sqlc.arg(now)::timestamptz
where user_id = @user_id and id = any(@ids::uuid[]) and read_at is null;

-- name: ListStandInDriverNames :many
select id, name from stand_in_drivers where id = any(@ids::uuid[]);

-- name: ListEventClaimants :many
-- Omits former members, whose claims stay on past slots and finished sheets.
select distinct signup_slots.event_id::uuid as event_id, members.user_id
from signup_slots
join claims on claims.slot_id = signup_slots.id
join members on members.circle_id = claims.circle_id and members.user_id = claims.claimant_user_id
where signup_slots.event_id = any(@event_ids::uuid[]);
