package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func getPage(client *testserver.Client, cursor string) api.SyncPage {
	var page api.SyncPage
	client.Get("/sync?since=" + cursor).RequireSuccess().DecodeJSON(&page)
	return page
}

func getCircleScope(f testserver.Circle, cursor string) api.SyncScope {
	return testserver.FindRow(f.T, getPage(f.Member, cursor).Scopes, func(scope api.SyncScope) bool { return scope.ID == f.CircleID })
}

// addYearOfEvents writes 366 events and 732 drive slots in one revision, which is more than a page.
func addYearOfEvents(f testserver.Circle) uuid.UUID {
	return f.Guardian.CreateEvent(f.CircleID, JSON{"recurrenceRule": JSON{"weekdays": []int{1, 2, 3, 4, 5, 6, 7}, "until": "2028-03-08"}})
}

func TestFirstPollIsASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	require.True(t, getCircleScope(f, "").IsSnapshot)
}

func TestIdlePollListsTheScopeWithoutRows(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	scope := getCircleScope(f, getPage(f.Member, "").Cursor)

	require.Equal(t, api.SyncScope{ID: f.CircleID, Deletions: []api.Tombstone{}}, scope)
}

func TestIdlePollIsOneQuery(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	require.Equal(t, 1, f.CountQueries(func() { getPage(f.Member, cursor) }))
}

func TestIdlePollOfOneCircleIsUnder500Bytes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	body := f.Member.Get("/sync?since=" + getPage(f.Member, "").Cursor).Body

	require.Less(t, len(body), 500)
}

func TestPollHoldsOnlyTheChangedRow(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	expected := api.SyncChanges{DriveSlots: []api.DriveSlot{f.Member.SyncRows().GetSlot(f.ToSlotID)}}
	require.Equal(t, expected, getCircleScope(f, cursor).Changes)
}

func TestCascadedDeletionsHaveTombstones(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	f.Guardian.DeleteEvent(f.EventID).RequireSuccess()

	require.ElementsMatch(t, []api.Tombstone{
		{EntityType: "events", ID: f.EventID}, {EntityType: "driveSlots", ID: f.ToSlotID}, {EntityType: "driveSlots", ID: f.FromSlotID},
	}, getCircleScope(f, cursor).Deletions)
}

func TestRemovedRideSendsItsSlotAndNoTombstone(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	f.Guardian.SetRide(f.EventID, api.DirectionTo, f.KidID, JSON{"driveSlotId": nil}).RequireSuccess()

	scope := getCircleScope(f, cursor)
	require.Len(t, scope.Changes.DriveSlots, 1)
	require.Empty(t, scope.Deletions)
}

func TestOneRevisionIsSplitAcrossPages(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	addYearOfEvents(f)
	cache := f.Member.NewSyncCache()

	require.True(t, cache.PollPage())
	require.Len(t, cache.PollAllPages().GetRows().Events, 367)
}

func TestRowsDeletedBetweenSnapshotPagesAreRemoved(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	firstEventID := addYearOfEvents(f)
	cache := f.Member.NewSyncCache()
	cache.PollPage()

	f.Guardian.Delete("/events/" + firstEventID.String() + "?applyTo=future").RequireSuccess()

	require.Len(t, cache.PollAllPages().GetRows().DriveSlots, 2)
}

func TestUnreadableCursorGivesASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	require.True(t, getCircleScope(f, "not-a-cursor").IsSnapshot)
}

func TestRestoredChangeLogGivesASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	// A restore creates the table again, with the same rows and another OID.
	_, err := f.Pool.Exec(t.Context(), `
		create table restored (like sync_changes including all);
		insert into restored select * from sync_changes;
		drop table sync_changes;
		alter table restored rename to sync_changes`)
	require.NoError(t, err)

	require.True(t, getCircleScope(f, cursor).IsSnapshot)
}

func TestCursorAheadOfTheScopeGivesASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cursor := getPage(f.Member, "").Cursor

	_, err := f.Pool.Exec(t.Context(), "update scopes set revision = revision - 1")
	require.NoError(t, err)

	require.True(t, getCircleScope(f, cursor).IsSnapshot)
}

func TestWriteWithoutTheScopeLockFails(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	_, err := f.Pool.Exec(t.Context(), "update kids set name = 'May'")

	require.ErrorContains(t, err, "write to kids without the scope lock")
}
