package notifications

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// alertDelay gives whoever is editing a plan time to choose its drivers before an alert goes out.
const alertDelay = 5 * time.Minute

// publishArgs is the job that follows a write. Running it twice changes nothing.
type publishArgs struct {
	Updates map[uuid.UUID]*userUpdate
}

func (publishArgs) Kind() string { return "publish_notifications" }

// userUpdate is what a write means for one user.
type userUpdate struct {
	NoticeID        uuid.UUID
	Notice          *compose.Message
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
		params := store.RequestScansParams{UserID: userID, AlertDueAt: tx.Now.Add(alertDelay), OverviewDueAt: tx.Now}
		if err := tx.RequestScans(ctx, params); err != nil {
			return err
		}
	}
	if update.Notice == nil {
		return nil
	}
	if err := insertMessage(ctx, tx, userID, update.NoticeID, *update.Notice); err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, deliverArgs{})
}
