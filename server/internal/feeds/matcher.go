package feeds

import (
	"regexp"
	"strings"

	"thirdrow/server/internal/store"
)

// matchFields is a set of the fields of store.FeedEventState that must be equal.
type matchFields uint8

const (
	// byUID includes the original start, and never matches a UID that is absent or shared.
	byUID matchFields = 1 << iota
	byTitle
	byStart
	byDate
	byLocation
)

// minRenumberedCount is above two, because two events can swap their dates.
const minRenumberedCount = 3

var (
	cancelledPrefixPattern = regexp.MustCompile(`(?i)^\W*cancell?ed\b`)
	// cancelledSuffixPattern matches "Game (CANCELED)" and "Practice - Cancelled", but not "Game (not cancelled)".
	cancelledSuffixPattern = regexp.MustCompile(`(?i)(?:[\[(*:–—]| -|- ) ?cancell?ed[\])*!. ]*$`)
)

// normalizeTitle drops case, punctuation and the notes that a feed adds to the title of an existing event.
func normalizeTitle(title string) string {
	for _, pattern := range []*regexp.Regexp{cancelledPrefixPattern, cancelledSuffixPattern, titleTBDPattern, arrivalLeadPattern} {
		title = pattern.ReplaceAllString(title, "")
	}
	return strings.TrimSpace(string(splitWords(title)))
}

// candidate is one side of a match: an event in the feed, a stored event, or one that a user deleted.
type candidate struct {
	state store.FeedEventState
	// event is nil for a deleted event.
	event        *store.Event
	hasUniqueUID bool
	match        *candidate
}

func newCandidates(events []store.Event, deletedEvents ...store.FeedEventState) []*candidate {
	candidates := make([]*candidate, 0, len(events)+len(deletedEvents))
	for index := range events {
		candidates = append(candidates, &candidate{state: *events[index].FeedState, event: &events[index]})
	}
	for _, state := range deletedEvents {
		candidates = append(candidates, &candidate{state: state})
	}

	countsByKey := make(map[store.FeedEventState]int, len(candidates))
	for _, current := range candidates {
		countsByKey[current.getKey(byUID)]++
	}
	for _, current := range candidates {
		current.hasUniqueUID = current.state.UID != "" && countsByKey[current.getKey(byUID)] == 1
	}
	return candidates
}

// getKey returns the state with only the given fields set.
func (c *candidate) getKey(fields matchFields) store.FeedEventState {
	var key store.FeedEventState
	if fields&byUID != 0 {
		key.UID, key.OriginalStartUnix = c.state.UID, c.state.OriginalStartUnix
	}
	if fields&byTitle != 0 {
		key.Title = c.state.Title
	}
	if fields&byStart != 0 {
		key.StartUnix = c.state.StartUnix
	}
	if fields&byDate != 0 {
		key.Date = c.state.Date
	}
	if fields&byLocation != 0 {
		key.Location = c.state.Location
	}
	return key
}

func (c *candidate) canMatch(fields matchFields) bool {
	return c.match == nil && (fields&byUID == 0 || c.hasUniqueUID)
}

// matchFeedEvents pairs a feed's stored and incoming events. Title and start precede the bare UID,
// because some feeds number their events anew on every export. The last rule follows a change of time
// where no UID can.
func matchFeedEvents(stored, incoming []*candidate) {
	if countRenumberedEvents(stored, incoming) < minRenumberedCount {
		matchCandidates(stored, incoming, byUID|byTitle)
	}
	matchCandidates(stored, incoming, byTitle|byStart|byLocation, byTitle|byStart, byUID, byTitle|byDate)
}

// countRenumberedEvents counts the incoming events whose title and start are stored, while their UID
// names a stored event on another date.
func countRenumberedEvents(stored, incoming []*candidate) int {
	isStoredByKey, datesByKey := map[store.FeedEventState]bool{}, map[store.FeedEventState]string{}
	for _, current := range stored {
		isStoredByKey[current.getKey(byTitle|byStart)] = true
		if current.hasUniqueUID {
			datesByKey[current.getKey(byUID)] = current.state.Date
		}
	}
	count := 0
	for _, current := range incoming {
		date, isKnownUID := datesByKey[current.getKey(byUID)]
		if isKnownUID && date != current.state.Date && isStoredByKey[current.getKey(byTitle|byStart)] {
			count++
		}
	}
	return count
}

// matchCandidates pairs unmatched candidates, in linear time. Those with equal keys pair in list order.
func matchCandidates(stored, incoming []*candidate, rules ...matchFields) {
	for _, fields := range rules {
		queuesByKey := map[store.FeedEventState][]*candidate{}
		for _, current := range stored {
			if current.canMatch(fields) {
				key := current.getKey(fields)
				queuesByKey[key] = append(queuesByKey[key], current)
			}
		}
		for _, current := range incoming {
			key := current.getKey(fields)
			if queue := queuesByKey[key]; len(queue) > 0 && current.canMatch(fields) {
				current.match, queue[0].match = queue[0], current
				queuesByKey[key] = queue[1:]
			}
		}
	}
}
