package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

// readTimeout is under Prometheus's default scrape timeout of 10 s.
const readTimeout = 5 * time.Second

// DelayCollector is a gauge with one label. It is read from the database at each scrape, so it also
// grows while no server works any job.
type DelayCollector struct {
	Description *prometheus.Desc
	// ReadDelays returns the delay for each value of the label.
	ReadDelays func(ctx context.Context) (map[string]time.Duration, error)
}

// Describe implements prometheus.Collector.
func (c DelayCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- c.Description
}

// Collect implements prometheus.Collector.
func (c DelayCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), readTimeout)
	defer cancel()
	delays, err := c.ReadDelays(ctx)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(c.Description, err)
		return
	}
	for labelValue, delay := range delays {
		samples <- prometheus.MustNewConstMetric(c.Description, prometheus.GaugeValue, delay.Seconds(), labelValue)
	}
}
