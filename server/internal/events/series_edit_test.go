package events_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func (f seriesFixture) updateFuture(index int, fields JSON) {
	f.Patch(f.getEventPath(index)+"?applyTo=future", fields).RequireSuccess()
}

func (f seriesFixture) takeDropOff(index int) api.DriveSlot {
	rows := f.SyncRows()
	slot := rows.ListSlots(rows.Events[index].ID, api.DirectionTo)[0]
	f.TakeSlot(slot.ID).RequireSuccess()
	return slot
}

func TestAllFutureMovesThisAndLaterEvents(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.updateFuture(1, testserver.BuildTimes("2027-03-16 18:00", "2027-03-16 19:00"))

	expectedStarts := []string{"2027-03-09 17:00", "2027-03-16 18:00", "2027-03-23 18:00", "2027-03-30 18:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestAllFutureKeepsDriversAndRiders(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	oldSlot := f.takeDropOff(3)

	f.updateFuture(0, testserver.BuildTimes("2027-03-09 18:00", "2027-03-09 19:00"))

	slot := f.SyncRows().GetSlot(oldSlot.ID)
	require.Equal(t, f.UserID, slot.DriverUserID.MustGet())
	require.Equal(t, oldSlot.RiderKidIDs, slot.RiderKidIDs)
}

func TestAllFutureCopiesTheNewVenue(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.updateFuture(1, JSON{"locationText": "Lakeview Gym"})

	require.Equal(t, "Lakeview Gym", f.SyncRows().Events[3].LocationText)
}

func TestAllFutureKeepsAnOccurrenceEditedAlone(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.Patch(f.getEventPath(2), testserver.BuildTimes("2027-03-24 15:00", "2027-03-24 16:00")).RequireSuccess()

	f.updateFuture(0, testserver.BuildTimes("2027-03-09 18:00", "2027-03-09 19:00"))

	expectedStarts := []string{"2027-03-09 18:00", "2027-03-16 18:00", "2027-03-24 15:00", "2027-03-30 18:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestAllFutureMovesACancelledOccurrence(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.Patch(f.getEventPath(3), JSON{"cancelled": true}).RequireSuccess()

	f.updateFuture(0, testserver.BuildTimes("2027-03-09 18:00", "2027-03-09 19:00"))

	event := f.SyncRows().Events[3]
	require.True(t, event.Cancelled)
	require.Equal(t, "2027-03-30 18:00", testserver.FormatLocalTime(event.Start))
}

func TestNewRuleDoesNotRestoreADeletedOccurrence(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.Delete(f.getEventPath(2)).RequireSuccess()

	f.updateFuture(0, JSON{"recurrenceRule": buildRule("2027-04-06", 2)})

	expectedStarts := []string{"2027-03-09 17:00", "2027-03-16 17:00", "2027-03-30 17:00", "2027-04-06 17:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestNewRuleAddsAndDropsDates(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.updateFuture(1, JSON{"recurrenceRule": buildRule("2027-03-25", 4)})

	require.Equal(t, []string{"2027-03-09 17:00", "2027-03-18 17:00", "2027-03-25 17:00"}, f.SyncRows().ListEventStarts())
}

func TestAddedDateIgnoresAnEditOfOneOccurrence(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.Patch(f.getEventPath(3), JSON{"kidIds": []any{}}).RequireSuccess()

	f.updateFuture(3, JSON{"recurrenceRule": buildRule("2027-04-06", 2)})

	require.Len(t, f.SyncRows().Events[4].KidIDs, 1)
}

func TestAddedDateHasTheVenueOfTheOccurrenceBeforeIt(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.updateFuture(2, JSON{"locationText": "Lakeview Gym"})

	f.updateFuture(0, JSON{"recurrenceRule": buildRule("2027-04-06", 2)})

	require.Equal(t, "Lakeview Gym", f.SyncRows().Events[4].LocationText)
}

func TestAddedDateHasTheTimeOfTheOccurrenceBeforeIt(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, buildRule("2027-03-18", 2))
	f.updateFuture(1, testserver.BuildTimes("2027-03-16 18:00", "2027-03-16 19:00"))

	f.updateFuture(0, JSON{"recurrenceRule": buildRule("2027-03-18", 2, 4)})

	expectedStarts := []string{"2027-03-09 17:00", "2027-03-11 17:00", "2027-03-16 18:00", "2027-03-18 18:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestNewWeekdayMovesOnlyTheEventsOfTheOldWeekday(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, buildRule("2027-03-18", 2, 4))

	f.updateFuture(0, testserver.BuildTimes("2027-03-10 17:00", "2027-03-10 18:30"))

	expectedStarts := []string{"2027-03-10 17:00", "2027-03-11 17:00", "2027-03-17 17:00", "2027-03-18 17:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestLaterWeekdayKeepsTheLastOccurrenceAndItsDriver(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	slotID := f.takeDropOff(3).ID

	f.updateFuture(0, testserver.BuildTimes("2027-03-10 17:00", "2027-03-10 18:30"))

	slot := f.SyncRows().GetSlot(slotID)
	require.Equal(t, f.UserID, slot.DriverUserID.MustGet())
	require.Equal(t, "2027-03-31 16:25", testserver.FormatLocalTime(slot.DepartAt))
}

func TestNullRuleEndsTheSeriesAtThisEvent(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.updateFuture(1, JSON{"recurrenceRule": nil})

	require.Equal(t, []string{"2027-03-09 17:00", "2027-03-16 17:00"}, f.SyncRows().ListEventStarts())
}

func TestNewRuleForThisOneIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.Patch(f.getEventPath(1), JSON{"recurrenceRule": buildRule("2027-04-06", 2)}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestMovingAllFutureEventsCannotExtendASeriesPastTwoYears(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	eventID := f.Guardian.CreateEvent(f.CircleID, JSON{"recurrenceRule": JSON{"weekdays": []int{2}, "until": "2027-03-30"}})

	response := f.Guardian.Patch(fmt.Sprintf("/events/%s?applyTo=future", eventID),
		JSON{"start": "2037-03-10T22:00:00Z", "end": "2037-03-10T23:00:00Z"})

	require.Equal(t, "An event can repeat for up to 2 years.", response.RequireError(http.StatusBadRequest, "invalid_input").Message)
}

func TestDeletingAnOccurrenceAfterTheLastDateDoesNotExtendTheRule(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)
	f.Patch(f.getEventPath(3), JSON{"title": "Team party"}).RequireSuccess()
	f.updateFuture(0, JSON{"recurrenceRule": nil})

	f.Delete(f.getEventPath(1) + "?applyTo=future").RequireSuccess()

	require.Equal(t, "2027-03-09", f.SyncRows().Series[0].Rule.Until.String())
}
