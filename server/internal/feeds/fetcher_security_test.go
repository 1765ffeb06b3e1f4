package feeds_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/feeds"
)

func TestRedirectTargetDoesNotLearnFeedURL(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	referers := make(chan string, 1)
	target := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { referers <- r.Referer() }))
	defer target.Close()
	f.serveHandler(http.RedirectHandler(target.URL, http.StatusFound).ServeHTTP)

	f.syncFeed()

	require.Len(t, referers, 1)
	require.Empty(t, <-referers)
}

func TestLoopbackIsRefusedUnlessAllowed(t *testing.T) {
	t.Parallel()
	for _, host := range []string{"127.0.0.1", "localhost", "[::ffff:127.0.0.1]"} {
		t.Run(host, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			f.addFeed(strings.Replace(f.site.URL, "127.0.0.1", host, 1))

			require.NoError(t, f.newService(nil, feeds.FetchTimeout).SyncFeed(t.Context(), f.feedID))

			require.Contains(t, f.getFeed().LastError.MustGet(), "private network")
			require.Zero(t, f.requestCount.Load())
		})
	}
}

func TestRedirectOutsideAllowedNetworksIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	// 127.0.0.2 is loopback too, but lies outside siteNetworks.
	targetURL := strings.Replace(f.site.URL, "127.0.0.1", "127.0.0.2", 1)
	f.serveHandler(http.RedirectHandler(targetURL, http.StatusFound).ServeHTTP)

	f.syncFeed()

	require.Contains(t, f.getFeed().LastError.MustGet(), "private network")
}

func TestWebcalFallsBackToHTTPOnHostWithoutTLS(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addFeed("webcal://" + f.site.Listener.Addr().String())

	f.syncFeed()

	require.Equal(t, 1, f.getFeed().GameCount)
}

func TestWebcalDoesNotFallBackAfterUntrustedCertificate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	site := httptest.NewTLSServer(respondWith(http.StatusOK, buildCalendar(firstGame)))
	defer site.Close()
	f.addFeed("webcal://" + site.Listener.Addr().String())

	f.syncFeed()

	require.Contains(t, f.getFeed().LastError.MustGet(), "security certificate")
}

func TestSyncOmitsURLOfFailingFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.serveHandler(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	f.syncFeed()

	require.Contains(t, f.getFeed().LastError.MustGet(), "couldn’t connect")
	require.NotContains(t, f.Guardian.Get("/sync").RequireSuccess().Body, "secret-token")
}
