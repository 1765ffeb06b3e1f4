// Package datasync answers polls from the change log. docs/sync.md describes the protocol.
package datasync

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/store"
)

// pageSize is the number of rows and tombstones in a full page.
const pageSize = 1000

// Service reads pages of changes.
type Service struct {
	Pool      *pgxpool.Pool
	PublicURL string
}

// GetPage returns what the caller can read and has not read. With no change, it takes one SQL round trip.
func (s *Service) GetPage(ctx context.Context, cursorText string) (Page, error) {
	since := decodeCursor(cursorText)
	poolQueries := store.New(s.Pool)
	scopes, err := listReadableScopes(ctx, poolQueries)
	if err != nil {
		return Page{}, err
	}
	if since.isCurrent(scopes) {
		return s.readPage(ctx, poolQueries, scopes, since)
	}

	// The counters are read again, from the same snapshot as the rows.
	var page Page
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, s.Pool, options, func(transaction pgx.Tx) error {
		queries := store.New(transaction)
		scopes, err := listReadableScopes(ctx, queries)
		if err != nil {
			return err
		}
		page, err = s.readPage(ctx, queries, scopes, since)
		return err
	})
	return page, err
}

func listReadableScopes(ctx context.Context, queries *store.Queries) ([]store.ListReadableScopesRow, error) {
	requestCaller := caller.FromContext(ctx)
	scopes, err := queries.ListReadableScopes(ctx, store.ListReadableScopesParams{
		UserID: requestCaller.UserID, TokenID: requestCaller.TokenID,
	})
	if err != nil {
		return nil, fmt.Errorf("list readable scopes: %w", err)
	}
	if len(scopes) == 0 {
		return nil, apperror.ErrUnauthorized
	}
	return scopes, nil
}
