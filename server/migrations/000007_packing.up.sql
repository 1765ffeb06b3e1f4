create table packing_lists (
    id uuid primary key,
    owner_user_id uuid not null references users on delete cascade,
    event_id uuid, -- A plain id: the event is in another scope.
    title text not null,
    is_template boolean not null,
    forecast jsonb,
    created_at timestamptz not null
);

create index packing_lists_owner_user_id_index on packing_lists (owner_user_id);

create trigger record_sync_change after insert or update or delete on packing_lists
for each row execute function record_sync_change('packingLists', 'owner_user_id');

create table packing_items (
    id uuid primary key,
    owner_user_id uuid not null,
    list_id uuid not null references packing_lists on delete cascade,
    text text not null,
    reason text,
    checked boolean not null default false,
    position integer not null
);

create index packing_items_list_id_index on packing_items (list_id, position);

create trigger record_sync_change after insert or update or delete on packing_items
for each row execute function record_sync_change('packingItems', 'owner_user_id');

-- Coordinates are rounded to tenths of a degree, about 11 km.
create table forecast_locations (
    lat_tenths integer not null,
    lng_tenths integer not null,
    requested_at timestamptz not null,
    next_fetch_at timestamptz not null,
    primary key (lat_tenths, lng_tenths)
);

create table forecasts (
    lat_tenths integer not null,
    lng_tenths integer not null,
    date date not null,
    high_c double precision not null,
    low_c double precision not null,
    precip_prob integer not null,
    summary text not null,
    fetched_at timestamptz not null,
    primary key (lat_tenths, lng_tenths, date),
    foreign key (lat_tenths, lng_tenths) references forecast_locations on delete cascade
);
