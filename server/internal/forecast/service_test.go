package forecast_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/test/fakeforecast"
	"thirdrow/server/test/testserver"
)

var errSourceDown = errors.New("source is down")

// blockedSource answers once released is closed.
type blockedSource struct {
	forecast.Source
	released chan struct{}
}

func (source blockedSource) FetchReport(ctx context.Context, lat, lng float64) (forecast.Report, error) {
	<-source.released
	if err := ctx.Err(); err != nil {
		return forecast.Report{}, err
	}
	return source.Source.FetchReport(ctx, lat, lng)
}

func TestRequestFetchesNewLocationWithoutJobs(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)

	f.fetchLocation(chicagoLat, chicagoLng)

	require.JSONEq(t, `{"date":"2027-03-09","highC":8,"lowC":3,"precipProb":60,"summary":"Rain"}`, f.getForecast(tomorrow).Body)
}

func TestForecastIsUnavailableWithoutSource(t *testing.T) {
	t.Parallel()
	f := startWithSource(t, func(func() time.Time) forecast.Source { return nil })

	require.Equal(t, "Forecast unavailable", requireUnavailable(f.getForecast(tomorrow)).Message)
}

func TestNearbyCoordinatesShareOneFetch(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)
	f.fetchLocation(chicagoLat, chicagoLng)

	f.getForecastAt("2027-03-12", 41.93, -87.58).RequireSuccess()

	require.Equal(t, 1, source.CountFetches())
}

func TestForecastEndsSevenDaysAhead(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)
	f.fetchLocation(chicagoLat, chicagoLng)

	f.getForecast("2027-03-15").RequireSuccess()
	requireUnavailable(f.getForecast("2027-03-16"))
}

func TestEighthDayIsUnavailableEvenIfSourceReportsIt(t *testing.T) {
	t.Parallel()
	f := startWithSource(t, func(now func() time.Time) forecast.Source {
		return fakeforecast.NewSource(func() time.Time { return now().AddDate(0, 0, 1) })
	})
	f.fetchLocation(chicagoLat, chicagoLng)

	requireUnavailable(f.getForecast("2027-03-16"))
}

func TestSevenDaysCountFromLocalDateEastOfUTC(t *testing.T) {
	t.Parallel()
	const sydneyLat, sydneyLng = -33.87, 151.21 // The date there is already March 9.
	f, _ := startWithFake(t)
	f.fetchLocation(sydneyLat, sydneyLng)

	f.getForecastAt("2027-03-16", sydneyLat, sydneyLng).RequireSuccess()
	requireUnavailable(f.getForecastAt("2027-03-17", sydneyLat, sydneyLng))
}

func TestTodayIsAvailableAfterMidnightUTC(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-08 21:00"))
	f.fetchLocation(chicagoLat, chicagoLng)

	f.getForecast("2027-03-08").RequireSuccess()
}

func TestAnotherDayIsAvailableAtLocalMidnight(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-08 23:50"))
	f.fetchLocation(chicagoLat, chicagoLng)

	f.Clock.Advance(10 * time.Minute)
	f.getForecast("2027-03-16")
	f.waitForFetches()

	f.getForecast("2027-03-16").RequireSuccess()
}

func TestDistantDateCausesNoFetch(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)

	requireUnavailable(f.getForecast("2027-05-01"))

	require.Zero(t, source.CountFetches())
}

func TestInvalidLatitudeIsRejected(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)

	for _, lat := range []string{"91", "NaN", "north"} {
		f.client.Get("/forecast?date=2027-03-09&lng=0&lat="+lat).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestSlowFetchContinuesAfterRequestReturns(t *testing.T) {
	t.Parallel()
	released := make(chan struct{})
	f := startWithSource(t, func(now func() time.Time) forecast.Source {
		return blockedSource{fakeforecast.NewSource(now), released}
	})

	requireUnavailable(f.getForecast(tomorrow))
	close(released)
	f.waitForFetches()

	f.getForecast(tomorrow).RequireSuccess()
}

func TestFailedFetchIsNotRepeatedAtOnce(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)
	source.SetFetchError(errSourceDown)
	f.fetchLocation(chicagoLat, chicagoLng)

	requireUnavailable(f.getForecast(tomorrow))

	require.Equal(t, 1, source.CountFetches())
}

func TestFailedFetchIsRetriedAfterTwoMinutes(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)
	source.SetFetchError(errSourceDown)
	f.fetchLocation(chicagoLat, chicagoLng)
	source.SetFetchError(nil)

	f.Clock.Advance(2 * time.Minute)
	f.fetchLocation(chicagoLat, chicagoLng)

	f.getForecast(tomorrow).RequireSuccess()
}

func TestStoredForecastExpiresAfterSixHours(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)
	f.fetchLocation(chicagoLat, chicagoLng)
	source.SetFetchError(errSourceDown)

	f.Clock.Advance(6 * time.Hour)
	f.getForecast(tomorrow).RequireSuccess()
	f.Clock.Advance(time.Minute)
	f.fetchLocation(chicagoLat, chicagoLng)
	requireUnavailable(f.getForecast(tomorrow))
}

func TestStoreMissesAreLimitedTo120AnHour(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)
	for range 120 {
		requireUnavailable(f.getForecast("2027-03-16"))
	}

	f.getForecastAt(tomorrow, 0, 0).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestJobRefreshesRequestedLocation(t *testing.T) {
	t.Parallel()
	f, source := startWithFake(t)
	f.fetchLocation(chicagoLat, chicagoLng)
	source.SetWeather(chicagoLat, chicagoLng, api.Forecast{Summary: "Clear"})
	f.Clock.Advance(2 * time.Hour)

	f.StartJobs()
	f.waitForFetches()

	require.Contains(t, f.getForecast(tomorrow).Body, `"summary":"Clear"`)
}

func TestJobPrunesLocationUnusedForAWeek(t *testing.T) {
	t.Parallel()
	f, _ := startWithFake(t)
	f.fetchLocation(chicagoLat, chicagoLng)
	f.Clock.Advance(7*24*time.Hour + time.Minute)

	f.StartJobs()

	f.WaitUntil(func() bool { return f.CountRows("forecast_locations") == 0 })
	require.Zero(t, f.CountRows("forecasts"))
}
