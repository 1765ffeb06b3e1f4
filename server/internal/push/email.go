package push

import (
	"context"
	"fmt"

	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/store"
)

var kindDescriptions = map[store.NotificationKind]string{
	store.NotificationKindDriveReminder:     "drive reminders",
	store.NotificationKindDutyReminder:      "duty reminders",
	store.NotificationKindNeedsDriver:       "alerts about rides that need a driver",
	store.NotificationKindCoverageRequested: "requests for cover",
	store.NotificationKindCoverageAccepted:  "messages about covered drives",
	store.NotificationKindDriverChanged:     "messages about driver changes",
	store.NotificationKindScheduleChanged:   "messages about schedule changes",
	store.NotificationKindMemberJoined:      "messages about new members",
	store.NotificationKindWeeklyOverview:    "the Sunday overview",
}

func formatOptOut(kind store.NotificationKind) string {
	return fmt.Sprintf("To turn off %s, open Settings in Thirdrow.", kindDescriptions[kind])
}

// SendEmail sends the message as branded HTML and as text.
func SendEmail(ctx context.Context, sender mailer.Mailer, message Message) error {
	email, err := mailer.ComposeMessage(message.Email, mailer.Content{
		Subject: message.Title, Heading: message.Title, Body: message.Body, Footer: formatOptOut(message.Kind),
	})
	if err != nil {
		return err
	}
	return sender.Send(ctx, email)
}
