package ical_test

import (
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
)

func TestParseNamesTheCauseOfAFailure(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name, body string
		expected   error
	}{
		{"no bytes", "", ical.ErrEmptyBody},
		{"only white space", "\uFEFF \r\n", ical.ErrEmptyBody},
		{"sign-in page", "\n<!DOCTYPE html><title>Sign in</title>", ical.ErrHTMLPage},
		{"XHTML page", `<?xml version="1.0"?><html><body/></html>`, ical.ErrHTMLPage},
		{"page that quotes a calendar", "<html><pre>\n" + buildCalendar() + "</pre></html>", ical.ErrHTMLPage},
		{"JSON", `{"error":"not found"}`, ical.ErrNotCalendar},
		{"RSS", `<?xml version="1.0"?><rss><channel/></rss>`, ical.ErrNotCalendar},
		{"vCard", buildComponent("VCARD", "FN:Coach"), ical.ErrNotCalendar},
		{"xCal without a calendar", "<icalendar/>", ical.ErrNotCalendar},
		{"malformed xCal", "<icalendar><vcalendar></icalendar>", ical.ErrNotCalendar},
		{"cut between events", "BEGIN:VCALENDAR\n" + buildEvent("DTSTART:20270309"), ical.ErrTruncated},
		{"first calendar cut", "BEGIN:VCALENDAR\n" + buildCalendar(), ical.ErrTruncated},
		{"second calendar cut", buildCalendar() + "BEGIN:VCALENDAR\n", ical.ErrTruncated},
		{"cut xCal", xCalFeed[:len(xCalFeed)/2], ical.ErrTruncated},
		{"too many lines", buildCalendar(strings.Repeat("X:1\n", 500_000)), ical.ErrTooLarge},
		{"too many components", buildCalendar(strings.Repeat("BEGIN:VTODO\n", 100_001)), ical.ErrTooLarge},
		{"too many XML tags", "<icalendar>" + strings.Repeat("<x/>", 500_000), ical.ErrTooLarge},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			_, err := ical.Parse(t.Context(), []byte(testCase.body), newOptions(t))

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestParseReadsTheCalendarName(t *testing.T) {
	t.Parallel()
	for _, line := range []string{`X-WR-CALNAME:Otters\, U10`, `NAME:Otters\, U10`} {
		require.Equal(t, "Otters, U10", parseCalendar(t, line).Name)
	}
}

func TestParseAcceptsTenThousandOccurrences(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, buildSeriesList(100, "FREQ=DAILY;COUNT=100"))

	require.Len(t, calendar.Occurrences, 10_000)
}

func TestParseRejectsOverTenThousandOccurrences(t *testing.T) {
	t.Parallel()
	body := buildCalendar(buildSeriesList(100, "FREQ=DAILY;COUNT=100"), buildEvent("DTSTART:20270309"))

	_, err := ical.Parse(t.Context(), []byte(body), newOptions(t))

	require.ErrorIs(t, err, ical.ErrTooManyOccurrences)
}

func TestParseStopsNeverMatchingRulesAtTheDeadline(t *testing.T) {
	t.Parallel()
	body := buildCalendar(buildSeriesList(2000, "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"))
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := ical.Parse(ctx, []byte(body), newOptions(t))

	require.ErrorIs(t, err, ical.ErrDeadlineExceeded)
}

func TestParseStopsWhenTheCallerCancels(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := ical.Parse(ctx, []byte(buildCalendar(buildEvent("DTSTART:20270309"))), newOptions(t))

	require.ErrorIs(t, err, context.Canceled)
}

func buildSeriesList(seriesCount int, rule string) string {
	var events strings.Builder
	for index := range seriesCount {
		events.WriteString(buildEvent(fmt.Sprintf("UID:%d", index), "DTSTART:20270309T180000", "RRULE:"+rule))
	}
	return events.String()
}
