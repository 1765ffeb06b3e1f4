package compose

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

// Directory holds the people whom messages can name.
type Directory struct {
	// NamesByID holds members and stand-ins.
	NamesByID map[uuid.UUID]string
	KidsByID  map[uuid.UUID]store.Kid
}

// Recipient composes messages for one user, in that user's time zone and clock format.
type Recipient struct {
	User store.User
	Directory
}

func (directory Directory) getName(personID uuid.UUID) string {
	return cmp.Or(directory.NamesByID[personID], "Someone")
}

func (directory Directory) getDriverName(slot *store.DriveSlot) string {
	return directory.getName(carpool.GetDriverID(slot))
}

func (directory Directory) formatKidNames(kidIDs []uuid.UUID) string {
	names := make([]string, len(kidIDs))
	for index, kidID := range kidIDs {
		names[index] = cmp.Or(directory.KidsByID[kidID].Name, "a kid who left the circle")
	}
	return joinWords(names)
}

func (r Recipient) filterOwnKids(kidIDs []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(kidIDs), func(kidID uuid.UUID) bool {
		return !slices.Contains(r.KidsByID[kidID].GuardianUserIDs, r.User.ID)
	})
}

func (r Recipient) isGuardianOfAny(kidIDs []uuid.UUID) bool {
	return len(r.filterOwnKids(kidIDs)) > 0
}

func (r Recipient) isDriverOf(slot *store.DriveSlot) bool {
	return ids.IsEqual(slot.DriverUserID, r.User.ID)
}

func (r Recipient) isResponsibleFor(slot *store.DriveSlot) bool {
	return ids.IsEqual(carpool.GetResponsibleUserID(slot), r.User.ID)
}

// HasKidIn reports whether one of the recipient's kids is on the event or rides to or from it.
func (r Recipient) HasKidIn(plan *carpool.Plan) bool {
	return r.isGuardianOfAny(plan.ListKidIDs())
}

// HasDriveIn reports whether the recipient is responsible for one of the plan's drives.
func (r Recipient) HasDriveIn(plan *carpool.Plan) bool {
	return slices.ContainsFunc(plan.ListSlots(carpool.Directions...), r.isResponsibleFor)
}
