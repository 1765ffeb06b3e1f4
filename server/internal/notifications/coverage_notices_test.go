package notifications_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
)

func TestCoverageRequestReachesOnlyThoseAsked(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Guardian.RequestCoverage(f.ToSlotID, JSON{"note": "Stuck at work", "targetUserIds": []uuid.UUID{f.Member.UserID}})

	notice := requireOne(t, f.Member.ListPushItems("coverage_requested"))
	require.Equal(t, "Dana needs cover for Soccer practice drop-off", notice.Title)
	require.Contains(t, notice.Body, "“Stuck at work”")
	require.Empty(t, listNotices(f.Organizer))
}

func TestAcceptedCoverageGivesRequesterAndGuardianOneMessageEach(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	slotID := f.Member.GetSlotID(createPractice(f, "2027-03-12 17:00", nil), api.DirectionTo)
	f.Member.TakeSlot(slotID).RequireSuccess()

	acceptCoverage(f.Organizer, f.Member.RequestCoverage(slotID, JSON{"targetUserIds": []uuid.UUID{f.Organizer.UserID}}))

	for _, client := range []*testserver.Client{f.Member, f.Guardian} {
		notice := requireOne(t, listNotices(client))
		require.Equal(t, store.NotificationKindCoverageAccepted, notice.Kind)
		require.Equal(t, "Olga is covering Soccer practice drop-off", notice.Title)
	}
}

func declineCoverage(client *testserver.Client, requestID uuid.UUID) {
	client.Post(fmt.Sprintf("/coverage/%s/decline", requestID), nil).RequireSuccess()
}

// startWithOneDecline has Sam ask for cover on his drop-off. Dana has declined, and Olga has not answered.
func startWithOneDecline(t *testing.T) (testserver.Circle, uuid.UUID) {
	t.Helper()
	f := startWithReminder(t)
	requestID := f.Member.RequestCoverage(f.ToSlotID, nil)
	declineCoverage(f.Guardian, requestID)
	return f, requestID
}

func TestDeclineIsSilentWhileSomeoneCanStillAnswer(t *testing.T) {
	t.Parallel()
	f, _ := startWithOneDecline(t)

	require.Empty(t, listNotices(f.Member))
}

func TestLastDeclineTellsTheRequesterOnce(t *testing.T) {
	t.Parallel()
	f, requestID := startWithOneDecline(t)

	declineCoverage(f.Organizer, requestID)
	declineCoverage(f.Organizer, requestID)

	notice := requireOne(t, listNotices(f.Member))
	require.Equal(t, "Nobody you asked can cover Soccer practice drop-off", notice.Title)
	require.Contains(t, notice.Body, "It’s still your drive.")
}

func TestLastDeclineOfAWithdrawnRequestIsSilent(t *testing.T) {
	t.Parallel()
	f, requestID := startWithOneDecline(t)
	f.Member.Post(fmt.Sprintf("/coverage/%s/withdraw", requestID), nil).RequireSuccess()

	declineCoverage(f.Organizer, requestID)

	require.Empty(t, f.Member.ListNotifications("coverage_requested"))
}

func TestRequesterHearsWhenTheLastOneAskedLeaves(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.Guardian.RequestCoverage(f.FromSlotID, JSON{"targetUserIds": []uuid.UUID{f.Member.UserID}})

	f.Member.RemoveMember(f.CircleID, f.Member).RequireSuccess()

	notice := requireOne(t, listNotices(f.Guardian)[1:]) // The first is about Sam taking the drop-off.
	require.Equal(t, "Soccer practice drop-off needs a driver: Tue, Mar 9 at 5:00 PM", notice.Title)
	require.Contains(t, notice.Body, "Nobody you asked can cover Soccer practice pick-up.")
}
