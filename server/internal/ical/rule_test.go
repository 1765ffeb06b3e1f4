package ical_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const tuesdayStart = "DTSTART;TZID=America/Denver:20270309T180000"

func TestParseExpandsRecurrenceSets(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, start, lines, expected string }{
		{"lower case and a final semicolon", tuesdayStart, "RRULE:freq=weekly;count=2;", "Mar 9 18:00, Mar 16 18:00"},
		{"empty and extension parts", tuesdayStart, "RRULE:FREQ=DAILY;UNTIL=;BYDAY=;X-ID=7;COUNT=2", "Mar 9 18:00, Mar 10 18:00"},
		{"escaped list with spaces", tuesdayStart, `RRULE:FREQ=WEEKLY;BYDAY=TU\, TH;COUNT=2`, "Mar 9 18:00, Mar 11 18:00"},
		{"start outside the rule counts", tuesdayStart, "RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2", "Mar 9 18:00, Mar 12 18:00"},
		{"COUNT of one", tuesdayStart, "RRULE:FREQ=DAILY;COUNT=1", "Mar 9 18:00"},
		{"COUNT that starts before the window", "DTSTART:20261230T090000", "RRULE:FREQ=DAILY;COUNT=3", "Jan 1 09:00"},
		{"negative COUNT", tuesdayStart, "RRULE:FREQ=DAILY;COUNT=-1;UNTIL=20270310", "Mar 9 18:00, Mar 10 18:00"},
		{"UNTIL before the start", tuesdayStart, "RRULE:FREQ=WEEKLY;UNTIL=20270309T065959Z", ""},
		{"floating UNTIL", tuesdayStart, "RRULE:FREQ=DAILY;UNTIL=20270310T180000", "Mar 9 18:00, Mar 10 18:00"},
		{"UNTIL one second early", tuesdayStart, "RRULE:FREQ=DAILY;UNTIL=20270311T005959Z", "Mar 9 18:00"},
		{"all-day UNTIL in UTC", "DTSTART:20270309", "RRULE:FREQ=DAILY;UNTIL=20270310T000000Z", "Mar 9 00:00, Mar 10 00:00"},
		{"start in a gap", "DTSTART:20270314T023000", "RRULE:FREQ=DAILY;COUNT=2", "Mar 14 03:30, Mar 15 02:30"},
		{"rule that never matches", tuesdayStart, "RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "Mar 9 18:00"},
		{"end inside the window", "DTSTART:20251220", "DURATION:P2W\nRRULE:FREQ=YEARLY;COUNT=2", "Dec 20 00:00"},
		{"two rules", tuesdayStart, "RRULE:FREQ=DAILY;COUNT=2\nRRULE:FREQ=WEEKLY;COUNT=2", "Mar 9 18:00, Mar 10 18:00, Mar 16 18:00"},
		{"RDATE as a date", tuesdayStart, "RDATE;VALUE=DATE:20270309,20270320", "Mar 9 18:00, Mar 20 18:00"},
		{"empty EXDATE", tuesdayStart, "EXDATE;TZID=America/Denver:", "Mar 9 18:00"},
		{"floating EXDATE of the start", tuesdayStart, "RRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270309T180000,", "Mar 10 18:00"},
		{"EXDATE of a whole day", tuesdayStart, "RDATE:20270320T090000\nEXDATE:20270320", "Mar 9 18:00"},
		{"all-day EXDATE at UTC midnight", "DTSTART:20270309", "RRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270310T000000Z", "Mar 9 00:00"},
		{"all-day EXDATE at Berlin midnight", "DTSTART:20270309", "RRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270309T230000Z", "Mar 9 00:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			calendar := parseCalendar(t, buildEvent(testCase.start, testCase.lines))

			require.Equal(t, testCase.expected, strings.Join(formatStarts(calendar), ", "))
		})
	}
}

func TestParseLimitsUnboundedRulesToTheWindow(t *testing.T) {
	t.Parallel()
	for _, rule := range []string{"FREQ=DAILY", "FREQ=DAILY;COUNT=2000000000", "FREQ=DAILY;UNTIL=99991231"} {
		calendar := parseCalendar(t, buildEvent("DTSTART:19700101T090000", "RRULE:"+rule))

		require.Len(t, calendar.Occurrences, 365, rule)
	}
}

func TestParseReportsUnsafeRulesAsUnreadable(t *testing.T) {
	t.Parallel()
	testCases := []struct{ rule, expected string }{
		{"FREQ=SECONDLY", "more frequent than DAILY"},
		{"FREQ=HOURLY;INTERVAL=2;BYHOUR=9", "more frequent than DAILY"},
		{"FREQ=DAILY;BYHOUR=9,10", "several values"},
		{"FREQ=DAILY;BYMINUTE=0,30", "several values"},
		{"FREQ=DAILY;BYSECOND=0,30", "several values"},
		{"FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1,2,3,4,5", "BYSETPOS has over 4 values"},
		{"FREQ=WEEKLY;INTERVAL=9223372036854775807", "INTERVAL exceeds 10000"},
		{"FREQ=WEEKLY;BYDAY=MO" + strings.Repeat(",MO", 200), "exceeds the limit of 500"},
		{"FREQ=DAILY" + strings.Repeat("\nRRULE:FREQ=DAILY", 4), "5 RRULE properties exceed the limit of 4"},
		{"FREQ=MONTHLY;BYDAY=10MO", "value out of range"},
		{"FREQ=DAILY;UNTIL=never", "invalid date or time"},
		{"COUNT=3", "FREQ is required"},
	}
	for _, testCase := range testCases {
		calendar := parseCalendar(t, buildEvent(tuesdayStart, "RRULE:"+testCase.rule))

		require.Empty(t, calendar.Occurrences, testCase.rule)
		require.Len(t, calendar.UnreadableEvents, 1, testCase.rule)
		require.ErrorContains(t, calendar.UnreadableEvents[0].Cause, testCase.expected)
	}
}

func TestParseReportsOverTenThousandRecurrenceDatesAsUnreadable(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, buildEvent(tuesdayStart, "RDATE:"+strings.Repeat("20200101,", 10_001)))

	require.Len(t, calendar.UnreadableEvents, 1)
	require.EqualError(t, calendar.UnreadableEvents[0].Cause, "read RDATE: over 10000 values")
}

func TestRecurrencePeriodHasItsOwnLength(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"20270320T090000/PT3H", "20270320T090000/20270320T120000"} {
		occurrence := parseOccurrence(t,
			buildEvent("DTSTART:20260309T180000", "DURATION:PT1H", "RDATE;VALUE=PERIOD;TZID=America/Denver:"+value))

		require.Equal(t, "2027-03-20T18:00:00Z", occurrence.End.UTC().Format(time.RFC3339), value)
	}
}
