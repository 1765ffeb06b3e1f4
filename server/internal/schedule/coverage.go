package schedule

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// EndCoverageRequest stores the request's final state and records it for the listeners. The slot's
// state follows when its plan is next saved.
func EndCoverageRequest(ctx context.Context, tx *writes.Tx, params store.EndCoverageRequestParams) error {
	request, err := tx.EndCoverageRequest(ctx, params)
	if err != nil {
		return fmt.Errorf("end coverage request %s: %w", params.ID, err)
	}
	tx.Changes.CoverageRequests = append(tx.Changes.CoverageRequests, request)
	return nil
}

// reconcileCoverage ends the requests of drives that got a new driver or were cancelled, and marks
// an assigned drive as covering exactly while its request is pending.
func reconcileCoverage(ctx context.Context, tx *writes.Tx, changes []carpool.Change) error {
	changesBySlotID := map[uuid.UUID]carpool.Change{}
	for _, change := range changes {
		for _, slot := range change.New.ListSlots(carpool.Directions...) {
			if change.Old.FindSlot(slot.ID) != nil {
				changesBySlotID[slot.ID] = change
			}
			if slot.State == store.DriveStateCovering {
				slot.State = store.DriveStateAssigned
			}
		}
	}

	requests, err := tx.ListPendingCoverageRequestsOfSlots(ctx, slices.Collect(maps.Keys(changesBySlotID)))
	if err != nil {
		return fmt.Errorf("list pending coverage requests: %w", err)
	}
	for _, request := range requests {
		if err := reconcileRequest(ctx, tx, request, changesBySlotID[request.DriveSlotID]); err != nil {
			return err
		}
	}
	return nil
}

func reconcileRequest(ctx context.Context, tx *writes.Tx, request store.CoverageRequest, change carpool.Change) error {
	slot := change.New.FindSlot(request.DriveSlotID)
	switch {
	case change.New.Event.Cancelled:
		slot.IsConfirmed = false // If the event is restored, its driver may still need cover.
		return EndCoverageRequest(ctx, tx, store.EndCoverageRequestParams{ID: request.ID, State: store.CoverageStateWithdrawn})
	case slot.State == store.DriveStateOpen:
		return nil
	case carpool.GetDriverID(slot) == carpool.GetDriverID(change.Old.FindSlot(slot.ID)):
		slot.State = store.DriveStateCovering
		return nil
	default:
		params := store.EndCoverageRequestParams{ID: request.ID, State: store.CoverageStateCovered}
		if ids.IsEqual(slot.DriverUserID, tx.ActorID) {
			params.AcceptedBy = slot.DriverUserID
		}
		return EndCoverageRequest(ctx, tx, params)
	}
}
