package packing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestOrganizerCannotReadMembersList(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	createList(f.Guardian, JSON{"eventId": f.EventID, "items": buildItems("Cleats")})

	rows := f.Organizer.SyncRows()

	require.Empty(t, rows.PackingLists)
	require.Empty(t, rows.PackingItems)
}

func TestEveryWriteByAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	otherUser := f.owner.AddMember(f.owner.CreateCircle("Northside"), f.SignUp("Sam"))

	for _, response := range []testserver.Response{
		otherUser.Patch(f.listPath, JSON{"title": "Mine"}),
		otherUser.Post(f.listPath+"/uncheck", nil),
		otherUser.Post(f.listPath+"/items", buildItems("Hat")[0]),
		otherUser.Delete(f.listPath),
		otherUser.Patch(getItemPath(f.items[0]), JSON{"checked": true}),
		otherUser.Delete(getItemPath(f.items[0])),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDeleteAccountErasesLists(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	f.owner.Delete("/me").RequireSuccess()

	require.Zero(t, f.CountRows("packing_lists"))
	require.Zero(t, f.CountRows("packing_items"))
}
