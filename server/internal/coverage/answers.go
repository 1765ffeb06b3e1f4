package coverage

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/drives"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errRequestWithdrawn = apperror.New(apperror.Conflict, "coverage_withdrawn", "Cover is no longer needed for this drive.")
	errNotAsked         = apperror.NewForbidden("This request for cover wasn’t sent to you.")
)

// AcceptCoverageRequest makes the first acceptor the driver. The winner's retry succeeds.
func (s *Service) AcceptCoverageRequest(ctx context.Context, requestID uuid.UUID, expected carpool.ExpectedDrive) error {
	return s.editRequest(ctx, requestID, func(tx *writes.Tx, request store.CoverageRequest) error {
		switch {
		case ids.IsEqual(request.AcceptedBy, tx.ActorID):
			return nil
		case request.State == store.CoverageStateCovered:
			return drives.ErrAlreadyCovered
		case request.State == store.CoverageStateWithdrawn:
			return errRequestWithdrawn
		case !slices.Contains(request.TargetUserIDs, tx.ActorID):
			return errNotAsked
		}
		// Saving a new driver ends the request.
		return schedule.UpdateSlot(ctx, tx, request.DriveSlotID, func(plan *carpool.Plan, slot *store.DriveSlot) error {
			drives.AssignToActor(tx, plan.Event, slot, expected)
			return nil
		})
	})
}

// DeclineCoverageRequest records that the caller cannot drive. The caller can still accept later.
func (s *Service) DeclineCoverageRequest(ctx context.Context, requestID uuid.UUID) error {
	return s.editRequest(ctx, requestID, func(tx *writes.Tx, request store.CoverageRequest) error {
		if !slices.Contains(request.TargetUserIDs, tx.ActorID) {
			return errNotAsked
		}
		return setRecipients(ctx, tx, request, request.TargetUserIDs, ids.Merge(request.DeclinedUserIDs, tx.ActorID))
	})
}

// setRecipients also tells the listeners when a pending request stops awaiting anyone's answer.
func setRecipients(ctx context.Context, tx *writes.Tx, request store.CoverageRequest, targetUserIDs, declinedUserIDs []uuid.UUID) error {
	wasAwaitingAnswer := len(ids.Subtract(request.TargetUserIDs, request.DeclinedUserIDs...)) > 0
	isAwaitingAnswer := len(ids.Subtract(targetUserIDs, declinedUserIDs...)) > 0
	if request.State == store.CoverageStatePending && wasAwaitingAnswer && !isAwaitingAnswer {
		request.TargetUserIDs, request.DeclinedUserIDs = targetUserIDs, declinedUserIDs
		tx.Changes.DeclinedCoverageRequests = append(tx.Changes.DeclinedCoverageRequests, request)
	}
	return tx.SetCoverageRequestRecipients(ctx, store.SetCoverageRequestRecipientsParams{
		ID: request.ID, TargetUserIDs: targetUserIDs, DeclinedUserIDs: declinedUserIDs,
	})
}
