package feeds_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

func buildNumberedPractices(daysOfMarch ...string) []string {
	var events []string
	for index, day := range daysOfMarch {
		events = append(events, buildEvent(strconv.Itoa(index), "Practice", "2027-03-"+day+" 09:00"))
	}
	return events
}

func TestDriverFollowsEventAcrossExports(t *testing.T) {
	t.Parallel()
	const (
		herons, falcons, owls       = "Otters vs Herons", "Otters at Falcons", "Otters vs Owls"
		saturday, sunday, nextWeek  = "2027-03-13 09:00", "2027-03-14 09:00", "2027-03-20 09:00"
		saturdayAfternoon, twoWeeks = "2027-03-13 14:00", "RRULE:FREQ=WEEKLY;COUNT=2"
	)
	cases := map[string]struct{ before, after, expected []string }{
		"title and date change under one UID": {
			before:   []string{buildEvent("a", "Otters vs TBD", saturday)},
			after:    []string{buildEvent("a", herons, sunday)},
			expected: []string{"2027-03-14 09:00 Otters vs Herons, Sam drives"},
		},
		"every UID changes": {
			before:   []string{buildEvent("a", herons, saturday), buildEvent("b", falcons, nextWeek)},
			after:    []string{buildEvent("c", herons, saturday), buildEvent("d", falcons, nextWeek)},
			expected: []string{"2027-03-13 09:00 Otters vs Herons, Sam drives", "2027-03-20 09:00 Otters at Falcons"},
		},
		"UIDs are row numbers": {
			before:   []string{buildEvent("1", herons, saturday), buildEvent("2", falcons, nextWeek)},
			after:    []string{buildEvent("1", falcons, nextWeek), buildEvent("2", herons, saturday)},
			expected: []string{"2027-03-13 09:00 Otters vs Herons, Sam drives", "2027-03-20 09:00 Otters at Falcons"},
		},
		"UIDs are row numbers and all titles are equal": {
			before: buildNumberedPractices("13", "14", "15", "16"),
			after:  buildNumberedPractices("14", "15", "16"),
			expected: []string{
				"2027-03-13 09:00 Practice, cancelled, Sam drives", "2027-03-14 09:00 Practice",
				"2027-03-15 09:00 Practice", "2027-03-16 09:00 Practice",
			},
		},
		"two events with one title swap dates": {
			before:   buildNumberedPractices("13", "14"),
			after:    buildNumberedPractices("14", "13"),
			expected: []string{"2027-03-13 09:00 Practice", "2027-03-14 09:00 Practice, Sam drives"},
		},
		"distinct events share a UID": {
			before: []string{buildEvent("a", herons, saturday), buildEvent("a", falcons, sunday)},
			after:  []string{buildEvent("a", falcons, sunday), buildEvent("a", owls, nextWeek)},
			expected: []string{
				"2027-03-13 09:00 Otters vs Herons, cancelled, Sam drives", "2027-03-14 09:00 Otters at Falcons",
				"2027-03-20 09:00 Otters vs Owls",
			},
		},
		"time changes without a UID": {
			before:   []string{buildEvent("", herons, saturday)},
			after:    []string{buildEvent("", herons, saturdayAfternoon)},
			expected: []string{"2027-03-13 14:00 Otters vs Herons, Sam drives"},
		},
		"title is marked cancelled without a UID": {
			before:   []string{buildEvent("", herons, saturday)},
			after:    []string{buildEvent("", "[CANCELED] "+herons, saturday)},
			expected: []string{"2027-03-13 09:00 [CANCELED] Otters vs Herons, cancelled, Sam drives"},
		},
		"one occurrence moves": {
			before: []string{buildEvent("a", "Practice", saturday, twoWeeks)},
			after: []string{
				buildEvent("a", "Practice", saturday, twoWeeks),
				buildEvent("a", "Makeup", sunday, "RECURRENCE-ID;TZID=America/Chicago:20270313T090000"),
			},
			expected: []string{"2027-03-14 09:00 Makeup, Sam drives", "2027-03-20 09:00 Practice"},
		},
		"a whole series gets a new time": {
			before:   []string{buildEvent("a", "Practice", saturday, twoWeeks)},
			after:    []string{buildEvent("a", "Practice", saturdayAfternoon, twoWeeks)},
			expected: []string{"2027-03-13 14:00 Practice, Sam drives", "2027-03-20 14:00 Practice"},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t, testCase.before...)
			f.takeFirstDrive()

			f.importCalendar(testCase.after...)

			require.Equal(t, testCase.expected, f.describeEvents())
		})
	}
}

func TestReaddedFeedAdoptsKeptEvents(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame, secondGame)
	f.takeFirstDrive()
	f.Guardian.Delete(f.getFeedPath()).RequireSuccess()

	f.addFeed(f.site.URL + "/new-link.ics")
	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-03-14 13:00"),
		buildEvent("new", "Otters at Falcons", "2027-03-20 10:30"))

	require.Equal(t, []string{"2027-03-14 13:00 Otters vs Herons, Sam drives", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
	require.Equal(t, f.feedID, f.getFirstEvent().FeedID.MustGet())
}

func TestFeedDoesNotAdoptSimilarEventOfAnotherKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, buildEvent("soccer", "Practice", "2027-03-10 17:00"))
	f.Guardian.Delete(f.getFeedPath()).RequireSuccess()

	f.postFeed(f.Member, JSON{"id": f.feedID, "kidIds": []any{f.Member.CreateKid(f.CircleID, "Leo")}}).RequireSuccess()
	f.importCalendar(buildEvent("swim", "Practice", "2027-03-10 17:00"))

	require.Equal(t, []string{"2027-03-10 17:00 Practice", "2027-03-10 17:00 Practice"}, f.describeEvents())
}
