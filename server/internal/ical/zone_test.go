package ical_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// buildMountainZone defines zoneID with the rules of America/Denver, as Outlook writes them.
func buildMountainZone(zoneID string) string {
	return buildComponent("VTIMEZONE", "TZID:"+zoneID,
		buildComponent("STANDARD", "DTSTART:16010101T020000", "TZOFFSETFROM:-0600", "TZOFFSETTO:-0700",
			"RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11"),
		buildComponent("DAYLIGHT", "DTSTART:16010101T020000", "TZOFFSETFROM:-0700", "TZOFFSETTO:-0600",
			"RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3"))
}

func TestParseResolvesZoneNamesWithoutADefinition(t *testing.T) {
	t.Parallel()
	testCases := []struct{ zoneID, expected string }{
		{`"America/New_York"`, "America/New_York"},
		{"america/new_york", "America/New_York"},
		{"America/New York", "America/New_York"},
		{"/America/New_York", "America/New_York"},
		{"/freeassociation.sourceforge.net/Tzfile/America/Indiana/Knox", "America/Indiana/Knox"},
		{"US/Pacific", "US/Pacific"},
		{"EST5EDT", "EST5EDT"},
		{"US Mountain Standard Time", "America/Phoenix"},
		{"GMT Standard Time", "Europe/London"},
		{"Eastern Standard Time 1", "America/New_York"},
		{"Pacific Daylight Time", "America/Los_Angeles"},
		{"Mountain Time (US & Canada)", "America/Denver"},
		{"(UTC-05:00) Eastern Time (US & Canada)", "America/New_York"},
		{"(GMT-08.00) Pacific Time (US and Canada)", "America/Los_Angeles"},
		{`"(UTC-07:00) Arizona"`, "America/Phoenix"},
		{`"(UTC+01:00) Amsterdam, Berlin, Bern"`, "Europe/Amsterdam"},
		{"EST", "America/New_York"},
	}
	for _, testCase := range testCases {
		occurrence := parseOccurrence(t, buildEvent("DTSTART;TZID="+testCase.zoneID+":20270604T093000"))

		require.Equal(t, testCase.expected, occurrence.TimeZone.String(), testCase.zoneID)
		require.Equal(t, "2027-06-04 09:30:00", occurrence.Start.Format(time.DateTime), testCase.zoneID)
	}
}

func TestParseReportsFixedOffsetsInTheDefaultZone(t *testing.T) {
	t.Parallel()
	expectedByZoneID := map[string]string{
		"UTC":                              "04:30 CDT",
		"tzone://Microsoft/Utc":            "04:30 CDT",
		"(UTC) Coordinated Universal Time": "04:30 CDT",
		"GMT-0400":                         "08:30 CDT",
		"UTC+01":                           "03:30 CDT",
		"GMT-03:30":                        "08:00 CDT",
	}
	for zoneID, expected := range expectedByZoneID {
		occurrence := parseOccurrence(t, buildEvent("DTSTART;TZID="+zoneID+":20270604T093000"))

		require.Equal(t, expected, occurrence.Start.Format("15:04 MST"), zoneID)
	}
}

func TestParseChoosesBetweenZoneSources(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, header, start, expected string }{
		{"IANA name over its definition", buildMountainZone("Asia/Tokyo"), "DTSTART;TZID=Asia/Tokyo:20270604T093000", "09:30 JST"},
		{"definition over an abbreviation", buildMountainZone("EST"), "DTSTART;TZID=EST:20270604T093000", "10:30 CDT"},
		{"abbreviation over an empty definition", buildComponent("VTIMEZONE", "TZID:EST"), "DTSTART;TZID=EST:20270604T093000", "09:30 EDT"},
		{"calendar zone for an unknown TZID", "X-WR-TIMEZONE:America/Denver", "DTSTART;TZID=Club Time:20270604T093000", "09:30 MDT"},
		{"calendar zone for a UTC time", "X-WR-TIMEZONE:America/Denver", "DTSTART:20270604T093000Z", "03:30 MDT"},
		{"calendar zone as a display name", "X-WR-TIMEZONE:Eastern Time (US & Canada)", "DTSTART:20270604T093000", "09:30 EDT"},
		{"calendar zone as a TZID property", "TZID:America/Denver", "DTSTART:20270604T093000", "09:30 MDT"},
		{"default zone for a date in a UTC calendar", "X-WR-TIMEZONE:UTC", "DTSTART:20270604", "00:00 CDT"},
		{"default zone for Local", "", "DTSTART;TZID=Local:20270604T093000", "09:30 CDT"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			occurrence := parseOccurrence(t, testCase.header, buildEvent(testCase.start))

			require.Equal(t, testCase.expected, occurrence.Start.Format("15:04 MST"))
		})
	}
}

func TestDefinedZoneAgreesWithItsIANAZoneOnEveryDay(t *testing.T) {
	t.Parallel()
	for _, timeOfDay := range []string{"003000", "010000", "013000", "020000", "023000", "030000", "180000"} {
		listInstants := func(zoneID string) (instants []time.Time) {
			event := buildEvent("DTSTART;TZID="+zoneID+":20270101T"+timeOfDay, "RRULE:FREQ=DAILY;UNTIL=20271201T070000Z")
			for _, occurrence := range parseCalendar(t, event, buildMountainZone("Custom")).Occurrences {
				instants = append(instants, occurrence.Start.UTC())
			}
			return instants
		}

		instants := listInstants("Custom")

		require.Len(t, instants, 334)
		require.Equal(t, listInstants("America/Denver"), instants, timeOfDay)
	}
}

func TestDefinedZoneFollowsListedTransitions(t *testing.T) {
	t.Parallel()
	definition := buildComponent("VTIMEZONE", "TZID:Custom",
		buildComponent("DAYLIGHT", "DTSTART:20260401T020000", "RDATE:20270401T020000", "TZOFFSETFROM:+0100", "TZOFFSETTO:+0200"),
		buildComponent("STANDARD", "DTSTART:20261001T020000", "TZOFFSETFROM:+0200", "TZOFFSETTO:+0100"))

	occurrence := parseOccurrence(t, definition, buildEvent("DTSTART;TZID=Custom:20270604T093000"))

	require.Equal(t, "07:30:00", occurrence.Start.UTC().Format(time.TimeOnly))
}

func TestInvalidZoneDefinitionIsIgnored(t *testing.T) {
	t.Parallel()
	for _, lines := range []string{"DTSTART:never", "DTSTART:19700101T000000\nRRULE:FREQ=DAILY"} {
		definition := buildComponent("VTIMEZONE", "TZID:Eastern",
			buildComponent("STANDARD", lines, "TZOFFSETFROM:+0100", "TZOFFSETTO:+0100"))

		occurrence := parseOccurrence(t, definition, buildEvent("DTSTART;TZID=Eastern:20270604T093000"))

		require.Equal(t, "09:30 EDT", occurrence.Start.Format("15:04 MST"), lines)
	}
}

func TestParseSkipsEventsBeyondTheZoneLimit(t *testing.T) {
	t.Parallel()
	events := make([]string, 101)
	for index := range events {
		events[index] = buildEvent(fmt.Sprintf("DTSTART;TZID=zone%d:20270604T093000", index))
	}

	calendar := parseCalendar(t, events...)

	require.Len(t, calendar.UnreadableEvents, 1)
	require.ErrorContains(t, calendar.UnreadableEvents[0].Cause, `TZID "zone100" exceeds the limit of 100 zones`)
}
