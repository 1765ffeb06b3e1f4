package signups_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

var (
	morningGame   = buildGame("a", "03-13 09:00")
	afternoonGame = buildGame("b", "03-13 14:00")
)

func TestASlotFollowsItsGameThroughFeedVersions(t *testing.T) {
	t.Parallel()
	cancelledMorningGame, cancelledAfternoonGame := buildGame("a", "03-13 09:00", cancelled), buildGame("b", "03-13 14:00", cancelled)
	movedMorningGame := buildGame("a", "03-20 09:00")

	for name, test := range map[string]struct {
		feedVersions  [][]string
		expectedSlots []string
	}{
		"moved":     {[][]string{{morningGame}, {movedMorningGame}}, []string{"03-20 claimed"}},
		"cancelled": {[][]string{{morningGame}, {cancelledMorningGame}}, []string{"03-13 cancelled claimed"}},
		"restored":  {[][]string{{morningGame}, {cancelledMorningGame}, {morningGame}}, []string{"03-13 claimed"}},
		"replaced by a new game on its date": {
			[][]string{{morningGame}, {cancelledMorningGame}, {cancelledMorningGame, afternoonGame}}, []string{"03-13 claimed"},
		},
		"whole season moved by a week": {
			[][]string{{morningGame, buildGame("b", "03-20 09:00")}, {movedMorningGame, buildGame("b", "03-27 09:00")}},
			[]string{"03-20 claimed", "03-27"},
		},
		"half of a doubleheader moved": {
			[][]string{{morningGame, afternoonGame}, {movedMorningGame, afternoonGame}}, []string{"03-13 claimed"},
		},
		"half of a doubleheader cancelled": {
			[][]string{{morningGame, afternoonGame}, {cancelledMorningGame, afternoonGame}}, []string{"03-13 claimed"},
		},
		"whole doubleheader cancelled": {
			[][]string{{morningGame, afternoonGame}, {cancelledMorningGame, afternoonGame}, {cancelledMorningGame, cancelledAfternoonGame}},
			[]string{"03-13 cancelled claimed"},
		},
		"second half of a doubleheader restored": {
			[][]string{{morningGame, afternoonGame}, {cancelledMorningGame, cancelledAfternoonGame}, {cancelledMorningGame, afternoonGame}},
			[]string{"03-13 claimed"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startClaimedSeason(t, test.feedVersions[0]...)

			for _, games := range test.feedVersions[1:] {
				f.uploadGames(games...)
			}

			require.Equal(t, test.expectedSlots, describeSlots(f.Sheet))
		})
	}
}

func TestDeletingAGameDeletesItsSlotAndClaims(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame)

	f.deleteMorningGame()

	require.Empty(t, describeSlots(f.Sheet))
	require.Empty(t, f.ListClaims())
}

func TestDeletingHalfOfADoubleheaderMovesTheSlotToTheOtherGame(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame, afternoonGame)

	f.deleteMorningGame()

	rows := f.Member.SyncRows()
	require.Equal(t, "Game vs b", rows.GetEvent(rows.SignupSlots[0].EventID.MustGet()).Title)
}

func TestAFinishedSheetIgnoresItsGames(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame)
	f.Guardian.CloseSheet(f.SheetID).RequireSuccess()

	f.uploadGames(buildGame("a", "03-20 09:00", cancelled))
	f.deleteMorningGame()

	require.Equal(t, []string{"03-13 claimed"}, describeSlots(f.Sheet))
}

func TestASlotThatWasGivenAnotherDateNoLongerFollowsItsGame(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame)
	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "date": "2027-03-12"})).RequireSuccess()

	f.uploadGames(buildGame("a", "03-20 09:00"))

	require.Equal(t, []string{"03-12 claimed"}, describeSlots(f.Sheet))
}

func TestAPatchWithoutADateLeavesASlotOnItsMovedGame(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame)
	f.uploadGames(buildGame("a", "03-20 09:00"))

	f.Guardian.Patch(f.SheetPath, JSON{"slotPatches": []JSON{{"id": f.SlotID, "label": "Oranges"}}}).RequireSuccess()

	require.Equal(t, []string{"03-20 claimed"}, describeSlots(f.Sheet))
	require.Equal(t, "Oranges", f.Member.SyncRows().SignupSlots[0].Label)
}

func TestAPatchDoesNotRestoreTheSlotOfADeletedGame(t *testing.T) {
	t.Parallel()
	f := startClaimedSeason(t, morningGame)
	f.deleteMorningGame()

	f.Guardian.Patch(f.SheetPath, JSON{"slotPatches": []JSON{{"id": f.SlotID, "label": "Oranges"}}}).RequireSuccess()

	require.Empty(t, describeSlots(f.Sheet))
}
