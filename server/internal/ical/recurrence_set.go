package ical

import (
	"cmp"
	"slices"
)

// expandRecurrenceSet returns the periods of master before overrides: RDATE,
// DTSTART and RRULE without EXDATE, each start once (RFC 5545 section 3.8.5).
func expandRecurrenceSet(master *event, futureOverrides []override, options Options) ([]period, error) {
	if !master.isReadable() {
		return nil, master.readErr
	}
	periods, err := listIncludedPeriods(master, futureOverrides, options)
	if err != nil {
		return nil, err
	}
	seenStarts := map[int64]bool{}
	return slices.DeleteFunc(periods, func(candidate period) bool {
		start := candidate.start.getInstant()
		isRepeated := seenStarts[start.Unix()]
		seenStarts[start.Unix()] = true
		return isRepeated || master.isExcluded(start)
	}), nil
}

// listIncludedPeriods lists RDATE first, so that its length wins at a repeated
// start. Rules are expanded only near the window.
func listIncludedPeriods(master *event, futureOverrides []override, options Options) ([]period, error) {
	periods := make([]period, 0, len(master.additions)+1)
	for _, addition := range master.additions {
		periods = append(periods, period{start: addition.start, length: cmp.Or(addition.length, master.length)})
	}
	if len(master.rules) == 0 {
		return append(periods, master.period), nil
	}
	marginDays := calculateMarginDays(master, futureOverrides)
	from, to := options.WindowStart.AddDate(0, 0, -marginDays), options.WindowEnd.AddDate(0, 0, marginDays)
	for _, rule := range master.rules {
		starts, err := expandRule(rule, master.start, from, to)
		if err != nil {
			return nil, err
		}
		for _, start := range starts {
			periods = append(periods, period{start: start, length: master.length})
		}
	}
	return periods, nil
}

// calculateMarginDays returns how far outside the window an occurrence can
// originally start and still overlap it, through its length, a shift or its UTC offset.
func calculateMarginDays(master *event, futureOverrides []override) int {
	marginDays := master.length.countDays()
	for _, future := range futureOverrides {
		if future.isReadable() {
			shift := duration{exact: future.getShift().Abs()}
			marginDays = max(marginDays, shift.countDays()+future.length.countDays())
		}
	}
	return marginDays + 2
}
