package events_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// seriesFixture is one user with one series, which starts on Tuesday 2027-03-09 at 17:00.
type seriesFixture struct {
	*testserver.Client
	firstEventID uuid.UUID
}

func startWithSeries(t *testing.T, rule JSON) seriesFixture {
	dana := testserver.Start(t).SignUp("Dana")
	circleID := dana.CreateCircle("Northside")
	kidIDs := []any{dana.CreateKid(circleID, "Maya")}
	return seriesFixture{dana, dana.CreateEvent(circleID, JSON{"kidIds": kidIDs, "recurrenceRule": rule})}
}

func startWithFourTuesdays(t *testing.T) seriesFixture {
	return startWithSeries(t, buildRule("2027-03-30", 2))
}

func buildRule(until string, weekdays ...int) JSON {
	return JSON{"weekdays": weekdays, "until": until}
}

func (f seriesFixture) getEventPath(index int) string {
	return "/events/" + f.SyncRows().Events[index].ID.String()
}

func TestSeriesHasTheChosenWeekdaysThroughItsLastDate(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, buildRule("2027-03-18", 2, 4))

	expectedStarts := []string{"2027-03-09 17:00", "2027-03-11 17:00", "2027-03-16 17:00", "2027-03-18 17:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestRequestIDNamesTheFirstEvent(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, buildRule("2027-03-18", 4))

	require.Equal(t, "2027-03-11 17:00", testserver.FormatLocalTime(f.SyncRows().GetEvent(f.firstEventID).Start))
}

func TestSeriesKeepsItsWallClockTimeAcrossBothDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	starts := startWithSeries(t, buildRule("2027-11-16", 2, 7)).SyncRows().ListEventStarts()

	require.Len(t, starts, 73)
	for _, start := range starts {
		require.Contains(t, start, " 17:00")
	}
}

func TestSeriesRepeatsEverySecondWeek(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, JSON{"weekdays": []int{2, 4}, "until": "2027-04-01", "intervalWeeks": 2})

	expectedStarts := []string{"2027-03-09 17:00", "2027-03-11 17:00", "2027-03-23 17:00", "2027-03-25 17:00"}
	require.Equal(t, expectedStarts, f.SyncRows().ListEventStarts())
}

func TestSeriesOmitsSkippedRanges(t *testing.T) {
	t.Parallel()
	f := startWithSeries(t, JSON{
		"weekdays": []int{2}, "until": "2027-03-30", "skippedRanges": []JSON{{"from": "2027-03-16", "to": "2027-03-23"}},
	})

	require.Equal(t, []string{"2027-03-09 17:00", "2027-03-30 17:00"}, f.SyncRows().ListEventStarts())
}

func TestImpossibleRuleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	for _, rule := range []JSON{
		buildRule("2029-03-10", 2), buildRule("2027-03-01", 2), buildRule("2027-03-10", 5), buildRule("2027-03-30", 8),
	} {
		body := testserver.BuildEvent(JSON{"recurrenceRule": rule})
		f.Member.Post("/circles/"+f.CircleID.String()+"/events", body).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestSingleEventBecomesASeries(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.UpdateEvent(f.EventID, JSON{"recurrenceRule": buildRule("2027-03-16", 2)}).RequireSuccess()

	require.Equal(t, []string{"2027-03-09 17:00", "2027-03-16 17:00"}, f.Member.SyncRows().ListEventStarts())
}

func TestDeletingThisOneKeepsTheOthers(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.Delete(f.getEventPath(1)).RequireSuccess()

	require.Equal(t, []string{"2027-03-09 17:00", "2027-03-23 17:00", "2027-03-30 17:00"}, f.SyncRows().ListEventStarts())
}

func TestDeletingAllFutureKeepsEarlierEvents(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.Delete(f.getEventPath(1) + "?applyTo=future").RequireSuccess()

	require.Equal(t, []string{"2027-03-09 17:00"}, f.SyncRows().ListEventStarts())
}

func TestDeletingEveryEventDeletesTheSeries(t *testing.T) {
	t.Parallel()
	f := startWithFourTuesdays(t)

	f.Delete(f.getEventPath(0) + "?applyTo=future").RequireSuccess()

	require.Empty(t, f.SyncRows().Series)
}
