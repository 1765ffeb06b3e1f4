package feeds_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

const newFeedPath = "/teams/new-token/schedule.ics"

// moveCalendar serves the calendar at newFeedPath, and answers 404 at the old link.
func (f *fixture) moveCalendar(parts ...string) {
	mux := http.NewServeMux()
	mux.Handle(newFeedPath, respondWith(http.StatusOK, buildCalendar(parts...)))
	f.serveHandler(mux.ServeHTTP)
}

func (f *fixture) patchURL(url string) testserver.Response {
	return f.Guardian.Patch(f.getFeedPath(), JSON{"url": url})
}

func TestReplacedURLKeepsEventsAndDrivers(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.takeFirstDrive()
	f.moveCalendar(firstGame, secondGame)

	f.patchURL(f.site.URL + newFeedPath).RequireSuccess()
	f.syncFeed()

	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons, Sam drives", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
}

func TestReplacedURLKeepsTheRotation(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	rotation := JSON{"id": uuid.New(), "feedId": f.feedID, "drivers": []JSON{{"userId": f.Member.UserID}}}
	f.Guardian.Post("/circles/"+f.CircleID.String()+"/rotations", rotation).RequireSuccess()
	f.moveCalendar(firstGame)

	f.patchURL(f.site.URL + newFeedPath).RequireSuccess()
	f.syncFeed()

	require.Len(t, f.Guardian.SyncRows().Rotations, 1)
}

func TestReplacedURLIsFetchedAtOnce(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)

	f.patchURL(f.site.URL + newFeedPath).RequireSuccess()

	require.True(t, f.getFeed().IsSyncing)
}

func TestInvalidReplacementURLIsRejected(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)

	f.patchURL("otters").RequireError(http.StatusBadRequest, "invalid_feed_url")
}

func TestURLOfAnotherFeedIsRejected(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.postFeed(f.Guardian, JSON{"url": f.site.URL + newFeedPath}).RequireSuccess()

	f.patchURL(f.site.URL+newFeedPath).RequireError(http.StatusConflict, "duplicate_feed_url")
}
