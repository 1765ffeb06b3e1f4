package signups_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func buildTenGames() []string {
	var games []string
	for index := range 10 {
		games = append(games, buildGame(fmt.Sprint(index), fmt.Sprintf("04-1%d 09:00", index)))
	}
	return games
}

func TestTenGamesGiveTenSlots(t *testing.T) {
	t.Parallel()
	f := startSeason(t, buildTenGames()...)

	require.Equal(t, 10, f.importSeason(nil))
	require.Len(t, describeSlots(f.Sheet), 10)
}

func TestASecondImportCreatesNoSlot(t *testing.T) {
	t.Parallel()
	f := startSeason(t, buildTenGames()...)
	f.importSeason(nil)

	require.Zero(t, f.importSeason(nil))
	require.Len(t, describeSlots(f.Sheet), 10)
}

func TestADoubleheaderIsOneSlotOnItsLocalDate(t *testing.T) {
	t.Parallel()
	f := startSeason(t, buildGame("a", "03-13 09:00"), buildGame("b", "03-13 20:00"))

	f.importSeason(nil)

	require.Equal(t, []string{"03-13"}, describeSlots(f.Sheet))
}

func TestImportSkipsPracticesCancelledGamesAndExcludedDates(t *testing.T) {
	t.Parallel()
	practice := testserver.BuildFeedEvent("p", "Practice", "2027-03-11 17:00")
	f := startSeason(t, practice, buildGame("a", "03-13 09:00"), buildGame("b", "03-20 09:00", cancelled), buildGame("c", "03-27 09:00"))

	f.importSeason(JSON{"excludedDates": []string{"2027-03-27"}})

	require.Equal(t, []string{"03-13"}, describeSlots(f.Sheet))
}

func TestImportAssignsTheGamesToTheTeam(t *testing.T) {
	t.Parallel()
	f := startSeason(t, buildGame("a", "03-13 09:00"))

	f.importSeason(nil)

	rows := f.Member.SyncRows()
	require.Equal(t, f.TeamID, rows.GetEvent(rows.SignupSlots[0].EventID.MustGet()).TeamID.MustGet())
}

func TestImportRefusesAFeedOfAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startSeason(t, buildGame("a", "03-13 09:00"))
	otherSheetID := f.Guardian.CreateSheet(f.Guardian.CreateTeam(f.Guardian.CreateCircle("Southside")))

	response := f.Guardian.Post(fmt.Sprintf("/sheets/%s/season-import", otherSheetID), JSON{
		"feedId": f.feedID, "label": "Snacks", "needed": 1,
	})

	response.RequireError(http.StatusNotFound, "not_found")
}
