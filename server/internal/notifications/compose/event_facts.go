package compose

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
)

func isActive(plan *carpool.Plan) bool {
	return plan != nil && !plan.Event.Cancelled
}

// listEventFacts returns the schedule_changed fact of an event that is the recipient's, if it has one.
func (r Recipient) listEventFacts(write Write, change carpool.Change) []fact {
	event := change.GetEvent()
	oldPlan, newPlan := cmp.Or(change.Old, change.New), cmp.Or(change.New, change.Old)
	hadDrive := change.Old != nil && r.HasDriveIn(oldPlan)
	hadClaim := slices.Contains(write.ClaimantIDsByEventID[event.ID], r.User.ID)
	if !hadDrive && !hadClaim && !r.HasKidIn(oldPlan) && !r.HasKidIn(newPlan) {
		return nil
	}

	endAt := getLatest(oldPlan.Event.EndAt, event.EndAt)
	f := fact{kind: store.NotificationKindScheduleChanged, subject: newEventSubject(event), dueAt: endAt, expiresAt: endAt}
	// After the end, a member's edit can concern a kid who is waiting. A feed's edit, such as a score in the title, does not.
	if write.ActorID != uuid.Nil {
		f.expiresAt = getLatest(oldPlan.GetExpiry(), newPlan.GetExpiry())
	}
	switch {
	case !isActive(change.Old) && !isActive(change.New), change.Old == nil && r.User.ID == write.NewFeedCreatorID:
		return nil
	case change.Old == nil:
		f.topic, f.title, f.text = topicAdded, "New event: "+event.Title, r.formatEvent(event)
	case change.New == nil:
		f.topic, f.title, f.outdatesReminder = topicCancelled, event.Title+" was removed", hadDrive
		f.text = fmt.Sprintf("%s on %s was removed from the calendar.", event.Title, r.formatStart(event))
		f.subject.target = store.NotificationTargetHub
	case event.Cancelled:
		f.topic, f.title, f.outdatesReminder = topicCancelled, oldPlan.Event.Title+" is cancelled", hadDrive
		f.text = fmt.Sprintf("%s on %s is cancelled.", oldPlan.Event.Title, r.formatStart(oldPlan.Event))
	case oldPlan.Event.Cancelled:
		f.topic, f.title, f.text = topicRestored, event.Title+" is back on", r.formatRestoration(newPlan, write.Now)
		f.needsConfirmation = r.hasUnconfirmedDriveIn(newPlan)
	default:
		f.topic, f.title, f.text = topicChanged, event.Title+" has changed", r.formatEdit(change, write.Now)
		f.outdatesReminder = hadDrive && hasMoved(change)
		f.needsConfirmation = r.hasUnconfirmedDriveIn(newPlan)
	}
	if f.text == "" {
		return nil
	}
	return []fact{f}
}

// hasMoved reports whether the start, the venue or a departure time changed.
func hasMoved(change carpool.Change) bool {
	oldEvent, event := change.Old.Event, change.New.Event
	return !oldEvent.StartAt.Equal(event.StartAt) || carpool.HasNewVenue(oldEvent, event) ||
		!slices.EqualFunc(change.Old.Slots, change.New.Slots, func(a, b store.DriveSlot) bool { return a.DepartAt.Equal(b.DepartAt) })
}

func hasNewTitle(oldEvent, event store.Event) bool {
	return !strings.EqualFold(oldEvent.Title, event.Title)
}

func (r Recipient) hasUnconfirmedDriveIn(plan *carpool.Plan) bool {
	return slices.ContainsFunc(plan.Slots, func(slot store.DriveSlot) bool { return r.isResponsibleFor(&slot) && !slot.IsConfirmed })
}

func (r Recipient) formatRestoration(plan *carpool.Plan, now time.Time) string {
	sentences := []string{r.formatEvent(plan.Event), "It’s no longer cancelled."}
	for _, drive := range r.listOwnDrives([]*carpool.Plan{plan}) {
		directionText := wording.FormatDirection(drive.direction)
		if drive.isOverdue(now) {
			sentences = append(sentences, fmt.Sprintf("The %s %s.", directionText, r.formatLeaveNow(drive)))
		} else if !drive.isExpired(now) {
			sentences = append(sentences, fmt.Sprintf("%s for the %s.", r.formatLeaveBy(drive), directionText))
		}
	}
	return strings.Join(sentences, " ")
}

// formatEdit gives the old and the new value of what changed, or "" if none of it affects the recipient.
func (r Recipient) formatEdit(change carpool.Change, now time.Time) string {
	oldEvent, event := change.Old.Event, change.New.Event
	details := slices.Concat(
		r.listFieldEdits(oldEvent, event), r.listKidEdits(oldEvent, event), r.listNoRideMarks(oldEvent, event),
		r.listLostSeats(change), r.listDepartureEdits(change, now),
	)
	oldStart, start := r.formatStart(oldEvent), r.formatStart(event)
	switch {
	case oldStart != start:
		return wording.JoinNonEmpty(" ", fmt.Sprintf("%s moved from %s to %s.", event.Title, oldStart, start), strings.Join(details, " "))
	case hasNewTitle(oldEvent, event):
		// A title such as "POSTPONED: Game" can mean that the event is not still on.
		return fmt.Sprintf("%s (%s) has a new title. %s", event.Title, start, strings.Join(details, " "))
	case len(details) > 0:
		return fmt.Sprintf("%s is still on %s. %s", event.Title, start, strings.Join(details, " "))
	default:
		return ""
	}
}

func (r Recipient) listFieldEdits(oldEvent, event store.Event) []string {
	var sentences []string
	hasNewDuration := oldEvent.EndAt.Sub(oldEvent.StartAt) != event.EndAt.Sub(event.StartAt)
	oldEnd, end := r.formatEnd(oldEvent), r.formatEnd(event)
	if hasNewDuration && oldEnd != end && carpool.IsTimed(oldEvent) == carpool.IsTimed(event) {
		sentences = append(sentences, fmt.Sprintf("It now ends %s, not %s.", end, oldEnd))
	}
	if carpool.HasNewVenue(oldEvent, event) {
		sentences = append(sentences, formatVenueEdit(oldEvent.LocationText, event.LocationText))
	}
	if oldEvent.ArrivalOffsetMinutes != event.ArrivalOffsetMinutes {
		sentences = append(sentences, fmt.Sprintf("Arrive by %s, not %s.", r.formatArrival(event), r.formatArrival(oldEvent)))
	}
	if hasNewTitle(oldEvent, event) {
		sentences = append(sentences, fmt.Sprintf("It used to be called “%s”.", oldEvent.Title))
	}
	return sentences
}

func (r Recipient) formatArrival(event store.Event) string {
	return r.formatTime(carpool.GetVenueTime(store.DirectionTo, event), event, false)
}

func formatVenueEdit(oldVenue, venue string) string {
	switch {
	case oldVenue == "":
		return fmt.Sprintf("It will be at %s.", venue)
	case venue == "":
		return fmt.Sprintf("It’s no longer at %s, and has no location yet.", oldVenue)
	default:
		return fmt.Sprintf("It’s now at %s, not %s.", venue, oldVenue)
	}
}

func (r Recipient) listKidEdits(oldEvent, event store.Event) []string {
	var sentences []string
	if addedIDs := r.filterOwnKids(ids.Subtract(event.KidIDs, oldEvent.KidIDs...)); len(addedIDs) > 0 {
		sentences = append(sentences, fmt.Sprintf("It now includes %s.", r.formatKidNames(addedIDs)))
	}
	if removedIDs := r.filterOwnKids(ids.Subtract(oldEvent.KidIDs, event.KidIDs...)); len(removedIDs) > 0 {
		sentences = append(sentences, fmt.Sprintf("It no longer includes %s.", r.formatKidNames(removedIDs)))
	}
	return sentences
}

// listNoRideMarks tells guardians of the marks that stop a kid's alerts, which any member can set.
func (r Recipient) listNoRideMarks(oldEvent, event store.Event) []string {
	var sentences []string
	for _, direction := range carpool.Directions {
		directionText := wording.FormatDirection(direction)
		isNewlyMarked := slices.Contains(event.NoRideDirections, direction) && !slices.Contains(oldEvent.NoRideDirections, direction)
		if isNewlyMarked && r.isGuardianOfAny(event.KidIDs) {
			sentences = append(sentences, fmt.Sprintf("The %s is now marked “No ride needed”.", directionText))
		}
		markedIDs := ids.Subtract(event.NotRidingKidIDs[direction], oldEvent.NotRidingKidIDs[direction]...)
		if kidIDs := r.filterOwnKids(markedIDs); len(kidIDs) > 0 {
			sentences = append(sentences, fmt.Sprintf("The %s now has %s as “Not riding”.", directionText, r.formatKidNames(kidIDs)))
		}
	}
	return sentences
}

// listLostSeats tells guardians of a kid who only rode along and is now in no car. No alert follows,
// because the kid is not on the event.
func (r Recipient) listLostSeats(change carpool.Change) []string {
	var sentences []string
	for _, direction := range carpool.Directions {
		directionText := wording.FormatDirection(direction)
		ignoredIDs := slices.Concat(change.New.ListRiderIDs(direction), change.Old.Event.KidIDs, change.New.Event.KidIDs)
		if kidIDs := r.filterOwnKids(ids.Subtract(change.Old.ListRiderIDs(direction), ignoredIDs...)); len(kidIDs) > 0 {
			sentences = append(sentences, fmt.Sprintf("The %s no longer has a seat for %s.", directionText, r.formatKidNames(kidIDs)))
		}
	}
	return sentences
}

func (r Recipient) listDepartureEdits(change carpool.Change, now time.Time) []string {
	var sentences []string
	for _, slot := range change.New.ListUnexpiredSlots(now) {
		oldSlot := change.Old.FindSlot(slot.ID)
		hasSameDriver := oldSlot != nil && carpool.GetDriverID(oldSlot) == carpool.GetDriverID(slot)
		if hasSameDriver && r.isResponsibleFor(slot) && !oldSlot.DepartAt.Equal(slot.DepartAt) {
			sentences = append(sentences, r.formatDepartureEdit(newRide(change.Old.Event, oldSlot), newRide(change.New.Event, slot), now))
		}
	}
	return sentences
}

func (r Recipient) formatDepartureEdit(oldDrive, drive Ride, now time.Time) string {
	directionText := wording.FormatDirection(drive.direction)
	if drive.isOverdue(now) {
		return fmt.Sprintf("The %s %s.", directionText, r.formatLeaveNow(drive))
	}
	sentence := r.formatLeaveBy(drive) + " for the " + directionText
	if oldDeparture := r.formatDeparture(oldDrive.slot, oldDrive.event); oldDeparture != r.formatDeparture(drive.slot, drive.event) {
		sentence += ", not " + oldDeparture
	}
	return sentence + "."
}
