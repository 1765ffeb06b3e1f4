package drives_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func setRide(f testserver.Circle, kidID uuid.UUID, fields testserver.JSON) testserver.Response {
	return f.Member.Put(fmt.Sprintf("/events/%s/directions/to/rides/%s", f.EventID, kidID), fields)
}

func TestMovedKidRidesInOneCar(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	secondCarID := addCar(f, 4)

	setRide(f, f.KidID, testserver.JSON{"driveSlotId": secondCarID}).RequireSuccess()

	rows := f.Member.SyncRows()
	require.Empty(t, rows.GetSlot(f.ToSlotID).RiderKidIds)
	require.Equal(t, []uuid.UUID{f.KidID}, rows.GetSlot(secondCarID).RiderKidIds)
}

func TestSimultaneousRidersNeverExceedTheSeats(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	carID := addCar(f, 2)
	var kidIDs []uuid.UUID
	for range 10 {
		kidIDs = append(kidIDs, f.Member.CreateKid(f.CircleID, "Teammate"))
	}

	statuses := testserver.CountConcurrentStatuses(10, func(index int) testserver.Response {
		return setRide(f, kidIDs[index], testserver.JSON{"driveSlotId": carID})
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusConflict: 8}, statuses)
}

func TestNotRidingAppliesToOneDirection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	setRide(f, f.KidID, testserver.JSON{"driveSlotId": nil, "isNotRiding": true}).RequireSuccess()

	expected := api.KidIdsByDirection{To: []uuid.UUID{f.KidID}, From: []uuid.UUID{}}
	require.Equal(t, expected, f.Member.SyncRows().GetEvent(f.EventID).NotRidingKidIds)
}

func TestSeatingAKidClearsNotRiding(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRide(f, f.KidID, testserver.JSON{"driveSlotId": nil, "isNotRiding": true}).RequireSuccess()

	setRide(f, f.KidID, testserver.JSON{"driveSlotId": f.ToSlotID}).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().GetEvent(f.EventID).NotRidingKidIds.To)
}

func TestKidTakenOutOfACarStaysOutAfterAnEdit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRide(f, f.KidID, testserver.JSON{"driveSlotId": nil}).RequireSuccess()

	f.Guardian.Patch("/events/"+f.EventID.String(), testserver.JSON{"title": "Scrimmage"}).RequireSuccess()

	require.Empty(t, getDropOff(f).RiderKidIds)
}

func TestCarOfTheOtherDirectionIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	setRide(f, f.KidID, testserver.JSON{"driveSlotId": f.FromSlotID}).RequireError(http.StatusNotFound, "not_found")
}
