// Package kids manages a circle's kids and their guardians.
package kids

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errNotGuardian     = apperror.NewForbidden("Only a kid’s parents can change their details.")
	errAlreadyInCircle = apperror.New(apperror.Conflict, "kid_already_in_circle", "That kid is already in this circle.")
)

// Service implements the kid operations.
type Service struct{ Writes *writes.Runner }

// CreateKid adds a kid whose guardians include the caller.
func (s *Service) CreateKid(ctx context.Context, circleID uuid.UUID, input api.CreateKidInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if input.SourceKidID != nil {
			if err := lockCirclesOfCopies(ctx, tx, *input.SourceKidID, circleID); err != nil {
				return err
			}
		}
		if _, err := tx.LockCircle(ctx, circleID); err != nil {
			return err
		}
		kid := store.InsertKidParams{
			ID: input.ID, CircleID: circleID, ProfileID: uuid.New(), Name: input.Name, Color: input.Color,
			GuardianUserIDs: ids.Merge(input.GuardianUserIDs, tx.ActorID),
		}
		patch.Apply(&kid.DriverNotes, input.DriverNotes)
		if err := access.CheckMembers(ctx, tx, circleID, kid.GuardianUserIDs...); err != nil {
			return err
		}
		if input.SourceKidID != nil {
			return insertCopy(ctx, tx, kid, *input.SourceKidID)
		}
		return tx.InsertKid(ctx, kid)
	})
}

// UpdateKid is for the kid's guardians. An added guardian reaches the kid's copies; a removal does not.
func (s *Service) UpdateKid(ctx context.Context, kidID uuid.UUID, input api.UpdateKidInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if input.GuardianUserIDs != nil {
			if err := lockCirclesOfCopies(ctx, tx, kidID); err != nil {
				return err
			}
		}
		kid, err := lockKidAsGuardian(ctx, tx, kidID)
		if err != nil {
			return err
		}
		if input.Name != nil && *input.Name != kid.Name {
			kid.Name = *input.Name
			tx.Changes.RenameCircleID = kid.CircleID
		}
		patch.Apply(&kid.Color, input.Color)
		patch.Apply(&kid.DriverNotes, input.DriverNotes)
		addedGuardianIDs := ids.Subtract(input.GuardianUserIDs, kid.GuardianUserIDs...)
		if input.GuardianUserIDs != nil {
			kid.GuardianUserIDs = input.GuardianUserIDs
		}
		if err := access.CheckMembers(ctx, tx, kid.CircleID, kid.GuardianUserIDs...); err != nil {
			return err
		}
		if err := saveKid(ctx, tx, kid); err != nil {
			return err
		}
		return addGuardiansToCopies(ctx, tx, kid.ProfileID, addedGuardianIDs)
	})
}

// DeleteKid is for the kid's guardians.
func (s *Service) DeleteKid(ctx context.Context, kidID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		kid, err := lockKidAsGuardian(ctx, tx, kidID)
		if err != nil {
			return err
		}
		return deleteKid(ctx, tx, kid)
	})
}

func lockKidAsGuardian(ctx context.Context, tx *writes.Tx, kidID uuid.UUID) (store.Kid, error) {
	if _, err := tx.LockCircleOf(ctx, writes.Kids, kidID); err != nil {
		return store.Kid{}, err
	}
	kid, err := tx.GetKid(ctx, kidID)
	if err == nil && !slices.Contains(kid.GuardianUserIDs, tx.ActorID) {
		return store.Kid{}, errNotGuardian
	}
	return kid, err
}

func saveKid(ctx context.Context, tx *writes.Tx, kid store.Kid) error {
	return tx.UpdateKid(ctx, store.UpdateKidParams{
		ID: kid.ID, Name: kid.Name, Color: kid.Color, GuardianUserIDs: kid.GuardianUserIDs, DriverNotes: kid.DriverNotes,
	})
}
