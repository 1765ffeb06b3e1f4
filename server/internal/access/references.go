package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const maxKidsPerEventOrFeed = 100

var (
	errAmbiguousDriver = apperror.NewInvalidInput("Choose one driver.")
	errTooManyKids     = apperror.NewLimitExceeded("That’s full: it already has 100 kids.")
)

// CheckMembers returns apperror.ErrNotFound unless userIDs are distinct members of the circle.
func CheckMembers(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, userIDs ...uuid.UUID) error {
	rowCount, err := tx.CountMembersAmong(ctx, store.CountMembersAmongParams{CircleID: circleID, UserIDs: userIDs})
	if err != nil {
		return err
	}
	return checkAllFound("userIds", userIDs, rowCount)
}

// CheckKids returns apperror.ErrNotFound unless kidIDs are distinct kids of the circle. It also refuses
// more kids than an event or a feed can have.
func CheckKids(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, kidIDs ...uuid.UUID) error {
	if len(kidIDs) > maxKidsPerEventOrFeed {
		return fmt.Errorf("kidCount=%d: %w", len(kidIDs), errTooManyKids)
	}
	rowCount, err := tx.CountKidsAmong(ctx, store.CountKidsAmongParams{CircleID: circleID, IDs: kidIDs})
	if err != nil {
		return err
	}
	return checkAllFound("kidIds", kidIDs, rowCount)
}

// CheckDriver requires driver to name exactly one member or stand-in of the circle.
func CheckDriver(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, driver carpool.Driver) error {
	if (driver.UserID == nil) == (driver.StandInDriverID == nil) {
		return fmt.Errorf("expected either userId or standInDriverId: %w", errAmbiguousDriver)
	}
	if driver.UserID != nil {
		return CheckMembers(ctx, tx, circleID, *driver.UserID)
	}
	standInIDs := []uuid.UUID{*driver.StandInDriverID}
	rowCount, err := tx.CountStandInDriversAmong(ctx, store.CountStandInDriversAmongParams{CircleID: circleID, IDs: standInIDs})
	if err != nil {
		return err
	}
	return checkAllFound("standInDriverId", standInIDs, rowCount)
}

func checkAllFound(parameterName string, ids []uuid.UUID, rowCount int64) error {
	if int(rowCount) != len(ids) {
		return fmt.Errorf("%s=%v: not all are in the circle: %w", parameterName, ids, apperror.ErrNotFound)
	}
	return nil
}
