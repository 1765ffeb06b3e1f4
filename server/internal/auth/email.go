package auth

import (
	"fmt"
	"net/mail"
	"strings"

	"thirdrow/server/internal/apperror"
)

var errInvalidEmail = apperror.New(apperror.Invalid, "invalid_email", "That doesn’t look like an email address.")

// normalizeEmail returns the bare, lower-case address, so that "Dana <Dana@Example.com>" shares
// its account and its limits with "dana@example.com".
func normalizeEmail(text string) (string, error) {
	address, err := mail.ParseAddress(text)
	if err != nil || !isDeliverable(address.Address) {
		return "", fmt.Errorf("email=%q: %w", text, errInvalidEmail)
	}
	return strings.ToLower(address.Address), nil
}

// isDeliverable refuses a domain without a dot, and a local part that is valid only in quotes.
func isDeliverable(bareAddress string) bool {
	_, domain, _ := strings.Cut(bareAddress, "@")
	_, err := mail.ParseAddress("<" + bareAddress + ">")
	return err == nil && strings.Contains(domain, ".")
}
