// Package push carries notifications to users without a vendor: by email, or through the operator's own relay.
package push

import (
	"context"
	"fmt"
	"log/slog"

	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/store"
)

// Message is a notification with its recipient's address.
type Message struct {
	store.Notification
	Email string `json:"email"`
}

// Gateway reaches users outside the app.
type Gateway interface {
	// RegisterDevice stores the device's push token. An empty PushToken unregisters the device.
	RegisterDevice(ctx context.Context, device store.Device) error
	// Schedule takes a message whose SendAt has come. After an error the caller tries again.
	Schedule(ctx context.Context, message Message) error
}

// Sender is the production Gateway.
type Sender struct {
	Queries *store.Queries
	Mailer  mailer.Mailer
	// RelayURL is the push endpoint of a gorush server. If it is empty, every message is an email.
	RelayURL string
	Logger   *slog.Logger
}

// RegisterDevice implements Gateway.
func (s *Sender) RegisterDevice(ctx context.Context, device store.Device) error {
	if device.PushToken == "" {
		return s.Queries.DeleteDevice(ctx, device.AuthTokenID)
	}
	return s.Queries.UpsertDevice(ctx, store.UpsertDeviceParams(device))
}

// Schedule implements Gateway. It sends an email unless the relay accepts the message for every one
// of the user's devices, since the device that it refused can be the one that the user carries.
func (s *Sender) Schedule(ctx context.Context, message Message) error {
	if s.RelayURL == "" {
		return SendEmail(ctx, s.Mailer, message)
	}
	devices, err := s.Queries.ListDevicesOfUser(ctx, message.UserID)
	if err != nil {
		return fmt.Errorf("list devices of user %s: %w", message.UserID, err)
	}
	if len(devices) == 0 {
		return SendEmail(ctx, s.Mailer, message)
	}
	if err := pushToDevices(ctx, s.RelayURL, devices, message); err != nil {
		s.Logger.WarnContext(ctx, "push failed, sending email", "id", message.ID, "error", err)
		return SendEmail(ctx, s.Mailer, message)
	}
	return nil
}
