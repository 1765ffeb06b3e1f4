package forecast_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/forecast"
)

func fetchFromHandler(t *testing.T, handler http.HandlerFunc) (forecast.Report, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	source, err := forecast.NewOpenMeteoSource(server.URL + "/v1/forecast?apikey=secret")
	require.NoError(t, err)
	return source.FetchReport(t.Context(), 41.9, -87.6)
}

func fetchBody(t *testing.T, body string) (forecast.Report, error) {
	t.Helper()
	return fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, body) })
}

func describeDays(report forecast.Report) []string {
	var descriptions []string
	for _, day := range report.Days {
		descriptions = append(descriptions, fmt.Sprintf("%s %v/%v %d%% %q", day.Date, day.HighC, day.LowC, day.PrecipProb, day.Summary))
	}
	return descriptions
}

func TestOpenMeteoRequestsEightLocalDays(t *testing.T) {
	t.Parallel()
	var query url.Values

	_, err := fetchFromHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		query = request.URL.Query()
		fmt.Fprint(writer, `{"daily":{"time":["2027-03-08"]}}`)
	})

	require.NoError(t, err)
	require.Equal(t, url.Values{
		"apikey": {"secret"}, "latitude": {"41.9"}, "longitude": {"-87.6"}, "forecast_days": {"8"}, "timezone": {"auto"},
		"daily": {"weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max"},
	}, query)
}

func TestOpenMeteoReadsDailyColumns(t *testing.T) {
	t.Parallel()
	report, err := fetchBody(t, `{"utc_offset_seconds":-21600,"timezone":"America/Chicago","daily":{
		"time":["2027-03-08","2027-03-09"],"weather_code":[63,0],"temperature_2m_max":[8.4,0.0],
		"temperature_2m_min":[3.1,-6.5],"precipitation_probability_max":[60,0]}}`)

	require.NoError(t, err)
	require.Equal(t, -6*time.Hour, report.UTCOffset)
	require.Equal(t, []string{`2027-03-08 8.4/3.1 60% "Rain"`, `2027-03-09 0/-6.5 0% "Clear"`}, describeDays(report))
}

func TestOpenMeteoOmitsDaysWithMissingNumbers(t *testing.T) {
	t.Parallel()
	report, err := fetchBody(t, `{"daily":{
		"time":["2027-03-08","2027-03-09","2027-03-10","2027-03-11","2027-03-12"],"weather_code":[3,3,3,3,3],
		"temperature_2m_max":[null,9,9,9,9],"temperature_2m_min":[2,null,2,2,2],"precipitation_probability_max":[5,5,null,5]}}`)

	require.NoError(t, err)
	require.Equal(t, []string{`2027-03-11 9/2 5% "Overcast"`}, describeDays(report))
}

func TestOpenMeteoKeepsDaysWithNullOrUnknownWeatherCode(t *testing.T) {
	t.Parallel()
	report, err := fetchBody(t, `{"daily":{"time":["2027-03-08","2027-03-09"],"weather_code":[null,42],
		"temperature_2m_max":[9,9],"temperature_2m_min":[2,2],"precipitation_probability_max":[5,5]}}`)

	require.NoError(t, err)
	require.Equal(t, []string{`2027-03-08 9/2 5% ""`, `2027-03-09 9/2 5% ""`}, describeDays(report))
}

func TestOpenMeteoRejectsBodyWithoutDays(t *testing.T) {
	t.Parallel()
	for _, body := range []string{"", "<html>", "{}", `{"daily":{"time":["Monday"]}}`} {
		_, err := fetchBody(t, body)

		require.ErrorContains(t, err, "decode FORECAST_URL response", body)
	}
}

func TestOpenMeteoReportsErrorStatus(t *testing.T) {
	t.Parallel()
	_, err := fetchFromHandler(t, http.NotFound)

	require.EqualError(t, err, "request FORECAST_URL: status=404")
}

func TestOpenMeteoNetworkErrorOmitsAPIKey(t *testing.T) {
	t.Parallel()
	_, err := fetchFromHandler(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret")
}

func TestEmptyForecastURLGivesNoSource(t *testing.T) {
	t.Parallel()
	source, err := forecast.NewOpenMeteoSource("")

	require.NoError(t, err)
	require.Nil(t, source)
}

func TestForecastURLNeedsHTTPScheme(t *testing.T) {
	t.Parallel()
	_, err := forecast.NewOpenMeteoSource("weather.example.com/v1/forecast")

	require.EqualError(t, err, "FORECAST_URL is not an http or https URL")
}
