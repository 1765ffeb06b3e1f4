// Package compose decides who is told what, and words each message. Its functions are pure.
//
// No message says "today" or "tomorrow", which a late delivery would make false.
package compose

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
)

// Message is a notification that has not been stored yet.
type Message struct {
	Kind       store.NotificationKind
	RefID      uuid.UUID
	Title      string
	Body       string
	TargetType store.NotificationTarget
	TargetID   *uuid.UUID
	SendAt     time.Time
	ExpiresAt  time.Time
	// RideKeys holds the Ride.GetKey of each ride in a needs_driver alert.
	RideKeys []string
}

// AppendMessage adds the title and body of other to the body.
func (message *Message) AppendMessage(other *Message) {
	message.Body += "\n" + other.Title + ". " + other.Body
	message.ExpiresAt = getLatest(message.ExpiresAt, other.ExpiresAt)
}

// joinWords returns "A", "A and B" or "A, B and C".
func joinWords(words []string) string {
	if len(words) < 2 {
		return strings.Join(words, "")
	}
	lastIndex := len(words) - 1
	return strings.Join(words[:lastIndex], ", ") + " and " + words[lastIndex]
}

// formatList returns a bulleted line for each of the first maxCount items, and counts the rest.
func formatList[Item any](items []Item, maxCount int, formatItem func(Item) string) string {
	var lines []string
	for _, item := range items[:min(len(items), maxCount)] {
		lines = append(lines, "• "+formatItem(item))
	}
	if len(items) > maxCount {
		lines = append(lines, fmt.Sprintf("…and %d more in Thirdrow.", len(items)-maxCount))
	}
	return strings.Join(lines, "\n")
}

func formatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return fmt.Sprintf("%d %s", count, plural)
}

func getLatest(instants ...time.Time) time.Time {
	return slices.MaxFunc(instants, time.Time.Compare)
}

func getEarliest(instants ...time.Time) time.Time {
	return slices.MinFunc(instants, time.Time.Compare)
}
