package notifications

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const (
	// deliveryBatchSize is how many messages one job sends at a time.
	deliveryBatchSize = 8
	sendTimeout       = 20 * time.Second
	// deliveryLease outlasts sendTimeout, so a second server takes a row only from one that has stopped.
	deliveryLease = 30 * time.Second

	minRetryDelay          = 5 * time.Second
	maxRetryDelay          = 15 * time.Minute
	acknowledgmentLifetime = 24 * time.Hour
)

// Due rows are sent in this order.
const (
	priorityReminder = iota
	priorityNotice
	priorityAlert
	priorityOverview
)

func getPriority(kind store.NotificationKind) int {
	switch kind {
	case store.NotificationKindDriveReminder, store.NotificationKindDutyReminder:
		return priorityReminder
	case store.NotificationKindNeedsDriver:
		return priorityAlert
	case store.NotificationKindWeeklyOverview:
		return priorityOverview
	default:
		return priorityNotice
	}
}

// delivery is a due notification that this server has leased.
type delivery struct {
	store.LeaseDueDeliveriesRow
	leasedUntil time.Time
}

func (s *Service) deliverDueRows(ctx context.Context, priorities ...int) error {
	return runBatches(func() (int, error) {
		now := s.Now()
		params := store.LeaseDueDeliveriesParams{
			Priorities: priorities, Now: now, LeasedUntil: now.Add(deliveryLease), MaxCount: deliveryBatchSize,
		}
		rows, err := s.Queries.LeaseDueDeliveries(ctx, params)
		if err != nil {
			return 0, fmt.Errorf("lease deliveries: %w", err)
		}
		var group errgroup.Group
		for _, row := range rows {
			group.Go(func() error { return s.attemptDelivery(ctx, delivery{row, params.LeasedUntil}) })
		}
		return len(rows), group.Wait()
	})
}

// attemptDelivery sends before it records, so a crash between the two repeats a message and never loses one.
func (s *Service) attemptDelivery(ctx context.Context, d delivery) error {
	isCurrent, err := s.isCurrent(ctx, d)
	if err != nil {
		return err
	}
	if isCurrent {
		if err := s.sendUnlessAcknowledged(ctx, d); err != nil {
			s.Logger.WarnContext(ctx, "notification not delivered", "id", d.Notification.ID, "kind", d.Notification.Kind, "error", err)
			s.countDelivery(d.Notification, outcomeFailed)
			return s.postponeDelivery(ctx, d)
		}
		s.countDelivery(d.Notification, outcomeSent)
		if err := s.markSent(ctx, d.Notification); err != nil {
			return err
		}
	} else if d.Notification.SentAt == nil && !d.Notification.ExpiresAt.After(s.Now()) {
		s.countDelivery(d.Notification, outcomeExpired)
	}
	return s.Queries.DeleteDelivery(ctx, store.DeleteDeliveryParams{NotificationID: d.Notification.ID, LeasedUntil: d.leasedUntil})
}

// isCurrent reports whether the message is unsent, still true and still enabled.
func (s *Service) isCurrent(ctx context.Context, d delivery) (bool, error) {
	row := d.Notification
	if row.SentAt != nil || !row.ExpiresAt.After(s.Now()) || !d.NotifyPrefs.IsEnabled(row.Kind) {
		return false, nil
	}
	if row.Kind == store.NotificationKindCoverageRequested {
		return s.Queries.IsCoverageRequestPending(ctx, row.RefID)
	}
	return true, nil
}

// sendUnlessAcknowledged leaves a reminder to a device that holds its current version. Other kinds are always sent.
func (s *Service) sendUnlessAcknowledged(ctx context.Context, d delivery) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	row := d.Notification
	if getPriority(row.Kind) == priorityReminder {
		isAcknowledged, err := s.Queries.IsReminderAcknowledged(ctx, store.IsReminderAcknowledgedParams{
			UserID: row.UserID, NotificationID: row.ID, Version: row.Version, AcknowledgedAfter: s.Now().Add(-acknowledgmentLifetime),
		})
		if err != nil || isAcknowledged {
			return err
		}
	}
	return s.Gateway.Schedule(ctx, push.Message{Notification: row, Email: d.Email})
}

func (s *Service) markSent(ctx context.Context, row store.Notification) error {
	return s.writeUserRows(ctx, row.UserID, func(tx *writes.Tx) error {
		return tx.MarkNotificationSent(ctx, store.MarkNotificationSentParams{ID: row.ID, ExpiresAt: row.ExpiresAt, Now: tx.Now})
	})
}

// postponeDelivery backs off as the message ages, and tries more often again as it nears its expiry.
func (s *Service) postponeDelivery(ctx context.Context, d delivery) error {
	now := s.Now()
	age, remainingTime := now.Sub(d.Notification.SendAt), d.Notification.ExpiresAt.Sub(now)
	delay := max(minRetryDelay, min(age/4, remainingTime/4, maxRetryDelay))
	return s.Queries.PostponeDelivery(ctx, store.PostponeDeliveryParams{
		NotificationID: d.Notification.ID, LeasedUntil: d.leasedUntil, RetryAt: now.Add(delay),
	})
}
