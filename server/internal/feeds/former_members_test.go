package feeds_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestLeavingDeletesFeedOfOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()

	require.Empty(t, f.Organizer.SyncRows().ScheduleFeeds)
	require.Empty(t, f.getFirstDrive().RiderKidIDs)
}

func TestSharedFeedKeepsImportingAfterItsCreatorLeaves(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	zoeID := f.Member.CreateKid(f.CircleID, "Zoe")
	f.postFeed(f.Member, JSON{"kidIds": []any{zoeID}}).RequireSuccess()

	f.Guardian.RemoveMember(f.CircleID, f.Guardian).RequireSuccess()
	f.importCalendar(firstGame)

	require.Equal(t, []uuid.UUID{zoeID}, f.getFirstDrive().RiderKidIDs)
}
