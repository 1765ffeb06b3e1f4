package notifications

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/schedule"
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

// scanner stores the message of its kind that the user is due, if any, and returns when to check
// next. A scan that is early or repeated stores nothing.
type scanner func(ctx context.Context, tx *writes.Tx, user store.User) (nextDueAt time.Time, err error)

var scannersByKind = map[store.NotificationKind]scanner{
	store.NotificationKindNeedsDriver:    scanForAlert,
	store.NotificationKindWeeklyOverview: scanForOverview,
}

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
	err := tx.DeleteOldNotifications(ctx, store.DeleteOldNotificationsParams{UserID: userID, SentBefore: tx.Now.Add(-notificationRetention)})
	if err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	return tx.PruneTombstones(ctx, store.PruneTombstonesParams{ScopeID: userID, MaxCount: maxTombstonesPerUser})
}

// loadUpcomingPlans returns the plans of all of the user's circles that overlap an interval.
func loadUpcomingPlans(ctx context.Context, tx *writes.Tx, userID uuid.UUID, start, end time.Time) (compose.Recipient, []*carpool.Plan, error) {
	events, err := tx.ListUpcomingEventsOfUser(ctx, store.ListUpcomingEventsOfUserParams{UserID: userID, EndsAfter: start, StartsBefore: end})
	if err != nil {
		return compose.Recipient{}, nil, fmt.Errorf("list upcoming events: %w", err)
	}
	plans, err := schedule.LoadPlans(ctx, tx.Queries, events)
	if err != nil {
		return compose.Recipient{}, nil, err
	}
	recipients, err := loadRecipients(ctx, tx, plans, userID)
	return recipients[userID], plans, err
}

func scanForAlert(ctx context.Context, tx *writes.Tx, user store.User) (time.Time, error) {
	recipient, plans, err := loadUpcomingPlans(ctx, tx, user.ID, tx.Now, tx.Now.Add(compose.AlertHorizon))
	if err != nil {
		return time.Time{}, err
	}
	rides := recipient.ListOwnUnsettledRides(plans, tx.Now)
	midnight := compose.ResolveLocalHour(user, compose.GetLocalDate(user, tx.Now), 0)
	alertedKeys, err := tx.ListAlertedRideKeys(ctx, store.ListAlertedRideKeysParams{UserID: user.ID, Since: midnight})
	if err != nil {
		return time.Time{}, fmt.Errorf("list alerted rides: %w", err)
	}
	rides = slices.DeleteFunc(rides, func(ride compose.Ride) bool { return slices.Contains(alertedKeys, ride.GetKey()) })

	if alert := recipient.ComposeAlert(rides, tx.Now); alert != nil && user.NotifyPrefs.IsEnabled(alert.Kind) {
		err = insertMessage(ctx, tx, user.ID, uuid.New(), *alert)
	}
	return recipient.GetNextAlertTime(rides, tx.Now), err
}

func scanForOverview(ctx context.Context, tx *writes.Tx, user store.User) (time.Time, error) {
	week := compose.GetOverviewWeek(user, tx.Now)
	isDue := tx.Now.Before(week.ExpiresAt) && user.CreatedAt.Before(week.SendAt)
	if !isDue || !user.NotifyPrefs.IsEnabled(store.NotificationKindWeeklyOverview) {
		return week.NextSendAt, nil
	}
	circleIDs, err := tx.ListCircleIDsOfUser(ctx, user.ID)
	if err != nil || len(circleIDs) == 0 {
		return week.NextSendAt, err
	}
	return week.NextSendAt, insertOverview(ctx, tx, user.ID, week)
}

func insertOverview(ctx context.Context, tx *writes.Tx, userID uuid.UUID, week compose.Week) error {
	recipient, plans, err := loadUpcomingPlans(ctx, tx, userID, week.StartAt, week.EndAt)
	if err != nil {
		return err
	}
	ownDuties, err := loadClaimedDuties(ctx, tx, userID, week.FirstDate)
	if err != nil {
		return err
	}
	openRows, err := tx.ListOpenDuties(ctx, store.ListOpenDutiesParams{UserID: userID, FirstDate: week.FirstDate, LastDate: week.LastDate})
	if err != nil {
		return fmt.Errorf("list open duties: %w", err)
	}
	openDuties := make([]compose.Duty, len(openRows))
	for index, row := range openRows {
		openDuties[index] = compose.Duty{Slot: row.SignupSlot, Sheet: row.SignupSheet}
	}
	// The id is derived from the week, so that a user who changes time zone gets one overview.
	id := uuid.NewSHA1(userID, []byte(week.FirstDate.Format(time.DateOnly)))
	return insertMessage(ctx, tx, userID, id, recipient.ComposeOverview(week, plans, ownDuties, openDuties))
}
