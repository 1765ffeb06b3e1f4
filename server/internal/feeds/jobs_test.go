package feeds_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/feeds"
)

// startSlowFetch returns once a job's request has reached the site. finish sends body and waits for the jobs.
func (f *fixture) startSlowFetch(body string) (finish func()) {
	requested, released := make(chan struct{}), make(chan struct{})
	f.serveHandler(func(w http.ResponseWriter, r *http.Request) {
		close(requested)
		select {
		case <-released:
			_, _ = io.WriteString(w, body)
		case <-r.Context().Done():
		}
	})
	f.addFeed(f.site.URL)
	f.StartJobs()
	<-requested
	return func() {
		close(released)
		f.WaitForJobs()
	}
}

func TestAddedFeedIsSyncingUntilJobImportsIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addFeed(f.site.URL)
	require.True(t, f.getFeed().IsSyncing)

	f.StartJobs()
	f.WaitForJobs()

	require.False(t, f.getFeed().IsSyncing)
	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons"}, f.describeEvents())
}

func TestSlowFetchDoesNotUndoLaterRefresh(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	finishSlowFetch := f.startSlowFetch(buildCalendar(firstGame))
	f.serveBody(buildCalendar(buildEvent("first", "Otters vs Herons", "2027-03-14 13:00")))
	f.postRefresh(f.Guardian).RequireSuccess()
	f.WaitUntil(func() bool { return !f.getFeed().IsSyncing })

	finishSlowFetch()

	require.Equal(t, []string{"2027-03-14 13:00 Otters vs Herons"}, f.describeEvents())
}

func TestFeedDeletedDuringFetchImportsNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	finishSlowFetch := f.startSlowFetch(buildCalendar(firstGame))
	f.Guardian.Delete(f.getFeedPath()).RequireSuccess()

	finishSlowFetch()

	require.Empty(t, f.describeEvents())
}

func TestRefreshIsLimitedToTenPerMinute(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	for range 10 {
		f.postRefresh(f.Guardian).RequireSuccess()
	}

	f.postRefresh(f.Organizer).RequireError(http.StatusTooManyRequests, "rate_limited")
	f.Clock.Advance(time.Minute)
	f.postRefresh(f.Organizer).RequireSuccess()
}

func TestScheduleFetchesDueFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.deleteFetchJobs()
	f.serveBody(buildCalendar(firstGame, secondGame))
	f.Clock.Advance(6 * time.Hour)

	f.StartJobs()

	f.WaitUntil(func() bool { return f.getFeed().GameCount == 2 })
}

// deleteFetchJobs returns the number of jobs that it deleted.
func (f *fixture) deleteFetchJobs() int {
	result, err := f.Pool.Exec(f.T.Context(), "delete from river_job where kind = 'fetch_feed'")
	require.NoError(f.T, err)
	return int(result.RowsAffected())
}

func (f *fixture) countFetchesEnqueuedAt(now time.Time) int {
	f.deleteFetchJobs()
	f.Clock.Set(now)
	require.NoError(f.T, f.newService(siteNetworks, feeds.FetchTimeout).EnqueueDueFeeds(f.T.Context()))
	return f.deleteFetchJobs()
}

func TestFeedIsEnqueuedOnceAtItsDueTime(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ eventStart, expectedDueTime string }{
		"no future event":       {"2027-03-06 09:00", "2027-03-08 15:00"},
		"event in five days":    {"2027-03-13 09:00", "2027-03-08 15:00"},
		"event in 26 hours":     {"2027-03-09 11:00", "2027-03-08 11:00"},
		"event in 8 hours":      {"2027-03-08 17:00", "2027-03-08 09:30"},
		"event today, time TBD": {"2027-03-08 00:00", "2027-03-08 09:30"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t, buildEvent("a", "Practice", testCase.eventStart))
			dueTime := parseLocalTime(testCase.expectedDueTime)

			require.Zero(t, f.countFetchesEnqueuedAt(dueTime.Add(-time.Minute)))
			require.Equal(t, 1, f.countFetchesEnqueuedAt(dueTime))
			require.Zero(t, f.countFetchesEnqueuedAt(dueTime.Add(time.Minute)))
		})
	}
}
