// Package apperror defines the failures that a client may see. Any other error is internal.
//
// Wrap an Error with its technical cause, which the client receives as details:
//
//	fmt.Errorf("update drive slot %s: seats=%d: %w", id, seats, ErrSeatsExceeded)
package apperror

// Kind classifies an Error. The HTTP layer maps each kind to a status.
type Kind string

// The kinds of failure.
const (
	Invalid      Kind = "invalid"
	Unauthorized Kind = "unauthorized"
	Forbidden    Kind = "forbidden"
	NotFound     Kind = "not_found"
	Conflict     Kind = "conflict"
	TooLarge     Kind = "too_large"
	RateLimited  Kind = "rate_limited"
	Unavailable  Kind = "unavailable"
)

// Error pairs a stable code for programs with a message for users.
type Error struct {
	Kind    Kind   `json:"kind"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

// Failures that several modules share.
var (
	ErrNotFound     = New(NotFound, "not_found", "We couldn’t find that. It may have been deleted.")
	ErrUnauthorized = New(Unauthorized, "unauthorized", "Please sign in again.")
)

// New returns an Error.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidInput returns the Error for a value that the user must correct.
func NewInvalidInput(message string) *Error {
	return New(Invalid, "invalid_input", message)
}

// NewForbidden returns the Error for a member who lacks a permission. message says who has it.
func NewForbidden(message string) *Error {
	return New(Forbidden, "forbidden", message)
}

// NewLimitExceeded returns the Error for a collection that is full.
func NewLimitExceeded(message string) *Error {
	return New(Conflict, "limit_exceeded", message)
}

func (e *Error) Error() string {
	return e.Code
}

// IsTemporary reports whether the same request can succeed later.
func (e *Error) IsTemporary() bool {
	return e.Kind == RateLimited || e.Kind == Unavailable
}
