package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

func (box *outbox) addJoin(ctx context.Context, tx *writes.Tx, newMember store.Member) error {
	circle, err := tx.GetCircle(ctx, newMember.CircleID)
	if err != nil {
		return fmt.Errorf("get circle %s: %w", newMember.CircleID, err)
	}
	userIDs, err := tx.ListUserIDsOfCircle(ctx, circle.ID)
	if err != nil {
		return fmt.Errorf("list members of circle %s: %w", circle.ID, err)
	}
	recipients, err := loadRecipients(ctx, tx, nil, userIDs...)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		box.addNotice(tx, recipient.User, recipient.ComposeJoinNotice(newMember, circle))
	}
	return nil
}

func (box *outbox) addRemoval(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	if member.UserID == tx.ActorID {
		return nil
	}
	circle, recipient, err := loadCircleAndRecipient(ctx, tx, member.CircleID, member.UserID)
	if err != nil {
		return err
	}
	box.addNotice(tx, recipient.User, recipient.ComposeRemovalNotice(circle, tx.Changes.DeletedKids, tx.Changes.Plans, tx.Now))
	return nil
}

func (box *outbox) addNewOrganizer(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	if member.Role != store.MemberRoleOrganizer {
		return nil
	}
	circle, recipient, err := loadCircleAndRecipient(ctx, tx, member.CircleID, member.OrganizerID)
	if err != nil {
		return err
	}
	box.addNotice(tx, recipient.User, recipient.ComposeOrganizerNotice(member.Member, circle, tx.Now))
	return nil
}

func loadCircleAndRecipient(ctx context.Context, tx *writes.Tx, circleID, userID uuid.UUID) (store.Circle, compose.Recipient, error) {
	circle, err := tx.GetCircle(ctx, circleID)
	if err != nil {
		return circle, compose.Recipient{}, fmt.Errorf("get circle %s: %w", circleID, err)
	}
	recipients, err := loadRecipients(ctx, tx, nil, userID)
	return circle, recipients[userID], err
}
