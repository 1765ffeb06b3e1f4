package datasync_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thirdrow/server/test/testserver"
)

const writesPerMember = 40

// sendRandomWrite acts on a stale view, as a phone does, so the server can refuse it.
func sendRandomWrite(f testserver.Circle, client *testserver.Client, rows testserver.Rows, random *rand.Rand) testserver.Response {
	circlePath := "/circles/" + f.CircleID.String()
	operation := random.IntN(8)
	if len(rows.Kids) == 0 || operation == 0 {
		return client.Post(circlePath+"/kids", JSON{"id": uuid.New(), "name": "Leo", "color": "#2F6FDE"})
	}
	kidID := rows.Kids[random.IntN(len(rows.Kids))].ID
	if len(rows.DriveSlots) == 0 || operation <= 2 {
		return client.Post(circlePath+"/events", testserver.BuildEvent(JSON{"kidIds": []any{kidID}}))
	}

	slot := rows.DriveSlots[random.IntN(len(rows.DriveSlots))]
	switch operation {
	case 3:
		return client.TakeSlot(slot.ID)
	case 4:
		return client.UpdateEvent(slot.EventID, JSON{"arrivalOffsetMinutes": random.IntN(60)})
	case 5:
		return client.DeleteEvent(slot.EventID)
	case 6:
		return client.Delete("/kids/" + kidID.String())
	default:
		return client.Patch("/me", JSON{"displayName": fmt.Sprint("Parent ", random.IntN(100)), "leadBufferMin": random.IntN(60)})
	}
}

func sendRandomWrites(f testserver.Circle, client *testserver.Client, random *rand.Rand) error {
	cache := client.NewSyncCache()
	for range writesPerMember {
		response := sendRandomWrite(f, client, cache.PollAllPages().GetRows(), random)
		if response.Status >= http.StatusInternalServerError {
			return fmt.Errorf("status=%d body=%s", response.Status, response.Body)
		}
	}
	return nil
}

func TestClientPollingDuringConcurrentWritesEqualsAFreshSnapshot(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithCircle(t)
			var writers errgroup.Group
			for index, client := range []*testserver.Client{f.Organizer, f.Guardian, f.Member} {
				writers.Go(func() error { return sendRandomWrites(f, client, rand.New(rand.NewPCG(seed, uint64(index)))) })
			}
			writeErrors := make(chan error, 1)
			go func() { writeErrors <- writers.Wait() }()

			cache := f.Member.NewSyncCache()
			for len(writeErrors) == 0 {
				cache.PollPage()
			}

			require.NoError(t, <-writeErrors)
			require.Equal(t, f.Member.NewSyncCache().PollAllPages().RowsByScopeID, cache.PollAllPages().RowsByScopeID)
		})
	}
}
