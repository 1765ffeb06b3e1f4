-- name: GetFeed :one
select * from schedule_feeds where id = $1;

-- name: FindFeedByURL :one
select * from schedule_feeds where circle_id = @circle_id and url = any(@urls::text[]);

-- name: CountFeedsOfCircle :one
select count(*) from schedule_feeds where circle_id = $1;

-- name: InsertFeed :one
insert into schedule_feeds (id, circle_id, created_by_user_id, name, url, host, kid_ids, color)
values ($1, $2, $3, $4, $5, $6, $7, $8)
returning *;

-- name: UpdateFeed :exec
update schedule_feeds set name = $2, kid_ids = $3, color = $4 where id = $1;

-- name: ReplaceFeedURL :exec
-- It also discards the old URL's cache validators, and the result of any fetch of it that is running.
update schedule_feeds set
    url = @url::text,
    host = @host::text,
    name = case when name = host then @host::text else name end,
    downloaded_at = null,
    applied_fetch_started_at = clock_timestamp()
where id = @id;

-- name: SetFeedFileName :exec
update schedule_feeds set file_name = @file_name::text where id = @id;

-- name: DeleteFeed :exec
delete from schedule_feeds where id = $1;

-- name: RequestFeedFetch :exec
update schedule_feeds
set is_syncing = true, fetch_requested_at = clock_timestamp(), next_fetch_at = @retry_at::timestamptz
where id = @id;

-- name: PostponeDueFeeds :many
-- It takes no scope lock, so it skips the rows that a write holds.
update schedule_feeds set next_fetch_at = @retry_at::timestamptz
where id in (select id from schedule_feeds where next_fetch_at <= @now::timestamptz for update skip locked)
returning id;

-- name: StartFeedFetch :one
select sqlc.embed(schedule_feeds), circles.time_zone, clock_timestamp()::timestamptz as started_at
from schedule_feeds join circles on circles.id = schedule_feeds.circle_id
where schedule_feeds.id = $1;

-- name: FinishFeedFetch :exec
update schedule_feeds set
    is_syncing = fetch_requested_at > @started_at::timestamptz,
    applied_fetch_started_at = @started_at::timestamptz,
    next_fetch_at = @next_fetch_at::timestamptz
where id = @id;

-- name: RecordFeedSuccess :exec
update schedule_feeds set last_sync_at = @now::timestamptz, last_error = null, failing_since = null where id = @id;

-- name: RecordFeedFailure :exec
update schedule_feeds set last_error = @last_error::text, failing_since = coalesce(failing_since, @now::timestamptz)
where id = @id;

-- name: RecordFeedDownload :exec
update schedule_feeds set etag = @etag, last_modified = @last_modified, downloaded_at = @now::timestamptz where id = @id;

-- name: RecordFeedContents :exec
update schedule_feeds
set name = $2, game_count = $3, practice_count = $4, other_count = $5, skipped_count = $6, deleted_events = $7
where id = $1;

-- name: AddDeletedFeedEvents :exec
update schedule_feeds set deleted_events = deleted_events || @deleted_events where id = @id;

-- name: ListEventsOfFeed :many
select * from events where feed_id = @feed_id::uuid and end_at > @ends_after order by start_at, cancelled, id;

-- name: ListEventsOfDeletedFeeds :many
select * from events
where circle_id = @circle_id and end_at > @ends_after and feed_id is null and feed_state is not null and series_id is null
order by start_at, cancelled, id;

-- name: GetNextFeedEventStart :one
-- An event of today counts until it ends: one without a time starts at midnight.
select start_at from events
where feed_id = @feed_id::uuid and end_at > @now and start_at > sqlc.arg(now)::timestamptz - interval '1 day'
order by start_at
limit 1;

-- name: GetTimeZoneOfMemberCircle :one
select circles.time_zone from circles join members on members.circle_id = circles.id
where members.circle_id = $1 and members.user_id = $2;
