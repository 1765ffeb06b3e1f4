package feeds

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"path"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const fallbackUploadName = "Uploaded schedule"

// Upload is a calendar file with the validated fields of its form.
type Upload struct {
	FeedID   uuid.UUID
	KidIDs   []uuid.UUID
	Color    string
	FileName string
	Body     []byte
}

// UploadFeed imports a file into a new feed, or into the uploaded feed that upload.FeedID names.
// A file that cannot be imported is rejected, and changes nothing.
func (s *Service) UploadFeed(ctx context.Context, circleID uuid.UUID, upload Upload) error {
	contents, err := s.parseUpload(ctx, circleID, upload)
	if err != nil {
		return err
	}
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircle(ctx, circleID)
		if err != nil {
			return err
		}
		feed, err := saveUploadedFeed(ctx, tx, actor, upload, contents.name)
		if err != nil {
			return err
		}
		fileName := cleanText(upload.FileName, maxTitleLength)
		if err := tx.SetFeedFileName(ctx, store.SetFeedFileNameParams{ID: feed.ID, FileName: fileName}); err != nil {
			return err
		}
		// The file's author made its changes, so the uploader is notified and must reconfirm like everyone else.
		tx.ActorID = uuid.Nil
		return importContents(ctx, tx, feed, contents)
	})
}

func (s *Service) parseUpload(ctx context.Context, circleID uuid.UUID, upload Upload) (feedContents, error) {
	timeZone, err := s.Queries.GetTimeZoneOfMemberCircle(ctx, store.GetTimeZoneOfMemberCircleParams{
		CircleID: circleID, UserID: caller.FromContext(ctx).UserID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return feedContents{}, apperror.ErrNotFound
	}
	if err != nil {
		return feedContents{}, err
	}
	contents, err := parseContents(ctx, upload.Body, timeZone, s.Now())
	if err != nil {
		return feedContents{}, fmt.Errorf("file: %.200s: %w", err.Error(), explainFileParseError(err))
	}
	return contents, nil
}

func saveUploadedFeed(
	ctx context.Context, tx *writes.Tx, actor store.Member, upload Upload, calendarName string,
) (store.ScheduleFeed, error) {
	feed, err := tx.GetFeed(ctx, upload.FeedID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		baseName := cleanText(strings.TrimSuffix(upload.FileName, path.Ext(upload.FileName)), maxTitleLength)
		return insertFeed(ctx, tx, store.InsertFeedParams{
			ID: upload.FeedID, CircleID: actor.CircleID, CreatedByUserID: actor.UserID, KidIDs: upload.KidIDs, Color: upload.Color,
			Name: cmp.Or(calendarName, baseName, fallbackUploadName),
		})
	case err != nil:
		return feed, err
	case feed.CircleID != actor.CircleID:
		return feed, apperror.ErrNotFound
	case feed.URL != nil:
		return feed, fmt.Errorf("id=%s names a feed with a URL: %w", feed.ID, writes.ErrIDInUse)
	}
	if err := access.CheckCanEdit(ctx, tx, actor, feed.CreatedByUserID, feed.KidIDs); err != nil {
		return feed, err
	}
	return editFeed(ctx, tx, feed, api.UpdateFeedInput{KidIDs: upload.KidIDs, Color: &upload.Color})
}
