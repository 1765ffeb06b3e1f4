package compose

import (
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/wording"
)

// GetLocalDate returns the user's date at instant.
func GetLocalDate(user store.User, instant time.Time) time.Time {
	return timezone.GetLocalDate(instant, user.TimeZone)
}

// ResolveLocalHour returns the instant at which the user's clock shows hour on date.
func ResolveLocalHour(user store.User, date time.Time, hour int) time.Time {
	return timezone.ResolveWallClock(date.Add(time.Duration(hour)*time.Hour), timezone.MustLoad(user.TimeZone))
}

// formatTime returns "6:00 PM". It adds the event's own time where the UTC offset differs, and the
// label of a fallback: "6:00 PM (5:00 PM CST, a guess)".
func (r Recipient) formatTime(instant time.Time, event store.Event, isGuess bool) string {
	layout := wording.Clock12HourLayout
	if r.User.Uses24HourClock {
		layout = wording.Clock24HourLayout
	}
	var eventTimeText string
	if !timezone.HasSameOffset(instant, r.User.TimeZone, event.TimeZone) {
		eventTimeText = timezone.ToLocal(instant, event.TimeZone).Format(layout + " MST")
	}
	userTimeText := timezone.ToLocal(instant, r.User.TimeZone).Format(layout)
	return wording.AppendNotes(userTimeText, eventTimeText, wording.FormatGuessNote(isGuess))
}

func (r Recipient) formatDate(instant time.Time) string {
	return GetLocalDate(r.User, instant).Format(wording.DateLayout)
}

func (r Recipient) formatDateTime(instant time.Time, event store.Event, isGuess bool) string {
	return r.formatDate(instant) + " at " + r.formatTime(instant, event, isGuess)
}

// formatStart returns "Tue, Mar 9 at 5:00 PM". An event with no time has the same date in every zone.
func (r Recipient) formatStart(event store.Event) string {
	switch {
	case event.IsTimeTBD:
		return carpool.GetLocalDate(event).Format(wording.DateLayout) + " (time not set)"
	case event.AllDay:
		return carpool.GetLocalDate(event).Format(wording.DateLayout) + " (all day)"
	default:
		return r.formatDateTime(event.StartAt, event, false)
	}
}

// formatEnd returns "at 6:30 PM", with the date if that is not the date of the start.
func (r Recipient) formatEnd(event store.Event) string {
	switch {
	case !carpool.IsTimed(event):
		return "on " + timezone.ToLocal(event.EndAt.Add(-time.Second), event.TimeZone).Format(wording.DateLayout)
	case r.formatDate(event.EndAt) != r.formatDate(event.StartAt):
		return "on " + r.formatDateTime(event.EndAt, event, event.IsEndEstimated)
	default:
		return "at " + r.formatTime(event.EndAt, event, event.IsEndEstimated)
	}
}

func (r Recipient) formatVenueTime(direction store.Direction, event store.Event) string {
	return r.formatDateTime(carpool.GetVenueTime(direction, event), event, carpool.IsVenueTimeGuess(direction, event))
}

func (r Recipient) formatDeparture(slot *store.DriveSlot, event store.Event) string {
	return r.formatTime(slot.DepartAt, event, carpool.IsDepartureGuess(slot, event))
}
