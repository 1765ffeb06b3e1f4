-- name: LeaseDueDeliveries :many
-- A user's messages about one row are leased in order, so that an older value never arrives last.
with due as (
    select candidate.notification_id from notification_deliveries candidate
    where candidate.priority = any(@priorities::integer[]) and candidate.next_attempt_at <= sqlc.arg(now)::timestamptz
        and not exists (
            select from notification_deliveries earlier
            where earlier.user_id = candidate.user_id and earlier.ref_id = candidate.ref_id
                and earlier.priority = candidate.priority and earlier.sequence_number < candidate.sequence_number
        )
    order by candidate.priority, candidate.next_attempt_at
    limit sqlc.arg(max_count)::integer
    for update skip locked
), leased as (
    update notification_deliveries set next_attempt_at = @leased_until::timestamptz
    where notification_deliveries.notification_id = any(array(select due.notification_id from due))
    returning notification_deliveries.notification_id
)
select sqlc.embed(notifications), users.email, users.notify_prefs
from notifications join users on users.id = notifications.user_id
where notifications.id = any(array(select leased.notification_id from leased));

-- name: PostponeDelivery :exec
-- A reminder that was rescheduled during the attempt no longer matches leased_until.
update notification_deliveries set next_attempt_at = @retry_at
where notification_id = @notification_id and next_attempt_at = @leased_until;

-- name: DeleteDelivery :exec
delete from notification_deliveries where notification_id = @notification_id and next_attempt_at = @leased_until;

-- name: MarkNotificationSent :exec
-- A reminder that was rescheduled during the attempt no longer matches expires_at.
update notifications set sent_at = sqlc.arg(now)::timestamptz where id = @id and expires_at = @expires_at;

-- name: IsReminderAcknowledged :one
select exists (
    select from auth_tokens join reminder_acknowledgments on auth_token_id = auth_tokens.id
    where auth_tokens.user_id = @user_id and notification_id = @notification_id and version = @version
        and acknowledged_at > @acknowledged_after
);

-- name: IsCoverageRequestPending :one
select exists (select from coverage_requests where id = $1 and state = 'pending');

-- name: GetOldestUnsentTime :one
-- Returns now if no message is overdue. The bound on next_attempt_at skips the reminders of later days.
select least(min((select send_at from notifications where id = notification_id)), sqlc.arg(now)::timestamptz)::timestamptz
from notification_deliveries
where priority = @priority and next_attempt_at <= @latest_retry_at;
