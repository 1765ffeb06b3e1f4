package carpool

import (
	"slices"

	"thirdrow/server/internal/store"
)

// The values of Event.EditedFields. An edited field survives a feed refresh, and any but FieldKidIDs
// keeps a series' occurrence out of "all future" edits.
const (
	FieldTitle         = "title"
	FieldType          = "type"
	FieldSport         = "sport"
	FieldSetting       = "setting"
	FieldKidIDs        = "kidIds"
	FieldStart         = "start"
	FieldEnd           = "end"
	FieldLocationText  = "locationText"
	FieldArrivalOffset = "arrivalOffsetMinutes"
	FieldTravel        = "travelDurationMinutes"
)

// IsEdited reports whether a user has changed the field.
func IsEdited(event store.Event, field string) bool {
	return slices.Contains(event.EditedFields, field)
}
