package notifications

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// writeUserRows runs write under the user's scope lock. It does nothing for a deleted account.
func (s *Service) writeUserRows(ctx context.Context, userID uuid.UUID, write func(tx *writes.Tx) error) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		err := tx.LockScope(ctx, userID)
		if errors.Is(err, apperror.ErrNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return write(tx)
	})
}

// insertMessages stores and queues each message under its id, unless that id is already stored.
func insertMessages(ctx context.Context, tx *writes.Tx, userID uuid.UUID, messagesByID map[uuid.UUID]compose.Message) error {
	if len(messagesByID) == 0 {
		return nil
	}
	var rows []store.InsertNotificationParams
	for id, message := range messagesByID {
		rows = append(rows, store.InsertNotificationParams{
			ID: id, UserID: userID, Kind: message.Kind, RefID: message.RefID, Title: message.Title, Body: message.Body,
			TargetType: message.TargetType, TargetID: message.TargetID, SendAt: message.SendAt, ExpiresAt: message.ExpiresAt,
			RideKeys: message.RideKeys, Priority: getPriority(message.Kind),
		})
	}
	if err := tx.InsertNotification(ctx, rows).Close(); err != nil {
		return fmt.Errorf("insert notifications: userID=%s rowCount=%d: %w", userID, len(rows), err)
	}
	return nil
}

func insertMessage(ctx context.Context, tx *writes.Tx, userID, id uuid.UUID, message compose.Message) error {
	return insertMessages(ctx, tx, userID, map[uuid.UUID]compose.Message{id: message})
}
