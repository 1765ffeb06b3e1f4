-- name: ListCurrentReminders :many
select * from notifications
where user_id = @user_id and kind in ('drive_reminder', 'duty_reminder') and (expires_at > @now or sent_at is null);

-- name: SetReminderText :exec
update notifications set title = $2, body = $3, version = version + 1 where id = $1;

-- name: RescheduleReminder :exec
with updated as (
    update notifications
    set title = @title, body = @body, send_at = @send_at, expires_at = @expires_at,
        sent_at = null, read_at = null, version = version + 1
    where id = @id
    returning id, user_id, ref_id, send_at
)
insert into notification_deliveries (notification_id, user_id, ref_id, priority, next_attempt_at)
select updated.id, updated.user_id, updated.ref_id, sqlc.arg(priority)::integer, updated.send_at from updated
on conflict (notification_id) do update set next_attempt_at = excluded.next_attempt_at;

-- name: ExpireReminder :exec
update notifications set expires_at = @now, version = version + 1 where id = @id;

-- name: ListClaimedDuties :many
-- A finished sheet no longer follows its games or its members, so both are checked here.
select sqlc.embed(signup_slots), sqlc.embed(signup_sheets)
from claims
join members on members.circle_id = claims.circle_id and members.user_id = claims.claimant_user_id
join signup_slots on signup_slots.id = claims.slot_id
join signup_sheets on signup_sheets.id = signup_slots.sheet_id
where claims.claimant_user_id = @user_id::uuid and signup_slots.date >= @first_date and not signup_slots.cancelled
    and (
        signup_sheets.state <> 'finished' or signup_slots.event_id is null
        or exists (select from events where events.id = signup_slots.event_id and not events.cancelled)
    )
order by signup_slots.date, signup_slots.position;

-- name: ListEventsOfDuties :many
select * from events where id = any(@event_ids::uuid[]) and not cancelled;

-- name: DeleteReminderAcknowledgments :exec
delete from reminder_acknowledgments where auth_token_id = $1;

-- name: InsertReminderAcknowledgments :exec
insert into reminder_acknowledgments (auth_token_id, acknowledged_at, notification_id, version)
select @auth_token_id::uuid, sqlc.arg(now)::timestamptz, unnest(@notification_ids::uuid[]), unnest(@versions::integer[])
on conflict do nothing;
