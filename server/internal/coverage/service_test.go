package coverage_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

// coverageFixture is a Circle in which Guardian drives the drop-off and has asked for cover.
type coverageFixture struct {
	testserver.Circle
	requestID uuid.UUID
}

func requestCoverage(f testserver.Circle, fields JSON) coverageFixture {
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()
	return coverageFixture{f, f.Guardian.RequestCoverage(f.ToSlotID, fields)}
}

func startWithRequest(t *testing.T) coverageFixture {
	return requestCoverage(testserver.StartWithCircle(t), nil)
}

func getCoveragePath(f testserver.Circle) string {
	return "/drive-slots/" + f.ToSlotID.String() + "/coverage"
}

func (f coverageFixture) postAction(client *testserver.Client, action string) testserver.Response {
	return client.Post(fmt.Sprintf("/coverage/%s/%s", f.requestID, action), JSON{})
}

func (f coverageFixture) getRequest() api.CoverageRequest {
	return f.Organizer.SyncRows().CoverageRequests[0]
}

func (f coverageFixture) getSlot() api.DriveSlot {
	return f.Organizer.SyncRows().GetSlot(f.ToSlotID)
}

func TestRequestGoesToEveryOtherMemberByDefault(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	require.ElementsMatch(t, []uuid.UUID{f.Organizer.UserID, f.Member.UserID}, f.getRequest().TargetUserIDs)
}

func TestDriverStaysWhileTheRequestIsPending(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	slot := f.getSlot()

	require.Equal(t, api.DriveStateCovering, slot.State)
	require.Equal(t, f.Guardian.UserID, slot.DriverUserID.MustGet())
}

func TestSecondPendingRequestIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.Guardian.Post(getCoveragePath(f.Circle), JSON{"id": uuid.New()}).RequireError(http.StatusConflict, "coverage_already_requested")
}

func TestAnyMemberAsksForCoverOnAnOpenDrive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.RequestCoverage(f.ToSlotID, nil)

	require.Equal(t, api.CoverageStatePending, f.Guardian.SyncRows().CoverageRequests[0].State)
}

func TestMemberWithNoRoleCannotOfferTheDriveOfAnother(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.Post(getCoveragePath(f), JSON{"id": uuid.New()}).RequireError(http.StatusForbidden, "forbidden")
}

func TestWithdrawalRestoresTheAssignedState(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.postAction(f.Guardian, "withdraw").RequireSuccess()

	require.Equal(t, api.DriveStateAssigned, f.getSlot().State)
}

func TestOnlyTheRequesterWithdraws(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.postAction(f.Member, "withdraw").RequireError(http.StatusForbidden, "forbidden")
}

func TestRequestEndsWhenTheDriveIsAssignedAnotherWay(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID, "expectedDriverId": f.Guardian.UserID}).RequireSuccess()

	require.Equal(t, api.CoverageStateCovered, f.getRequest().State)
}

func TestRequestEndsWhenTheEventIsCancelled(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()

	require.Equal(t, api.CoverageStateWithdrawn, f.getRequest().State)
}

func TestRestoredDriveThatNeededCoverIsUnconfirmed(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": false}).RequireSuccess()

	require.False(t, f.Guardian.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}

func TestRequestOfAFormerMemberIsWithdrawn(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Equal(t, api.CoverageStateWithdrawn, f.getRequest().State)
}

func TestFormerMemberIsNoLongerAsked(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.Member.Delete("/me").RequireSuccess()

	require.Equal(t, []uuid.UUID{f.Organizer.UserID}, f.getRequest().TargetUserIDs)
}

func TestDriveIsUnconfirmedWhenTheMemberWhoAskedForCoverLeaves(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Organizer.RequestCoverage(f.ToSlotID, nil)

	f.Organizer.RemoveMember(f.CircleID, f.Organizer).RequireSuccess()

	require.False(t, f.Guardian.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}
