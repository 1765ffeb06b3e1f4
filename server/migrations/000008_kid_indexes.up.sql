-- Removing a kid reads only that kid's events. Without fastupdate, no write pays for flushing a pending list.
create index events_kid_ids_index on events using gin (kid_ids) with (fastupdate = off);
create index drive_slots_rider_kid_ids_index on drive_slots using gin (rider_kid_ids) with (fastupdate = off);
