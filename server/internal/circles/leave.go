package circles

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/internal/access"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// RemoveMember lets the caller leave, or the organizer remove someone, which also rotates the invite code.
func (s *Service) RemoveMember(ctx context.Context, circleID, userID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircle(ctx, circleID)
		if err != nil {
			return err
		}
		if err := access.CheckMembers(ctx, tx, circleID, userID); err != nil {
			return err
		}
		if userID != actor.UserID {
			if err := access.CheckOrganizer(actor); err != nil {
				return err
			}
			if err := rotateInviteCode(ctx, tx, circleID); err != nil {
				return err
			}
		}
		if err := tx.LockScope(ctx, userID); err != nil {
			return err
		}
		return EndMembership(ctx, tx, circleID, userID)
	})
}

// EndMembership deletes the member and transfers or deletes the circle. Each module's listener then
// releases what the member held. The caller holds the locks of the circle and the user.
func EndMembership(ctx context.Context, tx *writes.Tx, circleID, userID uuid.UUID) error {
	member, err := tx.DeleteMember(ctx, store.DeleteMemberParams{CircleID: circleID, UserID: userID})
	if err != nil {
		return err
	}
	tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, userID)
	remainingUserIDs, err := tx.ListUserIDsOfCircle(ctx, circleID)
	if err != nil {
		return err
	}
	if len(remainingUserIDs) == 0 {
		return tx.DeleteScope(ctx, circleID)
	}

	user, err := tx.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	organizerID := remainingUserIDs[0]
	tx.Changes.FormerMembers = append(tx.Changes.FormerMembers, writes.FormerMember{
		Member: member, DisplayName: user.DisplayName, OrganizerID: organizerID,
	})
	return tx.SetCircleOwner(ctx, store.SetCircleOwnerParams{CircleID: circleID, UserID: organizerID})
}
