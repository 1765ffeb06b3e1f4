package ical

import "time"

// estimatedLength is the length of a timed event without a usable end.
const estimatedLength = 60 * time.Minute

// period is a start with its length.
type period struct {
	start  dateTime
	length duration
}

func (p period) isEndEstimated() bool {
	return !p.start.isDate && p.length.isZero()
}

// getEndDate returns the exclusive end date of an all-day period, which lasts at least one day.
func (p period) getEndDate() time.Time {
	return p.start.wallClock.AddDate(0, 0, max(p.length.countDays(), 1))
}

func (p period) getEnd() time.Time {
	switch {
	case p.start.isDate:
		return p.start.zone.resolveWallClock(p.getEndDate())
	case p.isEndEstimated():
		return p.start.getInstant().Add(estimatedLength)
	default:
		return p.start.zone.resolveWallClock(p.start.wallClock.AddDate(0, 0, p.length.days)).Add(p.length.exact)
	}
}

func (p period) overlapsWindow(windowStart, windowEnd time.Time) bool {
	if p.start.isDate {
		return p.start.wallClock.Before(windowEnd) && p.getEndDate().After(windowStart)
	}
	return p.start.getInstant().Before(windowEnd) && p.getEnd().After(windowStart)
}
