package notifications

import (
	"context"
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

// scanner stores the message of its kind that the user is due, if any, and returns when to check
// next. A scan that is early or repeated stores nothing.
type scanner func(ctx context.Context, tx *writes.Tx, user store.User) (nextDueAt time.Time, err error)

var scannersByKind = map[store.NotificationKind]scanner{
	store.NotificationKindNeedsDriver:    scanForAlert,
	store.NotificationKindWeeklyOverview: scanForOverview,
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
	openDuties, err := loadOpenDuties(ctx, tx, userID, week)
	if err != nil {
		return err
	}
	// The id is derived from the week, so that a user who changes time zone gets one overview.
	id := uuid.NewSHA1(userID, []byte(week.FirstDate.Format(time.DateOnly)))
	return insertMessage(ctx, tx, userID, id, recipient.ComposeOverview(week, plans, ownDuties, openDuties))
}

// loadUpcomingPlans returns the plans of all of the user's circles that overlap an interval.
func loadUpcomingPlans(
	ctx context.Context, tx *writes.Tx, userID uuid.UUID, start, end time.Time,
) (compose.Recipient, []*carpool.Plan, error) {
	events, err := tx.ListUpcomingEventsOfUser(ctx, store.ListUpcomingEventsOfUserParams{
		UserID: userID, EndsAfter: start, StartsBefore: end,
	})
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
