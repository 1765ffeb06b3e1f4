// Package ical reads schedule feeds in iCalendar (RFC 5545) or xCal (RFC 6321)
// format and expands their events into occurrences. docs/feeds.md lists how it
// treats feeds that break those standards.
package ical

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"
)

const (
	maxOccurrenceCount = 10_000
	parseTimeout       = 5 * time.Second
)

// Every error from Parse matches one of these, unless the caller cancelled the context.
var (
	ErrEmptyBody          = errors.New("body is empty")
	ErrHTMLPage           = errors.New("body is an HTML page, not a calendar")
	ErrNotCalendar        = errors.New("body is neither iCalendar nor xCal")
	ErrTruncated          = errors.New("calendar is truncated")
	ErrTooLarge           = errors.New("calendar is too large")
	ErrTooManyOccurrences = fmt.Errorf("calendar has over %d occurrences in the window", maxOccurrenceCount)
	ErrDeadlineExceeded   = errors.New("parsing exceeded its deadline")
)

// Options holds the settings of one Parse call. Every field is required.
type Options struct {
	// DefaultTimeZone applies where neither the event nor the calendar names a zone.
	DefaultTimeZone *time.Location
	// An occurrence is returned if it ends after WindowStart and starts before
	// WindowEnd. All-day dates are compared as UTC dates.
	WindowStart, WindowEnd time.Time
}

// Calendar is a parsed feed. Its text is trimmed, valid UTF-8 without NUL characters.
type Calendar struct {
	Name string
	// Occurrences are grouped by UID in feed order, not sorted by time.
	Occurrences      []Occurrence
	UnreadableEvents []UnreadableEvent
}

// Occurrence is a single event, or one date of a recurring event.
type Occurrence struct {
	// UID can be empty, or shared by distinct events.
	UID string
	// OriginalStart is the start in UTC before any override moved it. It is zero
	// unless the event recurs.
	OriginalStart time.Time
	// Title, Description and Location can be empty, and have no length limit.
	Title       string
	Description string
	Location    string
	// Coordinates is nil if the feed gives no valid position.
	Coordinates *Coordinates
	// Start and the exclusive End are in TimeZone, at midnight if IsAllDay.
	Start, End time.Time
	// TimeZone is the first regional IANA zone among the event's, the calendar's
	// and Options.DefaultTimeZone.
	TimeZone       *time.Location
	IsAllDay       bool
	IsEndEstimated bool
	IsCancelled    bool
}

// UnreadableEvent is a VEVENT that was skipped. It is still in the feed, so
// stored occurrences with its UID are not missing.
type UnreadableEvent struct {
	UID   string
	Title string
	Cause error
}

// Parse returns the occurrences of the feed in body that overlap the window.
// It stops at the deadline of ctx or after parseTimeout, whichever is first.
func Parse(ctx context.Context, body []byte, options Options) (Calendar, error) {
	ctx, cancel := context.WithTimeout(ctx, parseTimeout)
	defer cancel()

	calendar, err := parseCalendar(ctx, body, options)
	if errors.Is(err, context.DeadlineExceeded) {
		return Calendar{}, ErrDeadlineExceeded
	}
	return calendar, err
}

func parseCalendar(ctx context.Context, body []byte, options Options) (Calendar, error) {
	root, err := decodeBody(body)
	if err != nil {
		return Calendar{}, err
	}
	zones, err := newZoneResolver(ctx, root, options)
	if err != nil {
		return Calendar{}, err
	}
	events, err := readEvents(ctx, root, zones)
	if err != nil {
		return Calendar{}, err
	}
	results := newCollector(options, len(events))
	for _, group := range groupByUID(events) {
		if err := results.addSeries(ctx, newSeries(group)); err != nil {
			return Calendar{}, err
		}
	}
	return Calendar{
		Name:             cmp.Or(root.getText("X-WR-CALNAME"), root.getText("NAME")),
		Occurrences:      results.occurrences,
		UnreadableEvents: results.unreadableEvents,
	}, nil
}
