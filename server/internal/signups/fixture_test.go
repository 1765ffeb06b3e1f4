package signups_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

const cancelled = "STATUS:CANCELLED"

// seasonFixture is a published sheet without slots, and a feed of games.
type seasonFixture struct {
	testserver.Sheet
	feedID uuid.UUID
}

func buildGame(uid, start string, properties ...string) string {
	return testserver.BuildFeedEvent(uid, "Game vs "+uid, "2027-"+start, properties...)
}

func startSeason(t *testing.T, games ...string) seasonFixture {
	f := seasonFixture{testserver.StartWithSheet(t), uuid.New()}
	f.Guardian.Patch(f.SheetPath, JSON{"deletedSlotIds": []uuid.UUID{f.SlotID}}).RequireSuccess()
	f.uploadGames(games...)
	return f
}

// startClaimedSeason imports the games, and has Member claim the slot of March 13.
func startClaimedSeason(t *testing.T, games ...string) seasonFixture {
	f := startSeason(t, games...)
	f.importSeason(nil)
	f.SlotID = testserver.FindRow(t, f.Member.SyncRows().SignupSlots, func(slot api.SignupSlot) bool { return slot.Date.Day() == 13 }).ID
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	return f
}

func (f seasonFixture) uploadGames(games ...string) {
	f.Guardian.UploadFeed(f.CircleID, f.feedID, []uuid.UUID{f.KidID}, testserver.BuildCalendar(games...)).RequireSuccess()
}

func (f seasonFixture) importSeason(overrides JSON) int {
	var result api.ImportSeasonResult
	body := testserver.MergeJSON(JSON{"feedId": f.feedID, "label": "Snacks", "needed": 1}, overrides)
	f.Guardian.Post(f.SheetPath+"/season-import", body).RequireSuccess().DecodeJSON(&result)
	return result.CreatedSlotCount
}

func (f seasonFixture) deleteMorningGame() {
	game := testserver.FindRow(f.T, f.Guardian.SyncRows().Events, func(event api.Event) bool { return event.Title == "Game vs a" })
	f.Guardian.DeleteEvent(game.ID).RequireSuccess()
}

// describeSlots returns each slot as "03-13 cancelled claimed", in order of date.
func describeSlots(f testserver.Sheet) []string {
	rows := f.Organizer.SyncRows()
	var descriptions []string
	for _, slot := range rows.SignupSlots {
		description := slot.Date.Format("01-02")
		if slot.Cancelled {
			description += " cancelled"
		}
		if slices.ContainsFunc(rows.Claims, func(claim api.Claim) bool { return claim.SlotID == slot.ID }) {
			description += " claimed"
		}
		descriptions = append(descriptions, description)
	}
	slices.Sort(descriptions)
	return descriptions
}
