package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

func TestAssignmentAsksTheNewDriver(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()

	notice := requireOne(t, f.Member.ListPushItems("driver_changed"))
	require.Equal(t, "Can you drive Soccer practice drop-off?", notice.Title)
	require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. You’ve been asked to drive. Leave by 4:25 PM (a guess).\n"+
		"Dana made this change. Confirm who’s driving in Thirdrow.", notice.Body)
}

func TestReplacementTellsTheOldDriverToIgnoreTheReminder(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Guardian.UserID, "expectedDriverId": f.Member.UserID}).RequireSuccess()

	require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. Dana is driving instead of you.\n"+
		"Please ignore any earlier reminder.", requireOne(t, listNotices(f.Member)).Body)
}

func TestGuardianHearsOfDriverChangesWithin48Hours(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	releaseSlot(f.Member, f.ToSlotID)

	expectedTitles := []string{
		"Sam is driving Soccer practice drop-off", "Soccer practice drop-off needs a driver: Tue, Mar 9 at 5:00 PM",
	}
	require.Equal(t, expectedTitles, listTitles(listNotices(f.Guardian)))
}

func TestNoticeOfOneTakenDriveNamesTheDriverOnlyInItsTitle(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM.", requireOne(t, listNotices(f.Guardian)).Body)
}

func TestGuardianDoesNotHearOfALaterDriverChange(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.Member.GetSlotID(createPractice(f, "2027-03-12 17:00", nil), api.DirectionTo)).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestGuardianHearsOfALaterDriveWhoseDriverDeletedTheirAccount(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.Member.GetSlotID(createPractice(f, "2027-03-12 17:00", nil), api.DirectionTo)).RequireSuccess()

	f.Member.Delete("/me").RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "Fri, Mar 12 at 5:00 PM. Sam was driving, and now nobody is.")
}

func TestGuardianHearsOfAPickUpReleasedJustAfterTheEventEnded(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-09 18:35")

	releaseSlot(f.Member, f.FromSlotID)

	require.Contains(t, listTitles(listNotices(f.Guardian)), "Soccer practice pick-up needs a driver: Tue, Mar 9 at 6:30 PM")
}

func TestDriverHearsOfAChangeOfRiders(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	unseatKid(f, f.Guardian)

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "Your car now has no riders. Before, it had Maya.")
}
