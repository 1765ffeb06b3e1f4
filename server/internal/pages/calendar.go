package pages

import (
	"fmt"
	"net/http"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// From RFC 5545, sections 3.1, 3.3.4 and 3.3.5.
const (
	maxLineBytes  = 75
	dateLayout    = "20060102"
	instantLayout = "20060102T150405Z"
)

var textEscaper = strings.NewReplacer(`\`, `\\`, ";", `\;`, ",", `\,`, "\r\n", `\n`, "\r", `\n`, "\n", `\n`)

// CalendarEntry is one event of a calendar file, with one alarm.
type CalendarEntry struct {
	// ID lets a calendar app replace the entry that it imported earlier.
	ID                           uuid.UUID
	Title, Location, Description string
	// Start and End are dates if IsAllDay. End is exclusive.
	Start, End       time.Time
	IsAllDay         bool
	AlarmBeforeStart time.Duration
}

// RenderCalendar responds with an iCalendar file.
func RenderCalendar(c *gin.Context, now time.Time, entries []CalendarEntry) {
	lines := []string{"BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Thirdrow//EN"}
	for _, entry := range entries {
		lines = append(lines, entry.listLines(now)...)
	}
	var file strings.Builder
	for _, line := range append(lines, "END:VCALENDAR") {
		writeFoldedLine(&file, line)
	}
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(file.String()))
}

func (entry CalendarEntry) listLines(now time.Time) []string {
	timePrefix, timeLayout := ":", instantLayout
	if entry.IsAllDay {
		timePrefix, timeLayout = ";VALUE=DATE:", dateLayout
	}
	return []string{
		"BEGIN:VEVENT",
		"UID:" + entry.ID.String(),
		"DTSTAMP:" + now.UTC().Format(instantLayout),
		"DTSTART" + timePrefix + entry.Start.UTC().Format(timeLayout),
		"DTEND" + timePrefix + entry.End.UTC().Format(timeLayout),
		"SUMMARY:" + escapeText(entry.Title),
		"LOCATION:" + escapeText(entry.Location),
		"DESCRIPTION:" + escapeText(entry.Description),
		"BEGIN:VALARM",
		"ACTION:DISPLAY",
		"DESCRIPTION:" + escapeText(entry.Title),
		fmt.Sprintf("TRIGGER:-PT%.0fM", entry.AlarmBeforeStart.Minutes()),
		"END:VALARM",
		"END:VEVENT",
	}
}

// escapeText turns the control characters that iCalendar cannot escape into spaces.
func escapeText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		return character
	}, textEscaper.Replace(text))
}

// writeFoldedLine never folds inside a character.
func writeFoldedLine(file *strings.Builder, line string) {
	lineBytes := 0
	for _, character := range line {
		if lineBytes+utf8.RuneLen(character) > maxLineBytes {
			file.WriteString("\r\n ")
			lineBytes = 1
		}
		file.WriteRune(character)
		lineBytes += utf8.RuneLen(character)
	}
	file.WriteString("\r\n")
}
