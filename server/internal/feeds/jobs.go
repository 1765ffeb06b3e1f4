package feeds

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/robfig/cron/v3"

	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const (
	longFetchInterval = 6 * time.Hour
	// shortFetchInterval applies within shortIntervalLead of an event, and after a job that never finished.
	shortFetchInterval = 30 * time.Minute
	shortIntervalLead  = 24 * time.Hour
	maxFetchAttempts   = 3
)

// A fetch that a user waits for runs before the scheduled ones.
const (
	requestedPriority = 1
	scheduledPriority = 2
)

var refreshLimit = ratelimit.Rule{Name: "feed_refresh", Limit: 10, Window: time.Minute}

// fetchArgs is not a unique job: River would drop a Refresh that arrives during a fetch.
type fetchArgs struct {
	FeedID   uuid.UUID `json:"feedId"`
	priority int
}

func (fetchArgs) Kind() string { return "fetch_feed" }

func (args fetchArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.QueueFeeds, MaxAttempts: maxFetchAttempts, Priority: args.priority}
}

type enqueueDueArgs struct{}

func (enqueueDueArgs) Kind() string { return "enqueue_due_feeds" }

func (enqueueDueArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.QueueFeeds, MaxAttempts: 1}
}

// RegisterJobs adds the fetch worker, and runs EnqueueDueFeeds every minute.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, func(ctx context.Context, args fetchArgs) error { return s.SyncFeed(ctx, args.FeedID) })
	jobs.AddWorker(registry, func(ctx context.Context, _ enqueueDueArgs) error { return s.EnqueueDueFeeds(ctx) })
	registry.AddPeriodicJob(cron.Every(time.Minute), enqueueDueArgs{})
}

// EnqueueDueFeeds enqueues one fetch for each feed whose due time has passed.
func (s *Service) EnqueueDueFeeds(ctx context.Context) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		feedIDs, err := tx.PostponeDueFeeds(ctx, store.PostponeDueFeedsParams{Now: tx.Now, RetryAt: tx.Now.Add(shortFetchInterval)})
		if err != nil {
			return err
		}
		fetchJobs := make([]river.JobArgs, len(feedIDs))
		for index, feedID := range feedIDs {
			fetchJobs[index] = fetchArgs{FeedID: feedID, priority: scheduledPriority}
		}
		return tx.EnqueueJobs(ctx, fetchJobs...)
	})
}

// requestRefresh counts inside the write, so that only accepted requests use up the feed's limit.
func (s *Service) requestRefresh(ctx context.Context, tx *writes.Tx, feedID uuid.UUID) error {
	if err := ratelimit.NewLimiter(tx.Queries, s.Now).CountAttempt(ctx, refreshLimit.For(feedID.String())); err != nil {
		return err
	}
	return requestFetch(ctx, tx, feedID)
}

func requestFetch(ctx context.Context, tx *writes.Tx, feedID uuid.UUID) error {
	if err := tx.RequestFeedFetch(ctx, store.RequestFeedFetchParams{ID: feedID, RetryAt: tx.Now.Add(shortFetchInterval)}); err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, fetchArgs{FeedID: feedID, priority: requestedPriority})
}

func findNextFetchTime(ctx context.Context, tx *writes.Tx, feedID uuid.UUID) (time.Time, error) {
	nextStart, err := tx.GetNextFeedEventStart(ctx, store.GetNextFeedEventStartParams{FeedID: feedID, Now: tx.Now})
	if errors.Is(err, pgx.ErrNoRows) {
		return tx.Now.Add(longFetchInterval), nil
	}
	timeUntilLead := nextStart.Sub(tx.Now) - shortIntervalLead
	return tx.Now.Add(min(max(timeUntilLead, shortFetchInterval), longFetchInterval)), err
}
