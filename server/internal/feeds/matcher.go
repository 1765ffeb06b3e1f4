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

// matchRules are tried in order. Title and start precede the bare UID, because some feeds number their
// events anew on every export. The last rule follows a change of time where no UID can.
var matchRules = []matchFields{
	byUID | byTitle,
	byTitle | byStart | byLocation,
	byTitle | byStart,
	byUID,
	byTitle | byDate,
}

var cancelledWordPattern = regexp.MustCompile(`(?i)^\W*cancell?ed\b`)

// normalizeTitle drops case, punctuation and the notes that a feed adds to the title of an existing event.
func normalizeTitle(title string) string {
	for _, pattern := range []*regexp.Regexp{cancelledWordPattern, titleTBDPattern, arrivalLeadPattern} {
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
