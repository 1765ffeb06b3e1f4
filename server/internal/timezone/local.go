package timezone

import (
	"fmt"
	"time"

	"thirdrow/server/internal/apperror"
)

var errUnknownTimeZone = apperror.NewInvalidInput("We don’t know that time zone.")

// Validate must pass before a client's zone name is stored.
func Validate(name string) error {
	if _, err := Load(name); err != nil {
		return fmt.Errorf("timeZone=%q: %w", name, errUnknownTimeZone)
	}
	return nil
}

// MustLoad returns the zone of a name that has passed Validate.
func MustLoad(name string) *time.Location {
	location, err := Load(name)
	if err != nil {
		panic(err)
	}
	return location
}

// ToLocal returns instant in the zone of a name that has passed Validate.
func ToLocal(instant time.Time, name string) time.Time {
	return instant.In(MustLoad(name))
}

// GetDate returns the date of localTime as midnight UTC, which is how dates are held everywhere.
func GetDate(localTime time.Time) time.Time {
	year, month, day := localTime.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetISOWeekday returns 1 for Monday to 7 for Sunday.
func GetISOWeekday(date time.Time) int {
	return (int(date.Weekday())+6)%7 + 1
}

// GetLocalDate returns the date of instant in the zone of a name that has passed Validate.
func GetLocalDate(instant time.Time, name string) time.Time {
	return GetDate(ToLocal(instant, name))
}

// HasSameOffset reports whether two zones show the same wall-clock time at instant.
func HasSameOffset(instant time.Time, name, otherName string) bool {
	return GetUTCOffset(ToLocal(instant, name)) == GetUTCOffset(ToLocal(instant, otherName))
}
