package feeds_test

import (
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func respondWithOversizedGzip(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Encoding", "gzip")
	compressor := gzip.NewWriter(w)
	defer compressor.Close()
	_, _ = io.WriteString(compressor, buildCalendar(secondGame)+strings.Repeat(" ", 10<<20))
}

func respondAfterRedirects(redirectCount int) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if hop, _ := strconv.Atoi(r.URL.Query().Get("hop")); hop < redirectCount {
			http.Redirect(w, r, fmt.Sprintf("/?hop=%d", hop+1), http.StatusFound)
			return
		}
		_, _ = io.WriteString(w, buildCalendar(firstGame, secondGame))
	}
}

func respondConditionally(etag string, modifiedAt time.Time, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("ETag", etag)
		http.ServeContent(w, r, "", modifiedAt, strings.NewReader(body))
	}
}

func TestFailedFetchNamesCauseAndChangesNoEvent(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		handler       http.HandlerFunc
		expectedCause string
	}{
		"sign-in page": {
			respondWith(http.StatusOK, "<!DOCTYPE html><html><form>Sign in</form></html>"), "a sign-in page, not a calendar",
		},
		"server error":   {respondWith(http.StatusInternalServerError, buildCalendar(secondGame)), "is having trouble"},
		"not found":      {respondWith(http.StatusNotFound, ""), "no calendar at this link"},
		"forbidden":      {respondWith(http.StatusForbidden, ""), "private or needs a sign-in"},
		"JSON":           {respondWith(http.StatusOK, `{"error": "expired"}`), "isn’t a calendar"},
		"empty body":     {respondWith(http.StatusOK, ""), "sent nothing back"},
		"empty calendar": {respondWith(http.StatusOK, buildCalendar()), "has no events"},
		"truncated calendar": {
			respondWith(http.StatusOK, "BEGIN:VCALENDAR\r\n"+secondGame+"\r\nBEGIN:VEVENT\r\nUID:thi"),
			"Only part of the schedule",
		},
		"over 10 MiB after gzip": {respondWithOversizedGzip, "too big"},
		"six redirects":          {respondAfterRedirects(6), "keeps forwarding"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t, firstGame)
			f.serveHandler(testCase.handler)

			changes := f.listChanges(f.syncFeed)

			require.Contains(t, f.getFeed().LastError.MustGet(), testCase.expectedCause)
			require.Empty(t, changes.Events)
		})
	}
}

func TestTimeoutNamesCauseAndChangesNoEvent(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.serveHandler(func(w http.ResponseWriter, r *http.Request) {
		_ = http.NewResponseController(w).Flush()
		<-r.Context().Done()
	})

	require.NoError(t, f.newService(siteNetworks, 200*time.Millisecond).SyncFeed(t.Context(), f.feedID))

	require.Contains(t, f.getFeed().LastError.MustGet(), "took too long to answer")
	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons"}, f.describeEvents())
}

func TestFetchFollowsFiveRedirects(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	f.serveHandler(respondAfterRedirects(5))

	f.syncFeed()

	require.Equal(t, 2, f.getFeed().GameCount)
}

func TestFailingSinceIsTimeOfFirstFailure(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.importCalendar()
	f.Clock.Advance(6 * time.Hour)

	f.syncFeed()

	require.Equal(t, parseLocalTime("2027-03-08 09:00").UTC(), f.getFeed().FailingSince.MustGet())
}

func TestSuccessClearsFailure(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.importCalendar()

	f.importCalendar(firstGame)

	require.True(t, f.getFeed().LastError.IsNull())
	require.True(t, f.getFeed().FailingSince.IsNull())
}

func TestNotModifiedResponseCountsAsSyncWithoutImport(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		etag       string
		modifiedAt time.Time
	}{"ETag": {etag: `"v1"`}, "Last-Modified": {modifiedAt: parseLocalTime("2027-03-01 12:00")}}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t)
			f.serveHandler(respondConditionally(testCase.etag, testCase.modifiedAt, buildCalendar(firstGame)))
			f.syncFeed()
			f.Clock.Advance(time.Hour)

			// Only an unconditional request would receive the second game.
			f.serveHandler(respondConditionally(testCase.etag, testCase.modifiedAt, buildCalendar(firstGame, secondGame)))
			f.syncFeed()

			require.Equal(t, 1, f.getFeed().GameCount)
			require.Equal(t, parseLocalTime("2027-03-08 10:00").UTC(), f.getFeed().LastSyncAt.MustGet())
		})
	}
}

func TestWindowAdvancesOverUnmodifiedFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	f.serveHandler(respondConditionally(`"v1"`, time.Time{}, buildCalendar(buildEvent("a", "Opening day", "2028-09-09 08:00"))))
	f.syncFeed()
	require.Empty(t, f.describeEvents())

	f.Clock.Advance(24 * time.Hour)
	f.syncFeed()

	require.Equal(t, []string{"2028-09-09 08:00 Opening day"}, f.describeEvents())
}
