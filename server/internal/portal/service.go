// Package portal serves a signup sheet to guests, who need only its link and a browser.
package portal

import (
	"bytes"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/signups"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// writesPerSheetAndIP is far above what a whole team on one Wi-Fi sends.
var writesPerSheetAndIP = ratelimit.Rule{Name: "portal_writes", Limit: 150, Window: time.Minute}

var (
	errUnknownSlot = apperror.New(apperror.NotFound, "not_found", "That slot is no longer on this sheet.")
	errNotOwnClaim = apperror.NewForbidden("That claim was made from another browser. Ask the organizer to remove it.")
)

// Service reads and changes sheets for guests.
type Service struct {
	Queries *store.Queries
	Writes  *writes.Runner
	Limiter *ratelimit.Limiter
	Now     func() time.Time
}

func (s *Service) claimSlot(ctx context.Context, token string, slotID uuid.UUID, claimant guest) error {
	return s.runGuestWrite(ctx, token, func(tx *writes.Tx, sheetID uuid.UUID) error {
		if err := validateName(claimant.name); err != nil {
			return err
		}
		slot, err := tx.GetSignupSlot(ctx, slotID)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if slot.SheetID != sheetID {
			return errUnknownSlot
		}
		return signups.AddClaim(ctx, tx, slot, uuid.New(), signups.Claimant{
			GuestName: &claimant.name, DeviceKeyHash: claimant.deviceKeyHash,
		})
	})
}

// releaseClaim succeeds for a claim that is gone, so a double tap is harmless.
func (s *Service) releaseClaim(ctx context.Context, token string, claimID uuid.UUID, claimant guest) error {
	return s.runGuestWrite(ctx, token, func(tx *writes.Tx, sheetID uuid.UUID) error {
		claim, err := tx.GetClaimOfSheet(ctx, store.GetClaimOfSheetParams{ID: claimID, SheetID: sheetID})
		switch {
		case claimID == uuid.Nil:
			return apperror.ErrNotFound
		case errors.Is(err, pgx.ErrNoRows):
			return nil
		case err != nil:
			return err
		case !bytes.Equal(claim.GuestDeviceKeyHash, claimant.deviceKeyHash):
			return errNotOwnClaim
		default:
			return tx.DeleteClaim(ctx, claimID)
		}
	})
}

// runGuestWrite counts the attempt, then runs write on the token's published sheet under its circle's lock.
func (s *Service) runGuestWrite(ctx context.Context, token string, write func(tx *writes.Tx, sheetID uuid.UUID) error) error {
	sheet, err := s.Queries.GetSignupSheetByToken(ctx, token)
	if errors.Is(err, pgx.ErrNoRows) {
		return s.explainUnknownToken(ctx, token)
	}
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, writesPerSheetAndIP.For(sheet.ID.String()+caller.FromContext(ctx).IP)); err != nil {
		return err
	}
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := tx.LockScope(ctx, sheet.CircleID); err != nil {
			return err
		}
		// The sheet can be closed, or its link replaced, until the lock is held.
		lockedSheet, err := tx.GetSignupSheetByToken(ctx, token)
		if err != nil {
			return err
		}
		if err := signups.CheckPublished(lockedSheet); err != nil {
			return err
		}
		return write(tx, lockedSheet.ID)
	})
}
