package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
)

// tokenLifetime covers a school year: a phone that is signed out stops getting schedule changes.
const tokenLifetime = 365 * 24 * time.Hour

var signingMethod = jwt.SigningMethodHS256

// Token is the content of a JWT whose signature and expiry are valid.
type Token struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Tokens issues and checks JWTs. Each names a row in auth_tokens, and is revoked by deleting it.
type Tokens struct {
	queries *store.Queries
	secret  []byte
	parser  *jwt.Parser
}

// NewTokens returns Tokens that sign with secret.
func NewTokens(queries *store.Queries, secret string, now func() time.Time) *Tokens {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(now))
	return &Tokens{queries: queries, secret: []byte(secret), parser: parser}
}

// Issue stores a token for the user and returns it signed.
func (t *Tokens) Issue(ctx context.Context, queries *store.Queries, userID uuid.UUID, now time.Time) (string, error) {
	row := store.InsertAuthTokenParams{ID: uuid.New(), UserID: userID, ExpiresAt: now.Add(tokenLifetime)}
	if err := queries.InsertAuthToken(ctx, row); err != nil {
		return "", fmt.Errorf("insert token of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	return jwt.NewWithClaims(signingMethod, claims).SignedString(t.secret)
}

// Parse checks the algorithm, signature and expiry, but not revocation.
func (t *Tokens) Parse(signedToken string) (Token, error) {
	var claims jwt.RegisteredClaims
	if _, err := t.parser.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return t.secret, nil }); err != nil {
		return Token{}, err
	}
	tokenID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Token{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	return Token{ID: tokenID, UserID: userID}, err
}

// CheckNotRevoked returns apperror.ErrUnauthorized after sign-out or account deletion.
func (t *Tokens) CheckNotRevoked(ctx context.Context, tokenID uuid.UUID) error {
	isStored, err := t.queries.HasAuthToken(ctx, tokenID)
	if err != nil {
		return fmt.Errorf("check token: %w", err)
	}
	if !isStored {
		return apperror.ErrUnauthorized
	}
	return nil
}
