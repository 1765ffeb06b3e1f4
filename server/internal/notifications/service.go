// Package notifications stores each user's messages and delivers them on time.
//
// A write's listener composes its notices and enqueues one job, which stores them and reconciles
// reminders. Periodic jobs create alerts and overviews, and deliver the rows that are due.
package notifications

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"thirdrow/server/api"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// Service implements the notification operations and jobs.
type Service struct {
	Queries *store.Queries
	Writes  *writes.Runner
	Gateway push.Gateway
	Now     func() time.Time
	Logger  *slog.Logger

	DeliveryCounter *prometheus.CounterVec
}

// RegisterDevice stores or removes the push token of the caller's device.
func (s *Service) RegisterDevice(ctx context.Context, input api.RegisterDeviceInput) error {
	pushToken, _ := input.PushToken.Get() // Null is "", which unregisters.
	return s.Gateway.RegisterDevice(ctx, store.Device{
		AuthTokenID: caller.FromContext(ctx).TokenID, Platform: string(input.Platform), PushToken: pushToken,
	})
}

// ReplaceAcknowledgments replaces the set of reminders that the caller's device will fire itself.
func (s *Service) ReplaceAcknowledgments(ctx context.Context, reminders []api.ReminderAcknowledgment) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		params := store.InsertReminderAcknowledgmentsParams{AuthTokenID: caller.FromContext(ctx).TokenID, Now: tx.Now}
		for _, reminder := range reminders {
			params.NotificationIDs = append(params.NotificationIDs, reminder.ID)
			params.Versions = append(params.Versions, reminder.Version)
		}
		if err := tx.DeleteReminderAcknowledgments(ctx, params.AuthTokenID); err != nil {
			return err
		}
		return tx.InsertReminderAcknowledgments(ctx, params)
	})
}

// MarkRead ignores ids that are not the caller's, because a queued write can outlive its rows.
func (s *Service) MarkRead(ctx context.Context, notificationIDs []uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := tx.LockScope(ctx, tx.ActorID); err != nil {
			return err
		}
		return tx.MarkNotificationsRead(ctx, store.MarkNotificationsReadParams{UserID: tx.ActorID, IDs: notificationIDs, Now: tx.Now})
	})
}
