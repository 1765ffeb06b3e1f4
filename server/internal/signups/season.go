package signups

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// ImportSeason adds one slot for each of the feed's game dates that has none, and returns their count.
func (s *Service) ImportSeason(ctx context.Context, sheetID uuid.UUID, input api.ImportSeasonInput) (int, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (int, error) {
		sheet, err := lockSheetForEditing(ctx, tx, sheetID)
		if err != nil {
			return 0, err
		}
		games, err := assignGamesToTeam(ctx, tx, input.FeedID, sheet)
		if err != nil {
			return 0, err
		}
		editor, err := loadSlotEditor(ctx, tx, sheet)
		if err != nil {
			return 0, err
		}
		editor.addGameSlots(games, input)
		return len(editor.inserts), editor.saveSlots(ctx, tx)
	})
}

// assignGamesToTeam sets the teamId of the feed's games, by which the app finds a team's feed again,
// and returns the games in order of start.
func assignGamesToTeam(ctx context.Context, tx *writes.Tx, feedID uuid.UUID, sheet store.SignupSheet) ([]store.Event, error) {
	isInCircle, err := tx.IsSeriesOrFeedInCircle(ctx, store.IsSeriesOrFeedInCircleParams{CircleID: sheet.CircleID, FeedID: &feedID})
	if err != nil {
		return nil, err
	}
	if !isInCircle {
		return nil, fmt.Errorf("feedId=%s is not in the circle: %w", feedID, apperror.ErrNotFound)
	}
	games, err := tx.ListGamesOfFeeds(ctx, []uuid.UUID{feedID})
	if err != nil {
		return nil, err
	}
	return games, schedule.UpdatePlans(ctx, tx, games, func(plan *carpool.Plan) error {
		plan.Event.TeamID = &sheet.TeamID
		return nil
	})
}

func (editor *slotEditor) addGameSlots(games []store.Event, input api.ImportSeasonInput) {
	skippedDates := map[string]bool{}
	for _, row := range editor.rowsByID {
		skippedDates[row.SignupSlot.Date.Format(time.DateOnly)] = true
	}
	for _, date := range input.ExcludedDates {
		skippedDates[date.Format(time.DateOnly)] = true
	}
	for _, game := range games {
		date := carpool.GetLocalDate(game)
		if dateKey := date.Format(time.DateOnly); !game.Cancelled && !skippedDates[dateKey] {
			skippedDates[dateKey] = true
			editor.addSlot(store.SignupSlot{ID: uuid.New(), Date: date, Label: input.Label, Needed: input.Needed, EventID: &game.ID})
		}
	}
}
