package jobs

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"thirdrow/server/internal/metrics"
)

// queueDelayQuery is outside sqlc, which does not know River's tables.
const queueDelayQuery = `select queue, now() - min(scheduled_at) from river_job
	where state = 'available' and scheduled_at <= now() group by queue`

// NewDelayCollector reports how long the oldest ready job of each queue has waited for a worker.
func NewDelayCollector(pool *pgxpool.Pool) prometheus.Collector {
	return metrics.DelayCollector{
		Description: prometheus.NewDesc("thirdrow_job_delay_seconds",
			"Age of the oldest job that awaits a worker.", []string{"queue"}, nil),
		ReadDelays: func(ctx context.Context) (map[string]time.Duration, error) { return readQueueDelays(ctx, pool) },
	}
}

func readQueueDelays(ctx context.Context, pool *pgxpool.Pool) (map[string]time.Duration, error) {
	delays := map[string]time.Duration{}
	for queue := range queueConfigs {
		delays[queue] = 0
	}
	rows, err := pool.Query(ctx, queueDelayQuery)
	if err != nil {
		return nil, err
	}
	var queue string
	var delay time.Duration
	_, err = pgx.ForEachRow(rows, []any{&queue, &delay}, func() error {
		delays[queue] = delay
		return nil
	})
	return delays, err
}
