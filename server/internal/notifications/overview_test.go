package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestOverviewListsOwnCommitmentsAndWhatIsOpen(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.Member.GetSlotID(createPractice(f, "2027-03-16 17:00", nil), api.DirectionTo)).RequireSuccess()
	createPractice(f, "2027-03-22 17:00", nil)
	claimedSlotID := uuid.New()
	f.Organizer.PublishSheet(f.Organizer.CreateSheet(f.Organizer.CreateTeam(f.CircleID),
		testserver.BuildSignupSlot(JSON{"id": claimedSlotID, "date": "2027-03-20"}),
		testserver.BuildSignupSlot(JSON{"label": "Water", "date": "2027-03-21"}),
	))
	f.Member.ClaimSlot(claimedSlotID, nil).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-14 18:00")

	overview := requireOne(t, f.Member.ListPushItems("weekly_overview"))
	require.Equal(t, "Your week of Mar 15: 1 drive, 1 duty, 1 ride to settle", overview.Title)
	require.Equal(t, `Your drives
• Soccer practice drop-off for Maya: Tue, Mar 16 at 5:00 PM. Leave by 4:25 PM (a guess).

Your duties
• Orange slices (Game-day snacks): Sat, Mar 20.

Rides that aren’t settled
• Soccer practice pick-up for Maya: Tue, Mar 16 at 6:30 PM. No driver yet.

Open signups
• Water (Game-day snacks): Sun, Mar 21.`, overview.Body)
}

func TestUserWhoMovesWestAfterTheOverviewGetsNoSecondOne(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-14 18:00")

	f.Member.Patch("/me", JSON{"timeZone": "America/Los_Angeles"}).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-14 20:00")

	require.Len(t, f.Member.ListPushItems("weekly_overview"), 1)
}

func TestUserWhoMovesEastPastTheOverviewTimeStillGetsIt(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-14 17:30")

	f.Member.Patch("/me", JSON{"timeZone": "America/New_York"}).RequireSuccess()
	f.DeliverDueNotifications()

	require.Len(t, f.Member.ListPushItems("weekly_overview"), 1)
}

func TestUserWithNoCircleGetsNoOverview(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-14 18:00")

	require.Empty(t, f.Member.ListNotifications("weekly_overview"))
}

func TestDisabledKindGivesNoOverview(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.Patch("/me", JSON{"notifyPrefs": JSON{"weekly_overview": false}}).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-14 18:00")

	require.Empty(t, f.Member.ListNotifications("weekly_overview"))
}
