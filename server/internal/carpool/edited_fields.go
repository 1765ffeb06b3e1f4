package carpool

// The values of Event.EditedFields. An edited field survives a feed refresh, and any edited field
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
