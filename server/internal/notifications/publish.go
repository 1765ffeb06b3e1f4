package notifications

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// publishArgs is the job that follows a write. Running it twice changes nothing.
type publishArgs struct {
	Updates map[uuid.UUID]*userUpdate
}

func (publishArgs) Kind() string { return "publish_notifications" }

// userUpdate is what a write means for one user.
type userUpdate struct {
	HasNotice       bool
	ShouldReconcile bool
	ShouldScan      bool
}

// publishUpdates gives each user a transaction, so that one failure delays nobody else.
func (s *Service) publishUpdates(ctx context.Context, job publishArgs) error {
	var errs []error
	for userID, update := range job.Updates {
		if err := s.writeUserRows(ctx, userID, func(tx *writes.Tx) error { return applyUpdate(ctx, tx, userID, update) }); err != nil {
			errs = append(errs, fmt.Errorf("publish notifications: userID=%s: %w", userID, err))
		}
	}
	return errors.Join(errs...)
}

func applyUpdate(ctx context.Context, tx *writes.Tx, userID uuid.UUID, update *userUpdate) error {
	if update.ShouldReconcile {
		if err := reconcileReminders(ctx, tx, userID); err != nil {
			return err
		}
	}
	if update.ShouldScan {
		if err := requestScans(ctx, tx, userID); err != nil {
			return err
		}
	}
	if update.HasNotice {
		return publishNotices(ctx, tx, userID)
	}
	return nil
}

// requestScans also deletes an alert that still awaits delivery: the write can have made it false,
// and the scan composes it again.
func requestScans(ctx context.Context, tx *writes.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUnsentAlerts(ctx, userID); err != nil {
		return fmt.Errorf("delete unsent alerts: %w", err)
	}
	user, err := tx.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	return tx.RequestScans(ctx, store.RequestScansParams{
		UserID: userID, AlertDueAt: compose.GetAlertTimeAfterEdit(user, tx.Now), OverviewDueAt: tx.Now,
	})
}

// publishNotices stores the notices of all of the user's committed writes, oldest first.
func publishNotices(ctx context.Context, tx *writes.Tx, userID uuid.UUID) error {
	encodedNotices, err := tx.DequeueUnpublishedNotices(ctx, userID)
	if err != nil {
		return fmt.Errorf("dequeue notices: %w", err)
	}
	for _, encodedNotice := range encodedNotices {
		var notice compose.Message
		if err := json.Unmarshal(encodedNotice, &notice); err != nil {
			return fmt.Errorf("decode notice: %w", err)
		}
		if err := insertMessage(ctx, tx, userID, uuid.New(), notice); err != nil {
			return err
		}
	}
	return tx.EnqueueJobs(ctx, deliverArgs{})
}
