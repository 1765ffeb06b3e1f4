package forecast

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

const (
	refreshInterval   = 2 * time.Hour
	retryDelay        = 2 * time.Minute
	locationRetention = 7 * 24 * time.Hour

	// With these limits, a job ends within its timeout even if every fetch times out.
	fetchTimeout         = 10 * time.Second
	maxConcurrentFetches = 8
	maxLocationsPerJob   = 40
)

type refreshArgs struct{}

func (refreshArgs) Kind() string { return "refresh_forecasts" }

// InsertOpts disables retries, because the next periodic job finds the same due rows.
func (refreshArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.QueueFeeds, MaxAttempts: 1}
}

// RegisterJobs prunes and refreshes the store every minute, if there is a Source.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	if s.Source == nil {
		return
	}
	jobs.AddWorker(registry, func(ctx context.Context, _ refreshArgs) error {
		if err := s.pruneStore(ctx); err != nil {
			return err
		}
		return s.refreshDueLocations(ctx)
	})
	registry.AddPeriodicJob(river.PeriodicInterval(time.Minute), refreshArgs{})
}

func (s *Service) pruneStore(ctx context.Context) error {
	if err := s.Queries.DeleteUnusedForecastLocations(ctx, s.Now().Add(-locationRetention)); err != nil {
		return err
	}
	return s.Queries.DeleteStaleForecasts(ctx, s.Now().Add(-maxForecastAge))
}

func (s *Service) refreshDueLocations(ctx context.Context) error {
	rows, err := s.Queries.ListDueForecastLocations(ctx, store.ListDueForecastLocationsParams{Now: s.Now(), MaxCount: maxLocationsPerJob})
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(maxConcurrentFetches)
	for _, row := range rows {
		group.Go(func() error { return s.refreshLocation(ctx, location(row)) })
	}
	return group.Wait()
}

// refreshLocation returns only database errors. A failure of the Source is logged, and retried after retryDelay.
func (s *Service) refreshLocation(ctx context.Context, target location) error {
	fetchCtx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()
	report, err := s.Source.FetchReport(fetchCtx, float64(target.LatTenths)/10, float64(target.LngTenths)/10)
	if err != nil {
		s.Logger.WarnContext(ctx, "forecast fetch failed", "error", err)
		return s.scheduleFetch(ctx, target, retryDelay)
	}
	return s.saveReport(ctx, target, report)
}

// saveReport stores the days in range. The next fetch is due by local midnight, when another day comes into range.
func (s *Service) saveReport(ctx context.Context, target location, report Report) error {
	wallClock := s.Now().UTC().Add(report.UTCOffset)
	today := timezone.GetDate(wallClock)
	for _, day := range report.Days {
		if day.Date.After(today.AddDate(0, 0, MaxDaysAhead)) {
			continue
		}
		err := s.Queries.UpsertForecast(ctx, store.UpsertForecastParams{
			LatTenths: target.LatTenths, LngTenths: target.LngTenths, Date: day.Date.Time,
			HighC: day.HighC, LowC: day.LowC, PrecipProb: day.PrecipProb, Summary: day.Summary, FetchedAt: s.Now(),
		})
		if err != nil {
			return fmt.Errorf("upsert forecast: date=%s: %w", day.Date, err)
		}
	}
	return s.scheduleFetch(ctx, target, min(refreshInterval, today.AddDate(0, 0, 1).Sub(wallClock)))
}

func (s *Service) scheduleFetch(ctx context.Context, target location, delay time.Duration) error {
	return s.Queries.ScheduleForecastFetch(ctx, store.ScheduleForecastFetchParams{
		LatTenths: target.LatTenths, LngTenths: target.LngTenths, NextFetchAt: s.Now().Add(delay),
	})
}
