package feeds

import (
	"cmp"
	"encoding/base64"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"thirdrow/server/internal/apperror"
)

// A feed's URL is a secret, so no error in this package quotes it.
var errInvalidURL = apperror.New(apperror.Invalid, "invalid_feed_url",
	"That doesn’t look like a calendar link. Copy the whole link, which starts with https:// or webcal://.")

var (
	supportedSchemes    = []string{"http", "https", "webcal"}
	googleCalendarHosts = []string{"calendar.google.com", "www.google.com", "google.com"}

	leadingDomainPattern    = regexp.MustCompile(`^[\pL\d-]+(\.[\pL\d-]+)+(:\d+)?([/?]|$)`)
	googleCalendarIDPattern = regexp.MustCompile(`^[\w.#+-]+@[\w.-]+$`)
)

// normalizeURL returns the address of the calendar that a pasted link refers to.
func normalizeURL(text string) (*url.URL, error) {
	link, err := parseLink(text)
	if err != nil {
		return nil, err
	}
	reference := cmp.Or(link.Query().Get("cid"), link.Query().Get("src"))
	if reference == "" || !slices.Contains(googleCalendarHosts, link.Host) {
		return link, nil
	}
	reference = decodeGoogleReference(reference)
	if googleCalendarIDPattern.MatchString(reference) {
		return parseLink("https://calendar.google.com/calendar/ical/" + url.QueryEscape(reference) + "/public/basic.ics")
	}
	return parseLink(reference)
}

// decodeGoogleReference returns a calendar id or a feed's URL. Google gives either plain or in base64.
func decodeGoogleReference(reference string) string {
	for _, encoding := range []*base64.Encoding{base64.RawStdEncoding, base64.RawURLEncoding} {
		if decoded, err := encoding.DecodeString(strings.TrimRight(reference, "=")); err == nil {
			return string(decoded)
		}
	}
	return reference
}

func parseLink(text string) (*url.URL, error) {
	text = cleanPastedLink(text)
	if leadingDomainPattern.MatchString(text) {
		text = "https://" + text
	}
	link, err := url.Parse(text)
	if err != nil || link.Hostname() == "" || !utf8.ValidString(link.Host) {
		return nil, fmt.Errorf("url is malformed or has no host: %w", errInvalidURL)
	}
	if link.Scheme == "webcals" {
		link.Scheme = "https"
	}
	if !slices.Contains(supportedSchemes, link.Scheme) {
		return nil, fmt.Errorf("url has scheme=%.20q: %w", link.Scheme, errInvalidURL)
	}
	link.Host, link.Fragment = strings.ToLower(link.Host), ""
	return link, nil
}

// cleanPastedLink removes what mail and chat apps put around and into a link.
func cleanPastedLink(text string) string {
	text = strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	text = strings.Trim(strings.TrimSpace(text), `<>"“” `)
	return strings.ReplaceAll(text, " ", "%20")
}

// listEquivalentURLs returns link in every scheme: team apps offer one calendar as both webcal and https.
func listEquivalentURLs(link url.URL) []string {
	urls := make([]string, len(supportedSchemes))
	for index, scheme := range supportedSchemes {
		link.Scheme = scheme
		urls[index] = link.String()
	}
	return urls
}
