package signups_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestAMemberReleasesTheirOwnClaim(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()

	f.Member.Delete(fmt.Sprintf("/claims/%s", f.ListClaims()[0].ID)).RequireSuccess()

	require.Empty(t, f.ListClaims())
}

func TestAMemberWhoClaimsTwiceHoldsOneClaim(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()

	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()

	require.Len(t, f.ListClaims(), 1)
}

func TestAFullSlotRefusesAMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Guardian.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.ClaimSlot(f.SlotID, JSON{"guestName": "Tom"}).RequireSuccess()

	body := f.Member.ClaimSlot(f.SlotID, nil).RequireError(http.StatusConflict, "slot_full")

	require.Equal(t, "Slot just filled", body.Message)
}

func TestADraftRefusesClaims(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	slotID := uuid.New()
	f.Guardian.CreateSheet(f.TeamID, testserver.BuildSignupSlot(JSON{"id": slotID}))

	f.Member.ClaimSlot(slotID, nil).RequireError(http.StatusConflict, "sheet_not_published")
}

func TestAStrangerCannotClaimASlot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	stranger := f.SignUp("Eve")

	stranger.ClaimSlot(f.SlotID, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestTheTeamOwnerCannotClaimForAStranger(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	stranger := f.SignUp("Eve")

	f.Guardian.ClaimSlot(f.SlotID, JSON{"claimantUserId": stranger.UserID}).RequireError(http.StatusNotFound, "not_found")
}

func TestAClaimCannotNameAMemberAndAGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	response := f.Guardian.ClaimSlot(f.SlotID, JSON{"claimantUserId": f.Member.UserID, "guestName": "Tom"})

	response.RequireError(http.StatusBadRequest, "invalid_input")
}

func TestEveryExitReleasesOnlyFutureClaims(t *testing.T) {
	t.Parallel()
	for name, exit := range map[string]func(testserver.Sheet) testserver.Response{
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

			exit(f).RequireSuccess()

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
