package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/writes"
)

// RewordRemindersAfterRename is a writes.Listener that has every member's reminders reconciled, because
// their stored text names kids and stand-ins. It must run before EnqueueNotices.
func RewordRemindersAfterRename(ctx context.Context, tx *writes.Tx) error {
	circleID := tx.Changes.RenameCircleID
	if circleID == uuid.Nil {
		return nil
	}
	userIDs, err := tx.ListUserIDsOfCircle(ctx, circleID)
	if err != nil {
		return fmt.Errorf("list members of circle %s: %w", circleID, err)
	}
	tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, userIDs...)
	return nil
}
