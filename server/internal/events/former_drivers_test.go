package events_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

// startAfterEvent returns a circle whose event is over. The organizer drove its pick-up.
func startAfterEvent(t *testing.T) testserver.StandIn {
	f := testserver.StartWithStandIn(t)
	f.Organizer.TakeSlot(f.FromSlotID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-10 09:00"))
	return f
}

func TestReschedulingReopensOnlyTheDriveOfAFormerMember(t *testing.T) {
	t.Parallel()
	f := startAfterEvent(t)
	f.Organizer.RemoveMember(f.CircleID, f.Organizer).RequireSuccess()

	f.MoveEvent("2027-03-12 17:00")

	rows := f.Guardian.SyncRows()
	require.Equal(t, api.DriveStateOpen, rows.GetSlot(f.FromSlotID).State)
	require.Equal(t, api.DriveStateAssigned, rows.GetSlot(f.ToSlotID).State)
}

func TestReschedulingReopensTheDriveOfADeletedStandIn(t *testing.T) {
	t.Parallel()
	f := startAfterEvent(t)
	f.Member.Delete(f.StandInPath).RequireSuccess()

	f.MoveEvent("2027-03-12 17:00")

	require.Equal(t, api.DriveStateOpen, f.Guardian.SyncRows().GetSlot(f.ToSlotID).State)
}

func TestReschedulingReopensTheDriveOfAStandInWhoseAssignerLeft(t *testing.T) {
	t.Parallel()
	f := startAfterEvent(t)
	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	f.MoveEvent("2027-03-12 17:00")

	require.Equal(t, api.DriveStateOpen, f.Guardian.SyncRows().GetSlot(f.ToSlotID).State)
}
