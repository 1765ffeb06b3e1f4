package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
)

const (
	codeLifetime        = 10 * time.Minute
	codeValueCount      = 1_000_000
	maxCodeAttemptCount = 5
)

// The per-IP limits let a whole team sign up on one Wi-Fi network.
var (
	sendsPerEmail    = ratelimit.Rule{Name: "sign_in_sends_per_email", Limit: 5, Window: 15 * time.Minute}
	sendsPerIP       = ratelimit.Rule{Name: "sign_in_sends_per_ip", Limit: 100, Window: 15 * time.Minute}
	failuresPerEmail = ratelimit.Rule{Name: "sign_in_failures_per_email", Limit: 10, Window: time.Hour}
	failuresPerIP    = ratelimit.Rule{Name: "sign_in_failures_per_ip", Limit: 100, Window: time.Hour}
)

// errInvalidCode is one error for every cause, so that it reveals nothing about an address.
var errInvalidCode = apperror.New(apperror.Invalid, "invalid_code", "That code is wrong or has expired. Check it, or ask for a new one.")

var errMailUnavailable = apperror.New(apperror.Unavailable, "mail_unavailable",
	"We couldn’t send the email. Check the address, or try again in a few minutes.")

var nonDigit = regexp.MustCompile(`\D`)

// SendCode emails a new code, which replaces the address's previous one.
func (s *Service) SendCode(ctx context.Context, emailText string) error {
	email, err := normalizeEmail(emailText)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, sendsPerIP.For(caller.FromContext(ctx).IP), sendsPerEmail.For(email)); err != nil {
		return err
	}

	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", value)
	err = s.Queries.ReplaceSignInCode(ctx, store.ReplaceSignInCodeParams{
		Email: email, CodeHMAC: s.hashCode(email, code), ExpiresAt: s.Now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}

	message, err := mailer.ComposeMessage(email, mailer.Content{
		Subject:   code + " is your Thirdrow code",
		Heading:   "Your sign-in code",
		Highlight: code,
		Body:      "Enter it in the Thirdrow app within ten minutes.",
		Footer:    "Didn’t ask for a code? You can ignore this email.",
	})
	if err != nil {
		return err
	}
	if err := s.Mailer.Send(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", err, errMailUnavailable)
	}
	return nil
}

// consumeCode succeeds once for the address's current code.
func (s *Service) consumeCode(ctx context.Context, email, codeText string) error {
	failureCounters := []ratelimit.Counter{failuresPerIP.For(caller.FromContext(ctx).IP), failuresPerEmail.For(email)}
	if err := s.Limiter.CountAttempt(ctx, failureCounters...); err != nil {
		return err
	}

	usableCount, err := s.Queries.CountSignInCodeAttempt(ctx, store.CountSignInCodeAttemptParams{
		Email: email, Now: s.Now(), MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if usableCount == 0 {
		return errInvalidCode
	}
	consumedCount, err := s.Queries.ConsumeSignInCode(ctx, store.ConsumeSignInCodeParams{
		Email: email, CodeHMAC: s.hashCode(email, nonDigit.ReplaceAllString(codeText, "")),
	})
	if err != nil {
		return fmt.Errorf("consume sign-in code: %w", err)
	}
	if consumedCount == 0 {
		return errInvalidCode
	}
	return s.Limiter.RefundAttempt(ctx, failureCounters...)
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Tokens.secret)
	mac.Write([]byte("sign-in code " + code + " " + email))
	return mac.Sum(nil)
}
