// Package jobs configures River, which runs background work on the same PostgreSQL.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

// Slow work has its own queues, so that it never delays river.QueueDefault.
const (
	QueueDelivery = "delivery"
	QueueFeeds    = "feeds"
	QueueBulk     = "bulk"
)

const (
	jobTimeout = time.Minute
	// shutdownTimeout is how long a stopping server lets jobs run. It then cancels them, and they are retried.
	shutdownTimeout = 15 * time.Second
	// rescueAfter is how long the job of a killed server waits. River's hour is too late for a reminder.
	rescueAfter        = jobTimeout + 15*time.Second
	completedRetention = time.Hour
	// fetchCooldown replaces River's 100 ms, which limits each worker to ten jobs a second.
	fetchCooldown = 20 * time.Millisecond
)

var queueConfigs = map[string]river.QueueConfig{
	river.QueueDefault: {MaxWorkers: 8, FetchCooldown: fetchCooldown},
	QueueDelivery:      {MaxWorkers: 4, FetchCooldown: fetchCooldown},
	QueueFeeds:         {MaxWorkers: 4},
	QueueBulk:          {MaxWorkers: 1, FetchCooldown: fetchCooldown},
}

// Registry collects the modules' workers and schedules.
type Registry struct {
	workers      *river.Workers
	periodicJobs []*river.PeriodicJob
}

// NewRegistry returns an empty Registry.
func NewRegistry() *Registry {
	return &Registry{workers: river.NewWorkers()}
}

// AddWorker registers the function that runs jobs of type Args. River retries a job that returns an error.
func AddWorker[Args river.JobArgs](registry *Registry, work func(ctx context.Context, args Args) error) {
	river.AddWorker(registry.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// AddPeriodicJob enqueues args at start and on schedule, on one server at a time. The schedule
// restarts with the process, so the job must find its due work in rows.
func (registry *Registry) AddPeriodicJob(schedule river.PeriodicSchedule, args river.JobArgs) {
	constructJob := func() (river.JobArgs, *river.InsertOpts) { return args, nil }
	job := river.NewPeriodicJob(schedule, constructJob, &river.PeriodicJobOpts{RunOnStart: true})
	registry.periodicJobs = append(registry.periodicJobs, job)
}

// NewClient returns a River client that works the registered jobs once it is started.
func (registry *Registry) NewClient(pool *pgxpool.Pool, logger *slog.Logger) (*river.Client[pgx.Tx], error) {
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Workers:                     registry.workers,
		PeriodicJobs:                registry.periodicJobs,
		Queues:                      queueConfigs,
		JobTimeout:                  jobTimeout,
		SoftStopTimeout:             shutdownTimeout,
		RescueStuckJobsAfter:        rescueAfter,
		CompletedJobRetentionPeriod: completedRetention,
		Logger:                      logger,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return client, nil
}
