-- name: RequestScans :exec
insert into notification_scans (user_id, kind, due_at)
values (@user_id, 'needs_driver', @alert_due_at), (@user_id, 'weekly_overview', @overview_due_at)
on conflict (user_id, kind) do update set due_at = excluded.due_at where excluded.due_at < notification_scans.due_at;

-- name: LeaseDueScans :many
update notification_scans set due_at = @leased_until
where notification_scans.kind = @kind and notification_scans.user_id = any(array(
    select due.user_id from notification_scans due
    where due.kind = @kind and due.due_at <= sqlc.arg(now)::timestamptz
    order by due.due_at
    limit sqlc.arg(max_count)::integer
    for update skip locked
))
returning user_id;

-- name: SetScanDueTime :exec
update notification_scans set due_at = $3 where user_id = $1 and kind = $2;

-- name: ListUpcomingEventsOfUser :many
select * from events
where circle_id = any(array(select members.circle_id from members where user_id = @user_id))
    and end_at > @ends_after and start_at < @starts_before and not cancelled
order by start_at, id;

-- name: ListAlertedRideKeys :many
select unnest(ride_keys)::text from notifications where user_id = @user_id and kind = 'needs_driver' and send_at >= @since;

-- name: DeleteUnsentAlerts :exec
delete from notifications where user_id = $1 and kind = 'needs_driver' and sent_at is null;

-- name: ListOpenDuties :many
select sqlc.embed(signup_slots), sqlc.embed(signup_sheets)
from signup_slots join signup_sheets on signup_sheets.id = signup_slots.sheet_id
where signup_slots.circle_id = any(array(select members.circle_id from members where members.user_id = @user_id::uuid))
    and signup_slots.date >= @first_date and signup_slots.date <= @last_date
    and signup_sheets.state = 'published' and not signup_slots.cancelled
    and signup_slots.needed > (select count(*) from claims where slot_id = signup_slots.id)
    and not exists (select from claims where slot_id = signup_slots.id and claimant_user_id = @user_id::uuid)
order by signup_slots.date, signup_slots.position;

-- name: GetOldestDueScanTime :one
-- Returns now if no scan is due.
select least(min(due_at), sqlc.arg(now)::timestamptz)::timestamptz from notification_scans where kind = @kind;
