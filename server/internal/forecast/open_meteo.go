package forecast

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"thirdrow/server/api"
)

const (
	dailyVariables   = "weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max"
	maxResponseBytes = 1 << 20
)

// summariesByWeatherCode holds the WMO codes that Open-Meteo reports.
var summariesByWeatherCode = map[int]string{
	0: "Clear", 1: "Mostly clear", 2: "Partly cloudy", 3: "Overcast",
	45: "Fog", 48: "Freezing fog",
	51: "Light drizzle", 53: "Drizzle", 55: "Heavy drizzle", 56: "Freezing drizzle", 57: "Freezing drizzle",
	61: "Light rain", 63: "Rain", 65: "Heavy rain", 66: "Freezing rain", 67: "Freezing rain",
	71: "Light snow", 73: "Snow", 75: "Heavy snow", 77: "Snow grains",
	80: "Light showers", 81: "Showers", 82: "Heavy showers", 85: "Snow showers", 86: "Heavy snow showers",
	95: "Thunderstorms", 96: "Thunderstorms with hail", 99: "Thunderstorms with hail",
}

type openMeteoSource struct{ endpoint url.URL }

// NewOpenMeteoSource returns the Source at an endpoint such as https://weather.example.com/v1/forecast,
// or nil for an empty forecastURL. Errors omit the URL, whose query can hold an API key.
func NewOpenMeteoSource(forecastURL string) (Source, error) {
	if forecastURL == "" {
		return nil, nil
	}
	endpoint, err := url.Parse(forecastURL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("FORECAST_URL is not an http or https URL")
	}
	return openMeteoSource{endpoint: *endpoint}, nil
}

func (source openMeteoSource) FetchReport(ctx context.Context, lat, lng float64) (Report, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, source.buildURL(lat, lng), nil)
	if err != nil {
		return Report{}, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// Do returns a *url.Error, whose text holds the URL.
		return Report{}, fmt.Errorf("request FORECAST_URL: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Report{}, fmt.Errorf("request FORECAST_URL: status=%d", response.StatusCode)
	}

	var body struct {
		UTCOffsetSeconds int          `json:"utc_offset_seconds"`
		Daily            dailyColumns `json:"daily"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body); err != nil {
		return Report{}, fmt.Errorf("decode FORECAST_URL response: %w", err)
	}
	if len(body.Daily.Dates) == 0 {
		return Report{}, errors.New("decode FORECAST_URL response: daily.time is empty")
	}
	return Report{UTCOffset: time.Duration(body.UTCOffsetSeconds) * time.Second, Days: body.Daily.listDays()}, nil
}

func (source openMeteoSource) buildURL(lat, lng float64) string {
	requestURL := source.endpoint
	query := requestURL.Query()
	query.Set("latitude", fmt.Sprint(lat))
	query.Set("longitude", fmt.Sprint(lng))
	query.Set("daily", dailyVariables)
	query.Set("forecast_days", strconv.Itoa(MaxDaysAhead+1))
	query.Set("timezone", "auto") // Days then start at the location's midnight.
	requestURL.RawQuery = query.Encode()
	return requestURL.String()
}

// dailyColumns has one array per variable. A value is null where the weather model has none.
type dailyColumns struct {
	Dates        []types.Date `json:"time"`
	WeatherCodes []*float64   `json:"weather_code"`
	HighsC       []*float64   `json:"temperature_2m_max"`
	LowsC        []*float64   `json:"temperature_2m_min"`
	PrecipProbs  []*float64   `json:"precipitation_probability_max"`
}

// listDays omits a day that lacks a temperature or a probability: zero would read as cold, or as dry.
func (columns dailyColumns) listDays() []api.Forecast {
	var days []api.Forecast
	for index, date := range columns.Dates {
		highC, lowC, precipProb := getValue(columns.HighsC, index), getValue(columns.LowsC, index), getValue(columns.PrecipProbs, index)
		if highC == nil || lowC == nil || precipProb == nil || *precipProb < 0 || *precipProb > 100 {
			continue
		}
		day := api.Forecast{Date: date, HighC: *highC, LowC: *lowC, PrecipProb: int(math.Round(*precipProb))}
		if weatherCode := getValue(columns.WeatherCodes, index); weatherCode != nil {
			day.Summary = summariesByWeatherCode[int(*weatherCode)]
		}
		days = append(days, day)
	}
	return days
}

func getValue(column []*float64, index int) *float64 {
	if index >= len(column) {
		return nil
	}
	return column[index]
}
