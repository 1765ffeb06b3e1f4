package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

func TestTitleOfReopenedDrivesNamesTheFirst(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Contains(t, listTitles(listNotices(f.Guardian)), "Soccer practice: 2 drives need a driver, starting Tue, Mar 9 at 5:00 PM")
}

func TestTitleOfMixedChangesLeadsWithTheDriveThatNeedsADriver(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	leoID := f.Member.CreateKid(f.CircleID, "Leo")
	f.Member.SetRide(f.EventID, api.DirectionFrom, leoID, JSON{"driveSlotId": f.FromSlotID}).RequireSuccess()
	f.Guardian.TakeSlot(f.FromSlotID).RequireSuccess()

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Contains(t, listTitles(listNotices(f.Guardian)),
		"Soccer practice: 1 drive needs a driver on Tue, Mar 9 at 5:00 PM, plus 1 other change")
}

func TestReopenedCarWithNoRidersNeedsNoDriver(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	unseatKid(f, f.Member)

	f.Organizer.AssignSlot(f.ToSlotID, JSON{"expectedDriverId": f.Member.UserID}).RequireSuccess()

	require.Equal(t, []string{"You’re no longer driving Soccer practice drop-off"}, listTitles(listNotices(f.Member)))
}
