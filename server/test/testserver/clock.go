package testserver

import (
	"sync/atomic"
	"time"

	"thirdrow/server/internal/timezone"
)

// TimeZone is the zone of the fixtures' users, circles and events.
const TimeZone = "America/Chicago"

const (
	localTimeLayout = "2006-01-02 15:04"
	// startTime is a Monday, six days before daylight saving begins in TimeZone.
	startTime = "2027-03-08 09:00"
)

// ParseLocalTime reads "2027-03-09 17:00" in TimeZone.
func ParseLocalTime(text string) time.Time {
	instant, err := time.ParseInLocation(localTimeLayout, text, timezone.MustLoad(TimeZone))
	if err != nil {
		panic(err)
	}
	return instant
}

// FormatLocalTime is the inverse of ParseLocalTime.
func FormatLocalTime(instant time.Time) string {
	return timezone.ToLocal(instant, TimeZone).Format(localTimeLayout)
}

// Clock moves only when a test moves it.
type Clock struct{ unixNanoseconds atomic.Int64 }

func newClock() *Clock {
	clock := &Clock{}
	clock.Set(ParseLocalTime(startTime))
	return clock
}

// Now returns the clock's time.
func (clock *Clock) Now() time.Time {
	return time.Unix(0, clock.unixNanoseconds.Load()).UTC()
}

// Set moves the clock to an instant.
func (clock *Clock) Set(now time.Time) {
	clock.unixNanoseconds.Store(now.UnixNano())
}

// Advance moves the clock by a duration.
func (clock *Clock) Advance(duration time.Duration) {
	clock.unixNanoseconds.Add(int64(duration))
}
