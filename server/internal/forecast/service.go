// Package forecast serves daily forecasts from the server's own store, which a Source keeps fresh.
package forecast

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/sync/singleflight"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

const (
	// maxForecastAge is how long after its fetch a forecast is served.
	maxForecastAge = 6 * time.Hour
	// maxRequestWait is how long a request waits for a fetch, which then continues without it.
	maxRequestWait = 800 * time.Millisecond
)

var (
	errUnavailable = apperror.New(apperror.NotFound, "forecast_unavailable", "Forecast unavailable")
	// missRule bounds the locations that one user can make the server fetch.
	missRule = ratelimit.Rule{Name: "forecast_miss", Limit: 120, Window: time.Hour}
)

// Service implements the forecast operation. With a nil Source, every forecast is unavailable.
type Service struct {
	Queries *store.Queries
	Source  Source
	Limiter *ratelimit.Limiter
	Now     func() time.Time
	Logger  *slog.Logger

	fetches singleflight.Group
}

// location is a pair of coordinates in tenths of a degree, about 11 km.
type location struct{ LatTenths, LngTenths int }

// GetForecast returns the forecast for a date that is local to the coordinates.
func (s *Service) GetForecast(ctx context.Context, date time.Time, lat, lng float64) (api.Forecast, error) {
	if s.Source == nil || !isInRangeInAnyZone(date, s.Now()) {
		return api.Forecast{}, errUnavailable
	}
	target := location{LatTenths: int(math.Round(lat * 10)), LngTenths: int(math.Round(lng * 10))}
	forecast, err := s.readForecast(ctx, target, date)
	if errors.Is(err, errUnavailable) {
		if err := s.fetchIfDue(ctx, target); err != nil {
			return api.Forecast{}, err
		}
		return s.readForecast(ctx, target, date)
	}
	if err != nil {
		return api.Forecast{}, err
	}
	_, err = s.recordRequest(ctx, target)
	return forecast, err
}

// isInRangeInAnyZone allows a day on both sides, because the location's UTC offset is known only after a fetch.
func isInRangeInAnyZone(date, now time.Time) bool {
	today := timezone.GetDate(now.UTC())
	return !date.Before(today.AddDate(0, 0, -1)) && !date.After(today.AddDate(0, 0, MaxDaysAhead+1))
}

func (s *Service) readForecast(ctx context.Context, target location, date time.Time) (api.Forecast, error) {
	row, err := s.Queries.GetFreshForecast(ctx, store.GetFreshForecastParams{
		LatTenths: target.LatTenths, LngTenths: target.LngTenths, Date: date, MinFetchedAt: s.Now().Add(-maxForecastAge),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Forecast{}, errUnavailable
	}
	return api.Forecast{
		Date: types.Date{Time: row.Date}, HighC: row.HighC, LowC: row.LowC, PrecipProb: row.PrecipProb, Summary: row.Summary,
	}, err
}

// recordRequest keeps the location among those that the periodic job refreshes.
func (s *Service) recordRequest(ctx context.Context, target location) (nextFetchAt time.Time, err error) {
	return s.Queries.RecordForecastRequest(ctx, store.RecordForecastRequestParams{
		LatTenths: target.LatTenths, LngTenths: target.LngTenths, Now: s.Now(),
	})
}

// fetchIfDue starts or joins a fetch of the location, and waits up to maxRequestWait for it.
func (s *Service) fetchIfDue(ctx context.Context, target location) error {
	if err := s.Limiter.CountAttempt(ctx, missRule.For(caller.FromContext(ctx).UserID.String())); err != nil {
		return err
	}
	nextFetchAt, err := s.recordRequest(ctx, target)
	if err != nil || nextFetchAt.After(s.Now()) {
		return err
	}
	results := s.fetches.DoChan(fmt.Sprint(target), func() (any, error) {
		return nil, s.refreshLocation(context.WithoutCancel(ctx), target)
	})
	select {
	case result := <-results:
		return result.Err
	case <-time.After(maxRequestWait):
		return nil
	}
}
