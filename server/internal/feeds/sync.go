package feeds

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// maxValidatorAge forces a daily download: the import window advances even if the feed never changes.
const maxValidatorAge = 24 * time.Hour

// SyncFeed fetches a link and imports it in one write. A failure that users can be told of becomes
// the feed's lastError and changes no event. Only internal errors are returned.
func (s *Service) SyncFeed(ctx context.Context, feedID uuid.UUID) error {
	fetch, err := s.Queries.StartFeedFetch(ctx, feedID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("start fetch of feed %s: %w", feedID, err)
	}

	err = s.fetchAndImport(ctx, fetch)
	if failure, isFailure := errors.AsType[*apperror.Error](err); isFailure {
		return s.finishFetch(ctx, fetch, func(tx *writes.Tx, _ store.ScheduleFeed) error {
			return tx.RecordFeedFailure(ctx, store.RecordFeedFailureParams{ID: feedID, LastError: failure.Message, Now: tx.Now})
		})
	}
	return err
}

func (s *Service) fetchAndImport(ctx context.Context, fetch store.StartFeedFetchRow) error {
	result, err := s.Fetcher.fetchFeed(ctx, *fetch.ScheduleFeed.URL, getCacheValidators(fetch.ScheduleFeed, s.Now()))
	if err != nil {
		return err
	}
	if result.isNotModified {
		return s.finishFetch(ctx, fetch, func(tx *writes.Tx, feed store.ScheduleFeed) error {
			return tx.RecordFeedSuccess(ctx, store.RecordFeedSuccessParams{ID: feed.ID, Now: tx.Now})
		})
	}

	contents, err := parseContents(ctx, result.body, fetch.TimeZone, s.Now())
	if err != nil {
		return explainLinkParseError(err)
	}
	return s.finishFetch(ctx, fetch, func(tx *writes.Tx, feed store.ScheduleFeed) error {
		if err := importContents(ctx, tx, feed, contents); err != nil {
			return err
		}
		return tx.RecordFeedDownload(ctx, store.RecordFeedDownloadParams{
			ID: feed.ID, Etag: result.validators.etag, LastModified: result.validators.lastModified, Now: tx.Now,
		})
	})
}

func getCacheValidators(feed store.ScheduleFeed, now time.Time) cacheValidators {
	if feed.DownloadedAt == nil || now.Sub(*feed.DownloadedAt) >= maxValidatorAge {
		return cacheValidators{}
	}
	return cacheValidators{etag: feed.Etag, lastModified: feed.LastModified}
}

// finishFetch calls applyResult with the current feed and sets the next due time, in one write. It
// does neither if the feed was deleted, or if a fetch that started later has been applied.
func (s *Service) finishFetch(
	ctx context.Context, fetch store.StartFeedFetchRow, applyResult func(*writes.Tx, store.ScheduleFeed) error,
) error {
	err := s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if err := tx.LockScope(ctx, fetch.ScheduleFeed.CircleID); err != nil {
			return err
		}
		feed, err := tx.GetFeed(ctx, fetch.ScheduleFeed.ID)
		if err != nil {
			return err
		}
		if feed.AppliedFetchStartedAt != nil && fetch.StartedAt.Before(*feed.AppliedFetchStartedAt) {
			return nil
		}
		if err := applyResult(tx, feed); err != nil {
			return err
		}
		nextFetchAt, err := findNextFetchTime(ctx, tx, feed.ID)
		if err != nil {
			return err
		}
		return tx.FinishFeedFetch(ctx, store.FinishFeedFetchParams{ID: feed.ID, StartedAt: fetch.StartedAt, NextFetchAt: nextFetchAt})
	})
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	return err
}
