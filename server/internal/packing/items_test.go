package packing_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestCreateItemAppendsAfterDeletions(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	f.owner.Delete(getItemPath(f.items[0])).RequireSuccess()
	f.owner.Delete(getItemPath(f.items[1])).RequireSuccess()

	f.owner.CreateRow(f.listPath+"/items", JSON{"text": "Hat"})

	require.Equal(t, []string{"Water", "Hat"}, describeItems(f.owner))
}

func TestCreateItemRejectsBlankText(t *testing.T) {
	t.Parallel()
	f := startWithList(t)

	f.owner.Post(f.listPath+"/items", buildItems("  ")[0]).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestCreateItemRejectsItem501(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).SignUp("Dana")
	listPath := createList(owner, JSON{"items": buildItems(slices.Repeat([]string{"Sock"}, 499)...)})
	owner.CreateRow(listPath+"/items", JSON{"text": "Hat"})

	owner.Post(listPath+"/items", buildItems("Scarf")[0]).RequireError(http.StatusConflict, "limit_exceeded")
}

func TestUpdateItemTextKeepsCheckMark(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	f.owner.Patch(getItemPath(f.items[1]), JSON{"checked": true}).RequireSuccess()

	f.owner.Patch(getItemPath(f.items[1]), JSON{"text": "Size 4 ball"}).RequireSuccess()

	require.Equal(t, []string{"Cleats", "[x] Size 4 ball", "Water"}, describeItems(f.owner))
}

func TestRetriedCheckDoesNotUndoLaterUncheck(t *testing.T) {
	t.Parallel()
	f := startWithList(t)
	retryingClient := f.owner.WithHeader("Idempotency-Key", "check-cleats")
	retryingClient.Patch(getItemPath(f.items[0]), JSON{"checked": true}).RequireSuccess()
	f.owner.Patch(getItemPath(f.items[0]), JSON{"checked": false}).RequireSuccess()

	retryingClient.Patch(getItemPath(f.items[0]), JSON{"checked": true}).RequireSuccess()

	require.Equal(t, []string{"Cleats", "Ball", "Water"}, describeItems(f.owner))
}
