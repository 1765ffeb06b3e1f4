package seed

import (
	"fmt"
	"strings"
	"time"
)

const (
	sampleGameCount     = 12
	samplePracticeCount = 8
	// practiceDayOffset picks a weekday that seedSchedule leaves free.
	practiceDayOffset = 5
	// tbdGameIndex is the game that the league has yet to give a time.
	tbdGameIndex = 1
)

var (
	mossgateField = location{"Mossgate Field", 42.06, -87.79}
	orlenComplex  = location{"Orlen Sports Complex, Field 7", 41.89, -87.82}

	sampleOpponents = []string{"Herons", "Falcons", "Badgers", "Foxes", "Owls", "Comets", "Hornets"}
)

// seedFeed adds the link. Its events arrive once the server works jobs.
func (c circle) seedFeed(sampleFeedURL string) {
	c.dana.createRow(c.path+"/feeds", object{"url": sampleFeedURL, "kidIds": []string{c.maya, c.zoe}, "color": "#2F6FDE"})
}

// BuildSampleFeed returns a soccer season: Saturday games from seasonStart on, and a weekly practice.
// seasonStart is a date at midnight UTC.
func BuildSampleFeed(seasonStart time.Time) string {
	firstSaturday := seasonStart.AddDate(0, 0, int(time.Saturday-seasonStart.Weekday()))
	lines := []string{"BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Thirdrow//Sample feed//EN", "X-WR-CALNAME:Otters U10"}
	for index := range sampleGameCount {
		lines = append(lines, buildSampleGame(index, firstSaturday.AddDate(0, 0, 7*index)))
	}
	practiceStart := seasonStart.AddDate(0, 0, practiceDayOffset).Add(17*time.Hour + 30*time.Minute)
	lines = append(lines, buildSampleEvent("practice", "Otters practice", practiceStart, juniperPark,
		"DURATION:PT1H", "DESCRIPTION:Bring a soccer ball and water.", fmt.Sprintf("RRULE:FREQ=WEEKLY;COUNT=%d", samplePracticeCount)))
	return strings.Join(append(lines, "END:VCALENDAR", ""), "\r\n")
}

func buildSampleGame(index int, date time.Time) string {
	opponent := sampleOpponents[index%len(sampleOpponents)]
	title, venue := "Otters vs "+opponent, juniperPark
	if index%2 == 1 {
		title, venue = "Otters at "+opponent, []location{mossgateField, orlenComplex}[index/2%2]
	}
	start := date.Add(9*time.Hour + time.Duration(index%3)*90*time.Minute)
	if index == tbdGameIndex {
		start = date
	}
	return buildSampleEvent(fmt.Sprintf("game-%d", index+1), title, start, venue,
		"DURATION:PT1H15M", "DESCRIPTION:U10 soccer league. Arrive 20 minutes early.")
}

// buildSampleEvent writes wallClockStart without a zone, so that it is read in the circle's.
func buildSampleEvent(uid, title string, wallClockStart time.Time, venue location, properties ...string) string {
	return strings.Join([]string{
		"BEGIN:VEVENT",
		"UID:" + uid + "@otters.example",
		"SUMMARY:" + title,
		"DTSTART:" + wallClockStart.Format("20060102T150405"),
		"LOCATION:" + strings.ReplaceAll(venue.text, ",", `\,`),
		fmt.Sprintf("GEO:%g;%g", venue.lat, venue.lng),
		strings.Join(properties, "\r\n"),
		"END:VEVENT",
	}, "\r\n")
}
