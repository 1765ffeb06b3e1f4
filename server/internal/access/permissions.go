// Package access checks what a member may do, and that the ids in a request belong to its circle.
package access

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errNotOrganizer       = apperror.NewForbidden("Only the circle’s organizer can do that.")
	errCannotEdit         = apperror.NewForbidden("Only whoever added this, a parent of a kid on it or the organizer can change it.")
	errCannotChangeDriver = apperror.NewForbidden(
		"Only the driver, whoever assigned them, a rider’s parent or the organizer can change the driver.")
)

// CheckOrganizer refuses every other member.
func CheckOrganizer(actor store.Member) error {
	if actor.Role != store.MemberRoleOrganizer {
		return errNotOrganizer
	}
	return nil
}

// CheckCanEdit guards an event or a feed.
func CheckCanEdit(ctx context.Context, tx *writes.Tx, actor store.Member, creatorID uuid.UUID, kidIDs []uuid.UUID) error {
	if actor.UserID == creatorID {
		return nil
	}
	return checkOrganizerOrGuardian(ctx, tx, actor, kidIDs, errCannotEdit)
}

// CheckCanChangeDriver guards every action that can replace or remove the slot's driver.
func CheckCanChangeDriver(ctx context.Context, tx *writes.Tx, actor store.Member, slot *store.DriveSlot) error {
	isDriverOrAssigner := ids.IsEqual(slot.DriverUserID, actor.UserID) || ids.IsEqual(slot.AssignedByUserID, actor.UserID)
	if slot.State == store.DriveStateOpen || isDriverOrAssigner {
		return nil
	}
	return checkOrganizerOrGuardian(ctx, tx, actor, slot.RiderKidIDs, errCannotChangeDriver)
}

func checkOrganizerOrGuardian(ctx context.Context, tx *writes.Tx, actor store.Member, kidIDs []uuid.UUID, refusal error) error {
	if actor.Role == store.MemberRoleOrganizer {
		return nil
	}
	isGuardian, err := tx.IsGuardianOfAnyKid(ctx, store.IsGuardianOfAnyKidParams{UserID: actor.UserID, KidIDs: kidIDs})
	if err != nil {
		return err
	}
	if !isGuardian {
		return refusal
	}
	return nil
}
