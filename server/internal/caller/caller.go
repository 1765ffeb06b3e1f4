// Package caller carries a request's identity in its context.
package caller

import (
	"context"

	"github.com/google/uuid"
)

// Caller describes who sent a request. UserID and TokenID are uuid.Nil for guests and jobs.
type Caller struct {
	UserID         uuid.UUID
	TokenID        uuid.UUID
	IP             string
	IdempotencyKey string
	// RequestHash tells a retry from a different request that reuses IdempotencyKey.
	RequestHash []byte
}

type contextKey struct{}

// NewContext returns a context that carries the caller.
func NewContext(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the context's caller, or the zero Caller in a job.
func FromContext(ctx context.Context) Caller {
	caller, _ := ctx.Value(contextKey{}).(Caller)
	return caller
}
