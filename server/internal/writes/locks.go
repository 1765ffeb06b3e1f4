package writes

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
)

// Every write takes its locks in one order, so that none deadlocks: circles by id, then users by id.

var errCircleListChanged = errors.New("circle list changed while it was being locked")

// Table names a table that has id and circle_id columns.
type Table string

// The tables whose rows a route can name.
const (
	Kids             Table = "kids"
	StandInDrivers   Table = "stand_in_drivers"
	StandInNotices   Table = "stand_in_notices"
	Events           Table = "events"
	DriveSlots       Table = "drive_slots"
	CoverageRequests Table = "coverage_requests"
	Rotations        Table = "rotations"
	ScheduleFeeds    Table = "schedule_feeds"
	Teams            Table = "teams"
	SignupSheets     Table = "signup_sheets"
	SignupSlots      Table = "signup_slots"
	Claims           Table = "claims"
)

// LockScope locks a circle or a user with no access check. A deleted scope is apperror.ErrNotFound.
func (tx *Tx) LockScope(ctx context.Context, scopeID uuid.UUID) error {
	rowCount, err := tx.IncrementScopeRevision(ctx, scopeID)
	if err != nil {
		return fmt.Errorf("lock scope %s: %w", scopeID, err)
	}
	if rowCount == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// LockCircle locks a circle and returns the actor's membership. To a stranger the circle is not found.
func (tx *Tx) LockCircle(ctx context.Context, circleID uuid.UUID) (store.Member, error) {
	if err := tx.LockScope(ctx, circleID); err != nil {
		return store.Member{}, err
	}
	return tx.GetMember(ctx, store.GetMemberParams{CircleID: circleID, UserID: tx.ActorID})
}

// LockCircleOf is LockCircle for the circle that holds a row. Read the row afterwards: it can change
// or disappear until the lock is held.
func (tx *Tx) LockCircleOf(ctx context.Context, table Table, rowID uuid.UUID) (store.Member, error) {
	var circleID uuid.UUID
	err := tx.pgxTx.QueryRow(ctx, "select circle_id from "+string(table)+" where id = $1", rowID).Scan(&circleID)
	if err != nil {
		return store.Member{}, fmt.Errorf("find circle of %s row %s: %w", table, rowID, err)
	}
	return tx.LockCircle(ctx, circleID)
}

// LockCircles locks the circles that listCircleIDs returns, with no access check. It must be the write's
// first lock. The write restarts if the list changed in the meantime.
func (tx *Tx) LockCircles(ctx context.Context, listCircleIDs func() ([]uuid.UUID, error)) error {
	circleIDs, err := listCircleIDs()
	if err != nil {
		return err
	}
	compareIDs := func(first, second uuid.UUID) int { return slices.Compare(first[:], second[:]) }
	for _, circleID := range slices.SortedFunc(slices.Values(circleIDs), compareIDs) {
		if _, err := tx.IncrementScopeRevision(ctx, circleID); err != nil {
			return fmt.Errorf("lock circle %s: %w", circleID, err)
		}
	}
	currentCircleIDs, err := listCircleIDs()
	if err == nil && !slices.Equal(circleIDs, currentCircleIDs) {
		return errCircleListChanged
	}
	return err
}

// LockActorAndCircles locks the actor and all of the actor's circles, and returns the circle ids.
// The write restarts if the actor joined or left a circle in the meantime.
func (tx *Tx) LockActorAndCircles(ctx context.Context) ([]uuid.UUID, error) {
	circleIDs, err := tx.ListCircleIDsOfUser(ctx, tx.ActorID)
	if err != nil {
		return nil, err
	}
	for _, circleID := range circleIDs {
		if _, err := tx.IncrementScopeRevision(ctx, circleID); err != nil {
			return nil, fmt.Errorf("lock circle %s: %w", circleID, err)
		}
	}
	if err := tx.LockScope(ctx, tx.ActorID); err != nil {
		return nil, err
	}
	currentCircleIDs, err := tx.ListCircleIDsOfUser(ctx, tx.ActorID)
	if err != nil {
		return nil, err
	}
	if !slices.Equal(circleIDs, currentCircleIDs) {
		return nil, errCircleListChanged
	}
	return circleIDs, nil
}
