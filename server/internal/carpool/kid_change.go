package carpool

import (
	"github.com/google/uuid"

	"thirdrow/server/internal/ids"
)

// KidChange is what a user did to the kids of an event or a feed. The zero value changes nothing.
type KidChange struct {
	AddedIDs, RemovedIDs []uuid.UUID
}

// NewKidChange returns the difference from expectedIDs, the list that the user saw, to requestedIDs.
// Nil expectedIDs means storedIDs, and nil requestedIDs means no change.
func NewKidChange(storedIDs, expectedIDs, requestedIDs []uuid.UUID) KidChange {
	if requestedIDs == nil {
		return KidChange{}
	}
	if expectedIDs == nil {
		expectedIDs = storedIDs
	}
	return KidChange{AddedIDs: ids.Subtract(requestedIDs, expectedIDs...), RemovedIDs: ids.Subtract(expectedIDs, requestedIDs...)}
}

// ApplyTo returns a new list of kidIDs with the change applied.
func (change KidChange) ApplyTo(kidIDs []uuid.UUID) []uuid.UUID {
	return ids.Merge(ids.Subtract(kidIDs, change.RemovedIDs...), change.AddedIDs...)
}
