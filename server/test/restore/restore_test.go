// Package restore_test opens a dump of the first release's database. docs/testing.md describes it.
package restore_test

import (
	_ "embed"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/database"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
)

//go:embed testdata/v1.sql
var dump string

func restoreDump(t *testing.T, server *testserver.Server) {
	_, err := server.Pool.Exec(t.Context(), "drop schema public cascade; create schema public;"+dump)
	require.NoError(t, err)
	server.Pool.Reset() // As a restart does.
	require.NoError(t, database.Migrate(t.Context(), server.Pool))
}

func TestDumpSyncsEveryEntityType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	restoreDump(t, server)

	cache := server.SignIn("olga@example.com").NewSyncCache().PollAllPages()

	rowCounts := map[string]int{}
	for _, rows := range cache.RowsByScopeID {
		for key := range rows {
			rowCounts[key.EntityType]++
		}
	}
	require.Equal(t, map[string]int{
		"circles": 2, "members": 3, "kids": 2, "standInDrivers": 1, "standInNotices": 1,
		"series": 2, "events": 3, "driveSlots": 7, "coverageRequests": 2, "rotations": 1, "scheduleFeeds": 2,
		"teams": 1, "signupSheets": 1, "signupSlots": 2, "claims": 1,
		"users": 1, "notifications": 9, "packingLists": 1, "packingItems": 1,
	}, rowCounts)
}

func TestDumpDeliversTheNoticeOfItsQueuedJob(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	restoreDump(t, server)
	_, err := server.Pool.Exec(t.Context(), "update river_job set scheduled_at = now()") // River ignores the test's clock.
	require.NoError(t, err)

	server.StartJobs()
	server.DeliverDueNotifications()

	notices := server.SignIn("dana@example.com").ListPushItems(store.NotificationKindCoverageAccepted)
	require.Len(t, notices, 1)
	require.Equal(t, "Olga is covering Soccer practice pick-up", notices[0].Title)
}

func TestClientReturnsToTheRowsOfARestoredBackup(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	restoreDump(t, server)
	olga := server.SignIn("olga@example.com")
	circleID := olga.SyncRows().Circles[0].ID
	olga.CreateKid(circleID, "Lost with the database")
	oldCache := olga.NewSyncCache().PollAllPages()
	restoreDump(t, server)
	olga = server.SignIn("olga@example.com")
	olga.CreateKid(circleID, "Added at the same revision")

	cache := olga.NewSyncCache()
	cache.Cursor, cache.RowsByScopeID = oldCache.Cursor, oldCache.RowsByScopeID
	cache.PollAllPages()

	require.Equal(t, olga.NewSyncCache().PollAllPages().RowsByScopeID, cache.RowsByScopeID)
}
