package health_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestServerWithADatabaseIsReady(t *testing.T) {
	t.Parallel()
	require.JSONEq(t, `{"status": "ok"}`, testserver.Start(t).NewClient().Get("/readyz").RequireSuccess().Body)
}

func TestServerWithoutADatabaseIsNotReady(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Pool.Close()

	server.NewClient().Get("/readyz").RequireError(http.StatusServiceUnavailable, "not_ready")
}

func TestServerWithoutADatabaseIsHealthy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Pool.Close()

	require.JSONEq(t, `{"status": "ok"}`, server.NewClient().Get("/healthz").RequireSuccess().Body)
}
