package ical

import (
	"context"
	"time"
)

// collector accumulates the distinct occurrences in the window, and the unreadable events.
type collector struct {
	options          Options
	occurrences      []Occurrence
	unreadableEvents []UnreadableEvent
	seenKeys         map[occurrenceKey]bool
}

// occurrenceKey holds the fields that make the occurrences of one UID distinct.
type occurrenceKey struct {
	uid, title, location string
	start, end           int64
	isCancelled          bool
}

func newCollector(options Options, eventCount int) *collector {
	capacity := min(eventCount, maxOccurrenceCount)
	return &collector{
		options:     options,
		occurrences: make([]Occurrence, 0, capacity),
		seenKeys:    make(map[occurrenceKey]bool, capacity),
	}
}

func (c *collector) addSeries(ctx context.Context, source series) error {
	for _, master := range source.masters {
		if err := c.addMaster(ctx, master, source); err != nil {
			return err
		}
	}
	for _, current := range source.overrides {
		originalStart := current.originalStart.getInstant()
		// EXDATE also deletes an occurrence that was edited earlier.
		if len(source.masters) > 0 && source.masters[0].isExcluded(originalStart) {
			continue
		}
		if !current.isReadable() {
			c.addUnreadableEvent(current.event, current.readErr)
		} else if err := c.addOccurrence(ctx, current.event, current.period, originalStart); err != nil {
			return err
		}
	}
	return nil
}

func (c *collector) addMaster(ctx context.Context, master *event, source series) error {
	periods, err := expandRecurrenceSet(master, source.futureOverrides, c.options)
	if err != nil {
		c.addUnreadableEvent(master, err)
	}
	for _, current := range periods {
		if err := c.addMasterPeriod(ctx, master, current, source); err != nil {
			return err
		}
	}
	return ctx.Err()
}

// addMasterPeriod skips a period that has its own override or follows an unreadable future override.
func (c *collector) addMasterPeriod(ctx context.Context, master *event, current period, source series) error {
	originalStart := current.start.getInstant()
	_, hasOverride := source.findOverride(originalStart)
	future, hasFutureOverride := source.findFutureOverride(originalStart)
	switch {
	case hasOverride, hasFutureOverride && !future.isReadable():
		return nil
	case hasFutureOverride:
		return c.addOccurrence(ctx, future.event, future.moveOccurrence(originalStart), originalStart)
	case master.isRecurring():
		return c.addOccurrence(ctx, master, current, originalStart)
	default:
		return c.addOccurrence(ctx, master, current, time.Time{})
	}
}

func (c *collector) addOccurrence(ctx context.Context, source *event, current period, originalStart time.Time) error {
	if current.overlapsWindow(c.options.WindowStart, c.options.WindowEnd) {
		c.addIfDistinct(newOccurrence(source, current, originalStart))
	}
	if len(c.occurrences) > maxOccurrenceCount {
		return ErrTooManyOccurrences
	}
	return ctx.Err()
}

func (c *collector) addIfDistinct(occurrence Occurrence) {
	key := occurrenceKey{
		uid:         occurrence.UID,
		title:       occurrence.Title,
		location:    occurrence.Location,
		start:       occurrence.Start.Unix(),
		end:         occurrence.End.Unix(),
		isCancelled: occurrence.IsCancelled,
	}
	if !c.seenKeys[key] {
		c.seenKeys[key] = true
		c.occurrences = append(c.occurrences, occurrence)
	}
}

func (c *collector) addUnreadableEvent(source *event, cause error) {
	c.unreadableEvents = append(c.unreadableEvents, UnreadableEvent{UID: source.uid, Title: source.title, Cause: cause})
}

func newOccurrence(source *event, current period, originalStart time.Time) Occurrence {
	return Occurrence{
		UID:            source.uid,
		OriginalStart:  originalStart.UTC(),
		Title:          source.title,
		Description:    source.description,
		Location:       source.location,
		Coordinates:    source.coordinates,
		Start:          current.start.getInstant().In(source.timeZone),
		End:            current.getEnd().In(source.timeZone),
		TimeZone:       source.timeZone,
		IsAllDay:       current.start.isDate,
		IsEndEstimated: current.isEndEstimated(),
		IsCancelled:    source.isCancelled,
	}
}
