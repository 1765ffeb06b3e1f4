package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/dev/seed"
	"thirdrow/server/test/testserver"
)

func seedDatabase(t *testing.T, server *testserver.Server) {
	feedURL := "https://league.example/otters.ics" // No job runs, so nothing fetches it.
	require.NoError(t, seed.SeedIfEmpty(t.Context(), server.Pool, server.App.Handler, server.Mailer, feedURL))
}

func startSeededServer(t *testing.T) *testserver.Server {
	server := testserver.Start(t)
	server.Clock.Set(time.Now())
	seedDatabase(t, server)
	return server
}

func TestEachTestLoginIsInTheSeededCircle(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t)

	for _, email := range seed.ListEmails() {
		require.Equal(t, "Northside", server.SignIn(email).SyncRows().Circles[0].Name, email)
	}
}

func TestASecondStartSeedsNothing(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t)

	seedDatabase(t, server)

	require.Len(t, server.SignIn("dana@example.com").SyncRows().Circles, 1)
}
