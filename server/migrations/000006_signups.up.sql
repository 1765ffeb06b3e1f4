create table teams (
    id uuid primary key,
    circle_id uuid not null references circles on delete cascade,
    name text not null,
    owner_user_id uuid not null
);

create index teams_circle_id_index on teams (circle_id);

create trigger record_sync_change after insert or update or delete on teams
for each row execute function record_sync_change('teams', 'circle_id');

create type sheet_state as enum ('draft', 'published', 'finished');

create table signup_sheets (
    id uuid primary key,
    circle_id uuid not null,
    team_id uuid not null references teams on delete cascade,
    title text not null,
    note text not null,
    state sheet_state not null default 'draft',
    portal_token text not null unique,
    created_at timestamptz not null
);

create index signup_sheets_team_id_index on signup_sheets (team_id);

create trigger record_sync_change after insert or update or delete on signup_sheets
for each row execute function record_sync_change('signupSheets', 'circle_id');

-- Distinguishes a regenerated link from one that never existed.
create table revoked_portal_tokens (
    portal_token text primary key,
    sheet_id uuid not null references signup_sheets on delete cascade
);

create index revoked_portal_tokens_sheet_id_index on revoked_portal_tokens (sheet_id);

create table signup_slots (
    id uuid primary key,
    circle_id uuid not null,
    sheet_id uuid not null references signup_sheets on delete cascade,
    date date not null,
    label text not null,
    needed integer not null check (needed between 1 and 20),
    position integer not null,
    event_id uuid, -- A plain id: a finished sheet outlives its games.
    cancelled boolean not null default false
);

create index signup_slots_sheet_id_index on signup_slots (sheet_id, date, position);
create index signup_slots_circle_id_index on signup_slots (circle_id, date);
create index signup_slots_event_id_index on signup_slots (event_id) where event_id is not null;

create trigger record_sync_change after insert or update or delete on signup_slots
for each row execute function record_sync_change('signupSlots', 'circle_id');

create table claims (
    id uuid primary key,
    circle_id uuid not null,
    slot_id uuid not null references signup_slots on delete cascade,
    claimant_user_id uuid,
    guest_name text,
    guest_device_key_hash bytea,
    created_at timestamptz not null,
    unique (slot_id, claimant_user_id),
    check (num_nonnulls(claimant_user_id, guest_name) = 1)
);

create index claims_claimant_user_id_index on claims (claimant_user_id) where claimant_user_id is not null;

create trigger record_sync_change after insert or update or delete on claims
for each row execute function record_sync_change('claims', 'circle_id');
