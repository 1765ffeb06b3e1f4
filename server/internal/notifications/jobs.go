package notifications

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/store"
)

const (
	deliveryInterval = 2 * time.Second
	bulkInterval     = 5 * time.Second
	// maxJobDuration is when a job stops starting batches, so that the others on its queue get a turn.
	maxJobDuration = 5 * time.Second
	// bulkCopyCount is how many servers can work on one backlog. Each runs one bulk job at a time.
	bulkCopyCount = 4
)

// bulkOptions keeps one unfinished job for each set of arguments, so that a long backlog adds no
// jobs. The next periodic job is the retry.
var bulkOptions = river.InsertOpts{Queue: jobs.QueueBulk, MaxAttempts: 1, UniqueOpts: river.UniqueOpts{
	ByArgs: true,
	ByState: []rivertype.JobState{
		rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRunning, rivertype.JobStateScheduled,
	},
}}

// deliverArgs sends every kind but the overview.
type deliverArgs struct{}

func (deliverArgs) Kind() string { return "deliver_notifications" }

func (deliverArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.QueueDelivery, MaxAttempts: 1}
}

type deliverOverviewsArgs struct{ CopyIndex int }

func (deliverOverviewsArgs) Kind() string                 { return "deliver_overviews" }
func (deliverOverviewsArgs) InsertOpts() river.InsertOpts { return bulkOptions }

type scanArgs struct {
	NotificationKind store.NotificationKind
	CopyIndex        int
}

func (scanArgs) Kind() string                 { return "scan_for_notifications" }
func (scanArgs) InsertOpts() river.InsertOpts { return bulkOptions }

// RegisterJobs adds the module's workers and schedules.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, s.publishUpdates)
	jobs.AddWorker(registry, s.repeatStalledJobs)
	jobs.AddWorker(registry, func(ctx context.Context, _ deliverArgs) error {
		return s.deliverDueRows(ctx, priorityReminder, priorityNotice, priorityAlert)
	})
	jobs.AddWorker(registry, func(ctx context.Context, _ deliverOverviewsArgs) error {
		return s.deliverDueRows(ctx, priorityOverview)
	})
	jobs.AddWorker(registry, func(ctx context.Context, args scanArgs) error { return s.runDueScans(ctx, args.NotificationKind) })

	registry.AddPeriodicJob(river.PeriodicInterval(deliveryInterval), deliverArgs{})
	registry.AddPeriodicJob(river.PeriodicInterval(stallCheckInterval), repeatStalledArgs{})
	for copyIndex := range bulkCopyCount {
		for kind := range scannersByKind {
			registry.AddPeriodicJob(river.PeriodicInterval(bulkInterval), scanArgs{kind, copyIndex})
		}
		registry.AddPeriodicJob(river.PeriodicInterval(bulkInterval), deliverOverviewsArgs{copyIndex})
	}
}

// RunDueWork does one run of each periodic job without waiting for its schedule. It is safe beside them.
func (s *Service) RunDueWork(ctx context.Context) error {
	return errors.Join(
		s.runDueScans(ctx, store.NotificationKindNeedsDriver),
		s.runDueScans(ctx, store.NotificationKindWeeklyOverview),
		s.deliverDueRows(ctx, priorityReminder, priorityNotice, priorityAlert, priorityOverview),
	)
}

// runBatches calls runBatch until it finds no row, fails, or maxJobDuration has passed.
func runBatches(runBatch func() (rowCount int, err error)) error {
	for start := time.Now(); time.Since(start) < maxJobDuration; {
		if rowCount, err := runBatch(); err != nil || rowCount == 0 {
			return err
		}
	}
	return nil
}
