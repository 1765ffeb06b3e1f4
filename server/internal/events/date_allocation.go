package events

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
)

// dateAllocation matches a series' stored occurrences to the dates of its edited rule.
type dateAllocation struct {
	keptEvents     []store.Event
	datesByEventID map[uuid.UUID]time.Time
	droppedEvents  []store.Event
	deletedDates   []time.Time
	// freeDates are the rule's dates that nothing has taken. Each needs a new event.
	freeDates []time.Time
}

// allocateDates keeps an occurrence on its date if the rule still has it. Otherwise the occurrence
// moves as far as the edited one did, or is dropped. events is the whole series.
func allocateDates(edit seriesEdit, series store.Series, events []store.Event) dateAllocation {
	shift := edit.newDate.Sub(edit.oldDate)
	allocation := dateAllocation{datesByEventID: map[uuid.UUID]time.Time{}, deletedDates: []time.Time{}}
	if edit.hasNewDates() {
		allocation.freeDates = listDates(series, edit.oldDate.Add(min(0, shift)))
	}

	displacedEvents := allocation.keepEventsOnTheirDates(edit, events)
	for _, date := range series.DeletedDates {
		if !allocation.takeDate(date) && date.After(edit.oldDate) && allocation.takeDate(date.Add(shift)) {
			date = date.Add(shift)
		}
		allocation.deletedDates = append(allocation.deletedDates, date)
	}
	for _, event := range displacedEvents {
		allocation.shiftOrDropEvent(event, shift)
	}
	return allocation
}

// keepEventsOnTheirDates returns the future occurrences whose date the rule no longer has.
func (allocation *dateAllocation) keepEventsOnTheirDates(edit seriesEdit, events []store.Event) []store.Event {
	var displacedEvents []store.Event
	for _, event := range events {
		switch date := *event.OccurrenceDate; {
		case event.ID == edit.template.ID && !date.Equal(edit.newDate):
			allocation.takeDate(date)
			allocation.takeDate(edit.newDate)
			allocation.keepEvent(event, edit.newDate)
		case date.Before(edit.oldDate):
			allocation.takeDate(date)
		case !edit.hasNewDates() || allocation.takeDate(date):
			allocation.keepEvent(event, date)
		default:
			displacedEvents = append(displacedEvents, event)
		}
	}
	return displacedEvents
}

func (allocation *dateAllocation) shiftOrDropEvent(event store.Event, shift time.Duration) {
	switch shiftedDate := event.OccurrenceDate.Add(shift); {
	case allocation.takeDate(shiftedDate):
		allocation.keepEvent(event, shiftedDate)
	case isEditedAlone(event):
		allocation.keepEvent(event, *event.OccurrenceDate)
	default:
		allocation.droppedEvents = append(allocation.droppedEvents, event)
	}
}

func (allocation *dateAllocation) keepEvent(event store.Event, date time.Time) {
	allocation.keptEvents = append(allocation.keptEvents, event)
	allocation.datesByEventID[event.ID] = date
}

// takeDate removes date from freeDates, and reports whether it was there.
func (allocation *dateAllocation) takeDate(date time.Time) bool {
	index := slices.IndexFunc(allocation.freeDates, date.Equal)
	if index >= 0 {
		allocation.freeDates = slices.Delete(allocation.freeDates, index, index+1)
	}
	return index >= 0
}
