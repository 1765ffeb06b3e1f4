// Package rotations shares the drives of a series or a feed among drivers. docs/rotations.md has the rules.
package rotations

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errAmbiguousSource = apperror.NewInvalidInput("Choose one repeating event or one schedule feed.")
	errRotationExists  = apperror.New(apperror.Conflict, "rotation_exists", "These drives are already shared. Rebalance them instead.")
)

// Service implements the rotation operations.
type Service struct{ Writes *writes.Runner }

// PreviewRotation returns the plan that CreateRotation would apply or, if the source has a rotation,
// that RebalanceRotation would. It locks the circle only to read one consistent state.
func (s *Service) PreviewRotation(ctx context.Context, circleID uuid.UUID, input api.PreviewRotationInput) (api.RotationPlan, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (api.RotationPlan, error) {
		rotation := store.Rotation{CircleID: circleID, SeriesID: input.SeriesID, FeedID: input.FeedID}
		storedRotation, err := lockSource(ctx, tx, rotation)
		if err != nil {
			return api.RotationPlan{}, err
		}
		if err := checkDrivers(ctx, tx, circleID, input.Drivers); err != nil {
			return api.RotationPlan{}, err
		}
		from := clampToFuture(input.From, tx.Now)
		if storedRotation == nil {
			rotation.Drivers = input.Drivers
		} else {
			rotation = replaceDrivers(*storedRotation, input.Drivers, from)
		}
		return computePlan(ctx, tx, rotation, selectOpenAndOwnDrives(rotation, from))
	})
}

// CreateRotation shares the source's open future drives. Any member may, as any member may assign an open drive.
func (s *Service) CreateRotation(ctx context.Context, circleID uuid.UUID, input api.CreateRotationInput) (api.RotationPlan, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (api.RotationPlan, error) {
		rotation := store.Rotation{
			ID: input.ID, CircleID: circleID, CreatedByUserID: tx.ActorID,
			SeriesID: input.SeriesID, FeedID: input.FeedID, Drivers: input.Drivers,
		}
		storedRotation, err := lockSource(ctx, tx, rotation)
		if err != nil {
			return api.RotationPlan{}, err
		}
		if err := checkDrivers(ctx, tx, circleID, input.Drivers); err != nil {
			return api.RotationPlan{}, err
		}
		if storedRotation != nil {
			return api.RotationPlan{}, fmt.Errorf("the source has rotation %s: %w", storedRotation.ID, errRotationExists)
		}
		if err := tx.InsertRotation(ctx, store.InsertRotationParams(rotation)); err != nil {
			return api.RotationPlan{}, err
		}
		return applyPlan(ctx, tx, rotation, selectOpenAndOwnDrives(rotation, tx.Now), tx.ActorID)
	})
}

// RebalanceRotation plans the rotation's own drives and the open ones again.
func (s *Service) RebalanceRotation(ctx context.Context, rotationID uuid.UUID, input api.RebalanceRotationInput) (api.RotationPlan, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (api.RotationPlan, error) {
		rotation, err := lockRotationForEditing(ctx, tx, rotationID)
		if err != nil {
			return api.RotationPlan{}, err
		}
		from := clampToFuture(input.From, tx.Now)
		if input.Drivers != nil {
			if err := checkDrivers(ctx, tx, rotation.CircleID, input.Drivers); err != nil {
				return api.RotationPlan{}, err
			}
			rotation = replaceDrivers(rotation, input.Drivers, from)
			if err := updateRotation(ctx, tx, rotation); err != nil {
				return api.RotationPlan{}, err
			}
		}
		return applyPlan(ctx, tx, rotation, selectOpenAndOwnDrives(rotation, from), tx.ActorID)
	})
}

// DeleteRotation stops the rotation. Its assignments stay, as hand-made ones.
func (s *Service) DeleteRotation(ctx context.Context, rotationID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if _, err := lockRotationForEditing(ctx, tx, rotationID); err != nil {
			return err
		}
		return tx.DeleteRotation(ctx, rotationID)
	})
}

// replaceDrivers restarts the totals at from if a driver joins or becomes available for more drives,
// so that nobody has to make up for drives that they could not take.
func replaceDrivers(rotation store.Rotation, drivers []api.RotationDriver, from time.Time) store.Rotation {
	if hasNewAvailability(rotation.Drivers, drivers) {
		rotation.CountedFrom = from
	}
	rotation.Drivers = drivers
	return rotation
}

func clampToFuture(from *time.Time, now time.Time) time.Time {
	if from == nil || from.Before(now) {
		return now
	}
	return *from
}

func updateRotation(ctx context.Context, tx *writes.Tx, rotation store.Rotation) error {
	return tx.UpdateRotation(ctx, store.UpdateRotationParams{ID: rotation.ID, Drivers: rotation.Drivers, CountedFrom: rotation.CountedFrom})
}
