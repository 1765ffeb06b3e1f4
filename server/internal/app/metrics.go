package app

import (
	"context"
	"fmt"
	"net"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"

	"thirdrow/server/internal/httpserver"
	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/metrics"
)

func (m *modules) newMetricsHandler(requestHistogram prometheus.Collector) http.Handler {
	pool := m.adapters.Pool
	collectors := m.notifications.ListCollectors()
	collectors = append(collectors, requestHistogram, metrics.PoolCollector{Pool: pool}, jobs.NewDelayCollector(pool))
	return metrics.NewHandler(m.adapters.Logger, collectors...)
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.metricsAddr)
	if err != nil {
		return fmt.Errorf("METRICS_ADDR=%q: %w", a.metricsAddr, err)
	}
	return httpserver.Serve(ctx, listener, a.MetricsHandler)
}
