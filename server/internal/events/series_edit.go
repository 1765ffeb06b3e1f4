package events

import (
	"context"
	"slices"
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

// seriesEdit is an "all future" edit, made on one occurrence.
type seriesEdit struct {
	input api.UpdateEventInput
	// template is that occurrence with input applied.
	template store.Event
	// oldDate and newDate are its occurrence date before and after the edit.
	oldDate time.Time
	newDate time.Time
	// kidChange is what the user did to the kids, which that occurrence can have had already.
	kidChange carpool.KidChange
}

// updateFutureEvents keeps the ids, drivers and riders of the occurrences that remain, and leaves
// those edited or deleted one by one as they are. A change of kids reaches the edited ones too.
func updateFutureEvents(
	ctx context.Context, tx *writes.Tx, oldEvent, newEvent store.Event, input api.UpdateEventInput, kidChange carpool.KidChange,
) error {
	edit := seriesEdit{
		input: input, template: newEvent, oldDate: *oldEvent.OccurrenceDate, newDate: *oldEvent.OccurrenceDate, kidChange: kidChange,
	}
	if carpool.HasNewDate(oldEvent, newEvent) {
		edit.newDate = carpool.GetLocalDate(newEvent)
	}
	series, events, err := loadSeries(ctx, tx, *oldEvent.SeriesID)
	if err != nil {
		return err
	}
	if err := edit.applyToSeries(&series); err != nil {
		return err
	}

	allocation := allocateDates(edit, series, events)
	series.DeletedDates = allocation.deletedDates
	if err := tx.UpsertSeries(ctx, store.UpsertSeriesParams(series)); err != nil {
		return err
	}
	err = schedule.UpdatePlans(ctx, tx, allocation.keptEvents, func(plan *carpool.Plan) error {
		edit.applyToOccurrence(&plan.Event, series, allocation.datesByEventID[plan.Event.ID])
		return nil
	})
	if err != nil {
		return err
	}
	if err := schedule.DeleteEvents(ctx, tx, allocation.droppedEvents); err != nil {
		return err
	}
	if err := schedule.CreateEvents(ctx, tx, edit.buildAddedOccurrences(series, events, allocation.freeDates)); err != nil {
		return err
	}
	return tx.DeleteSeriesIfEmpty(ctx, series.ID)
}

func (edit seriesEdit) hasNewTimes() bool {
	return edit.input.Start != nil || edit.input.End != nil || edit.input.TimeZone != nil
}

func (edit seriesEdit) hasNewDates() bool {
	return edit.input.RecurrenceRule.IsSpecified() || !edit.newDate.Equal(edit.oldDate)
}

func (edit seriesEdit) applyToSeries(series *store.Series) error {
	if edit.hasNewTimes() {
		setSeriesTimes(series, edit.template)
	}
	if !edit.hasNewDates() {
		return nil
	}

	moveWeekday(&series.Rule, edit.oldDate, edit.newDate)
	if edit.input.RecurrenceRule.IsNull() {
		series.Rule.Until.Time = edit.newDate
	} else if edit.input.RecurrenceRule.IsSpecified() {
		series.Rule = edit.input.RecurrenceRule.MustGet()
	}
	series.StartDate = edit.newDate
	// After a move of more than a week, the series still fills the dates from oldDate on.
	return validateRule(series.Rule, edit.oldDate.Add(min(edit.newDate.Sub(edit.oldDate), week)))
}

// moveWeekday replaces the weekday of oldDate with that of newDate. It extends the rule where the
// last occurrence of that weekday would move past its end.
func moveWeekday(rule *api.RecurrenceRule, oldDate, newDate time.Time) {
	weekdays := slices.DeleteFunc(rule.Weekdays, func(weekday int) bool { return weekday == timezone.GetISOWeekday(oldDate) })
	weekdays = append(weekdays, timezone.GetISOWeekday(newDate))
	slices.Sort(weekdays)
	rule.Weekdays = slices.Compact(weekdays)

	if lastDate := newDate.Add(rule.Until.Sub(oldDate).Truncate(week)); lastDate.After(rule.Until.Time) {
		rule.Until.Time = lastDate
	}
}

func (edit seriesEdit) applyToOccurrence(event *store.Event, series store.Series, date time.Time) {
	isTemplate := event.ID == edit.template.ID
	if isTemplate {
		*event = edit.template
	}
	event.OccurrenceDate = &date
	event.KidIDs = edit.kidChange.ApplyTo(event.KidIDs)
	if isTemplate || isEditedAlone(*event) {
		return
	}

	applyDetails(event, edit.input)
	if edit.input.LocationText != nil || edit.input.Lat.IsSpecified() {
		event.LocationText, event.Lat, event.Lng = edit.template.LocationText, edit.template.Lat, edit.template.Lng
	}
	if edit.hasNewTimes() {
		setOccurrenceTimes(event, series)
	}
}

// buildAddedOccurrences copies each new date from the regular occurrence before it. The template can
// hold values for one day only, or values that an earlier edit replaced from a later date on.
func (edit seriesEdit) buildAddedOccurrences(series store.Series, events []store.Event, dates []time.Time) []store.Event {
	regularEvents := slices.DeleteFunc(slices.Clone(events), func(event store.Event) bool { return len(event.EditedFields) > 0 })
	if len(regularEvents) == 0 {
		return buildOccurrences(edit.template, series, dates)
	}
	var addedEvents []store.Event
	for _, date := range dates {
		source := regularEvents[0]
		for _, event := range regularEvents {
			if event.OccurrenceDate.Before(date) || event.ID == edit.template.ID {
				source = event
			}
		}
		edit.applyToOccurrence(&source, series, date)
		sourceSeries := series
		setSeriesTimes(&sourceSeries, source)
		addedEvents = append(addedEvents, buildOccurrences(source, sourceSeries, []time.Time{date})...)
	}
	return addedEvents
}

// isEditedAlone ignores a change of kids: one family's absence must not keep the others on an old time or venue.
func isEditedAlone(event store.Event) bool {
	return slices.ContainsFunc(event.EditedFields, func(field string) bool { return field != carpool.FieldKidIDs })
}
