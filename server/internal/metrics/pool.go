package metrics

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
)

var (
	acquiredConnections = prometheus.NewDesc("thirdrow_pool_acquired_connections", "Database connections in use.", nil, nil)
	maxConnections      = prometheus.NewDesc("thirdrow_pool_max_connections", "The limit on database connections.", nil, nil)
	connectionWait      = prometheus.NewDesc("thirdrow_pool_wait_seconds_total", "Time spent waiting for a database connection.", nil, nil)
)

// PoolCollector reports how close a connection pool is to its limit.
type PoolCollector struct{ Pool *pgxpool.Pool }

// Describe implements prometheus.Collector.
func (c PoolCollector) Describe(descriptions chan<- *prometheus.Desc) {
	prometheus.DescribeByCollect(c, descriptions)
}

// Collect implements prometheus.Collector.
func (c PoolCollector) Collect(samples chan<- prometheus.Metric) {
	stat := c.Pool.Stat()
	samples <- prometheus.MustNewConstMetric(acquiredConnections, prometheus.GaugeValue, float64(stat.AcquiredConns()))
	samples <- prometheus.MustNewConstMetric(maxConnections, prometheus.GaugeValue, float64(stat.MaxConns()))
	samples <- prometheus.MustNewConstMetric(connectionWait, prometheus.CounterValue, stat.EmptyAcquireWaitTime().Seconds())
}
