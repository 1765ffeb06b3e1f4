package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func createPackingList(client *testserver.Client, itemCount int) string {
	items := make([]JSON, itemCount)
	for index := range items {
		items[index] = JSON{"id": uuid.New(), "text": "Water bottle"}
	}
	return "/packing-lists/" + client.CreateRow("/packing-lists", JSON{"title": "Away game", "items": items}).String()
}

// pruneTombstones runs the daily scan.
func pruneTombstones(f testserver.Circle) {
	f.StartJobs()
	f.DeliverNotificationsAt("2027-03-09 07:00")
}

func TestAUserKeepsTheLatest20Tombstones(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	for range 25 {
		f.Member.Delete(createPackingList(f.Member, 0)).RequireSuccess()
	}

	pruneTombstones(f)

	require.Equal(t, 20, f.CountRows("sync_changes where is_deleted"))
}

func TestAClientThatMissedPrunedTombstonesDropsTheirRows(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	listPath := createPackingList(f.Member, 30)
	cache := f.Member.NewSyncCache().PollAllPages()
	f.Member.Delete(listPath).RequireSuccess()

	pruneTombstones(f)

	require.Empty(t, cache.PollAllPages().GetRows().PackingItems)
}

func TestPruningBetweenPagesRestartsTheSnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	firstListPath := createPackingList(f.Member, 500)
	for range 3 {
		createPackingList(f.Member, 500)
	}
	cache := f.Member.NewSyncCache()
	require.True(t, cache.PollPage())
	f.Member.Delete(firstListPath).RequireSuccess()

	pruneTombstones(f)

	require.Equal(t, []bool{true, false}, []bool{cache.PollPage(), cache.PollPage()})
	require.Len(t, cache.GetRows().PackingItems, 1500)
}
