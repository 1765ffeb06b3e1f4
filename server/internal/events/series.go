package events

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

var errRuleNeedsAllFuture = apperror.NewInvalidInput("To change how an event repeats, apply the change to all future events.")

func insertSeries(
	ctx context.Context, tx *writes.Tx, template store.Event, rule api.RecurrenceRule, startDate time.Time,
) (store.Series, error) {
	series := store.Series{ID: uuid.New(), CircleID: template.CircleID, Rule: rule, StartDate: startDate, DeletedDates: []time.Time{}}
	setSeriesTimes(&series, template)
	if err := validateRule(rule, startDate); err != nil {
		return series, err
	}
	return series, tx.UpsertSeries(ctx, store.UpsertSeriesParams(series))
}

// createSeries starts on the first chosen weekday from the template's date on. The first event takes
// the template's id.
func createSeries(ctx context.Context, tx *writes.Tx, template store.Event, rule api.RecurrenceRule) error {
	startDate := carpool.GetLocalDate(template)
	for !slices.Contains(rule.Weekdays, timezone.GetISOWeekday(startDate)) {
		startDate = startDate.Add(day)
	}
	series, err := insertSeries(ctx, tx, template, rule, startDate)
	if err != nil {
		return err
	}
	events := buildOccurrences(template, series, listDates(series, startDate))
	if len(events) == 0 {
		return fmt.Errorf("weekdays=%v until=%s: %w", rule.Weekdays, rule.Until, errNoOccurrence)
	}
	events[0].ID = template.ID
	return schedule.CreateEvents(ctx, tx, events)
}

// repeatEvent makes a stored single event the first of a new series.
func repeatEvent(ctx context.Context, tx *writes.Tx, event store.Event, rule api.RecurrenceRule) error {
	if event.FeedID != nil {
		return fmt.Errorf("field=recurrenceRule: %w", errOwnedByFeed)
	}
	if event.SeriesID != nil {
		return fmt.Errorf("recurrenceRule with applyTo=this: %w", errRuleNeedsAllFuture)
	}
	series, err := insertSeries(ctx, tx, event, rule, carpool.GetLocalDate(event))
	if err != nil {
		return err
	}
	event.SeriesID, event.OccurrenceDate, event.EditedFields = &series.ID, &series.StartDate, nil
	if err := saveEvent(ctx, tx, event); err != nil {
		return err
	}
	return schedule.CreateEvents(ctx, tx, buildOccurrences(event, series, listDates(series, series.StartDate.Add(day))))
}

// deleteOccurrences records the deletion in the series, so that a later edit does not bring the dates back.
func deleteOccurrences(ctx context.Context, tx *writes.Tx, event store.Event, applyTo api.ApplyTo) error {
	series, events, err := loadSeries(ctx, tx, *event.SeriesID)
	if err != nil {
		return err
	}
	if applyTo == api.ApplyToFuture {
		events = slices.DeleteFunc(events, func(other store.Event) bool { return other.OccurrenceDate.Before(*event.OccurrenceDate) })
		// An occurrence that was edited alone can lie after the rule's last date.
		if lastDate := event.OccurrenceDate.Add(-day); lastDate.Before(series.Rule.Until.Time) {
			series.Rule.Until.Time = lastDate
		}
	} else {
		events = []store.Event{event}
		series.DeletedDates = append(series.DeletedDates, *event.OccurrenceDate)
	}

	if err := schedule.DeleteEvents(ctx, tx, events); err != nil {
		return err
	}
	if err := tx.UpsertSeries(ctx, store.UpsertSeriesParams(series)); err != nil {
		return err
	}
	return tx.DeleteSeriesIfEmpty(ctx, series.ID)
}

func loadSeries(ctx context.Context, tx *writes.Tx, seriesID uuid.UUID) (store.Series, []store.Event, error) {
	series, err := tx.GetSeries(ctx, seriesID)
	if err != nil {
		return series, nil, err
	}
	events, err := tx.ListEventsOfSeries(ctx, seriesID)
	return series, events, err
}
