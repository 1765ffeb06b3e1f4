package datasync

import (
	"encoding/base64"
	"encoding/json"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
)

// cursor is how far a client has read each scope's change log.
type cursor struct {
	Epoch     string                 `json:"epoch"`
	Positions map[uuid.UUID]position `json:"scopes"`
}

// position is a key of the change log. The client has every change up to and including it.
// With Revision alone, it sorts before all changes of that revision.
type position struct {
	Revision   int64          `json:"revision"`
	EntityType api.EntityType `json:"entityType,omitzero"`
	EntityID   uuid.UUID      `json:"entityId,omitzero"`
	// PrunedRevision is the scope's, at the time of a page that ended before the log did. The client
	// holds no row whose tombstone had been pruned by then.
	PrunedRevision int64 `json:"prunedRevision,omitzero"`
}

// decodeCursor returns the empty cursor for unreadable text, so that the client recovers with snapshots.
func decodeCursor(text string) cursor {
	var decoded cursor
	cursorJSON, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(cursorJSON, &decoded) != nil {
		return cursor{}
	}
	for _, scopePosition := range decoded.Positions {
		if scopePosition.EntityType != "" && !scopePosition.EntityType.Valid() {
			return cursor{}
		}
	}
	return decoded
}

func encodeCursor(value cursor) (string, error) {
	cursorJSON, err := json.Marshal(value)
	return base64.RawURLEncoding.EncodeToString(cursorJSON), err
}

// getEndPosition returns the position of a client that has all of the scope's changes.
func getEndPosition(scope store.ListReadableScopesRow) position {
	return position{Revision: scope.Revision + 1}
}

// findPosition returns where the client continues in scope, or false if it must start again.
func (c cursor) findPosition(scope store.ListReadableScopesRow) (position, bool) {
	scopePosition, isKnown := c.Positions[scope.ID]
	if !isKnown || c.Epoch != scope.Epoch || scopePosition.Revision > getEndPosition(scope).Revision {
		return position{}, false
	}
	if scopePosition.Revision <= scope.PrunedRevision && scopePosition.PrunedRevision != scope.PrunedRevision {
		return position{}, false // A tombstone was pruned before the client read it.
	}
	return scopePosition, true
}

// isCurrent reports whether the client has every change of every scope.
func (c cursor) isCurrent(scopes []store.ListReadableScopesRow) bool {
	for _, scope := range scopes {
		if scopePosition, _ := c.findPosition(scope); scopePosition != getEndPosition(scope) {
			return false
		}
	}
	return true
}
