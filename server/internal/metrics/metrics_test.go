package metrics_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// scrapeMetrics returns the value of each series.
func scrapeMetrics(server *testserver.Server) map[string]string {
	recorder := httptest.NewRecorder()
	server.App.MetricsHandler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	values := map[string]string{}
	for line := range strings.Lines(recorder.Body.String()) {
		separatorIndex := strings.LastIndex(line, " ")
		values[line[:separatorIndex]] = strings.TrimSpace(line[separatorIndex:])
	}
	return values
}

// startWithReminder stores a reminder that is due on March 9 from 15:25 to 16:25.
func startWithReminder(t *testing.T) testserver.Circle {
	f := testserver.StartWithCircle(t)
	f.StartJobs()
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.WaitForJobs()
	return f
}

func TestRequestsAreCountedByRouteTemplate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewClient().Get("/portal/first")
	server.NewClient().Get("/portal/second")

	require.Equal(t, "2", scrapeMetrics(server)[`thirdrow_http_request_duration_seconds_count{route="GET /portal/:token",status="404"}`])
}

func TestUnknownPathsAndMethodsShareOneSeries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewClient().Get("/unknown")
	server.NewClient().SendJSON("PURGE", "/sync", nil)

	require.Equal(t, "2", scrapeMetrics(server)[`thirdrow_http_request_duration_seconds_count{route="unmatched",status="404"}`])
}

func TestThePublicAddressServesNoMetrics(t *testing.T) {
	t.Parallel()

	testserver.Start(t).NewClient().Get("/metrics").RequireError(http.StatusNotFound, "not_found")
}

func TestReminderDelayGrowsThroughFailedAttempts(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.PushGateway.SetScheduleError(errors.New("gateway is down"))

	f.DeliverNotificationsAt("2027-03-09 15:35")

	require.Equal(t, "600", scrapeMetrics(f.Server)[`thirdrow_notification_delay_seconds{priority="reminder"}`])
}

func TestAReminderThatIsNotDueHasNoDelay(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)

	f.DeliverNotificationsAt("2027-03-09 15:20")

	require.Equal(t, "0", scrapeMetrics(f.Server)[`thirdrow_notification_delay_seconds{priority="reminder"}`])
}

func TestDeliveriesAreCountedByOutcome(t *testing.T) {
	t.Parallel()
	for outcome, attempt := range map[string]struct {
		localTime  string
		gatewayErr error
	}{
		"sent":    {localTime: "2027-03-09 15:25"},
		"failed":  {localTime: "2027-03-09 15:25", gatewayErr: errors.New("gateway is down")},
		"expired": {localTime: "2027-03-09 16:25"},
	} {
		t.Run(outcome, func(t *testing.T) {
			t.Parallel()
			f := startWithReminder(t)
			f.PushGateway.SetScheduleError(attempt.gatewayErr)

			f.DeliverNotificationsAt(attempt.localTime)

			series := `thirdrow_notification_deliveries_total{outcome="` + outcome + `",priority="reminder"}`
			require.Equal(t, "1", scrapeMetrics(f.Server)[series])
		})
	}
}

func TestScanDelayGrowsWhileNoJobRuns(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.DeliverDueNotifications()
	require.NoError(t, f.App.JobClient.Stop(t.Context()))

	f.Clock.Set(testserver.ParseLocalTime("2027-03-14 18:30"))

	require.Equal(t, "1800", scrapeMetrics(f.Server)[`thirdrow_notification_scan_delay_seconds{kind="weekly_overview"}`])
}

func TestJobDelayIsTheAgeOfTheOldestWaitingJob(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	_, err := f.Pool.Exec(t.Context(), "update river_job set scheduled_at = now() - interval '2 hours'")
	require.NoError(t, err)

	delay, err := time.ParseDuration(scrapeMetrics(f.Server)[`thirdrow_job_delay_seconds{queue="default"}`] + "s")

	require.NoError(t, err)
	require.Equal(t, 2*time.Hour, delay.Truncate(time.Hour))
}

func TestProcessMetricsAreServedWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Pool.Close()

	require.Equal(t, "6", scrapeMetrics(server)["thirdrow_pool_max_connections"])
}
