package ical_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// weeklyMaster occurs at 18:00 on March 2, 9, 16 and 23. Daylight saving starts on March 14.
var weeklyMaster = buildEvent("UID:a", "SUMMARY:Practice", "DTSTART:20270302T180000", "DURATION:PT1H", "RRULE:FREQ=WEEKLY;COUNT=4")

func buildOverride(originalStart string, lines ...string) string {
	return buildEvent(append(lines, "UID:a", "RECURRENCE-ID:"+originalStart)...)
}

func buildFutureOverride(originalStart string, lines ...string) string {
	return buildEvent(append(lines, "UID:a", "RECURRENCE-ID;RANGE=THISANDFUTURE:"+originalStart)...)
}

func TestParseAppliesOverrides(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name, overrides string
		expected        []string
	}{
		{
			"RECURRENCE-ID in UTC",
			buildOverride("20270310T000000Z", "DTSTART:20270310T170000"),
			[]string{"Mar 2 18:00", "Mar 10 17:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"RECURRENCE-ID as a date",
			buildOverride("20270309", "DTSTART:20270310T170000"),
			[]string{"Mar 2 18:00", "Mar 10 17:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"copied RRULE",
			buildOverride("20270309T180000", "DTSTART:20270310T170000", "RRULE:FREQ=WEEKLY;COUNT=4"),
			[]string{"Mar 2 18:00", "Mar 10 17:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"highest SEQUENCE",
			buildOverride("20270309T180000", "DTSTART:20270311T170000", "SEQUENCE:9") +
				buildOverride("20270310T000000Z", "DTSTART:20270310T170000", "SEQUENCE:10"),
			[]string{"Mar 2 18:00", "Mar 10 17:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"moved out of the window",
			buildOverride("20270309T180000", "DTSTART:20280309T180000"),
			[]string{"Mar 2 18:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"unreadable override",
			buildOverride("20270309T180000", "DTSTART:TBD"),
			[]string{"Mar 2 18:00", "Mar 16 18:00", "Mar 23 18:00"},
		},
		{
			"future override across daylight saving",
			buildFutureOverride("20270309T180000", "DTSTART:20270315T170000"),
			[]string{"Mar 2 18:00", "Mar 15 17:00", "Mar 22 17:00", "Mar 29 17:00"},
		},
		{
			"single override after a future override",
			buildFutureOverride("20270309T180000", "DTSTART:20270309T170000") +
				buildOverride("20270316T180000", "DTSTART:20270316T120000"),
			[]string{"Mar 2 18:00", "Mar 9 17:00", "Mar 16 12:00", "Mar 23 17:00"},
		},
		{
			"two future overrides",
			buildFutureOverride("20270316T180000", "DTSTART:20270316T120000") +
				buildFutureOverride("20270302T180000", "DTSTART:20270302T170000"),
			[]string{"Mar 2 17:00", "Mar 9 17:00", "Mar 16 12:00", "Mar 23 12:00"},
		},
		{
			"future override to all day",
			buildFutureOverride("20270316T180000", "DTSTART:20270317"),
			[]string{"Mar 2 18:00", "Mar 9 18:00", "Mar 17 00:00", "Mar 24 00:00"},
		},
		{
			"unreadable future override",
			buildFutureOverride("20270309T180000", "DTSTART:TBD"),
			[]string{"Mar 2 18:00"},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			require.ElementsMatch(t, testCase.expected, formatStarts(parseCalendar(t, weeklyMaster, testCase.overrides)))
		})
	}
}

func TestFutureOverrideGivesLaterOccurrencesItsDetails(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, weeklyMaster,
		buildFutureOverride("20270302T180000", "DTSTART:20270302T170000", "DURATION:PT2H", "LOCATION:Gym"))

	require.Len(t, calendar.Occurrences, 4)
	for _, occurrence := range calendar.Occurrences {
		require.Equal(t, "Gym", occurrence.Location)
		require.Equal(t, "19:00:00", occurrence.End.Format(time.TimeOnly))
	}
}

func TestFutureOverrideMovesOccurrencesIntoTheWindow(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, buildEvent("UID:a", "DTSTART:20280201T090000", "RRULE:FREQ=WEEKLY"),
		buildFutureOverride("20280201T090000", "DTSTART:20271220T090000"))

	require.ElementsMatch(t, []string{"Dec 20 09:00", "Dec 27 09:00"}, formatStarts(calendar))
}

func TestMovedOccurrencesKeepTheirUIDAndOriginalStart(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, weeklyMaster, buildOverride("20270309", "DTSTART:20270310T170000"),
		buildFutureOverride("20270316T180000", "DTSTART:20270316T120000"))

	keys := make([]string, len(calendar.Occurrences))
	for index, occurrence := range calendar.Occurrences {
		keys[index] = occurrence.UID + " " + occurrence.OriginalStart.Format("Jan 2 15:04")
	}
	require.ElementsMatch(t, []string{"a Mar 3 00:00", "a Mar 10 00:00", "a Mar 16 23:00", "a Mar 23 23:00"}, keys)
}

func TestSingleEventHasNoOriginalStart(t *testing.T) {
	t.Parallel()
	require.Zero(t, parseOccurrence(t, buildEvent("UID:a", "DTSTART:20270302T180000")).OriginalStart)
}

func TestOverrideWithoutStartOrTitleTakesThemFromTheSeries(t *testing.T) {
	t.Parallel()
	occurrence := parseOccurrence(t, buildEvent("UID:a", "SUMMARY:Tryouts", "DTSTART:20260309T180000", "RRULE:FREQ=YEARLY"),
		buildOverride("20270309T180000", "STATUS:CANCELLED"))

	require.Equal(t, "Tryouts", occurrence.Title)
	require.Equal(t, "2027-03-09 18:00:00", occurrence.Start.Format(time.DateTime))
}

func TestMidnightRecurrenceIDOverridesAnAllDayOccurrence(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, buildEvent("UID:a", "DTSTART;VALUE=DATE:20270302", "RRULE:FREQ=WEEKLY;COUNT=2"),
		buildEvent("UID:a", "RECURRENCE-ID;TZID=W. Europe Standard Time:20270309T000000", "DTSTART;VALUE=DATE:20270311"))

	require.Equal(t, []string{"Mar 2 00:00", "Mar 11 00:00"}, formatStarts(calendar))
}

func TestExclusionDeletesAnOverriddenOccurrence(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t,
		buildEvent("UID:a", "DTSTART:20270302T180000", "RRULE:FREQ=WEEKLY;COUNT=2", "EXDATE:20270309T180000"),
		buildOverride("20270309T180000", "DTSTART:20270310T170000"))

	require.Equal(t, []string{"Mar 2 18:00"}, formatStarts(calendar))
}

func TestEqualSequenceKeepsEachDistinctEventOnce(t *testing.T) {
	t.Parallel()
	first, second := buildEvent("UID:a", "DTSTART:20270302T180000"), buildEvent("UID:a", "DTSTART:20270309T180000")

	require.Equal(t, []string{"Mar 2 18:00", "Mar 9 18:00"}, formatStarts(parseCalendar(t, first, second, first)))
}

func TestUnreadableRevisionDoesNotRestoreAnOlderOne(t *testing.T) {
	t.Parallel()
	calendar := parseCalendar(t, buildEvent("UID:a", "DTSTART:20270302T180000"), buildEvent("UID:a", "SEQUENCE:1", "DTSTART:TBD"))

	require.Empty(t, calendar.Occurrences)
	require.Len(t, calendar.UnreadableEvents, 1)
}
