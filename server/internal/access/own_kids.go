package access

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const maxKidsPerEventOrFeed = 100

var errTooManyKids = apperror.NewLimitExceeded("That’s full: it already has 100 kids.")

// AuthorizeKidChange guards a request that changes only the kids of an event or a feed, and returns the
// kids to store. requestedIDs can be stale, so for anyone but the creator and the organizer:
//   - With no kid in storedIDs, the actor can add their own kids, and the rest of requestedIDs is ignored.
//   - A request that adds or removes the actor's own kids removes no other kid.
func AuthorizeKidChange(
	ctx context.Context, tx *writes.Tx, actor store.Member, creatorID uuid.UUID, storedIDs, requestedIDs []uuid.UUID,
) ([]uuid.UUID, error) {
	if actor.UserID == creatorID || actor.Role == store.MemberRoleOrganizer {
		return requestedIDs, nil
	}
	ownIDs, err := tx.ListKidIDsOfGuardian(ctx, store.ListKidIDsOfGuardianParams{CircleID: actor.CircleID, UserID: actor.UserID})
	if err != nil {
		return nil, err
	}
	oldOwnIDs, newOwnIDs := ids.Intersect(ownIDs, storedIDs), ids.Intersect(ownIDs, requestedIDs)
	kidIDs := requestedIDs
	switch {
	case len(oldOwnIDs) == 0 && len(newOwnIDs) == 0:
		return nil, errCannotEdit
	case len(oldOwnIDs) == 0:
		kidIDs = ids.Merge(storedIDs, newOwnIDs...)
	case !slices.Equal(oldOwnIDs, newOwnIDs):
		removedOwnIDs := ids.Subtract(oldOwnIDs, newOwnIDs...)
		kidIDs = ids.Merge(ids.Subtract(storedIDs, removedOwnIDs...), requestedIDs...)
	}
	if len(kidIDs) > maxKidsPerEventOrFeed {
		return nil, fmt.Errorf("change kids: kidCount=%d: %w", len(kidIDs), errTooManyKids)
	}
	return kidIDs, nil
}
