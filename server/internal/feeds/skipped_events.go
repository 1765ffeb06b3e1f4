package feeds

import (
	"slices"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/store"
)

// skippedIndex recognizes the stored copies of unreadable events, which are not missing from the feed.
type skippedIndex struct{ uids, titles map[string]bool }

// indexSkippedEvents uses an event's title only where its UID cannot identify it, because many events
// share a title. stored must have been matched.
func indexSkippedEvents(skipped []ical.UnreadableEvent, stored []*candidate) skippedIndex {
	hasChangedUIDs := slices.ContainsFunc(stored, func(current *candidate) bool {
		return current.match != nil && current.match.state.UID != current.state.UID
	})
	index := skippedIndex{uids: map[string]bool{}, titles: map[string]bool{}}
	for _, event := range skipped {
		if event.UID != "" {
			index.uids[cleanText(event.UID, maxUIDLength)] = true
		}
		if event.UID == "" || hasChangedUIDs {
			index.titles[normalizeTitle(cleanTitle(event.Title))] = true
		}
	}
	return index
}

func (index skippedIndex) containsEvent(state store.FeedEventState) bool {
	return index.uids[state.UID] || index.titles[state.Title]
}
