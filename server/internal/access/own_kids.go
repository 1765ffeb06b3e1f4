package access

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// CheckCanChangeKids is CheckCanEdit for a request that changes only the kids of an event or a feed.
// A change that only adds or removes the actor's own kids needs no edit permission.
func CheckCanChangeKids(
	ctx context.Context, tx *writes.Tx, actor store.Member, creatorID uuid.UUID, storedIDs []uuid.UUID, change carpool.KidChange,
) error {
	ownIDs, err := tx.ListKidIDsOfGuardian(ctx, store.ListKidIDsOfGuardianParams{CircleID: actor.CircleID, UserID: actor.UserID})
	if err != nil {
		return err
	}
	changedIDs := slices.Concat(change.AddedIDs, change.RemovedIDs)
	if len(changedIDs) > 0 && len(ids.Subtract(changedIDs, ownIDs...)) == 0 {
		return nil
	}
	return CheckCanEdit(ctx, tx, actor, creatorID, storedIDs)
}
