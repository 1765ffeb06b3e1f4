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

func (f *fixture) changeKidIDs(client *testserver.Client, expectedKidIDs []uuid.UUID, kidIDs ...uuid.UUID) testserver.Response {
	return client.Patch(f.getFeedPath(), JSON{"kidIds": kidIDs, "expectedKidIds": expectedKidIDs})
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

	f.changeKidIDs(f.Member, []uuid.UUID{f.KidID}, f.KidID, leoID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, zoeID, leoID}, f.getFeed().KidIDs)
}

func TestStaleListOfAMemberAddsOnlyTheirOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	leoID, zoeID := f.Member.CreateKid(f.CircleID, "Leo"), f.Organizer.CreateKid(f.CircleID, "Zoe")

	f.changeKidIDs(f.Member, []uuid.UUID{f.KidID, zoeID}, f.KidID, zoeID, leoID).RequireSuccess()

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
	f.patchKidIDs(f.Member, f.KidID, leoID).RequireSuccess()

	f.changeKidIDs(f.Member, []uuid.UUID{leoID}, leoID, avaID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, leoID, avaID}, f.getFeed().KidIDs)
}

func TestStaleListOfTheOrganizerKeepsAKidWhoWasJustAdded(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	leoID, zoeID := f.Member.CreateKid(f.CircleID, "Leo"), f.Organizer.CreateKid(f.CircleID, "Zoe")
	f.patchKidIDs(f.Member, f.KidID, leoID).RequireSuccess()

	f.changeKidIDs(f.Organizer, []uuid.UUID{f.KidID}, f.KidID, zoeID).RequireSuccess()

	require.Equal(t, []uuid.UUID{f.KidID, leoID, zoeID}, f.getFirstDrive().RiderKidIDs)
}

func TestStaleListCannotRemoveTheLastKidOfAFeed(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t)
	zoeID := f.Organizer.CreateKid(f.CircleID, "Zoe")

	response := f.changeKidIDs(f.Organizer, []uuid.UUID{f.KidID, zoeID}, zoeID)

	require.Equal(t, http.StatusBadRequest, response.Status)
	require.Equal(t, []uuid.UUID{f.KidID}, f.getFeed().KidIDs)
}
