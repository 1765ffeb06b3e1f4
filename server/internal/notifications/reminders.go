package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// reconcileReminders makes the user's stored reminders match their current drives and duties.
func reconcileReminders(ctx context.Context, tx *writes.Tx, userID uuid.UUID) error {
	reminders, err := composeReminders(ctx, tx, userID)
	if err != nil {
		return fmt.Errorf("compose reminders: %w", err)
	}
	rows, err := tx.ListCurrentReminders(ctx, store.ListCurrentRemindersParams{UserID: userID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("list reminders: %w", err)
	}
	unmatchedRows := map[uuid.UUID]store.Notification{}
	for _, row := range rows {
		unmatchedRows[row.RefID] = row
	}

	newReminders := map[uuid.UUID]compose.Message{}
	for _, reminder := range reminders {
		row, isStored := unmatchedRows[reminder.RefID]
		delete(unmatchedRows, reminder.RefID)
		if !isStored {
			newReminders[uuid.New()] = reminder
		} else if err := updateReminder(ctx, tx, row, reminder); err != nil {
			return fmt.Errorf("update reminder %s: %w", row.ID, err)
		}
	}
	for _, row := range unmatchedRows {
		if err := withdrawReminder(ctx, tx, row); err != nil {
			return fmt.Errorf("withdraw reminder %s: %w", row.ID, err)
		}
	}
	return insertMessages(ctx, tx, userID, newReminders)
}

// updateReminder sends a reminder again only if its time changed. ExpiresAt stands for that time,
// because the SendAt of an overdue reminder follows the clock.
func updateReminder(ctx context.Context, tx *writes.Tx, row store.Notification, reminder compose.Message) error {
	switch {
	case !row.ExpiresAt.Equal(reminder.ExpiresAt):
		return tx.RescheduleReminder(ctx, store.RescheduleReminderParams{
			ID: row.ID, Title: reminder.Title, Body: reminder.Body,
			SendAt: reminder.SendAt, ExpiresAt: reminder.ExpiresAt, Priority: priorityReminder,
		})
	case row.SentAt == nil && (row.Title != reminder.Title || row.Body != reminder.Body):
		return tx.SetReminderText(ctx, store.SetReminderTextParams{ID: row.ID, Title: reminder.Title, Body: reminder.Body})
	default:
		return nil
	}
}

// withdrawReminder keeps a sent reminder as history. If its drive returns, it gets a new one.
func withdrawReminder(ctx context.Context, tx *writes.Tx, row store.Notification) error {
	if row.SentAt == nil {
		return tx.DeleteNotification(ctx, row.ID)
	}
	return tx.ExpireReminder(ctx, store.ExpireReminderParams{ID: row.ID, Now: tx.Now})
}

func composeReminders(ctx context.Context, tx *writes.Tx, userID uuid.UUID) ([]compose.Message, error) {
	circleIDs, err := tx.ListCircleIDsOfUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	events, err := tx.ListFutureEventsOfPerson(ctx, store.ListFutureEventsOfPersonParams{
		PersonID: userID, CircleIDs: circleIDs, Now: tx.Now,
	})
	if err != nil {
		return nil, err
	}
	plans, err := schedule.LoadPlans(ctx, tx.Queries, events)
	if err != nil {
		return nil, err
	}
	recipients, err := loadRecipients(ctx, tx, plans, userID)
	if err != nil {
		return nil, err
	}
	recipient := recipients[userID]
	duties, err := loadClaimedDuties(ctx, tx, userID, compose.GetLocalDate(recipient.User, tx.Now))
	if err != nil {
		return nil, err
	}
	return recipient.ComposeReminders(plans, duties, tx.Now), nil
}
