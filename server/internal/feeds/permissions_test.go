package feeds_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestEachRoleHasItsFeedPermissions(t *testing.T) {
	t.Parallel()
	type statuses struct{ create, refresh, update, reupload, remove int }
	expectedByRole := map[string]statuses{
		"creator":      {create: 200, refresh: 204, update: 204, reupload: 200, remove: 204},
		"guardian":     {create: 200, refresh: 204, update: 204, reupload: 200, remove: 204},
		"organizer":    {create: 200, refresh: 204, update: 204, reupload: 200, remove: 204},
		"other member": {create: 200, refresh: 204, update: 403, reupload: 403, remove: 403},
		"stranger":     {create: 404, refresh: 404, update: 404, reupload: 404, remove: 404},
	}
	for role, expected := range expectedByRole {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			creator, uploadID, kidIDs := f.SignUpMember("Cleo"), uuid.New(), []uuid.UUID{f.KidID}
			f.postFeed(creator, JSON{"id": f.feedID}).RequireSuccess()
			creator.UploadFeed(f.CircleID, uploadID, kidIDs, buildCalendar()).RequireSuccess()
			client := map[string]*testserver.Client{
				"creator": creator, "guardian": f.Guardian, "organizer": f.Organizer,
				"other member": f.Member, "stranger": f.SignUp("Stan"),
			}[role]

			require.Equal(t, expected, statuses{
				create:   f.postFeed(client, JSON{"url": f.site.URL + "/other.ics"}).Status,
				refresh:  f.postRefresh(client).Status,
				update:   client.Patch(f.getFeedPath(), JSON{"color": "#C2540A"}).Status,
				reupload: client.UploadFeed(f.CircleID, uploadID, kidIDs, buildCalendar()).Status,
				remove:   client.Delete(f.getFeedPath()).Status,
			})
		})
	}
}

func TestFeedRejectsKidOfAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	kidIDs := []uuid.UUID{f.Guardian.CreateKid(f.Guardian.CreateCircle("Swim club"), "Leo")}

	f.postFeed(f.Guardian, JSON{"url": f.site.URL + "/other.ics", "kidIds": kidIDs}).RequireError(http.StatusNotFound, "not_found")
	f.Guardian.Patch(f.getFeedPath(), JSON{"kidIds": kidIDs}).RequireError(http.StatusNotFound, "not_found")
}

func TestUploadCannotReachFeedOfAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.uploadFile(buildCalendar(firstGame)).RequireSuccess()
	stranger := f.SignUp("Stan")

	response := stranger.UploadFeed(stranger.CreateCircle("Southside"), f.feedID, []uuid.UUID{f.KidID}, buildCalendar(secondGame))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestCreatorLosesAccessOnLeaving(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postFeed(f.Member, JSON{"id": f.feedID}).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	f.Member.Delete(f.getFeedPath()).RequireError(http.StatusNotFound, "not_found")
}
