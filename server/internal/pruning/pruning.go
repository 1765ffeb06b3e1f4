// Package pruning deletes bookkeeping rows that have expired.
package pruning

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/store"
)

// idempotencyKeyRetention is how long a phone can stay offline after a lost response and still
// have its retry recognized.
const idempotencyKeyRetention = 30 * 24 * time.Hour

type pruneArgs struct{}

func (pruneArgs) Kind() string { return "prune_expired_rows" }

func (pruneArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: jobs.QueueBulk} }

// RegisterJobs runs DeleteExpiredRows every hour.
func RegisterJobs(registry *jobs.Registry, queries *store.Queries, now func() time.Time) {
	jobs.AddWorker(registry, func(ctx context.Context, _ pruneArgs) error { return DeleteExpiredRows(ctx, queries, now()) })
	registry.AddPeriodicJob(river.PeriodicInterval(time.Hour), pruneArgs{})
}

// DeleteExpiredRows deletes the rows that can no longer affect a request at now.
func DeleteExpiredRows(ctx context.Context, queries *store.Queries, now time.Time) error {
	return errors.Join(
		queries.DeleteExpiredSignInCodes(ctx, now),
		queries.DeleteExpiredAuthTokens(ctx, now),
		queries.DeleteExpiredRateLimits(ctx, now),
		deleteOldIdempotencyKeys(ctx, queries, now.Add(-idempotencyKeyRetention)),
	)
}

// deleteOldIdempotencyKeys commits in batches, so that a backlog shrinks even if the job times out.
func deleteOldIdempotencyKeys(ctx context.Context, queries *store.Queries, createdBefore time.Time) error {
	for {
		if rowCount, err := queries.DeleteOldIdempotencyKeys(ctx, createdBefore); err != nil || rowCount == 0 {
			return err
		}
	}
}
