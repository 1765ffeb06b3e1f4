package feeds_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

func TestFeedTakesNameOfCalendar(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, "X-WR-CALNAME:Otters U10", firstGame)

	require.Equal(t, "Otters U10", f.getFeed().Name)
}

func TestNameGivenByUserSurvivesRefresh(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, "X-WR-CALNAME:Otters U10", firstGame)
	f.Guardian.Patch(f.getFeedPath(), JSON{"name": "Maya’s team"}).RequireSuccess()

	f.syncFeed()

	require.Equal(t, "Maya’s team", f.getFeed().Name)
}

func TestInvalidURLIsRejectedWithoutBeingQuoted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.postFeed(f.Guardian, JSON{"url": f.site.URL + "/secret-token/%zz"})

	response.RequireError(http.StatusBadRequest, "invalid_feed_url")
	require.NotContains(t, response.Body, "secret-token")
}

func TestOverlongURLIsRejectedWithoutBeingQuoted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.postFeed(f.Guardian, JSON{"url": f.site.URL + "/secret-token/" + strings.Repeat("a", 2000)})

	response.RequireError(http.StatusBadRequest, "invalid_input")
	require.NotContains(t, response.Body, "secret-token")
}

func TestAddingKnownURLAddsKidToThatFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	zoeID := f.Member.CreateKid(f.CircleID, "Zoe")

	var result api.FeedResult
	f.postFeed(f.Member, JSON{"url": " webcal://" + f.site.Listener.Addr().String() + feedPath, "kidIds": []any{zoeID}}).
		RequireSuccess().DecodeJSON(&result)

	require.Equal(t, f.feedID, result.FeedID)
	require.Equal(t, []uuid.UUID{f.KidID, zoeID}, f.getFeed().KidIDs)
	require.Equal(t, []uuid.UUID{f.KidID, zoeID}, f.getFirstDrive().RiderKidIDs)
}

func TestCircleIsLimitedToFiftyFeeds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for index := range 50 {
		f.addFeed(fmt.Sprintf("%s/%d.ics", f.site.URL, index))
	}

	f.postFeed(f.Guardian, nil).RequireError(http.StatusConflict, "limit_exceeded")
}

func TestChangingKidsUpdatesOnlyFutureEvents(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, pastGame, firstGame)
	leoID := f.Guardian.CreateKid(f.CircleID, "Leo")

	f.Guardian.Patch(f.getFeedPath(), JSON{"kidIds": []any{leoID}}).RequireSuccess()

	events := f.Guardian.SyncRows().Events
	require.Equal(t, []uuid.UUID{f.KidID}, events[0].KidIDs)
	require.Equal(t, []uuid.UUID{leoID}, events[1].KidIDs)
}

func TestDeletingFeedKeepsEventsByDefault(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.takeFirstDrive()

	f.Guardian.Delete(f.getFeedPath()).RequireSuccess()

	require.Empty(t, f.Guardian.SyncRows().ScheduleFeeds)
	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons, Sam drives"}, f.describeEvents())
}

func TestDeletingFeedCanDeleteItsEvents(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, pastGame, firstGame)
	f.Guardian.CreateEvent(f.CircleID, nil)

	f.Guardian.Delete(f.getFeedPath() + "?keepEvents=false").RequireSuccess()

	require.Equal(t, []string{"2027-03-09 17:00 Soccer practice"}, f.describeEvents())
}
