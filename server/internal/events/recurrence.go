package events

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

const (
	maxSeriesYears  = 2
	startTimeLayout = "15:04"
	// day and week apply to dates, which are midnights in UTC.
	day  = 24 * time.Hour
	week = 7 * day
)

var (
	errSeriesTooLong = apperror.NewInvalidInput("An event can repeat for up to 2 years.")
	errNoOccurrence  = apperror.NewInvalidInput("None of the chosen days falls between the start and the last date.")
	errRangeReversed = apperror.NewInvalidInput("A break can’t end before it starts.")
)

func validateRule(rule api.RecurrenceRule, firstDate time.Time) error {
	if rule.Until.Before(firstDate) {
		return fmt.Errorf("until=%s is before start: %w", rule.Until, errNoOccurrence)
	}
	if rule.Until.After(firstDate.AddDate(maxSeriesYears, 0, 0)) {
		return fmt.Errorf("until=%s: %w", rule.Until, errSeriesTooLong)
	}
	for _, skipped := range rule.SkippedRanges {
		if skipped.To.Before(skipped.From.Time) {
			return fmt.Errorf("skippedRanges from=%s to=%s: %w", skipped.From, skipped.To, errRangeReversed)
		}
	}
	return nil
}

// listDates returns the dates of the series' rule from firstDate on.
func listDates(series store.Series, firstDate time.Time) []time.Time {
	var dates []time.Time
	for date := firstDate; !date.After(series.Rule.Until.Time); date = date.Add(day) {
		isChosenWeekday := slices.Contains(series.Rule.Weekdays, timezone.GetISOWeekday(date))
		if isChosenWeekday && isActiveWeek(series, date) && !isSkipped(series.Rule, date) {
			dates = append(dates, date)
		}
	}
	return dates
}

func isActiveWeek(series store.Series, date time.Time) bool {
	if series.Rule.IntervalWeeks == nil {
		return true
	}
	weekIndex := int(getMonday(date).Sub(getMonday(series.StartDate)) / week)
	return weekIndex%*series.Rule.IntervalWeeks == 0
}

func getMonday(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-timezone.GetISOWeekday(date))
}

func isSkipped(rule api.RecurrenceRule, date time.Time) bool {
	return slices.ContainsFunc(rule.SkippedRanges, func(skipped api.DateRange) bool {
		return !date.Before(skipped.From.Time) && !date.After(skipped.To.Time)
	})
}

// setSeriesTimes gives the series the event's wall-clock start, duration and zone.
func setSeriesTimes(series *store.Series, event store.Event) {
	series.TimeZone = event.TimeZone
	series.StartTime = timezone.ToLocal(event.StartAt, event.TimeZone).Format(startTimeLayout)
	series.DurationMin = max(1, int(event.EndAt.Sub(event.StartAt).Minutes()))
}

// setOccurrenceTimes puts the event at the series' wall-clock time on its occurrence date.
func setOccurrenceTimes(event *store.Event, series store.Series) {
	startTime, _ := time.Parse(startTimeLayout, series.StartTime) // Written by setSeriesTimes.
	wallClock := event.OccurrenceDate.Add(time.Duration(startTime.Hour()*60+startTime.Minute()) * time.Minute)
	event.TimeZone = series.TimeZone
	event.StartAt = timezone.ResolveWallClock(wallClock, timezone.MustLoad(series.TimeZone))
	event.EndAt = event.StartAt.Add(time.Duration(series.DurationMin) * time.Minute)
}

// buildOccurrences returns a new copy of template for each date.
func buildOccurrences(template store.Event, series store.Series, dates []time.Time) []store.Event {
	template.SeriesID = &series.ID
	template.Cancelled = false
	template.EditedFields, template.NoRideDirections, template.NotRidingKidIDs = nil, nil, nil

	events := make([]store.Event, len(dates))
	for index, date := range dates {
		events[index] = template
		events[index].ID = uuid.New()
		events[index].OccurrenceDate = &date
		setOccurrenceTimes(&events[index], series)
	}
	return events
}
