package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestReminderFollowsAKidsNewName(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.Guardian.Patch("/kids/"+f.KidID.String(), JSON{"name": "Mia"}).RequireSuccess()

	require.Contains(t, getDriveReminder(t, f.Member).Body, "Soccer practice drop-off for Mia")
}

func TestReminderFollowsAStandInsNewName(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	standInID := f.Guardian.CreateStandIn(f.CircleID, "Grandma")
	f.Guardian.AssignSlot(f.ToSlotID, JSON{"standInDriverId": standInID}).RequireSuccess()
	f.WaitForJobs()

	f.Member.Patch("/stand-in-drivers/"+standInID.String(), JSON{"name": "Nana"}).RequireSuccess()

	require.Equal(t, "Nana should leave by 4:25 PM (a guess) for Soccer practice", getDriveReminder(t, f.Guardian).Title)
}

func TestNewGuardianGetsTheKidsAlertTheSameDay(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-08 10:00")

	f.Guardian.Patch("/kids/"+f.KidID.String(), JSON{"guardianUserIds": []uuid.UUID{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-08 10:05")

	require.Equal(t, []string{"2 rides aren’t settled yet"}, listTitles(f.Member.ListPushItems("needs_driver")))
}

func TestRemovedDriverOfAPastDropOffIsNotToldOfTheNewPickUpTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 17:30"))
	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()
	f.StartJobs()

	f.Guardian.UpdateEvent(f.EventID, JSON{"end": testserver.ParseLocalTime("2027-03-09 20:00")}).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications(api.NotificationKindScheduleChanged))
}
