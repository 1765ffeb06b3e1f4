package drives_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func setRide(f testserver.Circle, kidID uuid.UUID, fields JSON) testserver.Response {
	return f.Member.SetRide(f.EventID, api.DirectionTo, kidID, fields)
}

func TestMovedKidRidesInOneCar(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	secondCarID := addCar(f, 4)

	setRide(f, f.KidID, JSON{"driveSlotId": secondCarID}).RequireSuccess()

	rows := f.Member.SyncRows()
	require.Empty(t, rows.GetSlot(f.ToSlotID).RiderKidIDs)
	require.Equal(t, []uuid.UUID{f.KidID}, rows.GetSlot(secondCarID).RiderKidIDs)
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
		return setRide(f, kidIDs[index], JSON{"driveSlotId": carID})
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusConflict: 8}, statuses)
}

func TestNotRidingAppliesToOneDirection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	setRide(f, f.KidID, JSON{"driveSlotId": nil, "isNotRiding": true}).RequireSuccess()

	expected := api.KidIDsByDirection{To: []uuid.UUID{f.KidID}, From: []uuid.UUID{}}
	require.Equal(t, expected, f.Member.SyncRows().GetEvent(f.EventID).NotRidingKidIDs)
}

func TestSeatingAKidClearsNotRiding(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRide(f, f.KidID, JSON{"driveSlotId": nil, "isNotRiding": true}).RequireSuccess()

	setRide(f, f.KidID, JSON{"driveSlotId": f.ToSlotID}).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().GetEvent(f.EventID).NotRidingKidIDs.To)
}

func TestKidTakenOutOfACarStaysOutAfterAnEdit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	setRide(f, f.KidID, JSON{"driveSlotId": nil}).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, JSON{"title": "Scrimmage"}).RequireSuccess()

	require.Empty(t, getDropOff(f).RiderKidIDs)
}

func TestCarOfTheOtherDirectionIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	setRide(f, f.KidID, JSON{"driveSlotId": f.FromSlotID}).RequireError(http.StatusNotFound, "not_found")
}
