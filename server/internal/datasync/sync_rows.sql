-- Each query returns exactly the fields of its entity in the contract.

-- name: ListCircleRows :many
select *, (@public_url::text || '/join/' || invite_code)::text as invite_url from circles where id = any(@ids::uuid[]);

-- name: ListMemberRows :many
select members.*, users.display_name, users.phone
from members join users on users.id = members.user_id
where members.id = any(@ids::uuid[]);

-- name: ListKidRows :many
select * from kids where id = any(@ids::uuid[]);

-- name: ListStandInDriverRows :many
select id, circle_id, name, phone, (@public_url::text || '/drives/' || link_token)::text as link_url
from stand_in_drivers where id = any(@ids::uuid[]);

-- name: ListStandInNoticeRows :many
select id, circle_id, stand_in_driver_id, user_id, text, created_at, shared_with_user_ids, due_at, expires_at
from stand_in_notices where id = any(@ids::uuid[]);

-- name: ListSeriesRows :many
select id, circle_id, rule, to_char(start_date, 'YYYY-MM-DD') as start_date, start_time, duration_min, time_zone
from series where id = any(@ids::uuid[]);

-- name: ListEventRows :many
select
    id, circle_id, created_by_user_id, title, type, sport, setting, kid_ids, start_at as start, end_at as "end",
    time_zone, utc_offset_minutes, all_day, is_time_tbd, is_end_estimated, location_text, lat, lng,
    arrival_offset_minutes, travel_duration_minutes, no_ride_directions, not_riding_kid_ids, cancelled,
    series_id, feed_id, external_uid, team_id, edited_fields
from events where id = any(@ids::uuid[]);

-- name: ListDriveSlotRows :many
select
    id, circle_id, event_id, direction, position, seats, rider_kid_ids, state, driver_user_id, stand_in_driver_id,
    assigned_by_user_id, is_confirmed, rotation_id, depart_at, travel_minutes, is_travel_fallback
from drive_slots where id = any(@ids::uuid[]);

-- name: ListCoverageRequestRows :many
select * from coverage_requests where id = any(@ids::uuid[]);

-- name: ListRotationRows :many
select id, circle_id, created_by_user_id, series_id, feed_id, drivers from rotations where id = any(@ids::uuid[]);

-- name: ListScheduleFeedRows :many
select
    id, circle_id, created_by_user_id, name, host, file_name, kid_ids, color, is_syncing, last_sync_at, last_error,
    failing_since, game_count, practice_count, other_count, skipped_count
from schedule_feeds where id = any(@ids::uuid[]);

-- name: ListTeamRows :many
select * from teams where id = any(@ids::uuid[]);

-- name: ListSignupSheetRows :many
select *, (@public_url::text || '/portal/' || portal_token)::text as portal_url
from signup_sheets where id = any(@ids::uuid[]);

-- name: ListSignupSlotRows :many
select id, circle_id, sheet_id, to_char(date, 'YYYY-MM-DD') as date, label, needed, position, event_id, cancelled
from signup_slots where id = any(@ids::uuid[]);

-- name: ListClaimRows :many
select id, circle_id, slot_id, claimant_user_id, guest_name, created_at from claims where id = any(@ids::uuid[]);

-- name: ListNotificationRows :many
select id, user_id, kind, ref_id, version, title, body, target_type, target_id, send_at, expires_at, sent_at, read_at
from notifications where id = any(@ids::uuid[]);

-- name: ListPackingListRows :many
select * from packing_lists where id = any(@ids::uuid[]);

-- name: ListPackingItemRows :many
select id, list_id, text, reason, checked, position from packing_items where id = any(@ids::uuid[]);
