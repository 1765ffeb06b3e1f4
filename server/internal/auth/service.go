// Package auth signs users in with an emailed code, and issues revocable tokens.
package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/api"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

// Service implements sign-in and sign-out.
type Service struct {
	Queries *store.Queries
	Writes  *writes.Runner
	Tokens  *Tokens
	Limiter *ratelimit.Limiter
	Mailer  mailer.Mailer
	Now     func() time.Time
}

// SignInResult has the JSON form of api.SignInResult.
type SignInResult struct {
	Token string     `json:"token"`
	User  store.User `json:"user"`
}

// SignIn exchanges a code for a token, and creates the user if the address is new.
func (s *Service) SignIn(ctx context.Context, input api.VerifySignInCodeInput) (SignInResult, error) {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.consumeCode(ctx, email, input.Code); err != nil {
		return SignInResult{}, err
	}

	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (SignInResult, error) {
		user, err := tx.GetUserByEmail(ctx, email)
		if errors.Is(err, pgx.ErrNoRows) {
			user, err = createUser(ctx, tx, email, input.TimeZone)
		}
		if err != nil {
			return SignInResult{}, err
		}
		token, err := s.Tokens.Issue(ctx, tx.Queries, user.ID, tx.Now)
		return SignInResult{Token: token, User: user}, err
	})
}

// createUser uses UTC if the device's zone is unknown, which must not block a sign-in.
func createUser(ctx context.Context, tx *writes.Tx, email string, deviceTimeZone *string) (store.User, error) {
	params := store.InsertUserParams{ID: uuid.New(), Email: email, TimeZone: "UTC", CreatedAt: tx.Now}
	if deviceTimeZone != nil && timezone.Validate(*deviceTimeZone) == nil {
		params.TimeZone = *deviceTimeZone
	}
	if err := tx.InsertScope(ctx, params.ID); err != nil {
		return store.User{}, err
	}
	return tx.InsertUser(ctx, params)
}

// SignOut revokes the caller's token.
func (s *Service) SignOut(ctx context.Context) error {
	return s.Queries.DeleteAuthToken(ctx, caller.FromContext(ctx).TokenID)
}
