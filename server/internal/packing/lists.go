// Package packing stores packing lists and templates, which are private to their owner.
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

const maxListsPerUser = 1000

var errTooManyLists = apperror.NewLimitExceeded("You have reached 1,000 packing lists. Delete some old ones first.")

// Service implements the packing operations.
type Service struct{ Writes *writes.Runner }

// CreateList stores a list or a template. An eventId that the caller cannot read is dropped, not
// rejected, because the event can be deleted while the request is queued offline.
func (s *Service) CreateList(ctx context.Context, input api.CreatePackingListInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := tx.LockScope(ctx, tx.ActorID); err != nil {
			return err
		}
		listCount, err := tx.CountPackingLists(ctx, tx.ActorID)
		if err != nil {
			return err
		}
		if listCount >= maxListsPerUser {
			return fmt.Errorf("create packing list: listCount=%d: %w", listCount, errTooManyLists)
		}

		list := store.InsertPackingListParams{
			ID: input.ID, OwnerUserID: tx.ActorID, EventID: input.EventID, Title: input.Title, Forecast: input.Forecast, CreatedAt: tx.Now,
		}
		patch.Apply(&list.IsTemplate, input.IsTemplate)
		if err := tx.InsertPackingList(ctx, list); err != nil {
			return err
		}
		return appendItems(ctx, tx, input.ID, input.Items...)
	})
}

// UpdateList renames the list, reorders its items, or both.
func (s *Service) UpdateList(ctx context.Context, listID uuid.UUID, input api.UpdatePackingListInput) error {
	return s.editList(ctx, listID, func(tx *writes.Tx) error {
		if input.Title != nil {
			if err := tx.RenamePackingList(ctx, store.RenamePackingListParams{ID: listID, Title: *input.Title}); err != nil {
				return err
			}
		}
		if input.ItemIDs == nil {
			return nil
		}
		return tx.ReorderPackingItems(ctx, store.ReorderPackingItemsParams{ListID: listID, ItemIDs: input.ItemIDs})
	})
}

// UncheckList unchecks every item.
func (s *Service) UncheckList(ctx context.Context, listID uuid.UUID) error {
	return s.editList(ctx, listID, func(tx *writes.Tx) error { return tx.UncheckPackingItems(ctx, listID) })
}

// DeleteList deletes the list with its items.
func (s *Service) DeleteList(ctx context.Context, listID uuid.UUID) error {
	return s.editList(ctx, listID, func(tx *writes.Tx) error { return tx.DeletePackingList(ctx, listID) })
}

// editList calls apply under the caller's lock. Another user's list is not found.
func (s *Service) editList(ctx context.Context, listID uuid.UUID, apply func(tx *writes.Tx) error) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := tx.LockScope(ctx, tx.ActorID); err != nil {
			return err
		}
		if _, err := tx.GetPackingList(ctx, store.GetPackingListParams{ID: listID, OwnerUserID: tx.ActorID}); err != nil {
			return err
		}
		return apply(tx)
	})
}
