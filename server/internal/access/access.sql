-- name: CountMembersAmong :one
select count(*) from members where circle_id = @circle_id and user_id = any(@user_ids::uuid[]);

-- name: CountKidsAmong :one
select count(*) from kids where circle_id = @circle_id and id = any(@ids::uuid[]);

-- name: CountStandInDriversAmong :one
select count(*) from stand_in_drivers where circle_id = @circle_id and id = any(@ids::uuid[]);

-- name: IsGuardianOfAnyKid :one
select exists (select from kids where id = any(@kid_ids::uuid[]) and @user_id::uuid = any(guardian_user_ids));

-- name: IsSeriesOrFeedInCircle :one
select (
    exists (select from series where series.id = sqlc.narg(series_id)::uuid and series.circle_id = @circle_id)
    or exists (select from schedule_feeds as feeds where feeds.id = sqlc.narg(feed_id)::uuid and feeds.circle_id = @circle_id)
)::boolean;

-- name: ListKidIDsOfGuardian :many
select id from kids where circle_id = @circle_id and @user_id::uuid = any(guardian_user_ids) order by name, id;
