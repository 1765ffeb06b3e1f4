// Package kids manages a circle's kids and their guardians.
package kids

import (
	"context"
	"fmt"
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
		_, err := tx.LockCircle(ctx, circleID)
		if err != nil {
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
			if kid.ProfileID, err = getProfileIDForCopy(ctx, tx, *input.SourceKidID, circleID); err != nil {
				return err
			}
		}
		return tx.InsertKid(ctx, kid)
	})
}

func getProfileIDForCopy(ctx context.Context, tx *writes.Tx, sourceKidID, circleID uuid.UUID) (uuid.UUID, error) {
	source, err := tx.GetKid(ctx, sourceKidID)
	if err != nil {
		return uuid.Nil, err
	}
	if !slices.Contains(source.GuardianUserIDs, tx.ActorID) {
		return uuid.Nil, apperror.ErrNotFound
	}
	circleKids, err := tx.ListKidsOfCircle(ctx, circleID)
	if err != nil {
		return uuid.Nil, err
	}
	if slices.ContainsFunc(circleKids, func(kid store.Kid) bool { return kid.ProfileID == source.ProfileID }) {
		return uuid.Nil, fmt.Errorf("sourceKidId=%s: %w", sourceKidID, errAlreadyInCircle)
	}
	return source.ProfileID, nil
}

// UpdateKid is for the kid's guardians.
func (s *Service) UpdateKid(ctx context.Context, kidID uuid.UUID, input api.UpdateKidInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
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
		if input.GuardianUserIDs != nil {
			tx.Changes.ReminderUserIDs = ids.Subtract(input.GuardianUserIDs, kid.GuardianUserIDs...)
			kid.GuardianUserIDs = input.GuardianUserIDs
		}
		if err := access.CheckMembers(ctx, tx, kid.CircleID, kid.GuardianUserIDs...); err != nil {
			return err
		}
		return saveKid(ctx, tx, kid)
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
