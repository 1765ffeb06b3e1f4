create type notification_kind as enum (
    'drive_reminder', 'duty_reminder', 'needs_driver', 'coverage_requested', 'coverage_accepted',
    'driver_changed', 'schedule_changed', 'member_joined', 'weekly_overview'
);

create type notification_target as enum ('hub', 'event', 'sheet', 'circle', 'week_recap');

create table notifications (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    kind notification_kind not null,
    ref_id uuid not null,
    version integer not null default 1,
    title text not null,
    body text not null,
    target_type notification_target not null,
    target_id uuid,
    send_at timestamptz not null,
    expires_at timestamptz not null, -- After this instant the message is no longer true.
    sent_at timestamptz,
    read_at timestamptz,
    ride_keys text[] -- The rides that a needs_driver alert names. Not synced.
);

create index notifications_user_id_index on notifications (user_id, kind, expires_at);

create trigger record_sync_change after insert or update or delete on notifications
for each row execute function record_sync_change('notifications', 'user_id');

-- Notices that a write has composed and its job has yet to store. Jobs can run out of order; these rows keep it.
create table unpublished_notices (
    user_id uuid not null references users on delete cascade,
    sequence_number bigint generated always as identity,
    message jsonb not null,
    primary key (user_id, sequence_number)
);

-- The notifications that await delivery. An attempt changes only this row, and so needs no scope lock.
create table notification_deliveries (
    notification_id uuid primary key references notifications on delete cascade,
    sequence_number bigint generated always as identity,
    user_id uuid not null,
    ref_id uuid not null,
    priority integer not null,
    next_attempt_at timestamptz not null
);

create index notification_deliveries_due_index on notification_deliveries (priority, next_attempt_at);
create index notification_deliveries_ref_index on notification_deliveries (user_id, ref_id);

-- When to check next whether a user is due a needs_driver alert or a weekly_overview.
create table notification_scans (
    user_id uuid not null references users on delete cascade,
    kind notification_kind not null,
    due_at timestamptz not null,
    primary key (user_id, kind)
);

create index notification_scans_due_index on notification_scans (kind, due_at);

create table devices (
    auth_token_id uuid primary key references auth_tokens on delete cascade,
    platform text not null,
    push_token text not null
);

create index devices_push_token_index on devices using hash (push_token);

create table reminder_acknowledgments (
    auth_token_id uuid not null references auth_tokens on delete cascade,
    notification_id uuid not null,
    version integer not null,
    acknowledged_at timestamptz not null,
    primary key (auth_token_id, notification_id)
);
