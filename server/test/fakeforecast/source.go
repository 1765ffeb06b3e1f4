// Package fakeforecast is the forecast.Source of the tests and the dev entry.
package fakeforecast

import (
	"context"
	"math"
	"sync"
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/timezone"
)

// defaultWeather is indexed by time.Weekday. A week has a wet, a cold and a hot day.
var defaultWeather = [7]api.Forecast{
	{HighC: 19, LowC: 11, PrecipProb: 15, Summary: "Partly cloudy"},
	{HighC: 24, LowC: 14, PrecipProb: 5, Summary: "Mostly clear"},
	{HighC: 28, LowC: 17, PrecipProb: 0, Summary: "Clear"},
	{HighC: 25, LowC: 16, PrecipProb: 55, Summary: "Thunderstorms"},
	{HighC: 18, LowC: 11, PrecipProb: 30, Summary: "Overcast"},
	{HighC: 13, LowC: 7, PrecipProb: 70, Summary: "Rain"},
	{HighC: 15, LowC: 8, PrecipProb: 45, Summary: "Light showers"},
}

type location struct{ latTenths, lngTenths int }

func roundLocation(lat, lng float64) location {
	return location{int(math.Round(lat * 10)), int(math.Round(lng * 10))}
}

// Source reports defaultWeather wherever SetWeather has set nothing.
type Source struct {
	now func() time.Time

	mutex             sync.Mutex
	weatherByLocation map[location]api.Forecast
	fetchErr          error
	fetchCount        int
}

// NewSource returns a Source on a clock.
func NewSource(now func() time.Time) *Source {
	return &Source{now: now, weatherByLocation: map[location]api.Forecast{}}
}

// FetchReport implements forecast.Source. The UTC offset is an hour for each 15° of longitude.
func (s *Source) FetchReport(_ context.Context, lat, lng float64) (forecast.Report, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fetchCount++
	if s.fetchErr != nil {
		return forecast.Report{}, s.fetchErr
	}

	report := forecast.Report{UTCOffset: time.Duration(math.Round(lng/15)) * time.Hour}
	today := timezone.GetDate(s.now().UTC().Add(report.UTCOffset))
	for dayOffset := range forecast.MaxDaysAhead + 1 {
		date := today.AddDate(0, 0, dayOffset)
		day, isSet := s.weatherByLocation[roundLocation(lat, lng)]
		if !isSet {
			day = defaultWeather[date.Weekday()]
		}
		day.Date.Time = date
		report.Days = append(report.Days, day)
	}
	return report, nil
}

// SetWeather sets the weather of every day at a location. weather.Date is ignored.
func (s *Source) SetWeather(lat, lng float64, weather api.Forecast) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.weatherByLocation[roundLocation(lat, lng)] = weather
}

// SetFetchError makes FetchReport fail with err, until it is set to nil.
func (s *Source) SetFetchError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fetchErr = err
}

// CountFetches returns the number of FetchReport calls.
func (s *Source) CountFetches() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.fetchCount
}
