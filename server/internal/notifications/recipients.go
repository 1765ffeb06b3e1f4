package notifications

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// idSet collects the ids of thousands of plans, which package ids is too slow for.
type idSet map[uuid.UUID]bool

func (set idSet) addIDs(ids ...uuid.UUID) {
	for _, id := range ids {
		set[id] = true
	}
}

func (set idSet) addOptionalID(id *uuid.UUID) {
	if id != nil {
		set[*id] = true
	}
}

func (set idSet) listIDs() []uuid.UUID {
	return slices.Collect(maps.Keys(set))
}

// loadRecipients returns, by id, the given users and the drivers and guardians of plans. It reads
// no other member, so its cost does not grow with the circle.
func loadRecipients(ctx context.Context, tx *writes.Tx, plans []*carpool.Plan, otherUserIDs ...uuid.UUID) (map[uuid.UUID]compose.Recipient, error) {
	userIDs, kidIDs, standInIDs := idSet{}, idSet{}, idSet{}
	userIDs.addIDs(otherUserIDs...)
	for _, plan := range plans {
		kidIDs.addIDs(compose.ListKidIDs(plan)...)
		for _, slot := range plan.Slots {
			userIDs.addOptionalID(carpool.GetResponsibleUserID(&slot))
			standInIDs.addOptionalID(slot.StandInDriverID)
		}
	}
	directory, err := loadDirectory(ctx, tx, kidIDs.listIDs(), standInIDs.listIDs())
	if err != nil {
		return nil, err
	}
	for _, kid := range directory.KidsByID {
		userIDs.addIDs(kid.GuardianUserIds...)
	}

	users, err := tx.ListUsers(ctx, userIDs.listIDs())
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
func listByIDs[Row any](ctx context.Context, query func(context.Context, []uuid.UUID) ([]Row, error), ids []uuid.UUID) ([]Row, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	return query(ctx, ids)
}
