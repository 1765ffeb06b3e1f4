package notifications_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// publishSnackSheet has Olga publish "Orange slices" for two on Saturday, March 13.
func publishSnackSheet(f testserver.Circle) (sheetID, slotID uuid.UUID) {
	slotID = uuid.New()
	sheetID = f.Organizer.CreateSheet(f.Organizer.CreateTeam(f.CircleID), testserver.BuildSignupSlot(JSON{"id": slotID}))
	f.Organizer.PublishSheet(sheetID)
	return sheetID, slotID
}

func TestDutyReminderIsSentAt1800TheDayBefore(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, slotID := publishSnackSheet(f)
	f.Member.ClaimSlot(slotID, nil).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-12 18:00")

	reminder := requireOne(t, f.Member.ListPushItems("duty_reminder"))
	require.Equal(t, slotID, reminder.RefID)
	require.Equal(t, "2027-03-12 18:00", testserver.FormatLocalTime(reminder.SendAt))
	require.Equal(t, "Your turn on Sat, Mar 13: Orange slices", reminder.Title)
}

func TestDutyReminderFollowsTheClaimantsTimeZone(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, slotID := publishSnackSheet(f)
	f.Member.ClaimSlot(slotID, nil).RequireSuccess()

	f.Member.Patch("/me", JSON{"timeZone": "America/New_York"}).RequireSuccess()

	require.Equal(t, "2027-03-12 17:00", testserver.FormatLocalTime(requireOne(t, f.Member.ListNotifications("duty_reminder")).SendAt))
}

func TestReleasedClaimDeletesTheDutyReminder(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, slotID := publishSnackSheet(f)
	claimID := f.Member.CreateRow(fmt.Sprintf("/signup-slots/%s/claims", slotID), nil)
	require.Len(t, f.Member.ListNotifications("duty_reminder"), 1)

	f.Member.Delete("/claims/" + claimID.String()).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("duty_reminder"))
}

func TestClosedSheetKeepsTheDutyReminder(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	sheetID, slotID := publishSnackSheet(f)
	f.Member.ClaimSlot(slotID, nil).RequireSuccess()

	f.Organizer.CloseSheet(sheetID).RequireSuccess()

	require.Len(t, f.Member.ListNotifications("duty_reminder"), 1)
}

func TestMemberHearsOfBeingSignedUpByTheOwner(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, slotID := publishSnackSheet(f)

	f.Organizer.ClaimSlot(slotID, JSON{"claimantUserId": f.Member.UserID}).RequireSuccess()

	require.Equal(t, []string{"You’re signed up: Orange slices"}, listTitles(listNotices(f.Member)))
}

func TestMovedSlotTellsTheClaimantBothDates(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	sheetID, slotID := publishSnackSheet(f)
	f.Member.ClaimSlot(slotID, nil).RequireSuccess()

	movedSlot := testserver.BuildSignupSlot(JSON{"id": slotID, "date": "2027-03-14"})
	f.Organizer.Patch("/sheets/"+sheetID.String(), JSON{"slots": []JSON{movedSlot}}).RequireSuccess()

	require.Equal(t, "You’re now signed up for “Orange slices” on Sun, Mar 14, not “Orange slices” on Sat, Mar 13.\n"+
		"Olga made this change. Please ignore any earlier reminder.", requireOne(t, listNotices(f.Member)).Body)
}
