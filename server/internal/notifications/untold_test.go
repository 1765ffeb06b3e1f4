package notifications_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestAssignerHearsThatTheStandInHasNotBeenTold(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithStandIn(t)
	f.StartJobs()

	f.MoveEvent("2027-03-10 18:00")

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "Grandma Jo hasn’t been told. Text them from your Hub.")
}

func TestEditThatLeavesNoTextNamesNoUntoldStandIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithStandIn(t)
	f.StartJobs()

	f.Guardian.UpdateEvent(f.EventID, JSON{"title": "Soccer"}).RequireSuccess()

	require.NotContains(t, requireOne(t, listNotices(f.Member)).Body, "been told")
}

func TestRestoredEventBringsBackTheReminderOfAStandInsDrive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithStandIn(t)
	f.StartJobs()
	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()
	require.Empty(t, f.Member.ListNotifications("drive_reminder"))

	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": false}).RequireSuccess()

	require.Contains(t, getDriveReminder(t, f.Member).Body, "Grandma Jo hasn’t confirmed yet.")
}

// claimGameSnacksAsGuest has Marcus Lee claim a slot of a team that Sam owns. Sam has no kid in the game.
func claimGameSnacksAsGuest(f testserver.Circle, feedID uuid.UUID) {
	sheetID := f.Member.CreateSheet(f.Member.CreateTeam(f.CircleID))
	f.Member.Post(fmt.Sprintf("/sheets/%s/season-import", sheetID), JSON{"feedId": feedID, "label": "Snacks", "needed": 1}).RequireSuccess()
	fields := url.Values{"slotId": {f.Member.SyncRows().SignupSlots[0].ID.String()}, "guestName": {"Marcus Lee"}}
	portalPath, browser := f.Member.PublishSheet(sheetID), f.NewBrowser()
	browser.OpenPage(portalPath).RequireSuccess()
	browser.SubmitForm(portalPath+"/claim", fields).RequireSuccess()
}

func TestTeamOwnerHearsThatAGuestHasNotBeenTold(t *testing.T) {
	t.Parallel()
	for expectedOutcome, game := range map[string]string{
		"is now “Snacks” on Sun, Mar 14": buildGame("2027-03-14 09:00"),
		"is no longer needed":            buildGame("2027-03-13 09:00", "STATUS:CANCELLED"),
	} {
		t.Run(expectedOutcome, func(t *testing.T) {
			t.Parallel()
			f := startCircle(t)
			feedID, _ := importGame(f)
			claimGameSnacksAsGuest(f, feedID)

			uploadFeed(f, feedID, game)

			require.Equal(t, "“Snacks” on Sat, Mar 13, claimed by Marcus Lee, "+expectedOutcome+".\nMarcus Lee (guest) hasn’t been told.",
				requireOne(t, listNotices(f.Member)).Body)
		})
	}
}

func TestTeamOwnerWhoMovesAGuestsSlotIsNotNotified(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.StartJobs()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Marcus Lee"}).RequireSuccess()

	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "date": "2027-03-14"})).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestTeamOwnerHearsOfTheGuestsOfASheetThatTheOrganizerDeletes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.StartJobs()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Marcus Lee"}).RequireSuccess()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Robin"}).RequireSuccess()

	f.Organizer.Delete("/sheets/" + f.SheetID.String()).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "Marcus Lee (guest) and Robin (guest) haven’t been told.")
}

func TestNewCapacityOfAGuestsSlotIsSilent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.StartJobs()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Marcus Lee"}).RequireSuccess()

	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "needed": 3})).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}
