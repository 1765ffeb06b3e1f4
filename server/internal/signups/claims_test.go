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
