// Package ids has set operations on ids. Those on lists keep the order, and take quadratic time.
package ids

import (
	"slices"

	"github.com/google/uuid"
)

// Subtract returns a new, non-nil list of the elements of list that are not in removed.
func Subtract(list []uuid.UUID, removed ...uuid.UUID) []uuid.UUID {
	remaining := []uuid.UUID{}
	for _, id := range list {
		if !slices.Contains(removed, id) {
			remaining = append(remaining, id)
		}
	}
	return remaining
}

// Merge returns a new, non-nil list of the distinct elements of list and added, in that order.
func Merge(list []uuid.UUID, added ...uuid.UUID) []uuid.UUID {
	merged := []uuid.UUID{}
	for _, id := range slices.Concat(list, added) {
		if !slices.Contains(merged, id) {
			merged = append(merged, id)
		}
	}
	return merged
}

// Intersect returns a new, non-nil list of the elements of list that are also in other.
func Intersect(list, other []uuid.UUID) []uuid.UUID {
	return Subtract(list, Subtract(list, other...)...)
}

// IsEqual reports whether optionalID is set and equals id.
func IsEqual(optionalID *uuid.UUID, id uuid.UUID) bool {
	return optionalID != nil && *optionalID == id
}
