package ical_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/timezone"
)

func FuzzParse(f *testing.F) {
	for _, path := range listCasePaths(f) {
		f.Add(readFile(f, path))
	}
	f.Add([]byte(xCalFeed))
	f.Add([]byte(buildCalendar(
		buildEvent("UID:a", "DTSTART;TZID=GMT-05:00:20270302T170000", "RRULE:FREQ=MONTHLY;BYDAY=1TU,-1FR;BYHOUR=17",
			"RDATE;VALUE=PERIOD:20270401T150000Z/PT2H", "GEO:41.5;-88.5"),
		buildEvent("UID:a", "RECURRENCE-ID;RANGE=THISANDFUTURE:20270406T170000", "DTSTART:20270407", "DURATION:P2D"))))
	options := newOptions(f)

	f.Fuzz(func(t *testing.T, body []byte) {
		calendar, err := ical.Parse(t.Context(), body, options)

		require.NotErrorIs(t, err, ical.ErrDeadlineExceeded)
		for _, occurrence := range calendar.Occurrences {
			requireStorable(t, occurrence)
		}
	})
}

func requireStorable(t *testing.T, occurrence ical.Occurrence) {
	t.Helper()
	text := occurrence.UID + occurrence.Title + occurrence.Description + occurrence.Location
	require.True(t, utf8.ValidString(text))
	require.NotContains(t, text, "\x00")
	require.True(t, occurrence.End.After(occurrence.Start))
	_, err := timezone.Load(occurrence.TimeZone.String())
	require.NoError(t, err)
}
