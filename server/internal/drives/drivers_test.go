package drives_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func getDropOff(f testserver.Circle) api.DriveSlot {
	return f.Organizer.SyncRows().GetSlot(f.ToSlotID)
}

func TestTakenDropOffWithoutAHomeDepartsAt1625(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	require.Equal(t, "2027-03-09 16:25", testserver.FormatLocalTime(getDropOff(f).DepartAt))
}

func TestTakenPickUpWithoutAHomeDepartsAt1810(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	require.Equal(t, "2027-03-09 18:10", testserver.FormatLocalTime(f.Member.SyncRows().GetSlot(f.FromSlotID).DepartAt))
}

func TestTakerIsTheConfirmedDriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	slot := getDropOff(f)
	require.Equal(t, f.Member.UserID, slot.DriverUserID.MustGet())
	require.True(t, slot.IsConfirmed)
}

func TestTakingAHeldDriveIsAlreadyCovered(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	body := f.Guardian.TakeSlot(f.ToSlotID).RequireError(http.StatusConflict, "already_covered")

	require.Equal(t, "Already covered", body.Message)
}

func TestOneOfSimultaneousTakersWins(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	takers := []*testserver.Client{f.Organizer, f.Guardian, f.Member}

	statuses := testserver.CountConcurrentStatuses(3, func(index int) testserver.Response { return takers[index].TakeSlot(f.ToSlotID) })

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 2}, statuses)
}

func TestDriveOfACancelledEventCannotBeTaken(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()

	f.Member.TakeSlot(f.ToSlotID).RequireError(http.StatusConflict, "event_cancelled")
}

func TestDriveAssignedByAnotherIsUnconfirmed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.AssignSlot(f.ToSlotID, JSON{"userId": f.Guardian.UserID}).RequireSuccess()

	slot := getDropOff(f)
	require.Equal(t, f.Guardian.UserID, slot.DriverUserID.MustGet())
	require.False(t, slot.IsConfirmed)
}

func TestStaleAssignmentCannotReplaceANewerDriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Organizer.AssignSlot(f.ToSlotID, JSON{"userId": f.Guardian.UserID}).RequireError(http.StatusConflict, "already_covered")
}

func TestDriverFromOutsideTheCircleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	stranger := f.SignUp("Priya")
	foreignStandInID := stranger.CreateStandIn(stranger.CreateCircle("Southside"), "Nana")

	for _, driver := range []JSON{{"userId": stranger.UserID}, {"standInDriverId": foreignStandInID}} {
		f.Member.AssignSlot(f.ToSlotID, driver).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDriverAssignerGuardianAndOrganizerRemoveADriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	driver := f.SignUpMember("Priya")

	for _, remover := range []*testserver.Client{driver, f.Member, f.Guardian, f.Organizer} {
		f.Member.AssignSlot(f.ToSlotID, JSON{"userId": driver.UserID}).RequireSuccess()
		remover.AssignSlot(f.ToSlotID, JSON{"expectedDriverId": driver.UserID}).RequireSuccess()
		require.Equal(t, api.DriveStateOpen, getDropOff(f).State)
	}
}

func TestMemberWithNoRoleCannotReplaceADriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID, "expectedDriverId": f.Guardian.UserID}).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestAcceptedAssignmentIsConfirmed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()

	f.Member.AnswerAssignment(f.ToSlotID, f.Member.UserID, true).RequireSuccess()

	require.True(t, getDropOff(f).IsConfirmed)
}

func TestDeclinedAssignmentReopensTheDrive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()

	f.Member.AnswerAssignment(f.ToSlotID, f.Member.UserID, false).RequireSuccess()

	require.Equal(t, api.DriveStateOpen, getDropOff(f).State)
}

func TestAssignerCannotAnswerForAMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()

	f.Guardian.AnswerAssignment(f.ToSlotID, f.Member.UserID, true).RequireError(http.StatusForbidden, "forbidden")
}

func TestAssignerAnswersForAStandIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	standInID := f.Member.CreateStandIn(f.CircleID, "Grandma Jo")
	f.Member.AssignSlot(f.ToSlotID, JSON{"standInDriverId": standInID}).RequireSuccess()

	f.Member.AnswerAssignment(f.ToSlotID, standInID, true).RequireSuccess()

	require.True(t, getDropOff(f).IsConfirmed)
}

func TestStaleDeclineCannotRemoveANewerDriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.AnswerAssignment(f.ToSlotID, f.Member.UserID, false).RequireError(http.StatusConflict, "already_covered")
}

func TestReopenedDriveReturnsToTheDefaultBuffer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.Patch("/me", JSON{"leadBufferMin": 45}).RequireSuccess()
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.AnswerAssignment(f.ToSlotID, f.Member.UserID, false).RequireSuccess()

	require.Equal(t, "2027-03-09 16:25", testserver.FormatLocalTime(getDropOff(f).DepartAt))
}

func TestStandInDriveIgnoresTheBufferOfItsAssigner(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.Patch("/me", JSON{"leadBufferMin": 45}).RequireSuccess()

	f.Member.AssignSlot(f.ToSlotID, JSON{"standInDriverId": f.Member.CreateStandIn(f.CircleID, "Grandma Jo")}).RequireSuccess()

	require.Equal(t, "2027-03-09 16:25", testserver.FormatLocalTime(getDropOff(f).DepartAt))
}
