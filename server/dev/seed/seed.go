// Package seed fills a development database through the API, with dates relative to today.
package seed

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"thirdrow/server/dev/fakes"
)

// SeedIfEmpty adds a circle of three families, unless the database has a user.
func SeedIfEmpty(ctx context.Context, pool *pgxpool.Pool, handler http.Handler, mailer *fakes.Mailer, sampleFeedURL string) error {
	var hasUsers bool
	if err := pool.QueryRow(ctx, "select exists (select from users)").Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	s := &seeder{ctx: ctx, handler: handler, mailer: mailer}
	northside := s.seedCircle()
	northside.seedSchedule()
	northside.seedPacking()
	northside.seedFeed(sampleFeedURL)
	northside.seedSignups()
	return s.err
}

// ListEmails returns the test logins.
func ListEmails() []string {
	return []string{dana.email, sam.email, priya.email, marcus.email}
}
