drop table stand_in_notices, coverage_requests, drive_slots, rotations, events, series;
drop type coverage_state, drive_state, direction, event_setting, event_type;
