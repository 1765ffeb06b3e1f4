package circles_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/test/testserver"
)

func TestTheInvitationPageShowsTheCodeAndLinksToTheApp(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).NewBrowser().OpenPage("/join/k7qm-2xhd")

	response.RequirePage(http.StatusOK, "K7QM 2XHD")
	require.Contains(t, response.Body, `href="thirdrow://join/K7QM2XHD">Open Thirdrow</a>`)
}

func TestTheInvitationPageRunsNoQuery(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Zero(t, server.CountQueries(func() { server.NewBrowser().OpenPage("/join/K7QM2XHD").RequireSuccess() }))
}

func TestTheInvitationPageRefusesAMalformedCode(t *testing.T) {
	t.Parallel()
	testserver.Start(t).NewBrowser().OpenPage("/join/K7QM").RequirePage(http.StatusNotFound, "This link doesn’t work")
}

func TestTheInvitationPageLinksToTheStores(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config, _ *app.Adapters) {
		settings.AppStoreURL, settings.PlayStoreURL = "https://store.example/ios", "https://store.example/android"
	})

	body := server.NewBrowser().OpenPage("/join/K7QM2XHD").Body

	require.Contains(t, body, `href="https://store.example/ios">Get it on the App Store</a>`)
	require.Contains(t, body, `href="https://store.example/android">Get it on Google Play</a>`)
}

func TestTheInvitationPageHasNoStoreButtonByDefault(t *testing.T) {
	t.Parallel()
	require.NotContains(t, testserver.Start(t).NewBrowser().OpenPage("/join/K7QM2XHD").Body, "Get it on")
}
