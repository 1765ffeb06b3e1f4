package feeds_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

const unreadableFirstGame = "BEGIN:VEVENT\r\nUID:first\r\nSUMMARY:Otters vs Herons\r\nDTSTART:soon\r\nEND:VEVENT"

func TestImportCreatesEventFromFeedFields(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, "X-WR-CALNAME:Otters Soccer", buildEvent("first", "Otters vs Herons", "2027-03-13 09:00",
		"DURATION:PT90M", `LOCATION:Juniper Park\n12 Elm Street`, "GEO:42.03;-87.75", "DESCRIPTION:Arrive by 8:30 AM"))

	event := f.getFirstEvent()

	require.Equal(t, "2027-03-13 10:30", testserver.FormatLocalTime(event.End))
	require.Equal(t, api.EventTypeGame, event.Type)
	require.Equal(t, "Soccer", event.Sport.MustGet())
	require.Equal(t, api.EventSettingOutdoor, event.Setting)
	require.Equal(t, "Juniper Park, 12 Elm Street", event.LocationText)
	require.InDelta(t, 42.03, event.Lat.MustGet(), 0)
	require.Equal(t, 30, event.ArrivalOffsetMinutes)
	require.Equal(t, "first", event.ExternalUID.MustGet())
}

func TestImportSeatsKidsOfFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)

	require.Equal(t, []uuid.UUID{f.KidID}, f.getFirstDrive().RiderKidIDs)
}

func TestImportCountsWhatItFound(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, pastGame, secondGame, unreadableFirstGame,
		buildEvent("a", "Practice", "2027-03-10 17:00"), buildEvent("b", "Team party", "2027-03-11 17:00"))

	feed := f.getFeed()

	require.Equal(t, []int{2, 1, 1, 1}, []int{feed.GameCount, feed.PracticeCount, feed.OtherCount, feed.SkippedCount})
}

func TestImportCoversThirtyDaysBackToEighteenMonthsAhead(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t,
		buildEvent("a", "Too early", "2027-02-05 10:00"), buildEvent("b", "Earliest", "2027-02-07 10:00"),
		buildEvent("c", "Latest", "2028-09-07 10:00"), buildEvent("d", "Too late", "2028-09-09 10:00"))

	require.Equal(t, []string{"2027-02-07 10:00 Earliest", "2028-09-07 10:00 Latest"}, f.describeEvents())
}

func TestMovedGameKeepsDriverAndRiders(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.takeFirstDrive()

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-14 13:00"))

	require.Equal(t, []string{"2027-03-14 13:00 Otters vs Herons, Sam drives"}, f.describeEvents())
	require.Equal(t, []uuid.UUID{f.KidID}, f.getFirstDrive().RiderKidIDs)
}

func TestMissingFutureGameIsCancelled(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame, secondGame)

	f.importCalendar(secondGame)

	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons, cancelled", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
}

func TestReturningGameIsRestoredWithItsDriver(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame, secondGame)
	f.takeFirstDrive()
	f.importCalendar(secondGame)

	f.importCalendar(firstGame, secondGame)

	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons, Sam drives", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
}

func TestMissingPastGameIsNotCancelled(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, pastGame, firstGame)

	f.importCalendar(firstGame)

	require.Equal(t, []string{"2027-03-06 09:00 Otters vs Owls", "2027-03-13 09:00 Otters vs Herons"}, f.describeEvents())
}

func TestUnchangedFeedRewritesNoEventOrDrive(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame,
		buildEvent("a", "Practice", "2027-03-16 17:00", "RRULE:FREQ=WEEKLY;COUNT=3", "LOCATION:Juniper Park"),
		buildEvent("b", "Soccer (time TBD)", "2027-03-27 08:00", "LOCATION:Juniper Park", "GEO:42.03;-87.75"),
		"BEGIN:VEVENT\r\nSUMMARY:Season\r\nDTSTART;VALUE=DATE:20261201\r\nDTEND;VALUE=DATE:20270601\r\nEND:VEVENT")

	changes := f.listChanges(f.syncFeed)

	require.Len(t, changes.ScheduleFeeds, 1)
	require.Empty(t, changes.Events)
	require.Empty(t, changes.DriveSlots)
}

func TestUnreadableEventKeepsItsStoredCopy(t *testing.T) {
	t.Parallel()
	for name, uidPrefix := range map[string]string{"same UIDs": "UID:", "changed UIDs": "UID:new-", "no UIDs": "X-ID:"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t, firstGame, secondGame)

			f.importCalendar(strings.ReplaceAll(unreadableFirstGame+"\r\n"+secondGame, "UID:", uidPrefix))

			require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
		})
	}
}

func TestEventThatEndsInYear9999IsSkipped(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("a", "Forever", "2027-03-13 09:00", "DTEND;TZID=America/Chicago:99991231T235959"))

	require.Empty(t, f.describeEvents())
	require.Equal(t, 1, f.getFeed().SkippedCount)
}

func TestAnyTitleIsStorable(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t,
		buildEvent("a", "", "2027-03-13 09:00"),
		buildEvent("b\x00", "Otters\x00 \x07vs\\n  Herons", "2027-03-13 10:00", "LOCATION:\xff\x00"),
		buildEvent(strings.Repeat("c", 20_000), strings.Repeat("é", 201), "2027-03-13 11:00"))

	require.Equal(t, []string{
		"2027-03-13 09:00 Untitled event",
		"2027-03-13 10:00 Otters vs Herons",
		"2027-03-13 11:00 " + strings.Repeat("é", 199) + "…",
	}, f.describeEvents())
}

func TestEventTakesCoordinatesOfEarlierVenue(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	f.Guardian.CreateEvent(f.CircleID, JSON{"locationText": "Juniper Park", "lat": 42.03, "lng": -87.75})

	f.importCalendar(buildEvent("a", "Practice", "2027-03-08 17:00", "LOCATION:JUNIPER PARK"))

	require.InDelta(t, -87.75, f.getFirstEvent().Lng.MustGet(), 0)
}

func TestNewVenueDropsOldCoordinates(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("a", "Practice", "2027-03-10 17:00", "LOCATION:Juniper Park", "GEO:42.03;-87.75"))

	f.importCalendar(buildEvent("a", "Practice", "2027-03-10 17:00", "LOCATION:Larkmoor Gym"))

	require.True(t, f.getFirstEvent().Lat.IsNull())
}

func TestMovedGameUnconfirmsItsDriver(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.takeFirstDrive()

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-13 09:30"))

	require.False(t, f.getFirstDrive().IsConfirmed)
}

func TestEmptyFeedIsNoErrorWithoutFutureEvents(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, pastGame)

	f.importCalendar()

	require.True(t, f.getFeed().LastError.IsNull())
}
