package circles_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestNextPollOfARemovedMemberPurgesTheCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cache := f.Member.NewSyncCache().PollAllPages()

	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.NotContains(t, cache.PollAllPages().RowsByScopeID, f.CircleID)
}

func TestRemovedMemberCannotRejoinWithTheOldCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	oldCode := getInviteCode(f)

	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	joinCircle(f.Member, oldCode).RequireError(http.StatusNotFound, "unknown_invite_code")
}

func TestMemberWhoLeftCanRejoinWithTheSameCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	code := getInviteCode(f)

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	joinCircle(f.Member, code).RequireSuccess()
}

func TestMemberCannotRemoveAnother(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.RemoveMember(f.CircleID, f.Guardian).RequireError(http.StatusForbidden, "forbidden")
}

func TestLeavingReopensOnlyFutureDrives(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 17:30"))

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	rows := f.Guardian.SyncRows()
	require.Equal(t, api.DriveStateAssigned, rows.GetSlot(f.ToSlotID).State)
	require.Equal(t, api.DriveStateOpen, rows.GetSlot(f.FromSlotID).State)
}

func TestLeavingKeepsDrivesInOtherCircles(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	eventID := f.Member.CreateEvent(f.Member.CreateCircle("Southside"), nil)
	slotID := f.Member.GetSlotID(eventID, api.DirectionTo)
	f.Member.TakeSlot(slotID).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Equal(t, api.DriveStateAssigned, f.Member.SyncRows().GetSlot(slotID).State)
}

func TestOrganizerTakesOverTheStandInDrivesOfAFormerMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.AssignSlot(f.ToSlotID, JSON{"standInDriverId": f.Member.CreateStandIn(f.CircleID, "Grandma Jo")}).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Equal(t, f.Organizer.UserID, f.Guardian.SyncRows().GetSlot(f.ToSlotID).AssignedByUserID.MustGet())
}

func TestOwnershipPassesToTheLongestStandingMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Organizer.RemoveMember(f.CircleID, f.Organizer).RequireSuccess()

	rows := f.Member.SyncRows()
	require.Equal(t, f.Guardian.UserID, rows.GetCircle(f.CircleID).OwnerID)
	require.Equal(t, api.MemberRoleOrganizer, rows.GetMember(f.Guardian.UserID).Role)
}

func TestExitOfTheLastMemberDeletesTheCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	for _, member := range []*testserver.Client{f.Organizer, f.Member, f.Guardian} {
		member.RemoveMember(f.CircleID, member).RequireSuccess()
	}

	require.Zero(t, f.CountRows("circles"))
}
