// Package ratelimit counts attempts in fixed windows in PostgreSQL, so that all servers share them.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
)

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited", "Too many tries. Please wait a while, then try again.")

// Rule allows each subject Limit attempts per Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Counter is a Rule applied to one subject.
type Counter struct {
	rule Rule
	key  string
}

// For returns the counter of subject. The subject is stored hashed: it can be an email or IP address.
func (rule Rule) For(subject string) Counter {
	return Counter{rule: rule, key: fmt.Sprintf("%s:%x", rule.Name, sha256.Sum256([]byte(subject)))}
}

// Limiter counts attempts. With the queries of a write, it counts only those whose write succeeds.
type Limiter struct {
	queries *store.Queries
	now     func() time.Time
}

// NewLimiter returns a Limiter.
func NewLimiter(queries *store.Queries, now func() time.Time) *Limiter {
	return &Limiter{queries: queries, now: now}
}

// CountAttempt increments the counters in order, and stops with errRateLimited at the first over its limit.
func (l *Limiter) CountAttempt(ctx context.Context, counters ...Counter) error {
	now := l.now()
	for _, counter := range counters {
		rule := counter.rule
		attemptCount, err := l.queries.IncrementRateLimit(ctx, store.IncrementRateLimitParams{
			Key: counter.key, Now: now, WindowEndsAt: now.Add(rule.Window),
		})
		if err != nil {
			return fmt.Errorf("increment rate limit %s: %w", rule.Name, err)
		}
		if attemptCount > rule.Limit {
			return fmt.Errorf("%s: limit=%d per %s: %w", rule.Name, rule.Limit, rule.Window, errRateLimited)
		}
	}
	return nil
}

// RefundAttempt undoes CountAttempt after a success, for rules that limit failures. Counting before
// the attempt keeps parallel guesses under the limit.
func (l *Limiter) RefundAttempt(ctx context.Context, counters ...Counter) error {
	for _, counter := range counters {
		if err := l.queries.DecrementRateLimit(ctx, counter.key); err != nil {
			return fmt.Errorf("decrement rate limit %s: %w", counter.rule.Name, err)
		}
	}
	return nil
}
