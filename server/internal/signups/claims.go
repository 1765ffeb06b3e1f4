package signups

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var errSlotFull = apperror.New(apperror.Conflict, "slot_full", "Slot just filled")

var (
	errSlotCancelled     = apperror.New(apperror.Conflict, "slot_cancelled", "That game was cancelled, so nothing is needed.")
	errAmbiguousClaimant = apperror.NewInvalidInput("Choose a member or type a name, not both.")
)

// Claimant is a member or a named guest.
type Claimant struct {
	UserID    *uuid.UUID
	GuestName *string
	// DeviceKeyHash identifies a guest's browser. It is nil for a guest whom the team's owner added.
	DeviceKeyHash []byte
}

func (claimant Claimant) holdsClaim(claim store.Claim) bool {
	if claimant.UserID != nil {
		return ids.IsEqual(claim.ClaimantUserID, *claimant.UserID)
	}
	return claimant.DeviceKeyHash != nil && bytes.Equal(claim.GuestDeviceKeyHash, claimant.DeviceKeyHash) &&
		strings.EqualFold(*claim.GuestName, *claimant.GuestName)
}

// AddClaim claims a slot of a published sheet, whose circle the caller has locked. It succeeds
// without a second claim if the claimant holds one, so a double tap is harmless.
func AddClaim(ctx context.Context, tx *writes.Tx, slot store.SignupSlot, claimID uuid.UUID, claimant Claimant) error {
	claims, err := tx.ListClaimsOfSignupSlots(ctx, []uuid.UUID{slot.ID})
	switch {
	case err != nil:
		return err
	case slot.Cancelled:
		return errSlotCancelled
	case slices.ContainsFunc(claims, claimant.holdsClaim):
		return nil
	case len(claims) >= slot.Needed:
		return fmt.Errorf("claim slot %s: needed=%d: %w", slot.ID, slot.Needed, errSlotFull)
	}
	recordDuty(tx, claimant.UserID, nil, &slot)
	return tx.InsertClaim(ctx, store.InsertClaimParams{
		ID: claimID, CircleID: slot.CircleID, SlotID: slot.ID, CreatedAt: tx.Now,
		ClaimantUserID: claimant.UserID, GuestName: claimant.GuestName, GuestDeviceKeyHash: claimant.DeviceKeyHash,
	})
}

// CreateClaim claims a slot for the caller, or for the member or guest whom input names.
func (s *Service) CreateClaim(ctx context.Context, slotID uuid.UUID, input api.CreateClaimInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.SignupSlots, slotID)
		if err != nil {
			return err
		}
		claimant, err := resolveClaimant(ctx, tx, actor, input)
		if err != nil {
			return err
		}
		slot, err := getSlotForClaimChange(ctx, tx, actor, slotID, claimant.UserID)
		if err != nil {
			return err
		}
		return AddClaim(ctx, tx, slot, input.ID, claimant)
	})
}

// DeleteClaim releases a claim.
func (s *Service) DeleteClaim(ctx context.Context, claimID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.Claims, claimID)
		if err != nil {
			return err
		}
		claim, err := tx.GetClaim(ctx, claimID)
		if err != nil {
			return err
		}
		slot, err := getSlotForClaimChange(ctx, tx, actor, claim.SlotID, claim.ClaimantUserID)
		if err != nil {
			return err
		}
		recordDuty(tx, claim.ClaimantUserID, &slot, nil)
		return tx.DeleteClaim(ctx, claimID)
	})
}

func resolveClaimant(ctx context.Context, tx *writes.Tx, actor store.Member, input api.CreateClaimInput) (Claimant, error) {
	switch {
	case input.ClaimantUserID != nil && input.GuestName != nil:
		return Claimant{}, fmt.Errorf("expected at most one of claimantUserId and guestName: %w", errAmbiguousClaimant)
	case input.ClaimantUserID != nil:
		return Claimant{UserID: input.ClaimantUserID}, access.CheckMembers(ctx, tx, actor.CircleID, *input.ClaimantUserID)
	case input.GuestName != nil:
		return Claimant{GuestName: input.GuestName}, nil
	default:
		return Claimant{UserID: &actor.UserID}, nil
	}
}

// getSlotForClaimChange requires a published sheet, and an actor who is the claimant or manages the team.
func getSlotForClaimChange(
	ctx context.Context, tx *writes.Tx, actor store.Member, slotID uuid.UUID, claimantUserID *uuid.UUID,
) (store.SignupSlot, error) {
	slot, err := tx.GetSignupSlot(ctx, slotID)
	if err != nil {
		return slot, err
	}
	sheet, err := tx.GetSignupSheet(ctx, slot.SheetID)
	if err != nil {
		return slot, err
	}
	if !ids.IsEqual(claimantUserID, actor.UserID) {
		if err := checkCanManage(ctx, tx, actor, sheet.TeamID); err != nil {
			return slot, err
		}
	}
	return slot, CheckPublished(sheet)
}
