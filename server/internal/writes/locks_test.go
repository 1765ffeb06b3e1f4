package writes_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// queueBehindScopeLock sends the requests so that they wait for the scope in order, and returns their statuses.
func queueBehindScopeLock(server *testserver.Server, scopeID uuid.UUID, requests ...func() testserver.Response) []int {
	t := server.T
	transaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = transaction.Rollback(context.Background()) })
	_, err = transaction.Exec(t.Context(), "select from scopes where id = $1 for no key update", scopeID)
	require.NoError(t, err)

	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
		server.WaitUntil(func() bool {
			return server.CountRows("pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'") == index+1
		})
	}
	require.NoError(t, transaction.Rollback(t.Context()))
	group.Wait()
	return statuses
}

func TestProfileChangeRestartsAfterAConcurrentJoin(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	priya, inviteCode := f.SignUp("Priya"), f.Organizer.SyncRows().Circles[0].InviteCode

	statuses := queueBehindScopeLock(f.Server, priya.UserID,
		func() testserver.Response { return priya.Post("/circles/join", JSON{"inviteCode": inviteCode}) },
		func() testserver.Response { return priya.Patch("/me", JSON{"displayName": "Priya Shah"}) })

	require.Equal(t, []int{http.StatusOK, http.StatusNoContent}, statuses)
}

func TestMembershipIsCheckedUnderTheLock(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	statuses := queueBehindScopeLock(f.Server, f.CircleID,
		func() testserver.Response { return f.Organizer.RemoveMember(f.CircleID, f.Member) },
		func() testserver.Response { return f.Member.TakeSlot(f.ToSlotID) })

	require.Equal(t, []int{http.StatusNoContent, http.StatusNotFound}, statuses)
}

func TestInviteCodeIsCheckedUnderTheLock(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	oldCode := f.Organizer.SyncRows().Circles[0].InviteCode

	statuses := queueBehindScopeLock(f.Server, f.CircleID,
		func() testserver.Response { return f.Organizer.RemoveMember(f.CircleID, f.Member) },
		func() testserver.Response { return f.Member.Post("/circles/join", JSON{"inviteCode": oldCode}) })

	require.Equal(t, []int{http.StatusNoContent, http.StatusNotFound}, statuses)
}
