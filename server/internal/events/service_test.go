package events_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func TestNewEventHasAnOpenCarEachWayWithItsKids(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	slots := f.Member.SyncRows().DriveSlots

	require.Len(t, slots, 2)
	for _, slot := range slots {
		require.Equal(t, api.DriveStateOpen, slot.State)
		require.Equal(t, 4, slot.Seats)
		require.Equal(t, []uuid.UUID{f.KidID}, slot.RiderKidIDs)
	}
}

func TestFifthKidGetsASecondCar(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	kidIDs := []uuid.UUID{f.KidID}
	for _, name := range []string{"Leo", "Zoe", "Omar", "Theo"} {
		kidIDs = append(kidIDs, f.Member.CreateKid(f.CircleID, name))
	}

	f.Guardian.UpdateEvent(f.EventID, JSON{"kidIds": kidIDs}).RequireSuccess()

	require.Equal(t, kidIDs[4:], f.Member.SyncRows().ListSlots(f.EventID, api.DirectionTo)[1].RiderKidIDs)
}

func TestKidRemovedFromTheEventLeavesTheCar(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.UpdateEvent(f.EventID, JSON{"kidIds": []any{}}).RequireSuccess()

	require.Empty(t, f.Member.SyncRows().GetSlot(f.ToSlotID).RiderKidIDs)
}

func TestEndNotAfterStartIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	for _, end := range []string{"2027-03-09 16:00", "2027-03-09 17:00"} {
		f.Guardian.UpdateEvent(f.EventID, JSON{"end": testserver.ParseLocalTime(end)}).
			RequireError(http.StatusBadRequest, "end_not_after_start")
	}
}

func TestOvernightEventIsPickedUpTheNextDay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildTimes("2027-03-09 19:00", "2027-03-10 08:00")).RequireSuccess()

	require.Equal(t, "2027-03-10 07:40", testserver.FormatLocalTime(f.Member.SyncRows().GetSlot(f.FromSlotID).DepartAt))
}

func TestEventCarriesTheOffsetOfItsZone(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	require.Equal(t, -360, f.Member.SyncRows().GetEvent(f.EventID).UTCOffsetMinutes)
}

func TestKidOfAnotherCircleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	foreignKidID := f.Guardian.CreateKid(f.Guardian.CreateCircle("Southside"), "Leo")

	f.Guardian.UpdateEvent(f.EventID, JSON{"kidIds": []any{foreignKidID}}).RequireError(http.StatusNotFound, "not_found")
}

func TestNewEventCannotTakeTheIDOfAnother(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	stranger := f.SignUp("Priya")
	path := "/circles/" + stranger.CreateCircle("Southside").String() + "/events"

	stranger.Post(path, testserver.BuildEvent(JSON{"id": f.EventID})).RequireError(http.StatusConflict, "id_in_use")
}

func TestEventTakesTheCoordinatesOfAKnownVenue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.CreateEvent(f.CircleID, JSON{"locationText": "Juniper Park", "lat": 42.0312345, "lng": -87.75})

	f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": " juniper park"}).RequireSuccess()

	require.InDelta(t, 42.0312345, f.Member.SyncRows().GetEvent(f.EventID).Lat.MustGet(), 1e-9)
}

func TestNewVenueDropsTheOldCoordinates(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": "Juniper Park", "lat": 42.03, "lng": -87.75}).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": "Lakeview Gym"}).RequireSuccess()

	require.True(t, f.Member.SyncRows().GetEvent(f.EventID).Lat.IsNull())
}

func TestCreatorGuardianAndOrganizerEditAnEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	eventID := f.Member.CreateEvent(f.CircleID, JSON{"kidIds": []any{f.KidID}})

	for _, editor := range []*testserver.Client{f.Member, f.Guardian, f.Organizer} {
		editor.UpdateEvent(eventID, JSON{"title": "Scrimmage"}).RequireSuccess()
	}
}

func TestMemberWithNoRoleCannotEditAnEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.UpdateEvent(f.EventID, JSON{"title": "Scrimmage"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberWithNoRoleCannotDeleteAnEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.DeleteEvent(f.EventID).RequireError(http.StatusForbidden, "forbidden")
}

func TestMovedEventKeepsItsDriver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildTimes("2027-03-10 18:00", "2027-03-10 19:00")).RequireSuccess()

	slot := f.Member.SyncRows().GetSlot(f.ToSlotID)
	require.Equal(t, f.Member.UserID, slot.DriverUserID.MustGet())
}

func TestMovedEventMovesDepartAt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildTimes("2027-03-10 18:00", "2027-03-10 19:00")).RequireSuccess()

	slot := f.Member.SyncRows().GetSlot(f.ToSlotID)
	require.Equal(t, "2027-03-10 17:25", testserver.FormatLocalTime(slot.DepartAt))
}

func TestOnlyASignificantMoveUnconfirmsADrive(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		fields              JSON
		expectedIsConfirmed bool
	}{
		"new title":          {JSON{"title": "Scrimmage"}, true},
		"29 minutes later":   {testserver.BuildTimes("2027-03-09 17:29", "2027-03-09 18:59"), true},
		"30 minutes earlier": {testserver.BuildTimes("2027-03-09 16:30", "2027-03-09 18:00"), false},
		"new date":           {testserver.BuildTimes("2027-03-10 17:00", "2027-03-10 18:30"), false},
		"new venue":          {JSON{"locationText": "Lakeview Gym"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithCircle(t)
			f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

			f.Guardian.UpdateEvent(f.EventID, testCase.fields).RequireSuccess()

			require.Equal(t, testCase.expectedIsConfirmed, f.Member.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
		})
	}
}

func TestDriveOfTheEditorStaysConfirmed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildTimes("2027-03-10 17:00", "2027-03-10 18:30")).RequireSuccess()

	require.True(t, f.Member.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}

func TestLaterEndUnconfirmsOnlyThePickUp(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, JSON{"end": testserver.ParseLocalTime("2027-03-09 19:00")}).RequireSuccess()

	rows := f.Member.SyncRows()
	require.True(t, rows.GetSlot(f.ToSlotID).IsConfirmed)
	require.False(t, rows.GetSlot(f.FromSlotID).IsConfirmed)
}

func TestCircleHoldsAtMost50000Events(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	_, err := f.Pool.Exec(t.Context(), `
		alter table events disable trigger record_sync_change;
		insert into events select copies.* from events, generate_series(1, 49998) as copy_index,
			jsonb_populate_record(events, jsonb_build_object('id', md5(copy_index::text))) as copies`)
	require.NoError(t, err)
	f.Member.CreateEvent(f.CircleID, nil)

	response := f.Member.Post("/circles/"+f.CircleID.String()+"/events", testserver.BuildEvent(nil))

	response.RequireError(http.StatusConflict, "limit_exceeded")
}
