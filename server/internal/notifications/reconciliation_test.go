package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestMovedEventMovesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	reminder := getDriveReminder(t, f.Member)
	require.Equal(t, "2027-03-09 16:25", testserver.FormatLocalTime(reminder.SendAt))
}

func TestMovedEventIncrementsTheReminderVersion(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	reminder := getDriveReminder(t, f.Member)
	require.Equal(t, 2, reminder.Version)
}

func TestNewLeadBufferMovesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Member.Patch("/me", JSON{"leadBufferMin": 30}).RequireSuccess()

	require.Equal(t, "2027-03-09 15:10", testserver.FormatLocalTime(getDriveReminder(t, f.Member).SendAt))
}

func TestNewHomeMovesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": "Lincoln Park", "lat": 41.92, "lng": -87.63}).RequireSuccess()

	f.Member.Patch("/me", JSON{"homeLat": 41.93, "homeLng": -87.63}).RequireSuccess()

	require.Equal(t, "2027-03-09 15:35", testserver.FormatLocalTime(getDriveReminder(t, f.Member).SendAt))
}

func TestUnrelatedWriteKeepsTheReminderVersion(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.TakeSlot(f.FromSlotID).RequireSuccess()

	require.Equal(t, 1, getDriveReminder(t, f.Member).Version)
}

func TestReassignmentMovesTheReminderToTheNewDriver(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Organizer.UserID, "expectedDriverId": f.Member.UserID}).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
	require.Equal(t, f.ToSlotID, getDriveReminder(t, f.Organizer).RefID)
}

func TestDeletedEventDeletesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.DeleteEvent(f.EventID).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
}

func TestLeavingTheCircleDeletesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
}

func TestDisabledKindDeletesTheReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Member.Patch("/me", JSON{"notifyPrefs": JSON{"drive_reminder": false}}).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
}

func TestSentReminderIsNotRepeatedByReconciliation(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.DeliverNotificationsAt("2027-03-09 15:30")

	f.Guardian.UpdateEvent(f.EventID, JSON{"title": "Scrimmage"}).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-09 15:40")

	require.Equal(t, []string{"2027-03-09 15:25"}, listSendTimes(f.Member.ListPushItems("drive_reminder")))
}

func TestSentReminderIsSentAgainForANewDeparture(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.DeliverNotificationsAt("2027-03-09 15:30")

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 19:00")).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-09 17:25")

	require.Equal(t, []string{"2027-03-09 15:25", "2027-03-09 17:25"}, listSendTimes(f.Member.ListPushItems("drive_reminder")))
}
