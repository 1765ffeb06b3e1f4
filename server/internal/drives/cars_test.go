package drives_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func addCar(f testserver.Circle, seats int) uuid.UUID {
	return f.Member.CreateRow("/events/"+f.EventID.String()+"/drive-slots", JSON{"direction": "to", "seats": seats})
}

func setRideNeeded(f testserver.Circle, client *testserver.Client, isRideNeeded bool) testserver.Response {
	return client.Put("/events/"+f.EventID.String()+"/directions/to", JSON{"isRideNeeded": isRideNeeded})
}

func TestMemberChangesTheSeats(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Patch("/drive-slots/"+f.ToSlotID.String(), JSON{"seats": 8}).RequireSuccess()

	require.Equal(t, 8, getDropOff(f).Seats)
}

func TestSeatsCannotDropBelowTheRiders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRide(f, f.Member.CreateKid(f.CircleID, "Leo"), JSON{"driveSlotId": f.ToSlotID}).RequireSuccess()

	f.Member.Patch("/drive-slots/"+f.ToSlotID.String(), JSON{"seats": 1}).RequireError(http.StatusConflict, "seats_exceeded")
}

func TestRidersOfADeletedCarAreInNoCar(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	secondCarID := addCar(f, 4)

	f.Member.Delete("/drive-slots/" + f.ToSlotID.String()).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().GetSlot(secondCarID).RiderKidIDs)
}

func TestLastCarCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Delete("/drive-slots/"+f.ToSlotID.String()).RequireError(http.StatusConflict, "last_car")
}

func TestMemberWithNoRoleCannotDeleteACarWithADriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	addCar(f, 4)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.Delete("/drive-slots/"+f.ToSlotID.String()).RequireError(http.StatusForbidden, "forbidden")
}

func TestNoRideNeededDeletesOnlyThatDirection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	setRideNeeded(f, f.Member, false).RequireSuccess()

	slots := f.Member.SyncRows().DriveSlots
	require.Len(t, slots, 1)
	require.Equal(t, f.FromSlotID, slots[0].ID)
}

func TestRideNeededAgainSeatsTheKids(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRideNeeded(f, f.Member, false).RequireSuccess()

	setRideNeeded(f, f.Member, true).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID}, f.Member.SyncRows().ListSlots(f.EventID, api.DirectionTo)[0].RiderKidIDs)
}

func TestMemberWithNoRoleCannotRemoveADriverWithNoRideNeeded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	setRideNeeded(f, f.Member, false).RequireError(http.StatusForbidden, "forbidden")
}

func TestGuardianRemovesADriverWithNoRideNeeded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	setRideNeeded(f, f.Guardian, false).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().ListSlots(f.EventID, api.DirectionTo))
}
