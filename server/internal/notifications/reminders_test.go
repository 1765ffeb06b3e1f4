package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestDropOffReminderIsAnHourBeforeDeparture(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	reminder := getDriveReminder(t, f.Member)
	require.Equal(t, f.ToSlotID, reminder.RefID)
	require.Equal(t, "2027-03-09 15:25", testserver.FormatLocalTime(reminder.SendAt))
	require.Equal(t, "2027-03-09 16:25", testserver.FormatLocalTime(reminder.ExpiresAt))
}

func TestPickUpReminderIsTimedToTheEventEnd(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	// The acceptance check prints 17:30, but its own arithmetic (18:30 - 20 min - 60 min) gives 17:10.
	require.Equal(t, "2027-03-09 17:10", testserver.FormatLocalTime(getDriveReminder(t, f.Member).SendAt))
}

func TestLookAheadEventGivesNoNotification(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-09 16:25")

	require.Empty(t, f.Member.SyncRows().Notifications)
}

func TestReminderIsNotSentEarly(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-09 15:24")

	require.Empty(t, f.Member.ListPushItems("drive_reminder"))
}

func TestOverdueReminderIsSentAtOnce(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-09 16:00")

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.DeliverDueNotifications()

	require.Equal(t, []string{"2027-03-09 16:00"}, listSendTimes(f.Member.ListPushItems("drive_reminder")))
}

func TestDriveTakenAfterDepartureHasNoReminder(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-09 16:30")

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
}

func TestReminderLabelsFallbackTravelAsAGuess(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	reminder := getDriveReminder(t, f.Member)
	require.Equal(t, "Leave by 4:25 PM (a guess) for Soccer practice", reminder.Title)
	require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM.\n"+
		"We guessed 20 minutes of travel, so allow more if it’s farther.", reminder.Body)
}

func TestReminderUsesTheRecipientsZoneAndClockFormat(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"travelDurationMinutes": 30}).RequireSuccess()
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.Patch("/me", JSON{"timeZone": "America/New_York", "uses24HourClock": true}).RequireSuccess()

	require.Equal(t, "Leave by 17:15 (16:15 CST) for Soccer practice", getDriveReminder(t, f.Member).Title)
}

func TestStandInReminderGoesToTheAssigner(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.AssignSlot(f.ToSlotID, JSON{"standInDriverId": f.Member.CreateStandIn(f.CircleID, "Grandma")}).RequireSuccess()

	require.Equal(t, "Grandma should leave by 4:25 PM (a guess) for Soccer practice", getDriveReminder(t, f.Member).Title)
}

func TestDriverKeepsTheReminderWhileCoverageIsPending(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.RequestCoverage(f.ToSlotID, JSON{})

	require.Contains(t, getDriveReminder(t, f.Member).Body, "Nobody has covered this drive yet, so it’s still yours.")
}

func TestReminderOfACarThatLostItsRidersSaysSo(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	unseatKid(f, f.Guardian)

	require.Contains(t, getDriveReminder(t, f.Member).Body, "Nobody is riding in this car")
}
