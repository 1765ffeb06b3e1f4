create table schedule_feeds (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    created_by_user_id uuid not null,
    name text not null,
    url text, -- Null for an uploaded file.
    host text,
    file_name text, -- That of the latest upload. Null for a link.
    kid_ids uuid[] not null,
    color text not null,
    is_syncing boolean not null default false,
    last_sync_at timestamptz,
    last_error text,
    failing_since timestamptz,
    game_count integer not null default 0,
    practice_count integer not null default 0,
    other_count integer not null default 0,
    skipped_count integer not null default 0,
    deleted_events jsonb not null default '[]', -- The feed_state of each event that a user deleted.
    -- The last response that was imported.
    etag text not null default '',
    last_modified text not null default '',
    downloaded_at timestamptz,
    -- These two order the fetches of all servers, so they hold the database's clock.
    fetch_requested_at timestamptz,
    applied_fetch_started_at timestamptz,
    next_fetch_at timestamptz
);

create index schedule_feeds_circle_id_index on schedule_feeds (circle_id);
create index schedule_feeds_next_fetch_at_index on schedule_feeds (next_fetch_at);

-- It lists the synced columns, so that next_fetch_at can change without the circle's lock.
create trigger record_sync_change after insert or delete or update of
    created_by_user_id, name, host, file_name, kid_ids, color, is_syncing, last_sync_at, last_error, failing_since,
    game_count, practice_count, other_count, skipped_count
on schedule_feeds
for each row execute function record_sync_change('scheduleFeeds', 'circle_id');
