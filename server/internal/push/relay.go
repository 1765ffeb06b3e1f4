package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
)

const (
	relayTimeout = 4 * time.Second
	// maxBodyRunes keeps a payload under the 4 KB that APNs and FCM accept.
	maxBodyRunes = 600
	// apnsTopic is the app's bundle identifier.
	apnsTopic = "app.thirdrow"

	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
)

// relayNotification is an element of gorush's POST /api/push.
type relayNotification struct {
	Tokens     []string       `json:"tokens"`
	Platform   int            `json:"platform"`
	Title      string         `json:"title"`
	Message    string         `json:"message"`
	Priority   string         `json:"priority"`
	Sound      string         `json:"sound"`
	Data       map[string]any `json:"data"`
	Topic      string         `json:"topic,omitempty"`
	Expiration int64          `json:"expiration,omitempty"`
}

// relayResponse has status 200 even for a failure: Counts is 0 if the platform is disabled, and Logs
// lists a refused token if the relay runs with core.sync.
type relayResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// pushToDevices tries every device, and returns the first failure.
func pushToDevices(ctx context.Context, relayURL string, devices []store.Device, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	var group errgroup.Group
	for _, device := range devices {
		group.Go(func() error {
			notification, err := buildRelayNotification(device, message)
			if err != nil {
				return err
			}
			return postNotification(ctx, relayURL, notification)
		})
	}
	return group.Wait()
}

// buildRelayNotification puts the tap's target where expo-notifications reads a push's data: under
// "body", as an object on iOS and as JSON text on Android.
func buildRelayNotification(device store.Device, message Message) (relayNotification, error) {
	target := map[string]string{"notificationId": message.ID.String(), "targetType": string(message.TargetType)}
	if message.TargetID != nil {
		target["targetId"] = message.TargetID.String()
	}
	notification := relayNotification{
		Tokens: []string{device.PushToken}, Priority: "high", Sound: "default",
		Title: message.Title, Message: truncateBody(message.Body) + "\n" + formatOptOut(message.Kind),
	}
	if device.Platform == string(api.DevicePlatformIOS) {
		notification.Platform, notification.Data = relayPlatformIOS, map[string]any{"body": target}
		notification.Topic, notification.Expiration = apnsTopic, message.ExpiresAt.Unix()
		return notification, nil
	}
	encodedTarget, err := json.Marshal(target)
	notification.Platform, notification.Data = relayPlatformAndroid, map[string]any{"body": string(encodedTarget)}
	return notification, err
}

func truncateBody(body string) string {
	if runes := []rune(body); len(runes) > maxBodyRunes {
		return string(runes[:maxBodyRunes]) + "…"
	}
	return body
}

func postNotification(ctx context.Context, relayURL string, notification relayNotification) error {
	body, err := json.Marshal(map[string][]relayNotification{"notifications": {notification}})
	if err != nil {
		return fmt.Errorf("encode relay request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, relayURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("post to relay: %w", err)
	}
	defer response.Body.Close()
	return checkRelayResponse(response, notification.Platform)
}

func checkRelayResponse(response *http.Response, platform int) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("relay responded with status=%d", response.StatusCode)
	}
	var result relayResponse
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return fmt.Errorf("decode relay response: %w", err)
	}
	if result.Counts == 0 {
		return fmt.Errorf("relay queued nothing for platform=%d", platform)
	}
	for _, entry := range result.Logs {
		if entry.Type == "failed-push" {
			return fmt.Errorf("relay refused the token: platform=%d error=%q", platform, entry.Error)
		}
	}
	return nil
}
