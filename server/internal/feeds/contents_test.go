package feeds

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/store"
)

// eventText is the text of an event from 15:00 to 16:00.
type eventText struct{ title, description, location, calendarName string }

func convertText(text eventText) store.Event {
	start := time.Date(2027, time.March, 13, 15, 0, 0, 0, time.UTC)
	return convertOccurrence(ical.Occurrence{
		Title: text.title, Description: text.description, Location: text.location,
		Start: start, End: start.Add(time.Hour), TimeZone: time.UTC,
	}, text.calendarName)
}

func TestTypeIsReadFromTitle(t *testing.T) {
	t.Parallel()
	for expected, titles := range map[store.EventType][]string{
		"game": {
			"vs Herons", "at Herons", "@Herons", "Game: Otters vs. Herons", "Otters - Game", "Herons at Otters",
			"Otters vs Elite Training", "Otters at Lincoln Middle School", "Swim meet", "Spring Tournament 🏆",
		},
		"practice": {"Practice: Otters", "Otters - PRACTICE", "Practice at Field 2", "Weekly Training", "Dress rehearsal"},
		"school":   {"No school", "Meet the teacher", "Early dismissal at 1", "School play"},
		"other": {
			"Team party at Luigi’s", "Parent meeting", "Family game night", "NO PRACTICE",
			"No game vs Herons", "Skate sharpening", "",
		},
	} {
		for _, title := range titles {
			assert.Equal(t, expected, convertText(eventText{title: title}).Type, title)
		}
	}
}

func TestSchoolCalendarDefaultsToSchoolType(t *testing.T) {
	t.Parallel()
	event := convertText(eventText{title: "Grade 3 at the museum", calendarName: "Northside Elementary"})

	assert.Equal(t, store.EventTypeSchool, event.Type)
}

func TestSportIsReadFromTitleThenCalendarNameThenDescription(t *testing.T) {
	t.Parallel()
	for text, expected := range map[eventText]*string{
		{title: "Field Hockey vs Herons", calendarName: "Soccer"}: new("Field hockey"),
		{calendarName: "Quillby FC", description: "Swim after"}:   new("Soccer"),
		{description: "Bring a basketball"}:                       new("Basketball"),
		{title: "Attendance night"}:                               nil,
	} {
		assert.Equal(t, expected, convertText(text).Sport, text)
	}
}

func TestSettingIsReadFromVenueThenSport(t *testing.T) {
	t.Parallel()
	for text, expected := range map[eventText]store.EventSetting{
		{title: "Soccer"}: "outdoor",
		{title: "Indoor soccer", location: "Field 2"}:     "indoor",
		{title: "Soccer", location: "Larkmoor Gym"}:       "indoor",
		{title: "Basketball", location: "12 Park Avenue"}: "indoor",
		{title: "Practice", location: "Juniper Park"}:     "outdoor",
		{title: "Practice", location: "Springfield"}:      "unknown",
	} {
		assert.Equal(t, expected, convertText(text).Setting, text)
	}
}

func TestArrivalOffsetIsReadFromTitleOrDescription(t *testing.T) {
	t.Parallel()
	for text, expected := range map[eventText]int{
		{title: "Game: Otters vs Herons (Arrive 5 minutes early)"}:    5,
		{description: "Please arrive at least 20 min. before"}:        20,
		{description: "arrival: 1.5 hrs prior"}:                       90,
		{description: "Arrive 1 hour 15 minutes early"}:               75,
		{description: "Arrive by 2:45 PM"}:                            15,
		{description: "Home (Arrival Time:  2:30 PM (Central Time))"}: 30,
		{description: "Arrive 14:20"}:                                 40,
		{description: "arrive at 2pm"}:                                60,
		{description: "The bus will arrive back at 6:30 PM"}:          0,
		{description: "Arrive 600 minutes early"}:                     0,
		{description: "Arrive at Field 2"}:                            0,
	} {
		assert.Equal(t, expected, convertText(text).ArrivalOffsetMinutes, text)
	}
}

func TestOnlyTBDStartMakesEventUntimed(t *testing.T) {
	t.Parallel()
	for text, expected := range map[eventText]bool{
		{title: "Herons at Otters (time is TBD)"}:   true,
		{title: "Playoff - Time: TBA"}:              true,
		{description: "Home game\nStart time: TBD"}: true,
		{title: "Otters vs TBD"}:                    false,
		{title: "TBD at Otters"}:                    false,
		{title: "Jamboree (end time TBD)"}:          false,
		{description: "Photo time TBD"}:             false,
		{title: "Practice", location: "TBD"}:        false,
	} {
		assert.Equal(t, expected, convertText(text).IsTimeTBD, text)
	}
}

func TestMarkAtEndOfTitleCancelsEvent(t *testing.T) {
	t.Parallel()
	for title, expected := range map[string]bool{
		"vs Herons (CANCELLED)":            true,
		"Practice - Canceled":              true,
		"Practice **cancelled**":           true,
		"Practice (not cancelled)":         false,
		"Practice un-cancelled":            false,
		"Practice - cancelled?":            false,
		"Practice - cancelled if it rains": false,
	} {
		assert.Equal(t, expected, convertText(eventText{title: title}).Cancelled, title)
	}
}
