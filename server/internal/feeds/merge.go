package feeds

import (
	"slices"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

// mergeEvent applies what the feed now says to a stored event, and keeps the edits that survive a refresh.
func mergeEvent(event *store.Event, incoming store.Event, feed store.ScheduleFeed, now time.Time) {
	event.Title, event.Cancelled = incoming.Title, incoming.Cancelled
	clearEdit(event, carpool.FieldTitle)
	mergeTimes(event, incoming)
	mergeVenue(event, incoming)
	mergeDetails(event, incoming)
	if isFuture(*event, now) && !carpool.IsEdited(*event, carpool.FieldKidIDs) {
		event.KidIDs = ids.Merge(event.KidIDs, feed.KidIDs...)
	}
	event.FeedID, event.ExternalUID, event.FeedState = &feed.ID, incoming.ExternalUID, incoming.FeedState
}

// mergeTimes keeps a time that a user set until the feed gives a time or another date, and a duration
// that a user corrected until the feed gives an end.
func mergeTimes(event *store.Event, incoming store.Event) {
	hasEditedTime := carpool.IsEdited(*event, carpool.FieldStart) || carpool.IsEdited(*event, carpool.FieldEnd)
	isStillUntimed := !carpool.IsTimed(incoming) && incoming.FeedState.StartUnix == event.FeedState.StartUnix
	if hasEditedTime && isStillUntimed {
		return
	}

	if carpool.IsEdited(*event, carpool.FieldEnd) && incoming.IsEndEstimated && carpool.IsTimed(incoming) && carpool.IsTimed(*event) {
		event.EndAt = incoming.StartAt.Add(event.EndAt.Sub(event.StartAt))
	} else {
		event.EndAt, event.IsEndEstimated = incoming.EndAt, incoming.IsEndEstimated
		clearEdit(event, carpool.FieldEnd)
	}
	event.StartAt, event.TimeZone = incoming.StartAt, incoming.TimeZone
	event.AllDay, event.IsTimeTBD = incoming.AllDay, incoming.IsTimeTBD
	clearEdit(event, carpool.FieldStart)
}

// mergeVenue keeps a location that a user typed until the feed gives one. While the location stays
// the same, only GEO replaces its coordinates, which a phone may have supplied.
func mergeVenue(event *store.Event, incoming store.Event) {
	if incoming.LocationText == "" && carpool.IsEdited(*event, carpool.FieldLocationText) {
		return
	}
	if incoming.FeedState.HasGeo || event.Lat == nil || incoming.LocationText != event.LocationText {
		event.Lat, event.Lng = incoming.Lat, incoming.Lng
	}
	event.LocationText = incoming.LocationText
	clearEdit(event, carpool.FieldLocationText)
}

func mergeDetails(event *store.Event, incoming store.Event) {
	if !carpool.IsEdited(*event, carpool.FieldType) {
		event.Type = incoming.Type
	}
	if !carpool.IsEdited(*event, carpool.FieldSport) {
		event.Sport = incoming.Sport
	}
	if !carpool.IsEdited(*event, carpool.FieldSetting) {
		event.Setting = incoming.Setting
	}
	if !carpool.IsEdited(*event, carpool.FieldArrivalOffset) {
		event.ArrivalOffsetMinutes = incoming.ArrivalOffsetMinutes
	}
}

// clearEdit returns the field to the feed's ownership.
func clearEdit(event *store.Event, field string) {
	event.EditedFields = slices.DeleteFunc(slices.Clone(event.EditedFields), func(edited string) bool { return edited == field })
}
