package feeds_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/feeds"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

const feedPath = "/teams/secret-token/schedule.ics"

var (
	buildEvent     = testserver.BuildFeedEvent
	buildCalendar  = testserver.BuildCalendar
	parseLocalTime = testserver.ParseLocalTime

	siteNetworks = config.Networks{netip.MustParsePrefix("127.0.0.1/32")}

	pastGame   = buildEvent("past", "Otters vs Owls", "2027-03-06 09:00")
	firstGame  = buildEvent("first", "Otters vs Herons", "2027-03-13 09:00")
	secondGame = buildEvent("second", "Otters at Falcons", "2027-03-20 10:30")
)

// fixture is a circle and a team's website. Dana adds the feed for Maya.
type fixture struct {
	testserver.Circle
	feedID       uuid.UUID
	site         *httptest.Server
	siteHandler  atomic.Value
	requestCount atomic.Int32
}

func allowSiteNetworks(settings *config.Config, _ *app.Adapters) {
	settings.FeedAllowedNetworks = siteNetworks
}

// startFixture adds no feed, and works no jobs until StartJobs.
func startFixture(t testing.TB) *fixture {
	f := &fixture{Circle: testserver.StartWithCircle(t, allowSiteNetworks), feedID: uuid.New()}
	f.Guardian.DeleteEvent(f.EventID).RequireSuccess()
	f.serveBody(buildCalendar(firstGame))
	f.site = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		f.requestCount.Add(1)
		f.siteHandler.Load().(http.HandlerFunc)(w, r)
	}))
	t.Cleanup(f.site.Close)
	return f
}

func startWithFeed(t testing.TB, calendarParts ...string) *fixture {
	f := startFixture(t)
	f.addFeed(f.site.URL + feedPath)
	f.importCalendar(calendarParts...)
	return f
}

func (f *fixture) serveHandler(handler http.HandlerFunc) {
	f.siteHandler.Store(handler)
}

func (f *fixture) serveBody(body string) {
	f.serveHandler(respondWith(http.StatusOK, body))
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func (f *fixture) postFeed(client *testserver.Client, overrides JSON) testserver.Response {
	defaults := JSON{"id": uuid.New(), "url": f.site.URL + feedPath, "kidIds": []uuid.UUID{f.KidID}, "color": "#2F6FDE"}
	return client.Post(fmt.Sprintf("/circles/%s/feeds", f.CircleID), testserver.MergeJSON(defaults, overrides))
}

func (f *fixture) addFeed(url string) {
	f.feedID = uuid.New()
	f.postFeed(f.Guardian, JSON{"id": f.feedID, "url": url}).RequireSuccess()
}

// newService returns the code that the jobs run, so that a test decides when it runs.
func (f *fixture) newService(allowedNetworks config.Networks, timeout time.Duration) *feeds.Service {
	runner, err := writes.NewRunner(f.Pool, f.Clock.Now)
	require.NoError(f.T, err)
	return &feeds.Service{Queries: store.New(f.Pool), Writes: runner, Fetcher: feeds.NewFetcher(allowedNetworks, timeout), Now: f.Clock.Now}
}

// syncFeed does the work of one fetch job, without the listeners of other modules.
func (f *fixture) syncFeed() {
	require.NoError(f.T, f.newService(siteNetworks, feeds.FetchTimeout).SyncFeed(f.T.Context(), f.feedID))
}

func (f *fixture) importCalendar(parts ...string) {
	f.serveBody(buildCalendar(parts...))
	f.syncFeed()
}

func (f *fixture) getFeedPath() string {
	return "/feeds/" + f.feedID.String()
}

func (f *fixture) postRefresh(client *testserver.Client) testserver.Response {
	return client.Post(f.getFeedPath()+"/refresh", JSON{})
}

func (f *fixture) getFeed() api.ScheduleFeed {
	return testserver.FindRow(f.T, f.Organizer.SyncRows().ScheduleFeeds, func(feed api.ScheduleFeed) bool { return feed.ID == f.feedID })
}

func (f *fixture) getFirstEvent() api.Event {
	events := f.Organizer.SyncRows().Events
	require.NotEmpty(f.T, events)
	return events[0]
}

func (f *fixture) editFirstEvent(fields JSON) {
	f.Guardian.UpdateEvent(f.getFirstEvent().ID, fields).RequireSuccess()
}

// takeFirstDrive makes Sam the driver to the first event.
func (f *fixture) takeFirstDrive() {
	f.Member.TakeSlot(f.getFirstDrive().ID).RequireSuccess()
}

func (f *fixture) getFirstDrive() api.DriveSlot {
	rows := f.Organizer.SyncRows()
	return rows.ListSlots(rows.Events[0].ID, api.DirectionTo)[0]
}

// describeEvents returns lines such as "2027-03-13 09:00 Otters vs Herons, cancelled, Sam drives".
func (f *fixture) describeEvents() []string {
	rows := f.Organizer.SyncRows()
	var lines []string
	for _, event := range rows.Events {
		line := testserver.FormatLocalTime(event.Start) + " " + event.Title
		if event.Cancelled {
			line += ", cancelled"
		}
		for _, slot := range rows.ListSlots(event.ID, api.DirectionTo) {
			if driverID, err := slot.DriverUserID.Get(); err == nil {
				line += ", " + rows.GetMember(driverID).DisplayName + " drives"
			}
		}
		lines = append(lines, line)
	}
	return lines
}

// listChanges returns the circle's rows that a phone receives because of action.
func (f *fixture) listChanges(action func()) api.SyncChanges {
	cursor := f.Organizer.NewSyncCache().PollAllPages().Cursor
	action()
	var page api.SyncPage
	f.Organizer.Get("/sync?since=" + cursor).RequireSuccess().DecodeJSON(&page)
	for _, scope := range page.Scopes {
		if scope.ID == f.CircleID {
			return scope.Changes
		}
	}
	return api.SyncChanges{}
}
