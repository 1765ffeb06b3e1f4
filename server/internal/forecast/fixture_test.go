package forecast_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/test/fakeforecast"
	"thirdrow/server/test/testserver"
)

// The test clock starts on 2027-03-08 at 09:00 at these coordinates.
const (
	chicagoLat = 41.88
	chicagoLng = -87.63
	tomorrow   = "2027-03-09"
)

type forecastFixture struct {
	*testserver.Server
	client *testserver.Client
}

func startWithSource(t *testing.T, createSource func(now func() time.Time) forecast.Source) forecastFixture {
	t.Helper()
	server := testserver.Start(t, func(_ *config.Config, adapters *app.Adapters) { adapters.ForecastSource = createSource(adapters.Now) })
	return forecastFixture{Server: server, client: server.SignUp("Dana")}
}

// startWithFake starts a server whose source reports "Rain" in Chicago.
func startWithFake(t *testing.T) (f forecastFixture, source *fakeforecast.Source) {
	t.Helper()
	f = startWithSource(t, func(now func() time.Time) forecast.Source {
		source = fakeforecast.NewSource(now)
		source.SetWeather(chicagoLat, chicagoLng, api.Forecast{HighC: 8, LowC: 3, PrecipProb: 60, Summary: "Rain"})
		return source
	})
	return f, source
}

func (f forecastFixture) getForecastAt(date string, lat, lng float64) testserver.Response {
	return f.client.Get(fmt.Sprintf("/forecast?date=%s&lat=%v&lng=%v", date, lat, lng))
}

func (f forecastFixture) getForecast(date string) testserver.Response {
	return f.getForecastAt(date, chicagoLat, chicagoLng)
}

// fetchLocation sends a request and waits for its fetch, which on a busy machine can outlast the request.
func (f forecastFixture) fetchLocation(lat, lng float64) {
	f.getForecastAt(tomorrow, lat, lng)
	f.waitForFetches()
}

func (f forecastFixture) waitForFetches() {
	f.WaitUntil(func() bool {
		var isDone bool
		query := "select not exists (select from forecast_locations where next_fetch_at <= $1)"
		return f.Pool.QueryRow(f.T.Context(), query, f.Clock.Now()).Scan(&isDone) == nil && isDone
	})
}

func requireUnavailable(response testserver.Response) api.Error {
	return response.RequireError(http.StatusNotFound, "forecast_unavailable")
}
