// Package writes runs every change to synced rows: one READ COMMITTED transaction that records the
// idempotency key, locks its scopes, changes rows, runs the listeners and stores the outcome.
package writes

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/store"
)

// ErrIDInUse rejects a client-generated id that already names a row.
var ErrIDInUse = apperror.New(apperror.Conflict, "id_in_use", "That has already been added.")

// Listener reacts to tx.Changes inside the write's transaction. An error fails the write.
type Listener func(ctx context.Context, tx *Tx) error

// Runner starts writes.
type Runner struct {
	pool      *pgxpool.Pool
	jobClient *river.Client[pgx.Tx]
	now       func() time.Time
	listeners []Listener
}

// NewRunner returns a Runner without listeners.
func NewRunner(pool *pgxpool.Pool, now func() time.Time) (*Runner, error) {
	insertOnlyClient, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return &Runner{pool: pool, jobClient: insertOnlyClient, now: now}, nil
}

// AddListeners appends listeners, which run in order after every write. Call it before serving.
func (r *Runner) AddListeners(listeners ...Listener) {
	r.listeners = append(r.listeners, listeners...)
}

// Run is RunWithResult for a write that returns nothing.
func (r *Runner) Run(ctx context.Context, write func(tx *Tx) error) error {
	_, err := RunWithResult(ctx, r, func(tx *Tx) (struct{}, error) { return struct{}{}, write(tx) })
	return err
}

// RunWithResult runs write as the context's caller, at most once per idempotency key. write must
// lock a scope before it reads or changes that scope's rows, must make no network call and no use
// of the pool, and may be restarted. Its result must survive a JSON round trip.
func RunWithResult[Result any](ctx context.Context, r *Runner, write func(tx *Tx) (Result, error)) (Result, error) {
	for {
		var committed outcome[Result]
		err := pgx.BeginFunc(ctx, r.pool, func(transaction pgx.Tx) (err error) {
			tx := &Tx{
				Queries: store.New(transaction),
				ActorID: caller.FromContext(ctx).UserID,
				Now:     r.now(),
				pgxTx:   transaction,
				runner:  r,
			}
			committed, err = runOnce(ctx, tx, write)
			return err
		})
		if errors.Is(err, errCircleListChanged) {
			continue
		}
		if err != nil {
			return committed.Result, err
		}
		return committed.getResult()
	}
}

func runWithListeners[Result any](ctx context.Context, tx *Tx, write func(tx *Tx) (Result, error)) (Result, error) {
	result, err := write(tx)
	if err != nil {
		return result, translateError(err)
	}
	for _, listener := range tx.runner.listeners {
		if err := listener(ctx, tx); err != nil {
			return result, err
		}
	}
	return result, nil
}

// translateError turns the two database errors that a client's ids can cause into rejections.
func translateError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.ErrNotFound
	}
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	if isPgError && pgError.Code == pgerrcode.UniqueViolation && strings.HasSuffix(pgError.ConstraintName, "_pkey") {
		return fmt.Errorf("id names an existing row: %w", ErrIDInUse)
	}
	return err
}
