package kids_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func updateKid(f testserver.Circle, client *testserver.Client, fields JSON) testserver.Response {
	return client.Patch("/kids/"+f.KidID.String(), fields)
}

func copyKid(f testserver.Circle, client *testserver.Client, circleID uuid.UUID) testserver.Response {
	return client.Post("/circles/"+circleID.String()+"/kids", JSON{
		"id": uuid.New(), "name": "Maya", "color": "#2F6FDE", "sourceKidId": f.KidID,
	})
}

func TestCreatorIsTheGuardian(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	require.Equal(t, []uuid.UUID{f.Guardian.UserID}, f.Member.SyncRows().GetKid(f.KidID).GuardianUserIDs)
}

func TestCoParentEditsTheKid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	updateKid(f, f.Guardian, JSON{"guardianUserIds": []any{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()

	updateKid(f, f.Member, JSON{"driverNotes": "Booster seat"}).RequireSuccess()

	require.Equal(t, "Booster seat", f.Organizer.SyncRows().GetKid(f.KidID).DriverNotes)
}

func TestOrganizerCannotEditTheKidOfAnotherFamily(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	updateKid(f, f.Organizer, JSON{"name": "May"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberCannotDeleteTheKidOfAnotherFamily(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Delete("/kids/"+f.KidID.String()).RequireError(http.StatusForbidden, "forbidden")
}

func TestStrangerCannotBeAGuardian(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	updateKid(f, f.Guardian, JSON{"guardianUserIds": []any{f.SignUp("Priya").UserID}}).RequireError(http.StatusNotFound, "not_found")
}

func TestCopyInAnotherCircleSharesTheProfile(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	copyKid(f, f.Guardian, f.Guardian.CreateCircle("Southside")).RequireSuccess()

	copies := f.Guardian.SyncRows().Kids
	require.Equal(t, copies[0].ProfileID, copies[1].ProfileID)
}

func TestOnlyAGuardianCopiesAKid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	copyKid(f, f.Member, f.Member.CreateCircle("Southside")).RequireError(http.StatusNotFound, "not_found")
}

func TestSecondCopyInOneCircleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	copyKid(f, f.Guardian, f.CircleID).RequireError(http.StatusConflict, "kid_already_in_circle")
}

func TestDeletedKidLeavesEventsAndCars(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.Delete("/kids/" + f.KidID.String()).RequireSuccess()

	rows := f.Member.SyncRows()
	require.Empty(t, rows.GetEvent(f.EventID).KidIDs)
	require.Empty(t, rows.GetSlot(f.ToSlotID).RiderKidIDs)
}

func TestDeletedKidLeavesTheCarOfAnotherKidsEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	riderID := f.Member.CreateKid(f.CircleID, "Leo")
	f.Member.SetRide(f.EventID, api.DirectionTo, riderID, JSON{"driveSlotId": f.ToSlotID}).RequireSuccess()

	f.Member.Delete("/kids/" + riderID.String()).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID}, f.Member.SyncRows().GetSlot(f.ToSlotID).RiderKidIDs)
}

func TestKidLeavesWithTheOnlyGuardian(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().Kids)
}

func TestKidStaysWithAnotherGuardian(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	updateKid(f, f.Guardian, JSON{"guardianUserIds": []any{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.Member.UserID}, f.Member.SyncRows().GetKid(f.KidID).GuardianUserIDs)
}

func TestCopyTellsTheFirstCircleNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	expectedRows := f.Member.NewSyncCache().PollAllPages().RowsByScopeID

	copyKid(f, f.Guardian, f.Guardian.CreateCircle("Southside")).RequireSuccess()

	require.Equal(t, expectedRows, f.Member.NewSyncCache().PollAllPages().RowsByScopeID)
}
