package events

import (
	"fmt"
	"reflect"
	"slices"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

var errOwnedByFeed = apperror.New(apperror.Conflict, "owned_by_feed",
	"This event’s title, time and place come from its schedule feed, so they can’t be changed here.")

// recordEditedFields adds the fields that differ to newEvent.EditedFields, unless a feed owns one.
// Cancelling is not an edit: a cancelled occurrence keeps following its series.
func recordEditedFields(oldEvent store.Event, newEvent *store.Event) error {
	isFromFeed := oldEvent.FeedID != nil
	if isFromFeed && oldEvent.Cancelled != newEvent.Cancelled {
		return fmt.Errorf("cancelled=%t: %w", newEvent.Cancelled, errOwnedByFeed)
	}
	changedFields := listChangedFields(oldEvent, *newEvent)
	for _, field := range changedFields {
		if isFromFeed && isOwnedByFeed(oldEvent, field) {
			return fmt.Errorf("field=%s: %w", field, errOwnedByFeed)
		}
	}
	editedFields := slices.Concat(oldEvent.EditedFields, changedFields)
	slices.Sort(editedFields)
	newEvent.EditedFields = slices.Compact(editedFields)
	return nil
}

func listChangedFields(oldEvent, newEvent store.Event) []string {
	isEqualByField := map[string]bool{
		carpool.FieldTitle:         oldEvent.Title == newEvent.Title,
		carpool.FieldType:          oldEvent.Type == newEvent.Type,
		carpool.FieldSport:         reflect.DeepEqual(oldEvent.Sport, newEvent.Sport),
		carpool.FieldSetting:       oldEvent.Setting == newEvent.Setting,
		carpool.FieldKidIDs:        slices.Equal(oldEvent.KidIDs, newEvent.KidIDs),
		carpool.FieldStart:         oldEvent.StartAt.Equal(newEvent.StartAt),
		carpool.FieldEnd:           oldEvent.EndAt.Equal(newEvent.EndAt),
		carpool.FieldLocationText:  oldEvent.LocationText == newEvent.LocationText,
		carpool.FieldArrivalOffset: oldEvent.ArrivalOffsetMinutes == newEvent.ArrivalOffsetMinutes,
		carpool.FieldTravel:        reflect.DeepEqual(oldEvent.TravelDurationMinutes, newEvent.TravelDurationMinutes),
	}
	var fields []string
	for field, isEqual := range isEqualByField {
		if !isEqual {
			fields = append(fields, field)
		}
	}
	return fields
}

// isOwnedByFeed reports whether the feed gave the field. A user can supply and correct what it left out.
func isOwnedByFeed(event store.Event, field string) bool {
	if carpool.IsEdited(event, field) {
		return false
	}
	hasFeedTime := carpool.IsTimed(event) && !carpool.IsEdited(event, carpool.FieldStart)
	switch field {
	case carpool.FieldTitle:
		return true
	case carpool.FieldLocationText:
		return event.LocationText != ""
	case carpool.FieldStart:
		return hasFeedTime
	case carpool.FieldEnd:
		return hasFeedTime && !event.IsEndEstimated
	default:
		return false
	}
}
