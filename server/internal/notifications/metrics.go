package notifications

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"thirdrow/server/internal/metrics"
	"thirdrow/server/internal/store"
)

const (
	outcomeSent    = "sent"
	outcomeFailed  = "failed"
	outcomeExpired = "expired"
)

var priorityLabels = map[int]string{
	priorityReminder: "reminder", priorityNotice: "notice", priorityAlert: "alert", priorityOverview: "overview",
}

// NewDeliveryCounter returns the value for Service.DeliveryCounter. Every series starts at zero, so
// that Prometheus sees its first increase.
func NewDeliveryCounter() *prometheus.CounterVec {
	counter := prometheus.NewCounterVec(prometheus.CounterOpts{
		Name: "thirdrow_notification_deliveries_total",
		Help: "Messages sent, attempts that failed, and messages that expired unsent.",
	}, []string{"priority", "outcome"})
	for _, priority := range priorityLabels {
		for _, outcome := range []string{outcomeSent, outcomeFailed, outcomeExpired} {
			counter.WithLabelValues(priority, outcome)
		}
	}
	return counter
}

func (s *Service) countDelivery(row store.Notification, outcome string) {
	s.DeliveryCounter.WithLabelValues(priorityLabels[getPriority(row.Kind)], outcome).Inc()
}

// ListCollectors returns the metrics that show whether messages are on time.
func (s *Service) ListCollectors() []prometheus.Collector {
	return []prometheus.Collector{
		s.DeliveryCounter,
		metrics.DelayCollector{
			Description: prometheus.NewDesc("thirdrow_notification_delay_seconds",
				"Age of the oldest message that is due and unsent.", []string{"priority"}, nil),
			ReadDelays: s.readDeliveryDelays,
		},
		metrics.DelayCollector{
			Description: prometheus.NewDesc("thirdrow_notification_scan_delay_seconds",
				"Age of the oldest scan that is due.", []string{"kind"}, nil),
			ReadDelays: s.readScanDelays,
		},
	}
}

// readDeliveryDelays omits alerts and overviews, of which an outage can leave one for every user.
func (s *Service) readDeliveryDelays(ctx context.Context) (map[string]time.Duration, error) {
	now := s.Now()
	delays := map[string]time.Duration{}
	for _, priority := range []int{priorityReminder, priorityNotice} {
		sendAt, err := s.Queries.GetOldestUnsentTime(ctx, store.GetOldestUnsentTimeParams{
			Priority: priority, Now: now, LatestRetryAt: now.Add(maxRetryDelay),
		})
		if err != nil {
			return nil, err
		}
		delays[priorityLabels[priority]] = now.Sub(sendAt).Truncate(time.Millisecond)
	}
	return delays, nil
}

func (s *Service) readScanDelays(ctx context.Context) (map[string]time.Duration, error) {
	now := s.Now()
	delays := map[string]time.Duration{}
	for kind := range scannersByKind {
		dueAt, err := s.Queries.GetOldestDueScanTime(ctx, store.GetOldestDueScanTimeParams{Kind: kind, Now: now})
		if err != nil {
			return nil, err
		}
		delays[string(kind)] = now.Sub(dueAt).Truncate(time.Millisecond)
	}
	return delays, nil
}
