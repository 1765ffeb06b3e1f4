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
// import creates them again.
func RecordDeletedEvents(ctx context.Context, tx *writes.Tx) error {
	statesByFeedID := map[uuid.UUID][]store.FeedEventState{}
	for _, change := range tx.Changes.Plans {
		if event := change.GetEvent(); change.New == nil && event.FeedID != nil {
			statesByFeedID[*event.FeedID] = append(statesByFeedID[*event.FeedID], *event.FeedState)
		}
	}
	for feedID, states := range statesByFeedID {
		if err := tx.AddDeletedFeedEvents(ctx, store.AddDeletedFeedEventsParams{ID: feedID, DeletedEvents: states}); err != nil {
			return fmt.Errorf("record deleted events of feed %s: %w", feedID, err)
		}
	}
	return nil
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
