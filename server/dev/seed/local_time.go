package seed

import (
	"cmp"
	"os"
	"strings"
	"time"

	"thirdrow/server/internal/timezone"
)

// getLocalTimeZone returns this machine's IANA zone, whose name the time package does not expose.
func getLocalTimeZone() string {
	zonePath, _ := os.Readlink("/etc/localtime")
	_, linkedName, _ := strings.Cut(zonePath, "zoneinfo/")
	if name := cmp.Or(os.Getenv("TZ"), linkedName); timezone.Validate(name) == nil {
		return name
	}
	return "UTC"
}

// getLocalTime returns a wall-clock time dayOffset days from today.
func getLocalTime(dayOffset, hour, minute int) time.Time {
	now := timezone.ToLocal(time.Now(), getLocalTimeZone())
	return time.Date(now.Year(), now.Month(), now.Day()+dayOffset, hour, minute, 0, 0, now.Location())
}
