package packing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const maxItemsPerList = 500

var errTooManyItems = apperror.NewLimitExceeded("A packing list can have up to 500 items.")

// CreateItem appends an item to the list.
func (s *Service) CreateItem(ctx context.Context, listID uuid.UUID, input api.PackingItemInput) error {
	return s.editList(ctx, listID, func(tx *writes.Tx) error {
		itemCount, err := tx.CountPackingItems(ctx, listID)
		if err != nil {
			return err
		}
		if itemCount >= maxItemsPerList {
			return fmt.Errorf("add item to packing list %s: itemCount=%d: %w", listID, itemCount, errTooManyItems)
		}
		return appendItems(ctx, tx, listID, input)
	})
}

// UpdateItem changes the text or the check mark.
func (s *Service) UpdateItem(ctx context.Context, itemID uuid.UUID, input api.UpdatePackingItemInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		item, err := lockItem(ctx, tx, itemID)
		if err != nil {
			return err
		}
		patch.Apply(&item.Text, input.Text)
		patch.Apply(&item.Checked, input.Checked)
		return tx.UpdatePackingItem(ctx, store.UpdatePackingItemParams{ID: itemID, Text: item.Text, Checked: item.Checked})
	})
}

// DeleteItem removes the item. The other items keep their positions.
func (s *Service) DeleteItem(ctx context.Context, itemID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if _, err := lockItem(ctx, tx, itemID); err != nil {
			return err
		}
		return tx.DeletePackingItem(ctx, itemID)
	})
}

// lockItem takes the caller's lock. Another user's item is not found.
func lockItem(ctx context.Context, tx *writes.Tx, itemID uuid.UUID) (store.PackingItem, error) {
	if err := tx.LockScope(ctx, tx.ActorID); err != nil {
		return store.PackingItem{}, err
	}
	return tx.GetPackingItem(ctx, store.GetPackingItemParams{ID: itemID, OwnerUserID: tx.ActorID})
}

func appendItems(ctx context.Context, tx *writes.Tx, listID uuid.UUID, items ...api.PackingItemInput) error {
	params := store.AppendPackingItemsParams{OwnerUserID: tx.ActorID, ListID: listID}
	for _, item := range items {
		var reason string
		patch.Apply(&reason, item.Reason)
		params.IDs = append(params.IDs, item.ID)
		params.Texts = append(params.Texts, item.Text)
		params.Reasons = append(params.Reasons, reason)
	}
	return tx.AppendPackingItems(ctx, params)
}
