package feeds_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

var tbdGame = buildEvent("first", "Otters vs Herons (time is TBD)", "2027-03-13 08:00")

func (f *fixture) describeFirstEventTimes() string {
	event := f.getFirstEvent()
	times := testserver.FormatLocalTime(event.Start) + " to " + testserver.FormatLocalTime(event.End)
	if event.IsTimeTBD {
		return times + ", TBD"
	}
	if event.IsEndEstimated {
		return times + ", estimated"
	}
	return times
}

func startWithTimeSetByUser(t *testing.T) *fixture {
	f := startWithFeed(t, tbdGame)
	f.editFirstEvent(JSON{"start": parseLocalTime("2027-03-13 11:00"), "end": parseLocalTime("2027-03-13 12:30")})
	return f
}

func startWithEndSetByUser(t *testing.T) *fixture {
	f := startWithFeed(t, firstGame)
	f.editFirstEvent(JSON{"end": parseLocalTime("2027-03-13 11:00")})
	return f
}

func TestTimedGameThatTurnsTBDLosesItsDrives(t *testing.T) {
	t.Parallel()
	f := startWithEndSetByUser(t)

	f.importCalendar(tbdGame)

	require.Equal(t, "2027-03-13 00:00 to 2027-03-14 00:00, TBD", f.describeFirstEventTimes())
	require.Empty(t, f.Guardian.SyncRows().DriveSlots)
}

func TestSettingOnlyStartEstimatesEnd(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, tbdGame)

	f.editFirstEvent(JSON{"start": parseLocalTime("2027-03-13 08:00")})

	require.Equal(t, "2027-03-13 08:00 to 2027-03-13 09:00, estimated", f.describeFirstEventTimes())
}

func TestTimeSetByUserHoldsWhileFeedSaysTBD(t *testing.T) {
	t.Parallel()
	f := startWithTimeSetByUser(t)

	f.syncFeed()

	require.Equal(t, "2027-03-13 11:00 to 2027-03-13 12:30", f.describeFirstEventTimes())
}

func TestFeedTimeReplacesTimeSetByUser(t *testing.T) {
	t.Parallel()
	f := startWithTimeSetByUser(t)
	f.takeFirstDrive()

	f.importCalendar(firstGame)

	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons, Sam drives"}, f.describeEvents())
}

func TestFeedOwnsStartOnceItGivesOne(t *testing.T) {
	t.Parallel()
	f := startWithTimeSetByUser(t)
	f.importCalendar(firstGame)

	response := f.Guardian.UpdateEvent(f.getFirstEvent().ID, JSON{"start": parseLocalTime("2027-03-13 08:00")})

	response.RequireError(http.StatusConflict, "owned_by_feed")
}

func TestNewDateAsksForTimeAgain(t *testing.T) {
	t.Parallel()
	f := startWithTimeSetByUser(t)

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-20 00:00"))

	require.Equal(t, "2027-03-20 00:00 to 2027-03-21 00:00, TBD", f.describeFirstEventTimes())
}

func TestCorrectedEndMovesWithStart(t *testing.T) {
	t.Parallel()
	f := startWithEndSetByUser(t)

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-13 14:00"))

	require.Equal(t, "2027-03-13 14:00 to 2027-03-13 16:00", f.describeFirstEventTimes())
}

func TestFeedEndReplacesCorrectedEnd(t *testing.T) {
	t.Parallel()
	f := startWithEndSetByUser(t)

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-13 09:00", "DURATION:PT75M"))

	require.Equal(t, "2027-03-13 09:00 to 2027-03-13 10:15", f.describeFirstEventTimes())
}

func TestEditedDetailsSurviveRefresh(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("a", "Soccer vs Herons (Arrive 5 minutes early)", "2027-03-13 09:00"))
	f.editFirstEvent(JSON{
		"type": api.EventTypeOther, "sport": "Chess", "setting": api.EventSettingIndoor, "kidIds": []any{},
		"arrivalOffsetMinutes": 45, "travelDurationMinutes": 50, "locationText": "Larkmoor Gym",
	})
	editedEvent := f.getFirstEvent()

	f.syncFeed()

	require.Equal(t, editedEvent, f.getFirstEvent())
}

func TestCoordinatesFromPhoneSurviveRefresh(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("a", "Practice", "2027-03-10 17:00", "LOCATION:Juniper Park"))
	f.editFirstEvent(JSON{"lat": 42.03, "lng": -87.75})

	f.syncFeed()

	require.InDelta(t, 42.03, f.getFirstEvent().Lat.MustGet(), 0)
}

func TestFeedLocationReplacesLocationTypedByUser(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.editFirstEvent(JSON{"locationText": "Larkmoor Gym"})

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-13 09:00", "LOCATION:Juniper Park"))

	require.Equal(t, "Juniper Park", f.getFirstEvent().LocationText)
}

func TestCoordinatesFromPhoneReachTheFeedsEventsAtTheSameVenue(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t,
		buildEvent("a", "First", "2027-03-10 17:00", "LOCATION:Juniper Park"),
		buildEvent("b", "Same venue", "2027-03-11 17:00", "LOCATION:Juniper Park"),
		buildEvent("c", "Other venue", "2027-03-12 17:00", "LOCATION:Larkmoor Gym"))

	f.editFirstEvent(JSON{"lat": 42.03, "lng": -87.75})

	hasCoordinatesByTitle := map[string]bool{}
	for _, event := range f.Guardian.SyncRows().Events {
		hasCoordinatesByTitle[event.Title] = !event.Lat.IsNull()
	}
	require.Equal(t, map[string]bool{"First": true, "Same venue": true, "Other venue": false}, hasCoordinatesByTitle)
}

func TestGameGivenATimeGetsACarEachWayWithItsKids(t *testing.T) {
	t.Parallel()
	f := startWithTimeSetByUser(t)

	rows := f.Member.SyncRows()
	for _, direction := range []api.Direction{api.DirectionTo, api.DirectionFrom} {
		require.Equal(t, []uuid.UUID{f.KidID}, rows.ListSlots(rows.Events[0].ID, direction)[0].RiderKidIDs)
	}
}

func TestFeedOwnsTitleTimesLocationAndCancellation(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("a", "Practice", "2027-03-10 17:00", "DURATION:PT1H", "LOCATION:Juniper Park"))
	eventID := f.getFirstEvent().ID

	for _, fields := range []JSON{
		{"title": "Scrimmage"}, {"locationText": "Larkmoor Gym"}, {"cancelled": true},
		{"start": parseLocalTime("2027-03-10 16:00")}, {"end": parseLocalTime("2027-03-10 19:00")},
	} {
		f.Guardian.UpdateEvent(eventID, fields).RequireError(http.StatusConflict, "owned_by_feed")
	}
}
