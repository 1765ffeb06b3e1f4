// Package wording holds the labels and formats that notifications, stand-in notices and pages share.
package wording

import (
	"slices"
	"strings"
	"unicode"

	"thirdrow/server/internal/store"
)

// The layouts of dates and times in text for users.
const (
	DateLayout        = "Mon, Jan 2"
	LongDateLayout    = "January 2"
	Clock12HourLayout = "3:04 PM"
	Clock24HourLayout = "15:04"
)

var titlesByDirection = map[store.Direction]string{store.DirectionTo: "Drop-off", store.DirectionFrom: "Pick-up"}

// FormatDirectionTitle returns "Drop-off" or "Pick-up".
func FormatDirectionTitle(direction store.Direction) string {
	return titlesByDirection[direction]
}

// FormatDirection returns "drop-off" or "pick-up", or "" for no direction.
func FormatDirection(direction store.Direction) string {
	return strings.ToLower(FormatDirectionTitle(direction))
}

// FormatGuessNote returns the note for a time that depends on a fallback, or "".
func FormatGuessNote(isGuess bool) string {
	if isGuess {
		return "a guess"
	}
	return ""
}

// AppendNotes returns "text (note, note)", or text alone if every note is empty.
func AppendNotes(text string, notes ...string) string {
	if joinedNotes := JoinNonEmpty(", ", notes...); joinedNotes != "" {
		return text + " (" + joinedNotes + ")"
	}
	return text
}

// JoinNonEmpty is strings.Join without the empty parts.
func JoinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}

// CollapseWhitespace trims text, and replaces each run of whitespace and control characters with one space.
func CollapseWhitespace(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}
