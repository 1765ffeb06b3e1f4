package feeds

import (
	"cmp"
	"context"
	"slices"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

const (
	windowDaysBack    = 30
	windowMonthsAhead = 18
	// maxEventDuration keeps out ends such as the year 10000, which RFC 3339 cannot express.
	maxEventDuration = 5 * 365 * 24 * time.Hour

	maxTitleLength    = 200
	maxLocationLength = 500
	maxUIDLength      = 500
	// maxDescriptionLength is how much of a description is searched. None of it is stored.
	maxDescriptionLength = 2000

	fallbackTitle = "Untitled event"
)

// feedContents is what a feed says, independent of what is stored.
type feedContents struct {
	name string
	// events are ordered by start. They have the fields that a feed can give, and no ids or kids.
	events  []store.Event
	skipped []ical.UnreadableEvent
	// since is the start of the window, or of an event that began before the window and reaches into it.
	since time.Time
}

// parseContents returns the errors of ical.Parse. It is slow, so it runs before the circle is locked.
func parseContents(ctx context.Context, body []byte, circleTimeZone string, now time.Time) (feedContents, error) {
	options := ical.Options{
		DefaultTimeZone: timezone.MustLoad(circleTimeZone),
		WindowStart:     now.AddDate(0, 0, -windowDaysBack),
		WindowEnd:       now.AddDate(0, windowMonthsAhead, 0),
	}
	calendar, err := ical.Parse(ctx, body, options)
	if err != nil {
		return feedContents{}, err
	}

	contents := feedContents{
		name:    cleanText(calendar.Name, maxTitleLength),
		events:  make([]store.Event, 0, len(calendar.Occurrences)),
		skipped: calendar.UnreadableEvents,
		since:   options.WindowStart,
	}
	for _, occurrence := range calendar.Occurrences {
		if occurrence.End.Sub(occurrence.Start) > maxEventDuration {
			contents.skipped = append(contents.skipped, ical.UnreadableEvent{UID: occurrence.UID, Title: occurrence.Title})
			continue
		}
		event := convertOccurrence(occurrence, contents.name)
		contents.events = append(contents.events, event)
		if event.StartAt.Before(contents.since) {
			contents.since = event.StartAt
		}
	}
	slices.SortStableFunc(contents.events, func(a, b store.Event) int { return a.StartAt.Compare(b.StartAt) })
	return contents, nil
}

func convertOccurrence(occurrence ical.Occurrence, calendarName string) store.Event {
	occurrence.UID = cleanText(occurrence.UID, maxUIDLength)
	occurrence.Title = cleanTitle(occurrence.Title)
	occurrence.Location = cleanText(joinLines(occurrence.Location), maxLocationLength)
	occurrence.Description = truncateText(occurrence.Description, maxDescriptionLength)

	event := store.Event{Title: occurrence.Title, LocationText: occurrence.Location}
	event.Cancelled = occurrence.IsCancelled || cancelledSuffixPattern.MatchString(event.Title)
	setTimes(&event, occurrence)
	classifyEvent(&event, occurrence.Description, calendarName)
	if occurrence.Coordinates != nil {
		event.Lat, event.Lng = &occurrence.Coordinates.Latitude, &occurrence.Coordinates.Longitude
	}
	if occurrence.UID != "" {
		event.ExternalUID = new(occurrence.UID)
	}
	event.FeedState = &store.FeedEventState{
		UID:               occurrence.UID,
		OriginalStartUnix: occurrence.OriginalStart.Unix(),
		Title:             normalizeTitle(event.Title),
		StartUnix:         event.StartAt.Unix(),
		Date:              carpool.GetLocalDate(event).Format(time.DateOnly),
		Location:          event.LocationText,
		HasGeo:            occurrence.Coordinates != nil,
		IsCancelled:       event.Cancelled,
	}
	return event
}

func cleanTitle(title string) string {
	return cmp.Or(cleanText(title, maxTitleLength), fallbackTitle)
}
