package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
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

func TestJoinTellsTheEarlierMembers(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	expectedTitles := []string{"Dana joined Northside", "Sam joined Northside"}
	require.ElementsMatch(t, expectedTitles, listTitles(f.Organizer.ListPushItems("member_joined")))
	require.Empty(t, f.Member.ListPushItems("member_joined"))
}
