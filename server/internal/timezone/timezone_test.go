package timezone_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/timezone"
)

func TestLoadReturnsTheNamedZone(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"America/Chicago", "America/Port-au-Prince", "US/Eastern", "Etc/GMT+5", "UTC"} {
		location, err := timezone.Load(name)
		require.NoError(t, err)
		require.Equal(t, name, location.String())
	}
}

func TestLoadRejectsNamesOutsideTheIANADatabase(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local", "localtime", "America//Chicago", "Mars/Olympus", "Central Standard Time"} {
		_, err := timezone.Load(name)
		require.Error(t, err, name)
	}
}

func TestLoadCachesZones(t *testing.T) {
	t.Parallel()
	first, err := timezone.Load("Asia/Tokyo")
	require.NoError(t, err)
	second, err := timezone.Load("Asia/Tokyo")
	require.NoError(t, err)
	require.Same(t, first, second)
}

func TestResolveWallClockFollowsRFC5545(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, zone, wallClock, expected string }{
		{"ordinary time", "America/Chicago", "2027-01-12 17:30:00", "2027-01-12T17:30:00-06:00"},
		{"skipped time west of UTC", "America/New_York", "2027-03-14 02:30:00", "2027-03-14T03:30:00-04:00"},
		{"skipped time east of UTC", "Europe/Berlin", "2027-03-28 02:30:00", "2027-03-28T03:30:00+02:00"},
		{"repeated time west of UTC", "America/New_York", "2027-11-07 01:30:00", "2027-11-07T01:30:00-04:00"},
		{"repeated time east of UTC", "Europe/Berlin", "2027-10-31 02:30:00", "2027-10-31T02:30:00+02:00"},
		{"morning after a change", "America/New_York", "2027-11-07 09:00:00", "2027-11-07T09:00:00-05:00"},
		{"half-hour gap", "Australia/Lord_Howe", "2027-10-03 02:15:00", "2027-10-03T02:45:00+11:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			location, err := timezone.Load(testCase.zone)
			require.NoError(t, err)
			wallClock, err := time.Parse(time.DateTime, testCase.wallClock)
			require.NoError(t, err)

			instant := timezone.ResolveWallClock(wallClock, location)

			require.Equal(t, testCase.expected, instant.Format(time.RFC3339))
		})
	}
}
