package notifications

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// findEarlierFormerMembers returns those who left the circle before this write, and whom a past drive
// still names. They must not learn what happens to its event.
func findEarlierFormerMembers(ctx context.Context, tx *writes.Tx, write compose.Write, plans []*carpool.Plan) (ids.Set, error) {
	userIDs := ids.Set{}
	for _, plan := range plans {
		for _, slot := range plan.ListSlots(carpool.Directions...) {
			userID := carpool.GetResponsibleUserID(slot)
			isFuture := carpool.GetVenueTime(slot.Direction, plan.Event).After(tx.Now)
			if userID == nil || isFuture || slices.Contains(write.FormerMemberIDs, *userID) {
				continue
			}
			_, err := tx.GetMember(ctx, store.GetMemberParams{CircleID: slot.CircleID, UserID: *userID})
			if errors.Is(err, pgx.ErrNoRows) {
				userIDs.Add(*userID)
			} else if err != nil {
				return nil, fmt.Errorf("check the driver of drive slot %s: %w", slot.ID, err)
			}
		}
	}
	return userIDs, nil
}
