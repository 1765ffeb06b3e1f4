package ical

import "strings"

// unescapeText decodes a TEXT value (RFC 5545 section 3.3.11), and the escaped
// colons and quotes that some producers add. Any other backslash is literal.
func unescapeText(text string) string {
	if !strings.Contains(text, `\`) {
		return text
	}
	var decoded strings.Builder
	decoded.Grow(len(text))
	for {
		literal, escaped, hasBackslash := strings.Cut(text, `\`)
		if !hasBackslash || escaped == "" {
			decoded.WriteString(text)
			return decoded.String()
		}
		decoded.WriteString(literal)
		switch character := escaped[0]; character {
		case 'n', 'N':
			decoded.WriteByte('\n')
		case '\\', ',', ';', ':', '"', '\'':
			decoded.WriteByte(character)
		default:
			decoded.Write([]byte{'\\', character})
		}
		text = escaped[1:]
	}
}

// splitList splits dates or numbers at commas and semicolons, escaped or not, and drops empty items.
func splitList(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool {
		return character == ',' || character == ';' || character == '\\' || character == ' '
	})
}
