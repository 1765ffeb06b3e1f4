// Package coverage lets a member ask others to take a drive.
package coverage

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/drives"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errAlreadyRequested = apperror.New(apperror.Conflict, "coverage_already_requested",
		"Someone has already asked for cover on this drive.")
	errNoRecipients = apperror.New(apperror.Conflict, "no_recipients",
		"There’s nobody else to ask yet. Invite someone to your circle first.")
	errNotRequester = apperror.NewForbidden("Only whoever asked for cover can withdraw the request.")
)

// Service implements the coverage operations.
type Service struct{ Writes *writes.Runner }

// CreateCoverageRequest asks for cover. The drive's current driver stays until someone accepts.
func (s *Service) CreateCoverageRequest(ctx context.Context, slotID uuid.UUID, input api.CreateCoverageRequestInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.DriveSlots, slotID)
		if err != nil {
			return err
		}
		return schedule.UpdateSlot(ctx, tx, slotID, func(plan *carpool.Plan, slot *store.DriveSlot) error {
			if plan.Event.Cancelled {
				return drives.ErrEventCancelled
			}
			if err := access.CheckCanChangeDriver(ctx, tx, actor, slot); err != nil {
				return err
			}
			return insertRequest(ctx, tx, slot, input)
		})
	})
}

func insertRequest(ctx context.Context, tx *writes.Tx, slot *store.DriveSlot, input api.CreateCoverageRequestInput) error {
	pendingRequests, err := tx.ListPendingCoverageRequestsOfSlots(ctx, []uuid.UUID{slot.ID})
	if err != nil {
		return err
	}
	if len(pendingRequests) > 0 {
		return fmt.Errorf("drive slot %s has pending request %s: %w", slot.ID, pendingRequests[0].ID, errAlreadyRequested)
	}

	params := store.InsertCoverageRequestParams{
		ID: input.ID, CircleID: slot.CircleID, DriveSlotID: slot.ID, FromUserID: tx.ActorID, CreatedAt: tx.Now,
	}
	patch.Apply(&params.Note, input.Note)
	if params.TargetUserIDs, err = resolveRecipients(ctx, tx, slot, input.TargetUserIDs); err != nil {
		return err
	}
	request, err := tx.InsertCoverageRequest(ctx, params)
	if err != nil {
		return err
	}
	tx.Changes.CoverageRequests = append(tx.Changes.CoverageRequests, request)
	return nil
}

// resolveRecipients returns the chosen members, or all if none is chosen, without the caller and the driver.
func resolveRecipients(ctx context.Context, tx *writes.Tx, slot *store.DriveSlot, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(userIDs) == 0 {
		memberIDs, err := tx.ListUserIDsOfCircle(ctx, slot.CircleID)
		if err != nil {
			return nil, err
		}
		userIDs = memberIDs
	}
	userIDs = ids.Subtract(userIDs, tx.ActorID, carpool.GetDriverID(slot))
	if len(userIDs) == 0 {
		return nil, errNoRecipients
	}
	return userIDs, access.CheckMembers(ctx, tx, slot.CircleID, userIDs...)
}

// WithdrawCoverageRequest ends the caller's request, unless someone has already covered the drive.
func (s *Service) WithdrawCoverageRequest(ctx context.Context, requestID uuid.UUID) error {
	return s.editRequest(ctx, requestID, func(tx *writes.Tx, request store.CoverageRequest) error {
		switch {
		case request.FromUserID != tx.ActorID:
			return errNotRequester
		case request.State == store.CoverageStateCovered:
			return drives.ErrAlreadyCovered
		default:
			return withdrawRequest(ctx, tx, request)
		}
	})
}

func (s *Service) editRequest(
	ctx context.Context, requestID uuid.UUID, edit func(tx *writes.Tx, request store.CoverageRequest) error,
) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if _, err := tx.LockCircleOf(ctx, writes.CoverageRequests, requestID); err != nil {
			return err
		}
		request, err := tx.GetCoverageRequest(ctx, requestID)
		if err != nil {
			return err
		}
		return edit(tx, request)
	})
}

func withdrawRequest(ctx context.Context, tx *writes.Tx, request store.CoverageRequest) error {
	return schedule.UpdateSlot(ctx, tx, request.DriveSlotID, func(*carpool.Plan, *store.DriveSlot) error {
		return schedule.EndCoverageRequest(ctx, tx, store.EndCoverageRequestParams{ID: request.ID, State: store.CoverageStateWithdrawn})
	})
}

// WithdrawRequestsOfMember withdraws a former member's pending requests, and takes them off the others.
func WithdrawRequestsOfMember(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	requests, err := tx.ListPendingCoverageRequestsOfCircle(ctx, member.CircleID)
	if err != nil {
		return err
	}
	for _, request := range requests {
		if request.FromUserID == member.UserID {
			err = withdrawRequestAndUnconfirmDrive(ctx, tx, request)
		} else if slices.Contains(request.TargetUserIDs, member.UserID) {
			targetUserIDs := ids.Subtract(request.TargetUserIDs, member.UserID)
			err = setRecipients(ctx, tx, request, targetUserIDs, ids.Subtract(request.DeclinedUserIDs, member.UserID))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// withdrawRequestAndUnconfirmDrive keeps the ride unsettled, because its driver may still need cover.
func withdrawRequestAndUnconfirmDrive(ctx context.Context, tx *writes.Tx, request store.CoverageRequest) error {
	if err := withdrawRequest(ctx, tx, request); err != nil {
		return err
	}
	return schedule.UpdateSlot(ctx, tx, request.DriveSlotID, func(_ *carpool.Plan, slot *store.DriveSlot) error {
		slot.IsConfirmed = false
		return nil
	})
}
