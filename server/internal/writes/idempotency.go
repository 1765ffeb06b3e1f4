package writes

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/store"
)

var errIdempotencyKeyReused = apperror.New(apperror.Invalid, "idempotency_key_reused",
	"That change couldn’t be saved. Please make it again.")

// outcome is the stored response of a write: its result, or its rejection.
type outcome[Result any] struct {
	Result    Result          `json:"result"`
	Rejection *rejectionError `json:"rejection,omitempty"`
}

func (o outcome[Result]) getResult() (Result, error) {
	if o.Rejection != nil {
		return o.Result, o.Rejection
	}
	return o.Result, nil
}

// rejectionError is an error chain in storable form.
type rejectionError struct {
	Cause   *apperror.Error `json:"cause"`
	Details string          `json:"details"`
}

func (r *rejectionError) Error() string { return r.Details }
func (r *rejectionError) Unwrap() error { return r.Cause }

// runOnce returns the outcome stored for the caller's idempotency key, or runs write and stores one.
func runOnce[Result any](ctx context.Context, tx *Tx, write func(tx *Tx) (Result, error)) (outcome[Result], error) {
	requestCaller := caller.FromContext(ctx)
	if requestCaller.IdempotencyKey == "" {
		result, err := runWithListeners(ctx, tx, write)
		return outcome[Result]{Result: result}, err
	}

	insertedCount, err := tx.InsertIdempotencyKey(ctx, store.InsertIdempotencyKeyParams{
		UserID: requestCaller.UserID, Key: requestCaller.IdempotencyKey, RequestHash: requestCaller.RequestHash, CreatedAt: tx.Now,
	})
	if err != nil {
		return outcome[Result]{}, fmt.Errorf("insert idempotency key: %w", err)
	}
	if insertedCount == 0 {
		return loadOutcome[Result](ctx, tx, requestCaller)
	}

	newOutcome, err := runInSavepoint(ctx, tx, write)
	if err != nil {
		return newOutcome, err
	}
	encodedOutcome, err := json.Marshal(newOutcome)
	if err != nil {
		return newOutcome, fmt.Errorf("encode outcome: %w", err)
	}
	return newOutcome, tx.SetIdempotencyOutcome(ctx, store.SetIdempotencyOutcomeParams{
		UserID: requestCaller.UserID, Key: requestCaller.IdempotencyKey, Outcome: encodedOutcome,
	})
}

// runInSavepoint undoes a rejected write but keeps the transaction, so that the rejection can be stored.
func runInSavepoint[Result any](ctx context.Context, tx *Tx, write func(tx *Tx) (Result, error)) (outcome[Result], error) {
	savepoint, err := tx.pgxTx.Begin(ctx)
	if err != nil {
		return outcome[Result]{}, fmt.Errorf("create savepoint: %w", err)
	}
	result, err := runWithListeners(ctx, tx, write)
	if cause, isRejection := errors.AsType[*apperror.Error](err); isRejection && !cause.IsTemporary() {
		return outcome[Result]{Rejection: &rejectionError{Cause: cause, Details: err.Error()}}, savepoint.Rollback(ctx)
	}
	return outcome[Result]{Result: result}, err
}

func loadOutcome[Result any](ctx context.Context, tx *Tx, requestCaller caller.Caller) (outcome[Result], error) {
	var storedOutcome outcome[Result]
	row, err := tx.GetIdempotencyKey(ctx, store.GetIdempotencyKeyParams{UserID: requestCaller.UserID, Key: requestCaller.IdempotencyKey})
	if err != nil {
		return storedOutcome, fmt.Errorf("get idempotency key: %w", err)
	}
	if !bytes.Equal(row.RequestHash, requestCaller.RequestHash) {
		return storedOutcome, fmt.Errorf("Idempotency-Key=%q belongs to another request: %w",
			requestCaller.IdempotencyKey, errIdempotencyKeyReused)
	}
	err = json.Unmarshal(row.Outcome, &storedOutcome)
	return storedOutcome, err
}
