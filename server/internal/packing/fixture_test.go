package packing_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

// listFixture is Dana's list of Cleats, Ball and Water.
type listFixture struct {
	*testserver.Server
	owner    *testserver.Client
	listPath string
	items    []api.PackingItemInput
}

func startWithList(t *testing.T) listFixture {
	t.Helper()
	f := listFixture{Server: testserver.Start(t), items: buildItems("Cleats", "Ball", "Water")}
	f.owner = f.SignUp("Dana")
	f.listPath = createList(f.owner, JSON{"items": f.items})
	return f
}

func buildItems(texts ...string) []api.PackingItemInput {
	items := []api.PackingItemInput{}
	for _, text := range texts {
		items = append(items, api.PackingItemInput{ID: uuid.New(), Text: text})
	}
	return items
}

func buildList(overrides JSON) JSON {
	return testserver.MergeJSON(JSON{"id": uuid.New(), "title": "Soccer bag", "items": buildItems()}, overrides)
}

// createList returns the list's path.
func createList(owner *testserver.Client, overrides JSON) string {
	return "/packing-lists/" + owner.CreateRow("/packing-lists", buildList(overrides)).String()
}

func getItemPath(item api.PackingItemInput) string {
	return "/packing-items/" + item.ID.String()
}

// describeItems returns the texts in order, with "[x] " before the checked ones.
func describeItems(owner *testserver.Client) []string {
	items := owner.SyncRows().PackingItems
	slices.SortFunc(items, func(a, b api.PackingItem) int { return a.Position - b.Position })
	var descriptions []string
	for _, item := range items {
		if item.Checked {
			item.Text = "[x] " + item.Text
		}
		descriptions = append(descriptions, item.Text)
	}
	return descriptions
}
