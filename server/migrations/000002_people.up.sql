create table users (
    id uuid primary key references scopes on delete cascade,
    email text not null unique,
    display_name text not null default '',
    phone text,
    time_zone text not null default 'UTC',
    home_address text,
    home_lat double precision,
    home_lng double precision,
    lead_buffer_min integer not null default 15,
    notify_prefs jsonb not null default '{}',
    uses_24_hour_clock boolean not null default false,
    created_at timestamptz not null,
    check ((home_lat is null) = (home_lng is null))
);

create trigger record_sync_change after insert or update or delete on users
for each row execute function record_sync_change('users', 'id');

create table sign_in_codes (
    email text primary key,
    code_hmac bytea not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
);

-- A JWT is valid only while the row that it names exists.
create table auth_tokens (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
);

create index auth_tokens_user_id_index on auth_tokens (user_id);

create table circles (
    id uuid primary key references scopes on delete cascade,
    name text not null,
    invite_code text not null unique,
    owner_id uuid not null,
    time_zone text not null
);

create trigger record_sync_change after insert or update or delete on circles
for each row execute function record_sync_change('circles', 'id');

create type member_role as enum ('organizer', 'member');

create table members (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    user_id uuid not null references users,
    role member_role not null,
    joined_at timestamptz not null,
    unique (circle_id, user_id)
);

create index members_user_id_index on members (user_id, circle_id);

create trigger record_sync_change after insert or update or delete on members
for each row execute function record_sync_change('members', 'circle_id');

create table kids (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    profile_id uuid not null,
    name text not null,
    color text not null,
    guardian_user_ids uuid[] not null check (cardinality(guardian_user_ids) > 0),
    driver_notes text not null default '',
    unique (profile_id, circle_id)
);

create index kids_circle_id_index on kids (circle_id);

create trigger record_sync_change after insert or update or delete on kids
for each row execute function record_sync_change('kids', 'circle_id');

create table stand_in_drivers (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    name text not null,
    phone text not null,
    link_token text not null unique
);

create index stand_in_drivers_circle_id_index on stand_in_drivers (circle_id);

create trigger record_sync_change after insert or update or delete on stand_in_drivers
for each row execute function record_sync_change('standInDrivers', 'circle_id');
