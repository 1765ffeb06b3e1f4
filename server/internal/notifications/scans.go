package notifications

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const (
	scanBatchSize = 50
	// scanLease is how long the scans of a stopped server, or a failed scan, wait for another run.
	scanLease             = time.Minute
	notificationRetention = 30 * 24 * time.Hour
	// maxTombstonesPerUser is small because a phone that misses more only fetches the user's own rows again.
	maxTombstonesPerUser = 20
)

func (s *Service) runDueScans(ctx context.Context, kind store.NotificationKind) error {
	return runBatches(func() (int, error) {
		now := s.Now()
		userIDs, err := s.Queries.LeaseDueScans(ctx, store.LeaseDueScansParams{
			Kind: kind, Now: now, LeasedUntil: now.Add(scanLease), MaxCount: scanBatchSize,
		})
		if err != nil {
			return 0, fmt.Errorf("lease scans: kind=%s: %w", kind, err)
		}
		var errs []error
		for _, userID := range userIDs {
			if err := s.writeUserRows(ctx, userID, func(tx *writes.Tx) error { return scanUser(ctx, tx, userID, kind) }); err != nil {
				errs = append(errs, fmt.Errorf("scan user %s: kind=%s: %w", userID, kind, err))
			}
		}
		return len(userIDs), errors.Join(errs...)
	})
}

// scanUser also prunes, because it holds each user's lock at least once a day.
func scanUser(ctx context.Context, tx *writes.Tx, userID uuid.UUID, kind store.NotificationKind) error {
	user, err := tx.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	nextDueAt, err := scannersByKind[kind](ctx, tx, user)
	if err != nil {
		return err
	}
	if err := tx.SetScanDueTime(ctx, store.SetScanDueTimeParams{UserID: userID, Kind: kind, DueAt: nextDueAt}); err != nil {
		return err
	}
	return pruneUserRows(ctx, tx, userID)
}

func pruneUserRows(ctx context.Context, tx *writes.Tx, userID uuid.UUID) error {
	err := tx.DeleteOldNotifications(ctx, store.DeleteOldNotificationsParams{
		UserID: userID, SentBefore: tx.Now.Add(-notificationRetention),
	})
	if err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	return tx.PruneTombstones(ctx, store.PruneTombstonesParams{ScopeID: userID, MaxCount: maxTombstonesPerUser})
}
