package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

const removalTitle = "You were removed from Northside"

func TestRemovedMemberWhoHeldNothingIsTold(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Equal(t, []string{removalTitle}, listTitles(listNotices(f.Member)))
}

func TestRemovalNamesOnlyTheKidsWhoLostRides(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.CreateKid(f.CircleID, "Leo")

	f.Organizer.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "Upcoming rides there for Maya are gone")
}

func TestRemovalDoesNotNameAKidWhoStaysWithAnotherGuardian(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.Patch("/kids/"+f.KidID.String(), JSON{"guardianUserIds": []uuid.UUID{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()

	f.Organizer.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Equal(t, "You no longer see its schedule or get its reminders.", requireOne(t, listNotices(f.Guardian)).Body)
}

func TestMemberWhoLeavesIsNotNotified(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestMemberWhoInheritsTheOrganizerRoleIsTold(t *testing.T) {
	t.Parallel()
	for name, endMembership := range map[string]func(f testserver.Circle) testserver.Response{
		"leaving": func(f testserver.Circle) testserver.Response {
			return f.Organizer.RemoveMember(f.CircleID, f.Organizer)
		},
		"account deletion": func(f testserver.Circle) testserver.Response { return f.Organizer.Delete("/me") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startCircle(t)
			f.WaitForJobs()

			endMembership(f).RequireSuccess()

			require.Equal(t, []string{"Sam joined Northside", "You’re now the organizer of Northside"},
				listTitles(f.Guardian.ListPushItems("member_joined")))
		})
	}
}

func TestRemovedDriverIsToldOfTheReopenedDrive(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	notice := requireOne(t, listNotices(f.Member))
	require.Equal(t, removalTitle, notice.Title)
	require.Contains(t, notice.Body, "You’re no longer driving Soccer practice drop-off")
}

func TestRemovedClaimantIsToldOfTheReleasedClaim(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, slotID := publishSnackSheet(f)
	f.Member.ClaimSlot(slotID, nil).RequireSuccess()

	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "You’re no longer signed up for “Orange slices” on Sat, Mar 13.\n"+
		"Olga made this change. Please ignore any earlier reminder.")
}

func TestRemovedDriverOfAPastDropOffIsNotToldOfTheNewPickUpTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 17:30"))
	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()
	f.StartJobs()

	f.Guardian.UpdateEvent(f.EventID, JSON{"end": testserver.ParseLocalTime("2027-03-09 20:00")}).RequireSuccess()

	require.Equal(t, removalTitle, requireOne(t, f.Member.ListNotifications(api.NotificationKindScheduleChanged)).Title)
}

// startWithFormerClaimant removes Sam, whose claim for the game of March 13 stays on a finished sheet.
func startWithFormerClaimant(t *testing.T) (f testserver.Circle, feedID, sheetID uuid.UUID) {
	f = startCircle(t)
	feedID, _ = importGame(f)
	claimGameSnacks(f, feedID)
	sheetID = f.Organizer.SyncRows().SignupSheets[0].ID
	f.Organizer.CloseSheet(sheetID).RequireSuccess()
	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()
	return f, feedID, sheetID
}

func TestFormerClaimantHasNoDutyReminder(t *testing.T) {
	t.Parallel()

	f, _, _ := startWithFormerClaimant(t)

	require.Empty(t, f.Member.ListNotifications("duty_reminder"))
}

func TestFormerClaimantIsNotToldOfANewGameTime(t *testing.T) {
	t.Parallel()
	f, feedID, _ := startWithFormerClaimant(t)

	uploadFeed(f, feedID, buildGame("2027-03-13 11:00"))

	require.Equal(t, []string{removalTitle}, listTitles(listNotices(f.Member)))
}

func TestFormerClaimantIsNotToldOfTheDeletedSheet(t *testing.T) {
	t.Parallel()
	f, _, sheetID := startWithFormerClaimant(t)

	f.Organizer.Delete("/sheets/" + sheetID.String()).RequireSuccess()

	require.Equal(t, []string{removalTitle}, listTitles(listNotices(f.Member)))
}

func TestRejoiningRestoresTheReminderOfARemainingClaim(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithFormerClaimant(t)
	f.WaitForJobs()

	f.Organizer.AddMember(f.CircleID, f.Member)

	require.Len(t, f.Member.ListNotifications("duty_reminder"), 1)
}

func TestOrganizerInheritsTheReminderForAFormerMembersStandIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithStandIn(t)
	f.StartJobs()
	f.WaitForJobs()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Equal(t, f.ToSlotID, getDriveReminder(t, f.Organizer).RefID)
}
