package rotations_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

var (
	firstGame  = testserver.BuildFeedEvent("first", "Otters vs Hawks", "2027-03-13 09:00")
	secondGame = testserver.BuildFeedEvent("second", "Otters vs Owls", "2027-03-20 09:00")
)

// startWithFeedRotation returns a feed whose drives Olga, Dana and Sam share.
func startWithFeedRotation(t *testing.T, events ...string) rotationFixture {
	t.Helper()
	f := startWithMembers(t)
	f.source = JSON{"feedId": uuid.New()}
	f.importFeed(events...)
	f.createRotation(buildDrivers(f.olga, f.dana, f.sam))
	return f
}

func (f rotationFixture) importFeed(events ...string) {
	f.dana.UploadFeed(f.circleID, f.source["feedId"].(uuid.UUID), []uuid.UUID{f.kidID}, testserver.BuildCalendar(events...)).
		RequireSuccess()
}

// buildOversizedFeed returns 2,004 events, whose drives are just over the limit of 4,000.
func buildOversizedFeed() []string {
	var events []string
	for _, hour := range []string{"06", "09", "12", "15"} {
		events = append(events, testserver.BuildFeedEvent(hour, "Practice", "2027-03-21 "+hour+":00", "RRULE:FREQ=DAILY;COUNT=501"))
	}
	return events
}

func TestNewFeedEventJoinsRotation(t *testing.T) {
	t.Parallel()
	f := startWithFeedRotation(t, firstGame)

	f.importFeed(firstGame, secondGame)

	require.Equal(t, "ODOS", f.describeDrivers())
}

func TestFeedEventJoinsRotationWhenItBecomesTimed(t *testing.T) {
	t.Parallel()
	f := startWithFeedRotation(t, firstGame, testserver.BuildFeedEvent("second", "Otters vs Owls (time TBD)", "2027-03-20 09:00"))
	require.Equal(t, "OD", f.describeDrivers())

	f.importFeed(firstGame, secondGame)

	require.Equal(t, "ODOS", f.describeDrivers())
}

func TestCancelledFeedEventJoinsRotationWhenRestored(t *testing.T) {
	t.Parallel()
	f := startWithFeedRotation(t, firstGame, testserver.BuildFeedEvent("second", "Otters vs Owls", "2027-03-20 09:00", "STATUS:CANCELLED"))
	require.Equal(t, "OD--", f.describeDrivers())

	f.importFeed(firstGame, secondGame)

	require.Equal(t, "ODOS", f.describeDrivers())
}

func TestDriveLimitRefusesARebalanceButNotAnImport(t *testing.T) {
	t.Parallel()
	f := startWithFeedRotation(t, firstGame)

	f.importFeed(buildOversizedFeed()...)

	f.dana.Post(f.getRotationPath()+"/rebalance", JSON{}).RequireError(http.StatusConflict, "limit_exceeded")
}
