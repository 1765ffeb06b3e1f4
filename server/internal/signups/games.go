package signups

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// gameIndex holds what decides where slots go: a write's changed events, and the games of their feeds.
type gameIndex struct {
	// eventsByID holds the latest version of each event, deleted ones included.
	eventsByID    map[uuid.UUID]store.Event
	isDeletedByID map[uuid.UUID]bool
	feedIDs       []uuid.UUID
	feedGames     []store.Event
}

// ReconcileGameSlots is a listener that makes the slots of unfinished sheets follow their games.
func ReconcileGameSlots(ctx context.Context, tx *writes.Tx) error {
	index := indexChangedEvents(tx.Changes.Plans)
	if len(index.eventsByID) == 0 {
		return nil
	}
	slots, err := tx.ListUnfinishedSlotsOfGames(ctx, store.ListUnfinishedSlotsOfGamesParams{
		EventIDs: slices.Collect(maps.Keys(index.eventsByID)), FeedIDs: index.feedIDs,
	})
	if err != nil || len(slots) == 0 {
		return err
	}
	if err := index.loadFeedGames(ctx, tx); err != nil {
		return err
	}

	changes := slotChanges{}
	for _, oldSlot := range slots {
		game := index.selectGame(oldSlot, slots)
		if game == nil {
			changes.addDeletion(oldSlot)
			continue
		}
		slot := oldSlot
		slot.EventID, slot.Date, slot.Cancelled = &game.ID, carpool.GetLocalDate(*game), game.Cancelled
		changes.addUpdate(oldSlot, slot)
	}
	return changes.writeRows(ctx, tx, slots[0].CircleID)
}

func indexChangedEvents(changes []carpool.Change) *gameIndex {
	index := &gameIndex{eventsByID: map[uuid.UUID]store.Event{}, isDeletedByID: map[uuid.UUID]bool{}}
	for _, change := range changes {
		if !canAffectSlots(change) {
			continue
		}
		event := change.GetEvent()
		index.eventsByID[event.ID] = event
		index.isDeletedByID[event.ID] = change.New == nil
		if event.FeedID != nil {
			index.feedIDs = ids.Merge(index.feedIDs, *event.FeedID)
		}
	}
	return index
}

func canAffectSlots(change carpool.Change) bool {
	switch {
	case change.New == nil:
		return true
	case change.Old == nil:
		return change.New.Event.FeedID != nil && change.New.Event.Type == store.EventTypeGame
	default:
		oldEvent, newEvent := change.Old.Event, change.New.Event
		return oldEvent.Cancelled != newEvent.Cancelled || carpool.HasNewDate(oldEvent, newEvent)
	}
}

func (index *gameIndex) loadFeedGames(ctx context.Context, tx *writes.Tx) error {
	games, err := tx.ListGamesOfFeeds(ctx, index.feedIDs)
	if err != nil {
		return fmt.Errorf("list games: feedIds=%v: %w", index.feedIDs, err)
	}
	index.feedGames = games
	for _, game := range games {
		index.eventsByID[game.ID] = game
	}
	return nil
}

// selectGame returns the game that slot now belongs to, or nil if it has none. A doubleheader shares
// one slot, so a slot stays on its date while a game there has no other slot on the sheet.
func (index *gameIndex) selectGame(slot store.SignupSlot, slots []store.SignupSlot) *store.Event {
	ownGame := index.eventsByID[*slot.EventID]
	if index.isDeletedByID[ownGame.ID] {
		return index.findGameOnDate(ownGame.FeedID, slot.Date)
	}
	if !ownGame.Cancelled && carpool.GetLocalDate(ownGame).Equal(slot.Date) {
		return &ownGame
	}
	otherGame := index.findGameOnDate(ownGame.FeedID, slot.Date)
	if otherGame == nil || otherGame.Cancelled || hasSlot(slots, slot.SheetID, otherGame.ID) {
		return &ownGame
	}
	return otherGame
}

func hasSlot(slots []store.SignupSlot, sheetID, gameID uuid.UUID) bool {
	return slices.ContainsFunc(slots, func(slot store.SignupSlot) bool {
		return slot.SheetID == sheetID && *slot.EventID == gameID
	})
}

// findGameOnDate returns the date's first game that is not cancelled, or else a cancelled one, or nil.
func (index *gameIndex) findGameOnDate(feedID *uuid.UUID, date time.Time) *store.Event {
	var cancelledGame *store.Event
	for _, game := range index.feedGames {
		if !ids.IsEqual(feedID, *game.FeedID) || !carpool.GetLocalDate(game).Equal(date) {
			continue
		}
		if !game.Cancelled {
			return new(game)
		}
		cancelledGame = new(game)
	}
	return cancelledGame
}
