package events_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestMovingAllFutureEventsCannotExtendASeriesPastTwoYears(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	eventID := f.Guardian.CreateEvent(f.CircleID, testserver.JSON{"recurrenceRule": testserver.JSON{"weekdays": []int{2}, "until": "2027-03-30"}})

	response := f.Guardian.Patch(fmt.Sprintf("/events/%s?applyTo=future", eventID),
		testserver.JSON{"start": "2037-03-10T22:00:00Z", "end": "2037-03-10T23:00:00Z"})

	require.Equal(t, "An event can repeat for up to 2 years.", response.RequireError(http.StatusBadRequest, "invalid_input").Message)
}
