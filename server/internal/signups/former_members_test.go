package signups_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestEveryExitReleasesOnlyFutureClaims(t *testing.T) {
	t.Parallel()
	for name, exitCircle := range map[string]func(testserver.Sheet) testserver.Response{
		"leaving":          func(f testserver.Sheet) testserver.Response { return f.Member.RemoveMember(f.CircleID, f.Member) },
		"removal":          func(f testserver.Sheet) testserver.Response { return f.Organizer.RemoveMember(f.CircleID, f.Member) },
		"account deletion": func(f testserver.Sheet) testserver.Response { return f.Member.Delete("/me") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithSheet(t)
			pastSlotID := uuid.New()
			f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": pastSlotID, "date": "2027-03-12"})).RequireSuccess()
			f.Member.ClaimSlot(pastSlotID, nil).RequireSuccess()
			f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
			f.Clock.Set(testserver.ParseLocalTime("2027-03-13 20:00")) // March 14 in UTC.

			exitCircle(f).RequireSuccess()

			require.Equal(t, []string{"03-12 claimed", "03-13"}, describeSlots(f))
		})
	}
}

func TestLeavingKeepsClaimsOnAFinishedSheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.CloseSheet(f.SheetID).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Equal(t, []string{"03-13 claimed"}, describeSlots(f))
}

func TestATeamPassesToTheLongestStandingMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Organizer.CreateTeam(f.CircleID)

	f.Organizer.Delete("/me").RequireSuccess()

	require.Equal(t, f.Guardian.UserID, f.Member.SyncRows().Teams[0].OwnerUserID)
}

// startAfterClaimantLeft returns a sheet whose past slot of March 13 is claimed by a former member.
func startAfterClaimantLeft(t *testing.T) seasonFixture {
	f := startClaimedSeason(t, morningGame)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-15 09:00"))
	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()
	return f
}

func TestReschedulingAPastGameReleasesTheClaimOfAFormerMember(t *testing.T) {
	t.Parallel()
	f := startAfterClaimantLeft(t)

	f.uploadGames(buildGame("a", "03-20 09:00"))

	require.Equal(t, []string{"03-20"}, describeSlots(f.Sheet))
}

func TestMovingAPastSlotReleasesTheClaimOfAFormerMember(t *testing.T) {
	t.Parallel()
	f := startAfterClaimantLeft(t)

	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "date": "2027-03-20"})).RequireSuccess()

	require.Equal(t, []string{"03-20"}, describeSlots(f.Sheet))
}

func TestAnExitKeepsTheClaimsOfOtherMembersAndGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Guardian.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Tom"}).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Len(t, f.ListClaims(), 2)
}
