package notifications_test

import (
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
