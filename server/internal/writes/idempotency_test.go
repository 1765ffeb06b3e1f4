package writes_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func buildKid(name string) JSON {
	return JSON{"id": uuid.New(), "name": name, "color": "#2F6FDE"}
}

func TestRetryAfterALostResponseAppliesOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	retryingClient := f.Member.WithHeader("Idempotency-Key", "take-1")
	retryingClient.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Guardian.AssignSlot(f.ToSlotID, JSON{"expectedDriverId": f.Member.UserID}).RequireSuccess()

	retryingClient.TakeSlot(f.ToSlotID).RequireSuccess()

	require.Equal(t, api.DriveStateOpen, f.Member.SyncRows().GetSlot(f.ToSlotID).State)
}

func TestSimultaneousRetriesAllGetTheFirstResponse(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	retryingClient := f.Member.WithHeader("Idempotency-Key", "kid-1")
	kid := buildKid("Leo")

	statuses := testserver.CountConcurrentStatuses(10, func(int) testserver.Response {
		return retryingClient.Post("/circles/"+f.CircleID.String()+"/kids", kid)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 10}, statuses)
}

func TestRetryGetsTheStoredRejection(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()
	retryingClient := f.Member.WithHeader("Idempotency-Key", "take-1")
	retryingClient.TakeSlot(f.ToSlotID).RequireError(http.StatusConflict, "already_covered")

	f.Guardian.AssignSlot(f.ToSlotID, JSON{"expectedDriverId": f.Guardian.UserID}).RequireSuccess()

	retryingClient.TakeSlot(f.ToSlotID).RequireError(http.StatusConflict, "already_covered")
}

func TestKeyReusedForAnotherRequestIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	client := f.Member.WithHeader("Idempotency-Key", "kid-1")
	path := "/circles/" + f.CircleID.String() + "/kids"
	client.Post(path, buildKid("Leo")).RequireSuccess()

	client.Post(path, buildKid("Zoe")).RequireError(http.StatusBadRequest, "idempotency_key_reused")
}

func TestKeysArePrivateToAUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.WithHeader("Idempotency-Key", "take-1").TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.WithHeader("Idempotency-Key", "take-1").TakeSlot(f.ToSlotID).RequireError(http.StatusConflict, "already_covered")
}
