// Package circles manages circles and who belongs to them.
package circles

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

// Service implements the circle operations.
type Service struct {
	Writes  *writes.Runner
	Limiter *ratelimit.Limiter
}

// CreateCircle creates a circle with the caller as its organizer.
func (s *Service) CreateCircle(ctx context.Context, input api.CreateCircleInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := timezone.Validate(input.TimeZone); err != nil {
			return err
		}
		if err := tx.InsertScope(ctx, input.ID); err != nil {
			return err
		}
		err := tx.InsertCircle(ctx, store.InsertCircleParams{
			ID: input.ID, Name: input.Name, InviteCode: generateInviteCode(), OwnerID: tx.ActorID, TimeZone: input.TimeZone,
		})
		if err != nil {
			return err
		}
		return addActorAsMember(ctx, tx, input.ID, store.MemberRoleOrganizer)
	})
}

// RenameCircle is for the organizer.
func (s *Service) RenameCircle(ctx context.Context, circleID uuid.UUID, input api.RenameCircleInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := lockCircleAsOrganizer(ctx, tx, circleID); err != nil {
			return err
		}
		return tx.RenameCircle(ctx, store.RenameCircleParams{ID: circleID, Name: input.Name})
	})
}

// RotateInviteCode is for the organizer. The old code stops working.
func (s *Service) RotateInviteCode(ctx context.Context, circleID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := lockCircleAsOrganizer(ctx, tx, circleID); err != nil {
			return err
		}
		return rotateInviteCode(ctx, tx, circleID)
	})
}

func rotateInviteCode(ctx context.Context, tx *writes.Tx, circleID uuid.UUID) error {
	return tx.SetInviteCode(ctx, store.SetInviteCodeParams{ID: circleID, InviteCode: generateInviteCode()})
}

func lockCircleAsOrganizer(ctx context.Context, tx *writes.Tx, circleID uuid.UUID) error {
	actor, err := tx.LockCircle(ctx, circleID)
	if err != nil {
		return err
	}
	return access.CheckOrganizer(actor)
}
