-- name: GetTeam :one
select * from teams where id = $1;

-- name: InsertTeam :exec
insert into teams (id, circle_id, name, owner_user_id) values ($1, $2, $3, $4);

-- name: TransferTeams :exec
update teams set owner_user_id = @new_owner_id where circle_id = @circle_id and owner_user_id = @old_owner_id;

-- name: GetSignupSheet :one
select * from signup_sheets where id = $1;

-- name: InsertSignupSheet :one
insert into signup_sheets (id, circle_id, team_id, title, note, portal_token, created_at)
values ($1, $2, $3, $4, $5, $6, $7) returning *;

-- name: UpdateSignupSheet :exec
update signup_sheets set title = $2, note = $3, state = $4, portal_token = $5 where id = $1;

-- name: DeleteSignupSheet :exec
delete from signup_sheets where id = $1;

-- name: InsertRevokedPortalToken :exec
insert into revoked_portal_tokens (portal_token, sheet_id) values ($1, $2);

-- name: GetSignupSlot :one
select * from signup_slots where id = $1;

-- name: ListSignupSlotsOfSheet :many
select sqlc.embed(signup_slots), (select count(*) from claims where slot_id = signup_slots.id) as claim_count
from signup_slots where sheet_id = $1;

-- name: ListUnfinishedSlotsOfGames :many
-- The slots of the events, and of all games of the feeds.
select signup_slots.* from signup_slots join signup_sheets on signup_sheets.id = sheet_id
where state <> 'finished' and event_id = any(@event_ids::uuid[] || array(
    select events.id from events where feed_id = any(@feed_ids::uuid[]) and type = 'game'
));

-- name: InsertSignupSlot :batchexec
-- The columns are in table order, so that a SignupSlot converts to the parameters.
insert into signup_slots (id, circle_id, sheet_id, date, label, needed, position, event_id, cancelled)
values ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateSignupSlot :batchexec
update signup_slots set date = $2, label = $3, needed = $4, event_id = $5, cancelled = $6 where id = $1;

-- name: DeleteSignupSlots :exec
delete from signup_slots where id = any(@ids::uuid[]);

-- name: ListGamesOfFeeds :many
select * from events where feed_id = any(@feed_ids::uuid[]) and type = 'game' order by start_at, id;

-- name: GetClaim :one
select * from claims where id = $1;

-- name: ListClaimsOfSignupSlots :many
select * from claims where slot_id = any(@slot_ids::uuid[]);

-- name: ListMemberClaimsOfSignupSlots :many
-- Omits the claims of guests and former members.
select claims.* from claims join members on members.circle_id = claims.circle_id and members.user_id = claims.claimant_user_id
where claims.slot_id = any(@slot_ids::uuid[]);

-- name: ListGuestsOfSignupSlots :many
select claims.slot_id, teams.owner_user_id, array_agg(distinct claims.guest_name)::text[] as guest_names
from claims
join signup_slots on signup_slots.id = claims.slot_id
join signup_sheets on signup_sheets.id = signup_slots.sheet_id
join teams on teams.id = signup_sheets.team_id
where claims.slot_id = any(@slot_ids::uuid[]) and claims.guest_name is not null
group by claims.slot_id, teams.owner_user_id;

-- name: ListClaimantIDsOfSheet :many
select distinct claimant_user_id::uuid from claims join signup_slots on signup_slots.id = slot_id
where sheet_id = $1 and claimant_user_id is not null;

-- name: InsertClaim :exec
insert into claims (id, circle_id, slot_id, claimant_user_id, guest_name, guest_device_key_hash, created_at)
values ($1, $2, $3, $4, $5, $6, $7);

-- name: DeleteClaim :exec
delete from claims where id = $1;

-- name: DeleteFutureClaimsOfFormerMembers :many
-- Returns the slot of each deleted claim. A duty has no time of day, so today's counts as future.
with deleted as (
    delete from claims using signup_slots as slots, signup_sheets, circles
    where slots.circle_id = @circle_id
        and slots.id = claims.slot_id and signup_sheets.id = slots.sheet_id and circles.id = slots.circle_id
        and signup_sheets.state <> 'finished'
        and slots.date >= (sqlc.arg(now)::timestamptz at time zone circles.time_zone)::date
        and claims.claimant_user_id is not null
        and not exists (select from members where members.circle_id = claims.circle_id and members.user_id = claims.claimant_user_id)
    returning claims.slot_id
)
select signup_slots.* from signup_slots join deleted on deleted.slot_id = signup_slots.id;
