-- name: ListPortalRows :many
-- The whole page in one round trip: a row for each claim and each unclaimed slot, or one for an empty sheet.
select
    sheets.title, sheets.note, sheets.state, teams.name as team_name, circles.time_zone,
    slots.id as slot_id, slots.date, slots.label, slots.needed, slots.cancelled,
    claims.id as claim_id, claims.guest_device_key_hash,
    coalesce(claims.guest_name, (
        select display_name from members join users on users.id = members.user_id
        where members.circle_id = sheets.circle_id and members.user_id = claims.claimant_user_id
            and claims.claimant_user_id is not null
    ), 'Former member')::text as claimant_name
from signup_sheets as sheets
join teams on teams.id = sheets.team_id
join circles on circles.id = sheets.circle_id
left join signup_slots as slots on slots.sheet_id = sheets.id
left join claims on claims.slot_id = slots.id
where sheets.portal_token = $1
order by slots.date, slots.position, claims.created_at, claims.id;

-- name: IsRevokedPortalToken :one
select exists (select from revoked_portal_tokens where portal_token = $1);

-- name: GetSignupSheetByToken :one
select * from signup_sheets where portal_token = $1;

-- name: GetClaimOfSheet :one
select claims.* from claims join signup_slots on signup_slots.id = slot_id where claims.id = $1 and sheet_id = $2;
