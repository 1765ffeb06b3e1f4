package kids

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

// AddJoinedGuardians makes each new member a guardian of the circle's copies of their kids.
func AddJoinedGuardians(ctx context.Context, tx *writes.Tx) error {
	for _, member := range tx.Changes.JoinedMembers {
		params := store.AddGuardianToCopiesInCircleParams{CircleID: member.CircleID, UserID: member.UserID}
		if err := tx.AddGuardianToCopiesInCircle(ctx, params); err != nil {
			return err
		}
	}
	return nil
}

// lockCirclesOfCopies locks otherCircleIDs and every circle that has the kid, whoever its members are,
// so that a new guardian and their concurrent join cannot miss each other.
func lockCirclesOfCopies(ctx context.Context, tx *writes.Tx, kidID uuid.UUID, otherCircleIDs ...uuid.UUID) error {
	return tx.LockCircles(ctx, func() ([]uuid.UUID, error) {
		copies, err := tx.ListCopiesOfKid(ctx, kidID)
		circleIDs := slices.Clone(otherCircleIDs)
		for _, kid := range copies {
			circleIDs = ids.Merge(circleIDs, kid.CircleID)
		}
		return circleIDs, err
	})
}

// insertCopy inserts kid under the profile of sourceKidID. The guardians of its other copies become its
// guardians if they are members, and its own new guardians become theirs.
func insertCopy(ctx context.Context, tx *writes.Tx, kid store.InsertKidParams, sourceKidID uuid.UUID) error {
	source, err := tx.GetKid(ctx, sourceKidID)
	if err != nil {
		return err
	}
	if !slices.Contains(source.GuardianUserIDs, tx.ActorID) {
		return apperror.ErrNotFound
	}
	copies, err := tx.ListCopiesOfKid(ctx, sourceKidID)
	if err != nil {
		return err
	}
	var oldGuardianIDs []uuid.UUID
	for _, otherCopy := range copies {
		if otherCopy.CircleID == kid.CircleID {
			return fmt.Errorf("sourceKidId=%s: %w", sourceKidID, errAlreadyInCircle)
		}
		oldGuardianIDs = ids.Merge(oldGuardianIDs, otherCopy.GuardianUserIDs...)
	}
	memberIDs, err := tx.ListUserIDsOfCircle(ctx, kid.CircleID)
	if err != nil {
		return err
	}

	kid.ProfileID = source.ProfileID
	kid.GuardianUserIDs = ids.Merge(kid.GuardianUserIDs, ids.Intersect(oldGuardianIDs, memberIDs)...)
	if err := tx.InsertKid(ctx, kid); err != nil {
		return err
	}
	return addGuardiansToCopies(ctx, tx, kid.ProfileID, ids.Subtract(kid.GuardianUserIDs, oldGuardianIDs...))
}

// addGuardiansToCopies adds each user to the copies in that user's circles. It needs lockCirclesOfCopies.
func addGuardiansToCopies(ctx context.Context, tx *writes.Tx, profileID uuid.UUID, userIDs []uuid.UUID) error {
	for _, userID := range userIDs {
		if err := tx.AddGuardianToCopies(ctx, store.AddGuardianToCopiesParams{ProfileID: profileID, UserID: userID}); err != nil {
			return err
		}
	}
	tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, userIDs...)
	return nil
}
