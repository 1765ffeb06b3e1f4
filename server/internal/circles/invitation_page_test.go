package circles_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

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
