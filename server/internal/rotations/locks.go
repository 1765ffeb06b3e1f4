package rotations

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// lockSource locks the circle of an unsaved rotation, and checks that it holds the series or feed.
// It returns the rotation that this source already has, or nil.
func lockSource(ctx context.Context, tx *writes.Tx, rotation store.Rotation) (*store.Rotation, error) {
	if _, err := tx.LockCircle(ctx, rotation.CircleID); err != nil {
		return nil, err
	}
	if (rotation.SeriesID == nil) == (rotation.FeedID == nil) {
		return nil, fmt.Errorf("expected either seriesId or feedId: %w", errAmbiguousSource)
	}
	sourceID := *cmp.Or(rotation.SeriesID, rotation.FeedID)
	isInCircle, err := tx.IsSeriesOrFeedInCircle(ctx, store.IsSeriesOrFeedInCircleParams{
		CircleID: rotation.CircleID, SeriesID: rotation.SeriesID, FeedID: rotation.FeedID,
	})
	if err != nil {
		return nil, err
	}
	if !isInCircle {
		return nil, fmt.Errorf("series or feed %s is not in the circle: %w", sourceID, apperror.ErrNotFound)
	}
	storedRotations, err := tx.ListRotationsOfSources(ctx, []uuid.UUID{sourceID})
	if err != nil || len(storedRotations) == 0 {
		return nil, err
	}
	return &storedRotations[0], nil
}

func lockRotation(ctx context.Context, tx *writes.Tx, rotationID uuid.UUID) (store.Member, store.Rotation, error) {
	actor, err := tx.LockCircleOf(ctx, writes.Rotations, rotationID)
	if err != nil {
		return actor, store.Rotation{}, err
	}
	rotation, err := tx.GetRotation(ctx, rotationID)
	return actor, rotation, err
}

// lockRotationForEditing admits the rotation's creator, the organizer, and the guardians of the kids on its future events.
func lockRotationForEditing(ctx context.Context, tx *writes.Tx, rotationID uuid.UUID) (store.Rotation, error) {
	actor, rotation, err := lockRotation(ctx, tx, rotationID)
	if err != nil {
		return rotation, err
	}
	events, err := listSourceEvents(ctx, tx, rotation, tx.Now)
	if err != nil {
		return rotation, err
	}
	var kidIDs []uuid.UUID
	for _, event := range events {
		kidIDs = ids.Merge(kidIDs, event.KidIDs...)
	}
	return rotation, access.CheckCanEdit(ctx, tx, actor, rotation.CreatedByUserID, kidIDs)
}
