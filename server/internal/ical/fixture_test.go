package ical_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/timezone"
)

// newOptions covers the year 2027, with America/Chicago as the default zone.
func newOptions(tb testing.TB) ical.Options {
	tb.Helper()
	location, err := timezone.Load("America/Chicago")
	require.NoError(tb, err)
	return ical.Options{
		DefaultTimeZone: location,
		WindowStart:     time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC),
		WindowEnd:       time.Date(2028, time.January, 1, 0, 0, 0, 0, time.UTC),
	}
}

func buildComponent(name string, lines ...string) string {
	return "BEGIN:" + name + "\r\n" + strings.Join(lines, "\r\n") + "\r\nEND:" + name + "\r\n"
}

func buildCalendar(lines ...string) string {
	return buildComponent("VCALENDAR", lines...)
}

func buildEvent(lines ...string) string {
	return buildComponent("VEVENT", lines...)
}

func parseBody(t *testing.T, body string) ical.Calendar {
	t.Helper()
	calendar, err := ical.Parse(t.Context(), []byte(body), newOptions(t))
	require.NoError(t, err)
	return calendar
}

func parseCalendar(t *testing.T, lines ...string) ical.Calendar {
	t.Helper()
	return parseBody(t, buildCalendar(lines...))
}

// parseOccurrence returns the only occurrence of a calendar with the given lines.
func parseOccurrence(t *testing.T, lines ...string) ical.Occurrence {
	t.Helper()
	calendar := parseCalendar(t, lines...)
	require.Empty(t, calendar.UnreadableEvents)
	require.Len(t, calendar.Occurrences, 1)
	return calendar.Occurrences[0]
}

// formatStarts returns each start in its own zone, as in "Mar 9 18:30".
func formatStarts(calendar ical.Calendar) []string {
	starts := make([]string, len(calendar.Occurrences))
	for index, occurrence := range calendar.Occurrences {
		starts[index] = occurrence.Start.Format("Jan 2 15:04")
	}
	return starts
}
