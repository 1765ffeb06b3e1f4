package ical

import (
	"cmp"
	"slices"
	"sort"
	"time"
)

// series holds the current revisions of the events that share a UID.
type series struct {
	// masters has several items where a producer reuses a UID for distinct events.
	masters []*event
	// overrides is sorted by originalStart.
	overrides []override
	// futureOverrides holds those overrides that have RANGE=THISANDFUTURE.
	futureOverrides []override
}

// override is an event that replaces the occurrence at originalStart.
type override struct {
	*event
	originalStart dateTime
}

// groupByUID keeps feed order. Each event without a UID is its own group.
func groupByUID(events []*event) [][]*event {
	groups := make([][]*event, 0, len(events))
	indexesByUID := make(map[string]int, len(events))
	for _, current := range events {
		if index, ok := indexesByUID[current.uid]; ok && current.uid != "" {
			groups[index] = append(groups[index], current)
		} else {
			indexesByUID[current.uid] = len(groups)
			groups = append(groups, []*event{current})
		}
	}
	return groups
}

// newSeries keeps the events with the highest SEQUENCE, separately for the
// master and for each overridden occurrence.
func newSeries(group []*event) series {
	var result series
	for _, candidate := range group {
		if candidate.recurrenceID == nil {
			result.addMaster(candidate)
		}
	}
	var candidates []override
	for _, candidate := range group {
		if candidate.recurrenceID != nil {
			candidates = append(candidates, result.newOverride(candidate))
		}
	}
	slices.SortStableFunc(candidates, func(a, b override) int {
		return cmp.Or(compareOriginalStart(a, b.originalStart.getInstant()), cmp.Compare(b.sequence, a.sequence))
	})
	for _, candidate := range candidates {
		result.addOverride(candidate)
	}
	return result
}

func (s *series) addMaster(candidate *event) {
	if len(s.masters) == 0 || candidate.sequence > s.masters[0].sequence {
		s.masters = []*event{candidate}
	} else if candidate.sequence == s.masters[0].sequence {
		s.masters = append(s.masters, candidate)
	}
}

// newOverride interprets RECURRENCE-ID against the master, or against source
// itself if there is no readable master. An untitled override takes the master's title.
func (s *series) newOverride(source *event) override {
	// The start of an unreadable event has no zone.
	seriesStart := source.start.withDefaultZone(utcZone)
	if len(s.masters) > 0 && s.masters[0].isReadable() {
		seriesStart = s.masters[0].start
		source.title = cmp.Or(source.title, s.masters[0].title)
	}
	return override{event: source, originalStart: alignWithSeries(*source.recurrenceID, seriesStart)}
}

// addOverride requires calls in order of original start, then of descending SEQUENCE.
func (s *series) addOverride(candidate override) {
	if latest, ok := s.findOverride(candidate.originalStart.getInstant()); ok && latest.sequence > candidate.sequence {
		return
	}
	s.overrides = append(s.overrides, candidate)
	if candidate.appliesToFuture {
		s.futureOverrides = append(s.futureOverrides, candidate)
	}
}

func (s *series) findOverride(originalStart time.Time) (override, bool) {
	index, ok := slices.BinarySearchFunc(s.overrides, originalStart, compareOriginalStart)
	if !ok {
		return override{}, false
	}
	return s.overrides[index], true
}

// findFutureOverride returns the last RANGE=THISANDFUTURE override at or before originalStart.
func (s *series) findFutureOverride(originalStart time.Time) (override, bool) {
	index := sort.Search(len(s.futureOverrides), func(index int) bool {
		return compareOriginalStart(s.futureOverrides[index], originalStart) > 0
	})
	if index == 0 {
		return override{}, false
	}
	return s.futureOverrides[index-1], true
}

func compareOriginalStart(candidate override, instant time.Time) int {
	return candidate.originalStart.getInstant().Compare(instant)
}

// getShift returns how far the override moved its occurrence, in wall-clock time.
func (o override) getShift() time.Duration {
	return o.start.wallClock.Sub(o.start.zone.getWallClock(o.originalStart.getInstant()))
}

// moveOccurrence applies the shift and the length of the override to a later occurrence.
func (o override) moveOccurrence(originalStart time.Time) period {
	moved := o.period
	moved.start.wallClock = o.start.zone.getWallClock(originalStart).Add(o.getShift())
	if moved.start.isDate {
		moved.start.wallClock = moved.start.wallClock.Round(day)
	}
	return moved
}
