package ical_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func TestParseToleratesMalformedStructure(t *testing.T) {
	t.Parallel()
	first := buildEvent("DTSTART:20270309T180000", buildComponent("VALARM", "TRIGGER:-PT45M"))
	second := buildEvent("DTSTART:20270310T180000")
	body := buildCalendar(first, second)
	utf16Body, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(body)
	require.NoError(t, err)
	bodiesByName := map[string]string{
		"CR line ends":                strings.ReplaceAll(body, "\r\n", "\r"),
		"fold after a doubled CR":     strings.ReplaceAll(body, "T18", "\r\r\n T18"),
		"trailing spaces":             strings.ReplaceAll(body, "\r\n", "  \r\n"),
		"lower case":                  strings.ToLower(body),
		"UTF-16":                      utf16Body,
		"script warning before":       "<br />\n<b>Warning</b>: Undefined index\n" + body,
		"cache comment after":         body + "<!-- cached -->",
		"concatenated calendars":      buildCalendar(first) + buildCalendar(second),
		"missing END:VEVENT":          strings.ReplaceAll(body, "END:VEVENT", ""),
		"missing END:VALARM":          strings.ReplaceAll(body, "END:VALARM", ""),
		"repeated END:VEVENT":         strings.ReplaceAll(body, "END:VEVENT", "END:VEVENT\nEND:VEVENT"),
		"unbalanced quote":            strings.ReplaceAll(body, "DTSTART", `DTSTART;X-NOTE=5"`),
		"free text after raw newline": strings.ReplaceAll(body, "DTSTART", "DESCRIPTION:Game\nBegin: 6pm\nDTSTART"),
	}
	for name, body := range bodiesByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, []string{"Mar 9 18:00", "Mar 10 18:00"}, formatStarts(parseBody(t, body)))
		})
	}
}

func TestParseDecodesText(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, value, expected string }{
		{"upper-case newline escape", `Arrive\Nearly`, "Arrive\nearly"},
		{"escaped colon and quotes", `Field\: \"B\"`, `Field: "B"`},
		{"unknown escape", `Boys\Girls`, `Boys\Girls`},
		{"final backslash", `Gym\`, `Gym\`},
		{"surrounding white space", ` Gym\n `, "Gym"},
		{"NUL character", "G\x00ym", "Gym"},
		{"invalid UTF-8", "Pe\xf1alba", "Pe\uFFFDalba"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			occurrence := parseOccurrence(t, buildEvent("DTSTART:20270309", "DESCRIPTION:"+testCase.value))

			require.Equal(t, testCase.expected, occurrence.Description)
		})
	}
}
