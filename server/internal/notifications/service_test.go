package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func acknowledgeReminders(client *testserver.Client, reminders ...api.Notification) {
	acknowledgments := []JSON{}
	for _, reminder := range reminders {
		acknowledgments = append(acknowledgments, JSON{"id": reminder.ID, "version": reminder.Version})
	}
	client.Put("/me/reminder-acknowledgments", JSON{"reminders": acknowledgments}).RequireSuccess()
}

// startWithAcknowledgedReminder has Sam's device acknowledge the reminder on Tuesday at 09:00.
func startWithAcknowledgedReminder(t *testing.T) testserver.Circle {
	t.Helper()
	f := startWithReminder(t)
	f.DeliverNotificationsAt("2027-03-09 09:00")
	acknowledgeReminders(f.Member, getDriveReminder(t, f.Member))
	return f
}

func TestAcknowledgedReminderIsMarkedSentWithoutTheGateway(t *testing.T) {
	t.Parallel()
	f := startWithAcknowledgedReminder(t)

	f.DeliverNotificationsAt("2027-03-09 15:25")

	require.Empty(t, f.Member.ListPushItems("drive_reminder"))
	require.Equal(t, "2027-03-09 15:25", testserver.FormatLocalTime(getDriveReminder(t, f.Member).SentAt.MustGet()))
}

func TestReminderIsSentAfterItsAcknowledgmentEnds(t *testing.T) {
	t.Parallel()
	for name, endAcknowledgment := range map[string]func(f testserver.Circle){
		"new version": func(f testserver.Circle) {
			f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": "Oak Field"}).RequireSuccess()
		},
		"empty set": func(f testserver.Circle) { acknowledgeReminders(f.Member) },
		"sign-out":  func(f testserver.Circle) { f.Member.Post("/auth/sign-out", nil).RequireSuccess() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAcknowledgedReminder(t)

			endAcknowledgment(f)
			f.DeliverNotificationsAt("2027-03-09 15:25")

			require.Len(t, f.Member.ListPushItems("drive_reminder"), 1)
		})
	}
}

func TestAcknowledgmentEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	acknowledgeReminders(f.Member, getDriveReminder(t, f.Member))

	f.DeliverNotificationsAt("2027-03-09 15:25")

	require.Len(t, f.Member.ListPushItems("drive_reminder"), 1)
}

func TestAnotherUsersAcknowledgmentHasNoEffect(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.DeliverNotificationsAt("2027-03-09 09:00")
	acknowledgeReminders(f.Organizer, getDriveReminder(t, f.Member))

	f.DeliverNotificationsAt("2027-03-09 15:25")

	require.Len(t, f.Member.ListPushItems("drive_reminder"), 1)
}

func TestMarkReadChangesOnlyTheCallersRows(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	ownID, otherID := requireOne(t, f.Guardian.ListNotifications("member_joined")).ID, getDriveReminder(t, f.Member).ID

	f.Guardian.Post("/notifications/read", JSON{"ids": []uuid.UUID{ownID, otherID}}).RequireSuccess()

	require.Equal(t, "2027-03-08 09:00", testserver.FormatLocalTime(f.Guardian.ListNotifications("member_joined")[0].ReadAt.MustGet()))
	require.True(t, getDriveReminder(t, f.Member).ReadAt.IsNull())
}

func TestNotificationsArePrunedAfter30Days(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.DeliverNotificationsAt("2027-04-07 07:00")
	require.Len(t, f.Guardian.ListNotifications("member_joined"), 1)

	f.DeliverNotificationsAt("2027-04-08 07:00")

	require.Empty(t, f.Guardian.ListNotifications("member_joined"))
}

func TestChangeNoticeIsSentDespiteAnAcknowledgment(t *testing.T) {
	t.Parallel()
	f := startWithAcknowledgedReminder(t)

	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "Please ignore any earlier reminder.")
}
