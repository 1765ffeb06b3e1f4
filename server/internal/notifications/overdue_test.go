package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

// startCircleAt is startCircle at a time on the day of the practice.
func startCircleAt(t *testing.T, clockTime string) testserver.Circle {
	t.Helper()
	f := testserver.StartWithCircle(t)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 " + clockTime))
	f.StartJobs()
	return f
}

func TestAssignmentIsAnnouncedUntilTheDriveExpires(t *testing.T) {
	t.Parallel()
	for clockTime, testCase := range map[string]struct {
		direction     api.Direction
		expectedCount int
	}{
		"17:29": {api.DirectionTo, 1},
		"17:30": {api.DirectionTo, 0},
		"20:49": {api.DirectionFrom, 1},
		"20:50": {api.DirectionFrom, 0},
	} {
		t.Run(clockTime, func(t *testing.T) {
			t.Parallel()
			f := startCircleAt(t, clockTime)

			f.Guardian.AssignSlot(f.Guardian.GetSlotID(f.EventID, testCase.direction), JSON{"userId": f.Member.UserID}).RequireSuccess()

			require.Len(t, listNotices(f.Member), testCase.expectedCount)
		})
	}
}

func TestOverdueAssignmentSaysToLeaveNow(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "19:05")

	f.Guardian.AssignSlot(f.FromSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()

	body := requireOne(t, listNotices(f.Member)).Body
	require.Contains(t, body, "It was due at 6:30 PM, so leave now.")
	require.NotContains(t, body, "Leave by")
}

func TestDriverHearsOfARiderAddedAfterTheDueTime(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "18:35")
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()
	leoID := f.Organizer.CreateKid(f.CircleID, "Leo")

	f.Organizer.SetRide(f.EventID, api.DirectionFrom, leoID, JSON{"driveSlotId": f.FromSlotID}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body,
		"Your car now has Maya and Leo. Before, it had Maya. It was due at 6:30 PM, so leave now.")
}

func TestOverdueCoverageRequestAsksToLeaveNow(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "19:05")

	f.Guardian.RequestCoverage(f.FromSlotID, nil)

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "It was due at 6:30 PM. Can you leave now?")
}

func TestRequesterHearsThatAnOverdueDriveIsCovered(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "19:05")

	acceptCoverage(f.Member, f.Guardian.RequestCoverage(f.FromSlotID, nil))

	require.Equal(t, []string{"Sam is covering Soccer practice pick-up"}, listTitles(listNotices(f.Guardian)))
}

func TestGuardianHearsThatAWaitingKidWasTakenOffTheEvent(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "19:05")

	f.Organizer.UpdateEvent(f.EventID, JSON{"kidIds": []any{}}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "It no longer includes Maya.")
}

func TestEventThatEndedEarlyTellsItsDriverToLeaveNow(t *testing.T) {
	t.Parallel()
	f := startCircleAt(t, "18:05")
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, JSON{"end": testserver.ParseLocalTime("2027-03-09 18:00")}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "The pick-up was due at 6:00 PM, so leave now.")
}
