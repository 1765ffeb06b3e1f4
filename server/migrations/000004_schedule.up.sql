create table series (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    rule jsonb not null,
    start_date date not null, -- Its week is the first of rule.intervalWeeks.
    start_time text not null, -- Wall-clock HH:MM in time_zone.
    duration_min integer not null,
    time_zone text not null,
    deleted_dates date[] not null default '{}' -- Occurrences deleted one by one.
);

create index series_circle_id_index on series (circle_id);

create trigger record_sync_change after insert or update or delete on series
for each row execute function record_sync_change('series', 'circle_id');

create type event_type as enum ('practice', 'game', 'school', 'other');
create type event_setting as enum ('indoor', 'outdoor', 'unknown');
create type direction as enum ('to', 'from');

create table events (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    created_by_user_id uuid not null,
    title text not null,
    type event_type not null,
    sport text,
    setting event_setting not null,
    kid_ids uuid[] not null,
    start_at timestamptz not null,
    end_at timestamptz not null,
    time_zone text not null,
    utc_offset_minutes integer not null,
    all_day boolean not null,
    is_time_tbd boolean not null,
    is_end_estimated boolean not null,
    location_text text not null,
    lat double precision,
    lng double precision,
    arrival_offset_minutes integer not null,
    travel_duration_minutes integer,
    no_ride_directions text[] not null,
    not_riding_kid_ids jsonb not null,
    cancelled boolean not null,
    series_id uuid references series on delete set null,
    occurrence_date date, -- The series date that this event fills, wherever it was moved.
    feed_id uuid references schedule_feeds on delete set null,
    external_uid text,
    feed_state jsonb, -- What the feed last said of this event; private to the importer.
    team_id uuid,
    -- API names of the fields that a user changed on this event alone.
    edited_fields text[] not null,
    check (end_at > start_at),
    check ((lat is null) = (lng is null))
);

create index events_circle_id_end_at_index on events (circle_id, end_at, start_at);
create index events_series_id_index on events (series_id, occurrence_date) where series_id is not null;
create index events_feed_id_index on events (feed_id, start_at) where feed_id is not null;
create index events_venue_index on events (circle_id, lower(location_text)) where lat is not null;

create trigger record_sync_change after insert or update or delete on events
for each row execute function record_sync_change('events', 'circle_id');

create table rotations (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    created_by_user_id uuid not null,
    series_id uuid unique references series on delete cascade,
    feed_id uuid unique references schedule_feeds on delete cascade,
    drivers jsonb not null,
    counted_from timestamptz not null, -- Earlier drives do not count toward the drivers' totals.
    check (num_nonnulls(series_id, feed_id) = 1)
);

create index rotations_circle_id_index on rotations (circle_id);

create trigger record_sync_change after insert or update or delete on rotations
for each row execute function record_sync_change('rotations', 'circle_id');

create type drive_state as enum ('open', 'assigned', 'covering');

-- The driver columns are plain ids, so that a past drive outlives its driver.
create table drive_slots (
    id uuid primary key,
    circle_id uuid not null,
    event_id uuid not null references events on delete cascade,
    direction direction not null,
    position integer not null,
    seats integer not null check (seats between 1 and 8),
    rider_kid_ids uuid[] not null,
    state drive_state not null,
    driver_user_id uuid,
    stand_in_driver_id uuid,
    assigned_by_user_id uuid,
    is_confirmed boolean not null,
    rotation_id uuid references rotations on delete set null, -- Null for a hand-made assignment.
    depart_at timestamptz not null,
    travel_minutes integer not null,
    is_travel_fallback boolean not null,
    declined_driver_ids uuid[], -- Drivers who answered "I can't". A rotation skips them.
    check (cardinality(rider_kid_ids) <= seats),
    check (num_nonnulls(driver_user_id, stand_in_driver_id) = case when state = 'open' then 0 else 1 end)
);

create index drive_slots_event_id_index on drive_slots (event_id);
create index drive_slots_driver_index on drive_slots (driver_user_id, depart_at) where driver_user_id is not null;
create index drive_slots_stand_in_index on drive_slots (stand_in_driver_id, depart_at) where stand_in_driver_id is not null;
create index drive_slots_assigner_index on drive_slots (assigned_by_user_id, depart_at) where stand_in_driver_id is not null;
create index drive_slots_rotation_id_index on drive_slots (rotation_id) where rotation_id is not null;

create trigger record_sync_change after insert or update or delete on drive_slots
for each row execute function record_sync_change('driveSlots', 'circle_id');

create type coverage_state as enum ('pending', 'covered', 'withdrawn');

create table coverage_requests (
    id uuid primary key,
    circle_id uuid not null,
    drive_slot_id uuid not null references drive_slots on delete cascade,
    from_user_id uuid not null,
    note text not null,
    target_user_ids uuid[] not null,
    declined_user_ids uuid[] not null default '{}',
    state coverage_state not null default 'pending',
    accepted_by uuid,
    created_at timestamptz not null
);

create index coverage_requests_drive_slot_id_index on coverage_requests (drive_slot_id);
create index coverage_requests_circle_id_index on coverage_requests (circle_id) where state = 'pending';
create unique index coverage_requests_pending_index on coverage_requests (drive_slot_id) where state = 'pending';

create trigger record_sync_change after insert or update or delete on coverage_requests
for each row execute function record_sync_change('coverageRequests', 'circle_id');

-- A text that user_id has yet to send to a stand-in whose drives changed.
create table stand_in_notices (
    id uuid primary key,
    circle_id uuid not null,
    stand_in_driver_id uuid not null references stand_in_drivers on delete cascade,
    user_id uuid not null,
    text text not null,
    content jsonb not null, -- What text is built from, so that a later change can be merged into it.
    created_at timestamptz not null,
    unique (stand_in_driver_id, user_id)
);

create trigger record_sync_change after insert or update or delete on stand_in_notices
for each row execute function record_sync_change('standInNotices', 'circle_id');
