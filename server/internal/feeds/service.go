// Package feeds fetches schedule feeds and imports their events. docs/feeds.md states the rules.
package feeds

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const maxFeedsPerCircle = 50

var (
	errTooManyFeeds = apperror.NewLimitExceeded("This circle has reached 50 schedule feeds. Delete an old one first.")
	errFeedIsUpload = apperror.New(apperror.Conflict, "feed_is_upload", "This schedule came from a file. Upload the new file to update it.")
	errLastKid      = apperror.NewInvalidInput("That would leave this feed with no kid. Delete the feed instead.")
	errDuplicateURL = apperror.New(apperror.Conflict, "duplicate_feed_url", "Another feed in this circle already uses that link.")
)

// Service implements the feed operations.
type Service struct {
	Queries *store.Queries
	Writes  *writes.Runner
	Fetcher *Fetcher
	Now     func() time.Time
}

// CreateFeed adds a link and enqueues its fetch. If the circle has the link already, the kids are
// added to that feed. It returns the id of the feed that serves the kids.
func (s *Service) CreateFeed(ctx context.Context, circleID uuid.UUID, input api.CreateFeedInput) (uuid.UUID, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (uuid.UUID, error) {
		if _, err := tx.LockCircle(ctx, circleID); err != nil {
			return uuid.Nil, err
		}
		link, err := normalizeURL(input.URL)
		if err != nil {
			return uuid.Nil, err
		}
		feed, err := tx.FindFeedByURL(ctx, store.FindFeedByURLParams{CircleID: circleID, URLs: listEquivalentURLs(*link)})
		if errors.Is(err, pgx.ErrNoRows) {
			return input.ID, insertLink(ctx, tx, circleID, link, input)
		}
		if err != nil {
			return uuid.Nil, err
		}
		if _, err := editFeed(ctx, tx, feed, api.UpdateFeedInput{KidIDs: ids.Merge(feed.KidIDs, input.KidIDs...)}); err != nil {
			return uuid.Nil, err
		}
		return feed.ID, s.requestRefresh(ctx, tx, feed.ID)
	})
}

func insertLink(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, link *url.URL, input api.CreateFeedInput) error {
	_, err := insertFeed(ctx, tx, store.InsertFeedParams{
		ID: input.ID, CircleID: circleID, CreatedByUserID: tx.ActorID, KidIDs: input.KidIDs, Color: input.Color,
		Name: link.Hostname(), URL: new(link.String()), Host: new(link.Hostname()),
	})
	if err != nil {
		return err
	}
	return requestFetch(ctx, tx, input.ID)
}

// UpdateFeed changes the name, color, kids or link. A change of kids also applies to the future events.
func (s *Service) UpdateFeed(ctx context.Context, feedID uuid.UUID, input api.UpdateFeedInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, feed, err := lockFeed(ctx, tx, feedID)
		if err != nil {
			return err
		}
		kidChange := carpool.NewKidChange(feed.KidIDs, input.ExpectedKidIDs, input.KidIDs)
		if hasOnlyKidIDs(input) {
			err = access.CheckCanChangeKids(ctx, tx, actor, feed.CreatedByUserID, feed.KidIDs, kidChange)
		} else {
			err = access.CheckCanEdit(ctx, tx, actor, feed.CreatedByUserID, feed.KidIDs)
		}
		if err != nil {
			return err
		}
		input.KidIDs = kidChange.ApplyTo(feed.KidIDs)
		if len(input.KidIDs) == 0 {
			return fmt.Errorf("update feed %s: removedKidIDs=%v: %w", feedID, kidChange.RemovedIDs, errLastKid)
		}
		feed, err = editFeed(ctx, tx, feed, input)
		if err != nil || input.URL == nil {
			return err
		}
		return s.replaceURL(ctx, tx, feed, *input.URL)
	})
}

func hasOnlyKidIDs(input api.UpdateFeedInput) bool {
	return input.KidIDs != nil && reflect.DeepEqual(input, api.UpdateFeedInput{KidIDs: input.KidIDs, ExpectedKidIDs: input.ExpectedKidIDs})
}

// replaceURL enqueues a fetch of the new link, which is matched to the feed's events like any refresh.
func (s *Service) replaceURL(ctx context.Context, tx *writes.Tx, feed store.ScheduleFeed, rawURL string) error {
	if feed.URL == nil {
		return fmt.Errorf("replace url of feed %s: %w", feed.ID, errFeedIsUpload)
	}
	link, err := normalizeURL(rawURL)
	if err != nil {
		return err
	}
	match, err := tx.FindFeedByURL(ctx, store.FindFeedByURLParams{CircleID: feed.CircleID, URLs: listEquivalentURLs(*link)})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if err == nil && match.ID != feed.ID {
		return fmt.Errorf("replace url of feed %s: feed %s has it: %w", feed.ID, match.ID, errDuplicateURL)
	}
	if err := tx.ReplaceFeedURL(ctx, store.ReplaceFeedURLParams{ID: feed.ID, URL: link.String(), Host: link.Hostname()}); err != nil {
		return err
	}
	return s.requestRefresh(ctx, tx, feed.ID)
}

// DeleteFeed deletes the feed. Events that are kept become ordinary events, with their drives.
func (s *Service) DeleteFeed(ctx context.Context, feedID uuid.UUID, shouldKeepEvents bool) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, feed, err := lockFeed(ctx, tx, feedID)
		if err != nil {
			return err
		}
		if err := access.CheckCanEdit(ctx, tx, actor, feed.CreatedByUserID, feed.KidIDs); err != nil {
			return err
		}
		if !shouldKeepEvents {
			events, err := tx.ListEventsOfFeed(ctx, store.ListEventsOfFeedParams{FeedID: feedID})
			if err != nil {
				return err
			}
			if err := schedule.DeleteEvents(ctx, tx, events); err != nil {
				return err
			}
		}
		return tx.DeleteFeed(ctx, feedID)
	})
}

// RefreshFeed enqueues a fetch. It changes nothing that the schedule would not, so any member may ask.
func (s *Service) RefreshFeed(ctx context.Context, feedID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		_, feed, err := lockFeed(ctx, tx, feedID)
		if err != nil {
			return err
		}
		if feed.URL == nil {
			return fmt.Errorf("refresh feed %s: %w", feedID, errFeedIsUpload)
		}
		return s.requestRefresh(ctx, tx, feedID)
	})
}

func lockFeed(ctx context.Context, tx *writes.Tx, feedID uuid.UUID) (store.Member, store.ScheduleFeed, error) {
	actor, err := tx.LockCircleOf(ctx, writes.ScheduleFeeds, feedID)
	if err != nil {
		return store.Member{}, store.ScheduleFeed{}, err
	}
	feed, err := tx.GetFeed(ctx, feedID)
	return actor, feed, err
}

func insertFeed(ctx context.Context, tx *writes.Tx, params store.InsertFeedParams) (store.ScheduleFeed, error) {
	if err := access.CheckKids(ctx, tx, params.CircleID, params.KidIDs...); err != nil {
		return store.ScheduleFeed{}, err
	}
	feedCount, err := tx.CountFeedsOfCircle(ctx, params.CircleID)
	if err != nil {
		return store.ScheduleFeed{}, err
	}
	if feedCount >= maxFeedsPerCircle {
		return store.ScheduleFeed{}, fmt.Errorf("create feed: feedCount=%d: %w", feedCount, errTooManyFeeds)
	}
	return tx.InsertFeed(ctx, params)
}

// editFeed stores and returns feed with input applied.
func editFeed(ctx context.Context, tx *writes.Tx, feed store.ScheduleFeed, input api.UpdateFeedInput) (store.ScheduleFeed, error) {
	patch.Apply(&feed.Name, input.Name)
	patch.Apply(&feed.Color, input.Color)
	if input.KidIDs != nil && !slices.Equal(input.KidIDs, feed.KidIDs) {
		if err := changeKidsOfFutureEvents(ctx, tx, feed, input.KidIDs); err != nil {
			return feed, err
		}
		feed.KidIDs = input.KidIDs
	}
	return feed, tx.UpdateFeed(ctx, store.UpdateFeedParams{ID: feed.ID, Name: feed.Name, KidIDs: feed.KidIDs, Color: feed.Color})
}

// changeKidsOfFutureEvents applies only the difference, so that a kid who was added to one event stays on it.
func changeKidsOfFutureEvents(ctx context.Context, tx *writes.Tx, feed store.ScheduleFeed, newKidIDs []uuid.UUID) error {
	if err := access.CheckKids(ctx, tx, feed.CircleID, newKidIDs...); err != nil {
		return err
	}
	events, err := tx.ListEventsOfFeed(ctx, store.ListEventsOfFeedParams{FeedID: feed.ID, EndsAfter: tx.Now})
	if err != nil {
		return err
	}
	kidChange := carpool.NewKidChange(feed.KidIDs, nil, newKidIDs)
	return schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		plan.Event.KidIDs = kidChange.ApplyTo(plan.Event.KidIDs)
		return nil
	})
}
