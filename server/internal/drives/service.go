// Package drives changes who drives and who rides.
package drives

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// Service implements the drive operations.
type Service struct{ Writes *writes.Runner }

// planEdit is a member's edit of one event's plan, under the circle's lock.
type planEdit struct {
	tx    *writes.Tx
	actor store.Member
	plan  *carpool.Plan
}

func (s *Service) editPlan(ctx context.Context, eventID uuid.UUID, apply func(edit planEdit) error) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.Events, eventID)
		if err != nil {
			return err
		}
		return schedule.UpdatePlan(ctx, tx, eventID, func(plan *carpool.Plan) error {
			return apply(planEdit{tx, actor, plan})
		})
	})
}

func (s *Service) editSlot(ctx context.Context, slotID uuid.UUID, apply func(edit planEdit, slot *store.DriveSlot) error) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.DriveSlots, slotID)
		if err != nil {
			return err
		}
		return schedule.UpdateSlot(ctx, tx, slotID, func(plan *carpool.Plan, slot *store.DriveSlot) error {
			return apply(planEdit{tx, actor, plan}, slot)
		})
	})
}
