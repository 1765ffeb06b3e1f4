package notifications

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// outbox collects what one write means for each user.
type outbox struct {
	updatesByUserID map[uuid.UUID]*userUpdate
	noticesByUserID map[uuid.UUID]*compose.Message
}

func newOutbox() *outbox {
	return &outbox{updatesByUserID: map[uuid.UUID]*userUpdate{}, noticesByUserID: map[uuid.UUID]*compose.Message{}}
}

func (box *outbox) getUpdate(userID uuid.UUID) *userUpdate {
	if box.updatesByUserID[userID] == nil {
		box.updatesByUserID[userID] = &userUpdate{}
	}
	return box.updatesByUserID[userID]
}

// addNotice ignores a notice about the user's own action.
func (box *outbox) addNotice(tx *writes.Tx, user store.User, notice *compose.Message) {
	if user.ID != tx.ActorID {
		box.addWarning(tx, user, notice)
	}
}

// addWarning is addNotice for a consequence of the write that even its actor may not know. It ignores a notice
// that is nil, expired or of a disabled kind, and appends a user's second notice to the first.
func (box *outbox) addWarning(tx *writes.Tx, user store.User, notice *compose.Message) {
	if notice == nil || !notice.ExpiresAt.After(tx.Now) || !user.NotifyPrefs.IsEnabled(notice.Kind) {
		return
	}
	if firstNotice := box.noticesByUserID[user.ID]; firstNotice != nil {
		firstNotice.AppendMessage(notice)
		return
	}
	box.noticesByUserID[user.ID] = notice
	box.getUpdate(user.ID).HasNotice = true
}

func (box *outbox) enqueueJob(ctx context.Context, tx *writes.Tx) error {
	if len(box.updatesByUserID) == 0 {
		return nil
	}
	if err := box.insertNotices(ctx, tx); err != nil {
		return fmt.Errorf("insert notices: noticeCount=%d: %w", len(box.noticesByUserID), err)
	}
	return tx.EnqueueJobs(ctx, publishArgs{Updates: box.updatesByUserID})
}

func (box *outbox) insertNotices(ctx context.Context, tx *writes.Tx) error {
	if len(box.noticesByUserID) == 0 {
		return nil
	}
	var params store.InsertUnpublishedNoticesParams
	for userID, notice := range box.noticesByUserID {
		encodedNotice, err := json.Marshal(notice)
		if err != nil {
			return err
		}
		params.UserIDs = append(params.UserIDs, userID)
		params.Messages = append(params.Messages, encodedNotice)
	}
	return tx.InsertUnpublishedNotices(ctx, params)
}
