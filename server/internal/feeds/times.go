package feeds

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

const (
	maxArrivalOffsetMinutes = 240
	minutesPerHalfDay       = 12 * 60
)

var (
	// titleTBDPattern needs the word "time": a bare "TBD" is usually an opponent or a field.
	// Its group is set where the time is not the event's start.
	titleTBDPattern = regexp.MustCompile(`(?i)\b(?:(end|arrival|return)\W+)?times?\W+(?:is\W+)?` +
		`(?:tb[acd]\b|to be (?:announced|confirmed|determined))|\btb[ad] time\b`)
	// descriptionTBDPattern must start a line, because a description also mentions other times.
	descriptionTBDPattern = regexp.MustCompile(`(?im)^(?:(?:start|game|event) )?time\W+(?:is )?tb[acd]\b`)
	// arrivalLeadPattern matches "Arrive 30 minutes early", "arrival: 1.5 hrs before" and "Arrive 1 hour 15 minutes early".
	// Its groups are the leading hours, the last amount and that amount's unit.
	arrivalLeadPattern = regexp.MustCompile(`(?i)\barriv(?:e|al)\b[^\d\n.]{0,20}(?:(\d) ?h(?:r|our)?s?,? (?:and )?)?` +
		`(\d{1,3}(?:\.\d+)?) ?(m|h)(?:in|inute|r|our)?s?\.? (?:early|before|prior|ahead)`)
	// arrivalClockPattern matches "Arrive by 2:45 PM", "Arrival time: 14:45" and "arrive at 9am".
	arrivalClockPattern = regexp.MustCompile(`(?i)\barriv(?:e|al)\b[^\d\n.]{0,20}([01]?\d|2[0-3])(?:[:.]([0-5]\d)| ?[ap]\.?m\b)`)
)

// setTimes gives an event whose time is TBD its whole day, in place of the feed's placeholder time.
func setTimes(event *store.Event, occurrence ical.Occurrence) {
	event.StartAt, event.EndAt, event.TimeZone = occurrence.Start, occurrence.End, occurrence.TimeZone.String()
	event.IsEndEstimated = occurrence.IsEndEstimated
	switch {
	case occurrence.IsAllDay, isMidnight(occurrence.Start) && isMidnight(occurrence.End):
		event.AllDay = true
	case isTimeTBD(occurrence):
		lastDate := timezone.GetDate(occurrence.End.Add(-time.Second))
		event.StartAt = timezone.ResolveWallClock(timezone.GetDate(occurrence.Start), occurrence.TimeZone)
		event.EndAt = timezone.ResolveWallClock(lastDate.AddDate(0, 0, 1), occurrence.TimeZone)
		event.IsTimeTBD, event.IsEndEstimated = true, true
	default:
		minutes := readArrivalOffset(occurrence.Title+"\n"+occurrence.Description, occurrence.Start)
		if minutes <= maxArrivalOffsetMinutes {
			event.ArrivalOffsetMinutes = minutes
		}
	}
}

func isMidnight(localTime time.Time) bool {
	return localTime.Hour() == 0 && localTime.Minute() == 0
}

func isTimeTBD(occurrence ical.Occurrence) bool {
	titleMatch := titleTBDPattern.FindStringSubmatch(occurrence.Title)
	isTBDInTitle := titleMatch != nil && titleMatch[1] == ""
	return isTBDInTitle || isMidnight(occurrence.Start) || descriptionTBDPattern.MatchString(occurrence.Description)
}

// readArrivalOffset returns how many minutes before localStart the text asks to arrive, or 0.
func readArrivalOffset(text string, localStart time.Time) int {
	if match := arrivalLeadPattern.FindStringSubmatch(text); match != nil {
		leadingHours, _ := strconv.Atoi(match[1])
		amount, _ := strconv.ParseFloat(match[2], 64)
		if strings.EqualFold(match[3], "h") {
			amount *= 60
		}
		return leadingHours*60 + int(amount)
	}
	if match := arrivalClockPattern.FindStringSubmatch(text); match != nil {
		hour, _ := strconv.Atoi(match[1])
		minute, _ := strconv.Atoi(match[2])
		// AM and PM are often left out, so take the last time that a 12-hour clock showed the value.
		difference := (localStart.Hour()-hour)*60 + localStart.Minute() - minute
		return (difference + 2*minutesPerHalfDay) % minutesPerHalfDay
	}
	return 0
}
