// Package timezone loads IANA time zones and converts wall-clock times to instants.
package timezone

import (
	"fmt"
	"regexp"
	"strings"
	"sync"
	"time"
	_ "time/tzdata"
)

// ianaNamePattern excludes what time.LoadLocation accepts only as a host file
// path, such as "localtime", "posix/UTC" and "America//Chicago". That also
// bounds the cache.
var ianaNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

var locationsByName sync.Map

// Load returns the zone with the given IANA name, cached after the first call.
// Unlike time.LoadLocation, it rejects "" and "Local".
func Load(name string) (*time.Location, error) {
	cached, _ := locationsByName.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	if name == "Local" || !ianaNamePattern.MatchString(name) {
		return nil, fmt.Errorf("load time zone %q: not an IANA name", name)
	}
	// The cache must not retain a larger string, such as a feed, of which name is a slice.
	name = strings.Clone(name)
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ResolveWallClock returns the instant at which clocks in location show
// wallClock, whose fields are carried in UTC. It follows RFC 5545 section 3.3.5,
// where time.Date guarantees nothing: a repeated time means its first
// occurrence, and a skipped time takes the UTC offset before the gap.
func ResolveWallClock(wallClock time.Time, location *time.Location) time.Time {
	// Every UTC offset is under 24 hours, so these two instants enclose the result.
	offsetBefore := GetUTCOffset(wallClock.Add(-24 * time.Hour).In(location))
	offsetAfter := GetUTCOffset(wallClock.Add(24 * time.Hour).In(location))
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		if instant := wallClock.Add(-offset); GetUTCOffset(instant.In(location)) == offset {
			return instant.In(location)
		}
	}
	return wallClock.Add(-offsetBefore).In(location)
}

// GetUTCOffset returns how far the zone of localTime is east of UTC.
func GetUTCOffset(localTime time.Time) time.Duration {
	_, offsetSeconds := localTime.Zone()
	return time.Duration(offsetSeconds) * time.Second
}
