package notifications

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"thirdrow/server/internal/writes"
)

// RecordClaimants is a writes.Listener that fills tx.Changes.ClaimantIDsByEventID. It must run before
// the listener that deletes a deleted event's claims.
func RecordClaimants(ctx context.Context, tx *writes.Tx) error {
	var eventIDs []uuid.UUID
	for _, change := range tx.Changes.Plans {
		if change.Old != nil && (change.New == nil || !reflect.DeepEqual(change.Old.Event, change.New.Event)) {
			eventIDs = append(eventIDs, change.Old.Event.ID)
		}
	}
	claimants, err := listByIDs(ctx, tx.ListEventClaimants, eventIDs)
	if err != nil {
		return fmt.Errorf("list claimants: eventCount=%d: %w", len(eventIDs), err)
	}
	claimantIDs := map[uuid.UUID][]uuid.UUID{}
	for _, claimant := range claimants {
		claimantIDs[claimant.EventID] = append(claimantIDs[claimant.EventID], claimant.UserID)
	}
	tx.Changes.ClaimantIDsByEventID = claimantIDs
	return nil
}
