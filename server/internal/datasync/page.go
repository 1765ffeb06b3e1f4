package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
)

// Page has the JSON form of api.SyncPage.
type Page struct {
	Cursor  string      `json:"cursor"`
	HasMore bool        `json:"hasMore"`
	Scopes  []scopePage `json:"scopes"`
}

type scopePage struct {
	ID         uuid.UUID              `json:"id"`
	IsSnapshot bool                   `json:"isSnapshot"`
	Changes    map[api.EntityType]any `json:"changes"`
	Deletions  []api.Tombstone        `json:"deletions"`
}

// readPage lists every scope, and runs no query for one that the client has read to its end.
func (s *Service) readPage(ctx context.Context, queries *store.Queries, scopes []store.ListReadableScopesRow, since cursor) (Page, error) {
	var page Page
	next := cursor{Epoch: scopes[0].Epoch, Positions: map[uuid.UUID]position{}}
	remainingRowCount := pageSize
	for _, scope := range scopes {
		start, isKnown := since.findPosition(scope)
		changes, end, err := readChangeLog(ctx, queries, scope, start, remainingRowCount)
		if err != nil {
			return Page{}, err
		}
		content := scopePage{ID: scope.ID, IsSnapshot: !isKnown}
		if content.Changes, content.Deletions, err = s.loadChanges(ctx, queries, changes); err != nil {
			return Page{}, err
		}

		page.Scopes = append(page.Scopes, content)
		page.HasMore = page.HasMore || end != getEndPosition(scope)
		next.Positions[scope.ID] = end
		remainingRowCount -= len(changes)
	}

	var err error
	page.Cursor, err = encodeCursor(next)
	return page, err
}

// readChangeLog returns up to rowLimit changes after start, and the position that follows them.
func readChangeLog(
	ctx context.Context, queries *store.Queries, scope store.ListReadableScopesRow, start position, rowLimit int,
) ([]store.ListSyncChangesRow, position, error) {
	if rowLimit == 0 || start == getEndPosition(scope) {
		return nil, start, nil
	}
	changes, err := queries.ListSyncChanges(ctx, store.ListSyncChangesParams{
		ScopeID: scope.ID, Revision: start.Revision, EntityType: string(start.EntityType), EntityID: start.EntityID, RowLimit: rowLimit,
	})
	if err != nil {
		return nil, start, fmt.Errorf("list changes of scope %s: %w", scope.ID, err)
	}
	if len(changes) < rowLimit {
		return changes, getEndPosition(scope), nil
	}
	last := changes[len(changes)-1]
	return changes, position{
		Revision: last.Revision, EntityType: api.EntityType(last.EntityType), EntityID: last.EntityID, PrunedRevision: scope.PrunedRevision,
	}, nil
}

func (s *Service) loadChanges(
	ctx context.Context, queries *store.Queries, changes []store.ListSyncChangesRow,
) (map[api.EntityType]any, []api.Tombstone, error) {
	tombstones := []api.Tombstone{}
	idsByType := map[api.EntityType][]uuid.UUID{}
	for _, change := range changes {
		entityType := api.EntityType(change.EntityType)
		if change.IsDeleted {
			tombstones = append(tombstones, api.Tombstone{EntityType: entityType, ID: change.EntityID})
		} else {
			idsByType[entityType] = append(idsByType[entityType], change.EntityID)
		}
	}

	rowsByType := map[api.EntityType]any{}
	for entityType, ids := range idsByType {
		rows, err := s.loadRows(ctx, queries, entityType, ids)
		if err != nil {
			return nil, nil, fmt.Errorf("load %s: %w", entityType, err)
		}
		rowsByType[entityType] = rows
	}
	return rowsByType, tombstones, nil
}
