package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

func (box *outbox) addCoverageRequest(ctx context.Context, tx *writes.Tx, request store.CoverageRequest) error {
	if request.State != store.CoverageStatePending {
		return nil
	}
	plan, recipients, err := loadPlanAndRecipients(ctx, tx, request.DriveSlotID, ids.Merge(request.TargetUserIDs, request.FromUserID)...)
	if err != nil {
		return err
	}
	for _, userID := range request.TargetUserIDs {
		box.addNotice(tx, recipients[userID].User, recipients[userID].ComposeCoverageRequest(request, plan))
	}
	return nil
}

func (box *outbox) addDeclinedCoverageRequest(ctx context.Context, tx *writes.Tx, request store.CoverageRequest) error {
	plan, recipients, err := loadPlanAndRecipients(ctx, tx, request.DriveSlotID, request.FromUserID)
	if err != nil {
		return err
	}
	requester := recipients[request.FromUserID]
	box.addWarning(tx, requester.User, requester.ComposeDeclinedCoverageNotice(request, plan, tx.Now))
	return nil
}

// addOutdatedAgreements describes the first drive and counts the rest.
func (box *outbox) addOutdatedAgreements(ctx context.Context, tx *writes.Tx, agreements []writes.OutdatedAgreement) error {
	plan, recipients, err := loadPlanAndRecipients(ctx, tx, agreements[0].SlotID, tx.ActorID)
	if err != nil {
		return err
	}
	actor := recipients[tx.ActorID]
	box.addWarning(tx, actor.User, actor.ComposeOutdatedAgreementNotice(agreements[0], plan, len(agreements)-1, tx.Now))
	return nil
}

// loadPlanAndRecipients serves the notices about one drive, whose write may have changed no plan.
func loadPlanAndRecipients(
	ctx context.Context, tx *writes.Tx, slotID uuid.UUID, userIDs ...uuid.UUID,
) (*carpool.Plan, map[uuid.UUID]compose.Recipient, error) {
	event, err := tx.GetEventOfDriveSlot(ctx, slotID)
	if err != nil {
		return nil, nil, fmt.Errorf("get event of drive slot %s: %w", slotID, err)
	}
	plans, err := schedule.LoadPlans(ctx, tx.Queries, []store.Event{event})
	if err != nil {
		return nil, nil, err
	}
	recipients, err := loadRecipients(ctx, tx, plans, userIDs...)
	return plans[0], recipients, err
}
