// Package accounts changes and deletes the caller's own user.
package accounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/circles"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/phone"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

var (
	errIncompleteHome          = apperror.NewInvalidInput("We couldn’t save that home location. Please enter it again.")
	errUnknownNotificationKind = apperror.NewInvalidInput("We don’t send that kind of notification.")
)

// Service implements the account operations.
type Service struct{ Writes *writes.Runner }

// UpdateAccount stores the given fields, and updates what the caller's circles derive from them.
func (s *Service) UpdateAccount(ctx context.Context, input api.UpdateAccountInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		circleIDs, err := tx.LockActorAndCircles(ctx)
		if err != nil {
			return err
		}
		if err := updateUser(ctx, tx, input); err != nil {
			return err
		}
		tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, tx.ActorID)

		if input.DisplayName != nil || input.Phone.IsSpecified() {
			if err := tx.TouchMembersOfUser(ctx, tx.ActorID); err != nil {
				return err
			}
		}
		if input.HomeLat.IsSpecified() || input.HomeLng.IsSpecified() || input.LeadBufferMin != nil {
			return refreshDepartures(ctx, tx, circleIDs)
		}
		return nil
	})
}

func updateUser(ctx context.Context, tx *writes.Tx, input api.UpdateAccountInput) error {
	user, err := tx.GetUser(ctx, tx.ActorID)
	if err != nil {
		return err
	}
	patch.Apply(&user.DisplayName, input.DisplayName)
	patch.Apply(&user.TimeZone, input.TimeZone)
	patch.Apply(&user.LeadBufferMin, input.LeadBufferMin)
	patch.Apply(&user.Uses24HourClock, input.Uses24HourClock)
	err = errors.Join(applyPhone(&user, input), applyHome(&user, input), applyNotifyPrefs(&user, input), timezone.Validate(user.TimeZone))
	if err != nil {
		return err
	}
	return tx.UpdateUser(ctx, store.UpdateUserParams{
		ID: user.ID, DisplayName: user.DisplayName, Phone: user.Phone, TimeZone: user.TimeZone,
		HomeAddress: user.HomeAddress, HomeLat: user.HomeLat, HomeLng: user.HomeLng,
		LeadBufferMin: user.LeadBufferMin, NotifyPrefs: user.NotifyPrefs, Uses24HourClock: user.Uses24HourClock,
	})
}

func applyPhone(user *store.User, input api.UpdateAccountInput) error {
	patch.ApplyNullableText(&user.Phone, input.Phone)
	if user.Phone == nil {
		return nil
	}
	normalizedPhone, err := phone.Normalize(*user.Phone)
	user.Phone = &normalizedPhone
	return err
}

func applyHome(user *store.User, input api.UpdateAccountInput) error {
	patch.ApplyNullableText(&user.HomeAddress, input.HomeAddress)
	patch.ApplyNullable(&user.HomeLat, input.HomeLat)
	patch.ApplyNullable(&user.HomeLng, input.HomeLng)
	if (user.HomeLat == nil) != (user.HomeLng == nil) {
		return fmt.Errorf("homeLat and homeLng must be set or cleared together: %w", errIncompleteHome)
	}
	return nil
}

func applyNotifyPrefs(user *store.User, input api.UpdateAccountInput) error {
	if input.NotifyPrefs == nil {
		return nil
	}
	for name, isEnabled := range *input.NotifyPrefs {
		kind := store.NotificationKind(name)
		if !kind.Valid() {
			return fmt.Errorf("notifyPrefs key=%.100q: %w", name, errUnknownNotificationKind)
		}
		user.NotifyPrefs[kind] = isEnabled
	}
	return nil
}

func refreshDepartures(ctx context.Context, tx *writes.Tx, circleIDs []uuid.UUID) error {
	events, err := tx.ListFutureEventsOfPerson(ctx, store.ListFutureEventsOfPersonParams{
		PersonID: tx.ActorID, CircleIDs: circleIDs, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	return schedule.RefreshPlans(ctx, tx, events...)
}

// DeleteAccount leaves every circle, then erases the user with their tokens and private rows.
func (s *Service) DeleteAccount(ctx context.Context) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		circleIDs, err := tx.LockActorAndCircles(ctx)
		if err != nil {
			return err
		}
		for _, circleID := range circleIDs {
			if err := circles.EndMembership(ctx, tx, circleID, tx.ActorID); err != nil {
				return err
			}
		}
		return eraseUser(ctx, tx)
	})
}

// eraseUser first deletes the rows that the scope's cascade does not reach.
func eraseUser(ctx context.Context, tx *writes.Tx) error {
	if err := tx.DeleteSignInCodeOfUser(ctx, tx.ActorID); err != nil {
		return err
	}
	if err := tx.DeleteIdempotencyKeysOfUser(ctx, tx.ActorID); err != nil {
		return err
	}
	return tx.DeleteScope(ctx, tx.ActorID)
}
