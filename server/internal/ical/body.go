package ical

import (
	"bytes"
	"fmt"
	"regexp"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// formatPrefixLength is how many leading bytes determine the format of a body.
const formatPrefixLength = 2048

var (
	xCalRootPattern = regexp.MustCompile(`(?i)<(\w+:)?icalendar\b`)
	htmlTagPattern  = regexp.MustCompile(`(?i)<(!doctype html|html|head|body|script|meta|form|h1)\b`)
)

// decodeBody returns the VCALENDAR component of an iCalendar or xCal body.
func decodeBody(body []byte) (*component, error) {
	// UTF-8 is validated only after unfolding, because a fold can split a character.
	body, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), body)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrNotCalendar, err)
	}
	body = bytes.TrimSpace(body)
	prefix := body[:min(len(body), formatPrefixLength)]
	switch {
	case len(body) == 0:
		return nil, ErrEmptyBody
	case body[0] == '<' && xCalRootPattern.Match(prefix):
		return decodeXCal(body)
	case body[0] == '<' && htmlTagPattern.Match(prefix):
		return nil, ErrHTMLPage
	default:
		return decodeICalendar(body)
	}
}
