package ids

import (
	"maps"
	"slices"

	"github.com/google/uuid"
)

// Set collects ids in constant time each, where there can be too many for Merge.
type Set map[uuid.UUID]bool

// Add adds the ids.
func (set Set) Add(ids ...uuid.UUID) {
	for _, id := range ids {
		set[id] = true
	}
}

// AddOptional adds optionalID unless it is nil.
func (set Set) AddOptional(optionalID *uuid.UUID) {
	if optionalID != nil {
		set[*optionalID] = true
	}
}

// ListIDs returns the ids in no order.
func (set Set) ListIDs() []uuid.UUID {
	return slices.Collect(maps.Keys(set))
}
