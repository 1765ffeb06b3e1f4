package forecast

import (
	"context"
	"time"

	"thirdrow/server/api"
)

// MaxDaysAhead is the last day that has a forecast, counted from today at the location.
const MaxDaysAhead = 7

// Source is a weather service.
type Source interface {
	FetchReport(ctx context.Context, lat, lng float64) (Report, error)
}

// Report is a Source's daily forecast for one location.
type Report struct {
	// UTCOffset is the location's current offset. The dates of Days are local to the location.
	UTCOffset time.Duration
	Days      []api.Forecast
}
