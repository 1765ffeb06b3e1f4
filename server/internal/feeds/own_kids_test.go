package feeds_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func (f *fixture) patchKidIDs(client *testserver.Client, kidIDs ...uuid.UUID) testserver.Response {
	return client.Patch(f.getFeedPath(), JSON{"kidIds": kidIDs})
}

func TestAnyMemberAddsOwnKidToTheFeedsDrives(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	leoID := f.Member.CreateKid(f.CircleID, "Leo")

	f.patchKidIDs(f.Member, f.KidID, leoID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, leoID}, f.getFirstDrive().RiderKidIDs)
}

func TestStaleListOfAMemberRemovesNoKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	leoID, zoeID := f.Member.CreateKid(f.CircleID, "Leo"), f.Organizer.CreateKid(f.CircleID, "Zoe")
	f.patchKidIDs(f.Organizer, f.KidID, zoeID).RequireSuccess()

	f.patchKidIDs(f.Member, f.KidID, leoID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, zoeID, leoID}, f.getFeed().KidIDs)
}

func TestStaleListOfAMemberAddsOnlyTheirOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	leoID, zoeID := f.Member.CreateKid(f.CircleID, "Leo"), f.Organizer.CreateKid(f.CircleID, "Zoe")

	f.patchKidIDs(f.Member, f.KidID, zoeID, leoID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, leoID}, f.getFeed().KidIDs)
}

func TestMemberCannotAddAnotherFamilysKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)

	f.patchKidIDs(f.Member, f.KidID, f.Organizer.CreateKid(f.CircleID, "Zoe")).RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberCannotRenameAFeedWhileAddingOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	kidIDs := []uuid.UUID{f.KidID, f.Member.CreateKid(f.CircleID, "Leo")}

	f.Member.Patch(f.getFeedPath(), JSON{"kidIds": kidIDs, "name": "Leo’s team"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberPutsOwnKidBackOnAGame(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	kidIDs := []uuid.UUID{f.KidID, f.Member.CreateKid(f.CircleID, "Leo")}
	f.patchKidIDs(f.Member, kidIDs...).RequireSuccess()
	f.Member.UpdateEvent(f.getFirstEvent().ID, JSON{"kidIds": []uuid.UUID{f.KidID}}).RequireSuccess()

	f.Member.UpdateEvent(f.getFirstEvent().ID, JSON{"kidIds": kidIDs}).RequireSuccess()

	require.Equal(t, kidIDs, f.getFirstDrive().RiderKidIDs)
}

func TestStaleListWithASecondOwnKidRemovesNoKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	leoID, avaID := f.Member.CreateKid(f.CircleID, "Leo"), f.Member.CreateKid(f.CircleID, "Ava")
	f.patchKidIDs(f.Member, leoID).RequireSuccess()

	f.patchKidIDs(f.Member, leoID, avaID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, leoID, avaID}, f.getFeed().KidIDs)
}
