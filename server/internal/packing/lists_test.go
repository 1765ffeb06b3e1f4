package packing_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestCreateListKeepsItemOrder(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	require.Equal(t, []string{"Cleats", "Ball", "Water"}, describeItems(f.owner))
}

func TestCreateListStoresWizardResult(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	createList(f.Guardian, JSON{
		"eventId":  f.EventID,
		"forecast": JSON{"date": "2027-03-09", "highC": 8, "lowC": 3, "precipProb": 60, "summary": "Rain"},
		"items":    []JSON{{"id": uuid.New(), "text": "Rain jacket", "reason": "60% rain"}},
	})

	rows := f.Guardian.SyncRows()
	require.Equal(t, f.EventID, rows.PackingLists[0].EventID.MustGet())
	require.Equal(t, 60, rows.PackingLists[0].Forecast.MustGet().PrecipProb)
	require.Equal(t, "60% rain", rows.PackingItems[0].Reason.MustGet())
}

func TestCreateListStoresTemplate(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).SignUp("Dana")

	createList(owner, JSON{"isTemplate": true})

	require.True(t, owner.SyncRows().PackingLists[0].IsTemplate)
}

func TestCreateListDropsIDOfDeletedEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Organizer.DeleteEvent(f.EventID).RequireSuccess()

	createList(f.Guardian, JSON{"eventId": f.EventID})

	require.True(t, f.Guardian.SyncRows().PackingLists[0].EventID.IsNull())
}

func TestCreateListDropsIDOfEventInAnotherCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	stranger := f.SignUp("Stranger")

	createList(stranger, JSON{"eventId": f.EventID})

	require.True(t, stranger.SyncRows().PackingLists[0].EventID.IsNull())
}

func TestListWorksAfterItsEventIsDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	items := buildItems("Cleats")
	createList(f.Guardian, JSON{"eventId": f.EventID, "items": items})
	f.Organizer.DeleteEvent(f.EventID).RequireSuccess()

	f.Guardian.Patch(getItemPath(items[0]), JSON{"checked": true}).RequireSuccess()

	require.Equal(t, []string{"[x] Cleats"}, describeItems(f.Guardian))
}

func TestCreateListWithUsedItemIDStoresNothing(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	f.owner.Post("/packing-lists", buildList(JSON{"items": f.items})).RequireError(http.StatusConflict, "id_in_use")

	require.Len(t, f.owner.SyncRows().PackingLists, 1)
}

func TestCreateListRejects501Items(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).SignUp("Dana")
	items := buildItems(slices.Repeat([]string{"Sock"}, 501)...)

	owner.Post("/packing-lists", buildList(JSON{"items": items})).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestCreateListRejectsList1001(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.SignUp("Dana")
	_, err := server.Pool.Exec(t.Context(), `
		update scopes set locked_by_xid = txid_current();
		insert into packing_lists (id, owner_user_id, title, is_template, created_at)
		select gen_random_uuid(), id, 'Bag', false, now() from users, generate_series(1, 999)`)
	require.NoError(t, err)
	createList(owner, nil)

	owner.Post("/packing-lists", buildList(nil)).RequireError(http.StatusConflict, "limit_exceeded")
}

func TestUpdateListRenamesIt(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	f.owner.Patch(f.listPath, JSON{"title": " Away game "}).RequireSuccess()

	require.Equal(t, "Away game", f.owner.SyncRows().PackingLists[0].Title)
}

func TestReorderPutsUnnamedItemsLastInOldOrder(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	f.owner.Patch(f.listPath, JSON{"itemIds": []uuid.UUID{f.items[2].ID}}).RequireSuccess()

	require.Equal(t, []string{"Water", "Cleats", "Ball"}, describeItems(f.owner))
}

func TestReorderIgnoresDeletedItem(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	f.owner.Delete(getItemPath(f.items[1])).RequireSuccess()

	f.owner.Patch(f.listPath, JSON{"itemIds": []uuid.UUID{f.items[2].ID, f.items[1].ID, f.items[0].ID}}).RequireSuccess()

	require.Equal(t, []string{"Water", "Cleats"}, describeItems(f.owner))
}

func TestUncheckListUnchecksEveryItem(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	for _, item := range f.items {
		f.owner.Patch(getItemPath(item), JSON{"checked": true}).RequireSuccess()
	}

	f.owner.Post(f.listPath+"/uncheck", nil).RequireSuccess()

	require.Equal(t, []string{"Cleats", "Ball", "Water"}, describeItems(f.owner))
}

func TestDeleteListSyncsDeletionOfItems(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	cache := f.owner.NewSyncCache().PollAllPages()

	f.owner.Delete(f.listPath).RequireSuccess()

	rows := cache.PollAllPages().GetRows()
	require.Empty(t, rows.PackingLists)
	require.Empty(t, rows.PackingItems)
}
