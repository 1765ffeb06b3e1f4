package ical_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
)

func TestParseReadsStartFormats(t *testing.T) {
	t.Parallel()
	for _, value := range []string{
		"20270604T093000", "20270604T0930", "20270604T143000Z", "20270604T103000-0400", " 20270604t143000z",
		"2027-06-04T09:30", "2027-06-04T09:30:00", "2027-06-04T14:30:00Z", "2027-06-04T16:30:00+02:00",
	} {
		occurrence := parseOccurrence(t, buildEvent("DTSTART:"+value))

		require.Equal(t, "2027-06-04T09:30:00-05:00", occurrence.Start.Format(time.RFC3339), value)
	}
}

func TestParseCalculatesTheEnd(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, start, end, expected string }{
		{"a day keeps the wall clock", "DTSTART:20270313T180000", "DURATION:P1D", "2027-03-14T18:00:00-05:00"},
		{"24 hours are exact", "DTSTART:20270313T180000", "DURATION:PT24H", "2027-03-14T19:00:00-05:00"},
		{"seconds", "DTSTART:20270604T180000", "DURATION:+P0DT5400S", "2027-06-04T19:30:00-05:00"},
		{"floating end", "DTSTART;TZID=Europe/Berlin:20270604T180000", "DTEND:20270604T183000", "2027-06-04T18:30:00+02:00"},
		{"end in another zone", "DTSTART:20270604T180000", "DTEND;TZID=America/Denver:20270604T183000", "2027-06-04T19:30:00-05:00"},
		{"all day for 25 hours", "DTSTART:20271107", "DTEND:20271108", "2027-11-08T00:00:00-06:00"},
		{"all day with a timed end", "DTSTART:20270604", "DTEND:20270605T235900", "2027-06-06T00:00:00-05:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			occurrence := parseOccurrence(t, buildEvent(testCase.start, testCase.end))

			require.Equal(t, testCase.expected, occurrence.End.Format(time.RFC3339))
			require.False(t, occurrence.IsEndEstimated)
		})
	}
}

func TestParseEstimatesAnUnusableEnd(t *testing.T) {
	t.Parallel()
	for _, line := range []string{"", "DTEND:", "DTEND:TBD", "DTEND:20270604T170000", "DURATION:PT0S", "DURATION:-PT2H", "DURATION:P1M"} {
		occurrence := parseOccurrence(t, buildEvent("DTSTART:20270604T180000", line))

		require.True(t, occurrence.IsEndEstimated, line)
		require.Equal(t, time.Hour, occurrence.End.Sub(occurrence.Start), line)
	}
}

func TestParseDetectsAllDayEvents(t *testing.T) {
	t.Parallel()
	expectedByLines := map[string]bool{
		"DTSTART:20270604": true,
		"DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270604":               true,
		"DTSTART;VALUE=DATE:20270604T000000Z":                       true,
		"DTSTART:20270604T000000\nX-MICROSOFT-CDO-ALLDAYEVENT:TRUE": true,
		"DTSTART:20270604T000000":                                   false,
	}
	for lines, expected := range expectedByLines {
		occurrence := parseOccurrence(t, buildEvent(lines))

		require.Equal(t, expected, occurrence.IsAllDay, lines)
		require.Equal(t, "2027-06-04T00:00:00-05:00", occurrence.Start.Format(time.RFC3339), lines)
	}
}

func TestParseDetectsCancellation(t *testing.T) {
	t.Parallel()
	expectedByLine := map[string]bool{
		"STATUS:canceled":                  true,
		"SUMMARY:(Cancelled) Practice":     true,
		"SUMMARY:**CANCELED** Practice":    true,
		"SUMMARY:Cancelled – Practice":     true,
		"SUMMARY:Canceled\u00a0- Game":     true,
		"SUMMARY:CANCELLED":                true,
		"SUMMARY:Cancellation policy: Q&A": false,
	}
	for line, expected := range expectedByLine {
		require.Equal(t, expected, parseOccurrence(t, buildEvent("DTSTART:20270604", line)).IsCancelled, line)
	}
}

func TestParseReadsCoordinates(t *testing.T) {
	t.Parallel()
	for _, line := range []string{
		"GEO:41.5;-88.5", `GEO:41.5\;-88.5`, "GEO:41.5, -88.5",
		`X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE="Field: 2":geo:41.5,-88.5`,
	} {
		occurrence := parseOccurrence(t, buildEvent("DTSTART:20270604", line))

		require.Equal(t, &ical.Coordinates{Latitude: 41.5, Longitude: -88.5}, occurrence.Coordinates, line)
	}
}

func TestParseIgnoresInvalidCoordinates(t *testing.T) {
	t.Parallel()
	for _, line := range []string{"GEO:;", "GEO:0.0;0.0", "GEO:91;10", "GEO:10;181", "GEO:NaN;10", "GEO:null;10"} {
		require.Nil(t, parseOccurrence(t, buildEvent("DTSTART:20270604", line)).Coordinates, line)
	}
}

func TestParseSkipsAndReportsAnUnreadableEvent(t *testing.T) {
	t.Parallel()
	expectedByLines := map[string]string{
		"DTEND:20270604":                       `read DTSTART: invalid date or time ""`,
		"DTSTART:20270230T180000":              `read DTSTART: invalid date or time "20270230T180000"`,
		"DTSTART:20270604\nEXDATE:soon":        `read EXDATE: invalid date or time "soon"`,
		"DTSTART:20270604\nRDATE:soon":         `read RDATE: invalid date or time "soon"`,
		"DTSTART:20270604\nRECURRENCE-ID:soon": `read RECURRENCE-ID: invalid date or time "soon"`,
		"DTSTART:20270604\nEXRULE:FREQ=DAILY":  "EXRULE is not supported",
	}
	for lines, expected := range expectedByLines {
		calendar := parseCalendar(t, buildEvent("UID:invalid", lines), buildEvent("UID:valid", "DTSTART:20270309T180000"))

		require.Equal(t, []string{"Mar 9 18:00"}, formatStarts(calendar), lines)
		require.Len(t, calendar.UnreadableEvents, 1, lines)
		require.Equal(t, "invalid", calendar.UnreadableEvents[0].UID, lines)
		require.EqualError(t, calendar.UnreadableEvents[0].Cause, expected)
	}
}
