package feeds

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"thirdrow/server/internal/wording"
)

// cleanText returns text as one line of valid UTF-8, without control characters, of at most maxLength characters.
func cleanText(text string, maxLength int) string {
	return truncateText(wording.CollapseWhitespace(strings.ToValidUTF8(text, "\uFFFD")), maxLength)
}

func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return fmt.Sprintf("%.*s…", maxLength-1, text)
}

// joinLines turns the lines of an address into one line with commas.
func joinLines(text string) string {
	var lines []string
	for line := range strings.Lines(text) {
		if line = strings.Trim(line, ", \r\n"); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, ", ")
}

// wordList holds the words of a text in lower case, with a space before and after each.
type wordList string

// splitWords reads "@" as the word "at".
func splitWords(text string) wordList {
	words := strings.FieldsFunc(strings.ToLower(strings.ReplaceAll(text, "@", " at ")), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return wordList(" " + strings.Join(words, " ") + " ")
}

// containsAny reports whether one of the lower-case phrases occurs as whole words.
func (words wordList) containsAny(phrases ...string) bool {
	return slices.ContainsFunc(phrases, func(phrase string) bool { return strings.Contains(string(words), " "+phrase+" ") })
}
