package feeds

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// RecordDeletedEvents is a writes.Listener. It adds deleted events to their feed's list, so that no
// import creates them again unchanged.
func RecordDeletedEvents(ctx context.Context, tx *writes.Tx) error {
	statesByFeedID := map[uuid.UUID][]store.FeedEventState{}
	for _, change := range tx.Changes.Plans {
		if event := change.GetEvent(); change.New == nil && event.FeedID != nil {
			state := *event.FeedState
			state.IsCancelled = event.Cancelled // An event that is missing from the feed is cancelled too.
			statesByFeedID[*event.FeedID] = append(statesByFeedID[*event.FeedID], state)
		}
	}
	for feedID, states := range statesByFeedID {
		if err := tx.AddDeletedFeedEvents(ctx, store.AddDeletedFeedEventsParams{ID: feedID, DeletedEvents: states}); err != nil {
			return fmt.Errorf("record deleted events of feed %s: %w", feedID, err)
		}
	}
	return nil
}

// dropOutdatedDeletions returns stored without the deleted events that the feed has since restored or
// moved to another date. It unmatches them, so that the import creates them again.
func dropOutdatedDeletions(stored []*candidate) []*candidate {
	var remaining []*candidate
	for _, current := range stored {
		if current.event == nil && current.match != nil && isRescheduled(current.state, current.match.state) {
			current.match.match = nil
		} else {
			remaining = append(remaining, current)
		}
	}
	return remaining
}

func isRescheduled(oldState, newState store.FeedEventState) bool {
	return oldState.Date != newState.Date || (oldState.IsCancelled && !newState.IsCancelled)
}

// listDeletedEvents returns the feed's list after an import: each entry follows its event in the feed,
// and is dropped once the event has left the window.
func listDeletedEvents(stored []*candidate, since time.Time) []store.FeedEventState {
	states := []store.FeedEventState{}
	for _, current := range stored {
		if current.event != nil {
			continue
		}
		if current.match != nil {
			states = append(states, current.match.state)
		} else if current.state.StartUnix >= since.Unix() {
			states = append(states, current.state)
		}
	}
	return states
}
