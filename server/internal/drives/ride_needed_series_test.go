package drives_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

// startWithThreeTuesdays returns the circle and its series' events, in order.
func startWithThreeTuesdays(t *testing.T) (testserver.Circle, []api.Event) {
	f := testserver.StartWithCircle(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"recurrenceRule": JSON{"weekdays": []int{2}, "until": "2027-03-23"}}).RequireSuccess()
	return f, f.Guardian.SyncRows().Events
}

func setFutureRidesNeeded(client *testserver.Client, eventID uuid.UUID, isRideNeeded bool) testserver.Response {
	return client.Put("/events/"+eventID.String()+"/directions/from?applyTo=future", JSON{"isRideNeeded": isRideNeeded})
}

func listPickUpCounts(f testserver.Circle) []int {
	rows := f.Guardian.SyncRows()
	counts := make([]int, len(rows.Events))
	for index, event := range rows.Events {
		counts[index] = len(rows.ListSlots(event.ID, api.DirectionFrom))
	}
	return counts
}

func TestNoRideNeededAppliesToThisAndLaterEvents(t *testing.T) {
	t.Parallel()
	f, events := startWithThreeTuesdays(t)

	setFutureRidesNeeded(f.Guardian, events[1].ID, false).RequireSuccess()

	require.Equal(t, []int{1, 0, 0}, listPickUpCounts(f))
}

func TestRideNeededAgainAppliesToThisAndLaterEvents(t *testing.T) {
	t.Parallel()
	f, events := startWithThreeTuesdays(t)
	setFutureRidesNeeded(f.Guardian, events[0].ID, false).RequireSuccess()

	setFutureRidesNeeded(f.Guardian, events[1].ID, true).RequireSuccess()

	require.Equal(t, []int{0, 1, 1}, listPickUpCounts(f))
}

func TestNoRideNeededCannotRemoveTheDriverOfALaterEventWithoutARole(t *testing.T) {
	t.Parallel()
	f, events := startWithThreeTuesdays(t)
	f.Guardian.TakeSlot(f.Guardian.GetSlotID(events[2].ID, api.DirectionFrom)).RequireSuccess()

	setFutureRidesNeeded(f.Member, events[0].ID, false).RequireError(http.StatusForbidden, "forbidden")
}
