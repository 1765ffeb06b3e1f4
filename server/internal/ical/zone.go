package ical

import (
	"cmp"
	"fmt"
	"regexp"
	"time"

	"thirdrow/server/internal/timezone"
)

const utcZone = fixedZone(0)

var utcOffsetPattern = regexp.MustCompile(`^([+-]?(?:[01]?\d|2[0-3]))(?::?([0-5]\d))?(?::?([0-5]\d))?$`)

// zone converts between instants and wall-clock times, whose fields are carried in UTC.
type zone interface {
	resolveWallClock(wallClock time.Time) time.Time
	getWallClock(instant time.Time) time.Time
}

// ianaZone is a regional zone of the IANA database.
type ianaZone struct {
	location *time.Location
}

func (z ianaZone) resolveWallClock(wallClock time.Time) time.Time {
	return timezone.ResolveWallClock(wallClock, z.location)
}

func (z ianaZone) getWallClock(instant time.Time) time.Time {
	return instant.UTC().Add(timezone.GetUTCOffset(instant.In(z.location)))
}

// fixedZone is a constant offset east of UTC.
type fixedZone time.Duration

func (z fixedZone) resolveWallClock(wallClock time.Time) time.Time {
	return wallClock.Add(-time.Duration(z))
}

func (z fixedZone) getWallClock(instant time.Time) time.Time {
	return instant.UTC().Add(time.Duration(z))
}

// parseUTCOffset accepts forms such as "-0500", "+05:30", "-5" and "-075258".
func parseUTCOffset(text string) (fixedZone, error) {
	match := utcOffsetPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, fmt.Errorf("invalid UTC offset %q", text)
	}
	offset, err := time.ParseDuration(fmt.Sprintf("%sh%sm%ss", match[1], cmp.Or(match[2], "0"), cmp.Or(match[3], "0")))
	return fixedZone(offset), err
}
