package circles_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func joinCircle(client *testserver.Client, inviteText string) testserver.Response {
	return client.Post("/circles/join", JSON{"inviteCode": inviteText})
}

func getInviteCode(f testserver.Circle) string {
	return f.Organizer.SyncRows().GetCircle(f.CircleID).InviteCode
}

func TestCreatorIsTheOrganizer(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	dana.CreateCircle("Northside")

	require.Equal(t, api.MemberRoleOrganizer, dana.SyncRows().GetMember(dana.UserID).Role)
}

func TestCircleCannotTakeTheIDOfAnotherScope(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	for _, id := range []uuid.UUID{f.CircleID, f.Guardian.UserID} {
		f.Member.Post("/circles", JSON{"id": id, "name": "Mine", "timeZone": "UTC"}).RequireError(http.StatusConflict, "id_in_use")
	}
}

func TestTwentyFirstCircleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	priya := f.SignUp("Priya")
	for range 20 {
		priya.CreateCircle("Team")
	}

	joinCircle(priya, getInviteCode(f)).RequireError(http.StatusConflict, "limit_exceeded")
}

func TestJoinAcceptsPastedInvitationText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	var result api.JoinCircleResult
	joinCircle(f.SignUp("Priya"), "Join us! The code is "+strings.ToLower(getInviteCode(f))).RequireSuccess().DecodeJSON(&result)

	require.Equal(t, f.CircleID, result.CircleID)
}

func TestJoiningTwiceKeepsOneMembership(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	joinCircle(f.Member, getInviteCode(f)).RequireSuccess()

	require.Len(t, f.Member.SyncRows().Members, 3)
}

func TestJoinIsRefusedAfterTenWrongCodes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	priya := f.SignUp("Priya")
	for range 10 {
		joinCircle(priya, "AAAA2222").RequireError(http.StatusNotFound, "unknown_invite_code")
	}

	joinCircle(priya, getInviteCode(f)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestOrganizerRenamesTheCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Organizer.Patch("/circles/"+f.CircleID.String(), JSON{"name": "Lakeside"}).RequireSuccess()

	require.Equal(t, "Lakeside", f.Member.SyncRows().GetCircle(f.CircleID).Name)
}

func TestMemberCannotRenameTheCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Patch("/circles/"+f.CircleID.String(), JSON{"name": "Lakeside"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestRotatedCodeStopsWorking(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	oldCode := getInviteCode(f)

	f.Organizer.Post("/circles/"+f.CircleID.String()+"/invite-code", nil).RequireSuccess()

	joinCircle(f.SignUp("Priya"), oldCode).RequireError(http.StatusNotFound, "unknown_invite_code")
}

func TestMemberCannotRotateTheCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Post("/circles/"+f.CircleID.String()+"/invite-code", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestJoinIsRefusedAfter100WrongCodesFromOneIP(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	for index := range 10 {
		guesser := f.SignUp(fmt.Sprint("Parent ", index))
		for range 10 {
			joinCircle(guesser, "AAAA2222").RequireError(http.StatusNotFound, "unknown_invite_code")
		}
	}

	joinCircle(f.SignUp("Priya"), getInviteCode(f)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCircleHoldsAtMost200Members(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	_, err := f.Pool.Exec(t.Context(), `
		update scopes set locked_by_xid = txid_current();
		with new_scopes as (insert into scopes (id) select gen_random_uuid() from generate_series(1, 196) returning id),
		new_users as (insert into users (id, email, created_at) select id, id || '@example.com', now() from new_scopes returning id)
		insert into members select new_users.id, circles.id, new_users.id, 'member', now() from new_users, circles`)
	require.NoError(t, err)
	f.SignUpMember("Priya")

	joinCircle(f.SignUp("Tom"), getInviteCode(f)).RequireError(http.StatusConflict, "limit_exceeded")
}
