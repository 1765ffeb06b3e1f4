package contract_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

const notFoundBody = `{"code": "not_found", "message": "We couldn’t find that. It may have been deleted."}`

// lenientIDFields ignore an unknown id, because a queued write or a double tap can outlive its row.
var lenientIDFields = []string{
	"confirmRotationDrives.body.expectedDrives[].driveSlotId",
	"createPackingList.body.eventId",
	"markNotificationsRead.body.ids[]",
	"releaseAsGuest.body.claimId",
	"replaceReminderAcknowledgments.body.reminders[].id",
	"updateEvent.body.expectedKidIds[]",
	"updateFeed.body.expectedKidIds[]",
	"updatePackingList.body.itemIds[]",
	"updateSheet.body.deletedSlotIds[]",
	"updateSheet.body.slotPatches[].id",
}

func TestPrivateOperationsRefuseCallersWithoutAValidToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))
	f.member.Post("/auth/sign-out", nil).RequireSuccess()
	clientsByName := map[string]*testserver.Client{
		"anonymous":         f.NewClient(),
		"signed out":        f.member,
		"invalid signature": f.owner.WithHeader("Authorization", "Bearer "+f.owner.Token+"A"),
	}

	f.requireNoChange(t, func() {
		for _, example := range f.listExamples() {
			for name, client := range clientsByName {
				if !example.getOperation().isPublic {
					assert.Equal(t, http.StatusUnauthorized, f.sendRequest(t, client, example).Status, "%s: %s", example.operationID, name)
				}
			}
		}
	})
}

func TestStrangerFindsNoRowOfTheCircle(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))

	stranger := createFixture(t, f.Server).owner

	requireNoAccess(t, f, stranger)
}

func TestRemovedMemberFindsNoRowOfTheCircle(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))

	f.owner.RemoveMember(f.circleID, f.member).RequireSuccess()

	requireNoAccess(t, f, f.member)
}

// requireNoAccess sends every example that has a row's id in its path.
func requireNoAccess(t *testing.T, f fixture, outsider *testserver.Client) {
	f.requireNoChange(t, func() {
		for _, example := range f.listExamples() {
			if example.parameters["id"] != nil {
				response := f.sendRequest(t, outsider, example)
				assert.Equal(t, http.StatusNotFound, response.Status, example.operationID)
				assert.JSONEq(t, notFoundBody, response.Body, example.operationID)
			}
		}
	})
	require.NotContains(t, outsider.Get("/sync").RequireSuccess().Body, f.circleID.String())
}

func TestIDsOfAnotherCircleAreRefused(t *testing.T) {
	t.Parallel()
	f, other := createTwoFixtures(t)
	otherFields := other.listExampleFields()

	f.requireNoChange(t, func() {
		for index, target := range f.listExampleFields() {
			if target.schema.Format == "uuid" && !slices.Contains(lenientIDFields, target.name) {
				response := f.sendRequest(t, f.owner, target.buildRequest(otherFields[index].value))
				assert.Contains(t, []int{http.StatusNotFound, http.StatusConflict}, response.Status, target.name)
			}
		}
	})
}

func TestIgnoredIDsOfAnotherCircleHaveNoEffect(t *testing.T) {
	t.Parallel()
	f, other := createTwoFixtures(t)
	otherFields := other.listExampleFields()
	otherRows := other.owner.NewSyncCache().PollAllPages().RowsByScopeID

	for index, target := range f.listExampleFields() {
		if otherID := otherFields[index].value; slices.Contains(lenientIDFields, target.name) {
			f.sendRequest(t, f.owner, target.buildRequest(otherID)).RequireSuccess()
			assert.NotContains(t, f.owner.Get("/sync").Body, fmt.Sprint(otherID), target.name)
		}
	}

	require.Equal(t, otherRows, other.owner.NewSyncCache().PollAllPages().RowsByScopeID)
}

// createTwoFixtures returns unrelated fixtures. Every id in the second one's examples names a stored row.
func createTwoFixtures(t *testing.T) (f, other fixture) {
	server := startServer(t)
	f, other = createFixture(t, server), createFixture(t, server)
	server.StartJobs()
	other.notificationID, other.shouldReuseIDs = other.owner.ListNotifications(api.NotificationKindDriveReminder)[0].ID, true
	require.NoError(t, server.App.JobClient.Stop(t.Context()))
	return f, other
}
