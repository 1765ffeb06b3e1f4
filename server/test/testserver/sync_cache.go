package testserver

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

// RowKey identifies a row within a scope.
type RowKey struct {
	EntityType string `json:"entityType"`
	ID         string `json:"id"`
}

// SyncCache follows the sync protocol as the app does, and checks each page against the contract.
type SyncCache struct {
	Cursor        string
	RowsByScopeID map[uuid.UUID]map[RowKey]JSON
	client        *Client
}

type untypedPage struct {
	Cursor  string `json:"cursor"`
	HasMore bool   `json:"hasMore"`
	Scopes  []struct {
		ID         uuid.UUID         `json:"id"`
		IsSnapshot bool              `json:"isSnapshot"`
		Changes    map[string][]JSON `json:"changes"`
		Deletions  []RowKey          `json:"deletions"`
	} `json:"scopes"`
}

// NewSyncCache returns an empty cache.
func (c *Client) NewSyncCache() *SyncCache {
	return &SyncCache{client: c}
}

// PollAllPages brings the cache up to date.
func (cache *SyncCache) PollAllPages() *SyncCache {
	for hasMore := true; hasMore; {
		hasMore = cache.PollPage()
	}
	return cache
}

// PollPage applies one page, and returns its hasMore.
func (cache *SyncCache) PollPage() bool {
	response := cache.client.Get("/sync?since=" + cache.Cursor).RequireSuccess()
	response.RequireSchema("SyncPage")
	var page untypedPage
	response.DecodeJSON(&page)

	rowsByScopeID := map[uuid.UUID]map[RowKey]JSON{}
	for _, scope := range page.Scopes {
		rows := cache.RowsByScopeID[scope.ID]
		if scope.IsSnapshot {
			rows = map[RowKey]JSON{}
		}
		for entityType, changedRows := range scope.Changes {
			for _, row := range changedRows {
				rows[RowKey{entityType, row["id"].(string)}] = row
			}
		}
		for _, key := range scope.Deletions {
			delete(rows, key)
		}
		rowsByScopeID[scope.ID] = rows
	}
	cache.Cursor, cache.RowsByScopeID = page.Cursor, rowsByScopeID
	return page.HasMore
}

// GetRows returns the cached rows of all scopes.
func (cache *SyncCache) GetRows() Rows {
	rowsByType := map[string][]JSON{}
	for _, scopeRows := range cache.RowsByScopeID {
		for key, row := range scopeRows {
			rowsByType[key.EntityType] = append(rowsByType[key.EntityType], row)
		}
	}
	rows := Rows{t: cache.client.Server.T}
	encodedRows, err := json.Marshal(rowsByType)
	require.NoError(rows.t, err)
	require.NoError(rows.t, json.Unmarshal(encodedRows, &rows.SyncChanges))
	slices.SortFunc(rows.Events, func(a, b api.Event) int { return a.Start.Compare(b.Start) })
	slices.SortFunc(rows.DriveSlots, func(a, b api.DriveSlot) int { return a.Position - b.Position })
	return rows
}
