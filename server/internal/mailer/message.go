// Package mailer composes and sends Thirdrow's email.
package mailer

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"thirdrow/server/internal/wording"
)

// Mailer delivers a message, or returns an error if it was not accepted.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is one email, with the same content as text and as HTML.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Content is the plain text of an email.
type Content struct {
	Subject string
	Heading string
	// Highlight is optional, and is shown large under the heading.
	Highlight string
	Body      string
	Footer    string
}

//go:embed layout.html
var layoutHTML string

var layout = template.Must(template.New("layout").Funcs(template.FuncMap{"splitLines": splitLines}).Parse(layoutHTML))

type bodyLine struct {
	Text          string
	IsListItem    bool
	IsListHeading bool
}

// splitLines treats a line that starts with a bullet as a list item, and the line before a list as its heading.
func splitLines(body string) []bodyLine {
	var lines []bodyLine
	for index, text := range strings.Split(body, "\n") {
		lines = append(lines, bodyLine{Text: text, IsListItem: strings.HasPrefix(text, "• ")})
		if index > 0 {
			lines[index-1].IsListHeading = lines[index].IsListItem && !lines[index-1].IsListItem
		}
	}
	return lines
}

// ComposeMessage lays content out in Thirdrow's design.
func ComposeMessage(to string, content Content) (Message, error) {
	var html strings.Builder
	if err := layout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render email: %w", err)
	}
	return Message{
		To:      to,
		Subject: strings.Join(strings.Fields(content.Subject), " "), // A header holds no line break.
		Text:    wording.JoinNonEmpty("\n\n", content.Heading, content.Highlight, content.Body, content.Footer) + "\n",
		HTML:    html.String(),
	}, nil
}
