package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// loadRecipients returns, by id, the given users and the drivers and guardians of plans. It reads
// no other member, so its cost does not grow with the circle.
func loadRecipients(
	ctx context.Context, tx *writes.Tx, plans []*carpool.Plan, otherUserIDs ...uuid.UUID,
) (map[uuid.UUID]compose.Recipient, error) {
	userIDs, kidIDs, standInIDs := ids.Set{}, ids.Set{}, ids.Set{}
	userIDs.Add(otherUserIDs...)
	for _, plan := range plans {
		kidIDs.Add(plan.ListKidIDs()...)
		for _, slot := range plan.Slots {
			userIDs.AddOptional(carpool.GetResponsibleUserID(&slot))
			standInIDs.AddOptional(slot.StandInDriverID)
		}
	}
	directory, err := loadDirectory(ctx, tx, kidIDs.ListIDs(), standInIDs.ListIDs())
	if err != nil {
		return nil, err
	}
	for _, kid := range directory.KidsByID {
		userIDs.Add(kid.GuardianUserIDs...)
	}

	users, err := tx.ListUsers(ctx, userIDs.ListIDs())
	if err != nil {
		return nil, fmt.Errorf("list recipients: %w", err)
	}
	recipients := map[uuid.UUID]compose.Recipient{}
	for _, user := range users {
		directory.NamesByID[user.ID] = user.DisplayName
		recipients[user.ID] = compose.Recipient{User: user, Directory: directory}
	}
	return recipients, nil
}

// loadDirectory also names the members and stand-ins whom tx has deleted.
func loadDirectory(ctx context.Context, tx *writes.Tx, kidIDs, standInIDs []uuid.UUID) (compose.Directory, error) {
	directory := compose.Directory{NamesByID: map[uuid.UUID]string{}, KidsByID: map[uuid.UUID]store.Kid{}}
	kids, err := listByIDs(ctx, tx.ListKidRows, kidIDs)
	if err != nil {
		return directory, fmt.Errorf("list kids: %w", err)
	}
	standIns, err := listByIDs(ctx, tx.ListStandInDriverNames, standInIDs)
	if err != nil {
		return directory, fmt.Errorf("list stand-ins: %w", err)
	}
	for _, kid := range kids {
		directory.KidsByID[kid.ID] = kid
	}
	for _, standIn := range standIns {
		directory.NamesByID[standIn.ID] = standIn.Name
	}
	for _, standIn := range tx.Changes.DeletedStandIns {
		directory.NamesByID[standIn.ID] = standIn.Name
	}
	for _, member := range tx.Changes.FormerMembers {
		directory.NamesByID[member.UserID] = member.DisplayName
	}
	return directory, nil
}

// listByIDs saves the round trip of a query for no ids.
func listByIDs[Row any](ctx context.Context, query func(context.Context, []uuid.UUID) ([]Row, error), rowIDs []uuid.UUID) ([]Row, error) {
	if len(rowIDs) == 0 {
		return nil, nil
	}
	return query(ctx, rowIDs)
}
