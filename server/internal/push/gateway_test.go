package push_test

import (
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
	"thirdrow/server/test/testsmtp"
)

type JSON = testserver.JSON

const acceptedResponse = `{"success": "ok", "counts": 1, "logs": []}`

// fixture is a server with the production gateway, a real SMTP server and a relay on loopback.
type fixture struct {
	testserver.Circle
	emails        <-chan string
	relayRequests chan string
}

func startFixture(t *testing.T, relayStatus int, relayResponse string) fixture {
	smtpMailer, emails := testsmtp.Start(t)
	f := fixture{emails: emails, relayRequests: make(chan string, 10)}
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		f.relayRequests <- string(body)
		writer.WriteHeader(relayStatus)
		fmt.Fprint(writer, relayResponse)
	}))
	t.Cleanup(relay.Close)

	f.Circle = testserver.StartWithCircle(t, func(_ *config.Config, adapters *app.Adapters) {
		adapters.PushGateway = &push.Sender{
			Queries: store.New(adapters.Pool), Mailer: smtpMailer, RelayURL: relay.URL, Logger: adapters.Logger,
		}
	})
	for _, client := range []*testserver.Client{f.Organizer, f.Guardian} {
		client.Patch("/me", JSON{"notifyPrefs": JSON{"member_joined": false}}).RequireSuccess()
	}
	f.StartJobs()
	return f
}

func (f fixture) requestCoverageFromSam(note string) {
	f.Guardian.RequestCoverage(f.ToSlotID, JSON{"note": note, "targetUserIds": []uuid.UUID{f.Member.UserID}})
	f.WaitForJobs()
}

func registerDevice(client *testserver.Client, platform string, pushToken any) {
	client.Put("/me/device", JSON{"platform": platform, "pushToken": pushToken}).RequireSuccess()
}

// readEmail returns the header of the only email, and its decoded text and HTML parts.
func (f fixture) readEmail() (header mail.Header, text, html string) {
	require.Len(f.T, f.emails, 1)
	email, err := mail.ReadMessage(strings.NewReader(<-f.emails))
	require.NoError(f.T, err)
	_, params, err := mime.ParseMediaType(email.Header.Get("Content-Type"))
	require.NoError(f.T, err)
	parts := multipart.NewReader(email.Body, params["boundary"])
	readPart := func() string {
		part, err := parts.NextPart()
		require.NoError(f.T, err)
		content, err := io.ReadAll(part)
		require.NoError(f.T, err)
		return strings.ReplaceAll(string(content), "\r\n", "\n")
	}
	return email.Header, readPart(), readPart()
}

func TestUserWithNoDeviceGetsAnEmailWithTheFactsAndTheOptOut(t *testing.T) {
	t.Parallel()
	f := startFixture(t, http.StatusOK, acceptedResponse)

	f.requestCoverageFromSam("Stuck at work")

	header, text, _ := f.readEmail()
	require.Equal(t, "<sam@example.com>", header.Get("To"))
	require.Equal(t, "Dana needs cover for Soccer practice drop-off", header.Get("Subject"))
	require.Equal(t, `Dana needs cover for Soccer practice drop-off

Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM.
“Stuck at work”
Can you drive? Answer in Thirdrow.

To turn off requests for cover, open Settings in Thirdrow.
`, text)
}

func TestMarkupInANoteStaysTextInTheEmail(t *testing.T) {
	t.Parallel()
	f := startFixture(t, http.StatusOK, acceptedResponse)

	f.requestCoverageFromSam("<b>Please</b>")

	_, _, html := f.readEmail()
	require.Contains(t, html, "&lt;b&gt;Please&lt;/b&gt;")
}

func TestIOSDeviceGetsAPushInsteadOfAnEmail(t *testing.T) {
	t.Parallel()
	f := startFixture(t, http.StatusOK, acceptedResponse)
	registerDevice(f.Member, "ios", "apns-token")

	f.requestCoverageFromSam("Stuck at work")

	require.Empty(t, f.emails)
	require.Len(t, f.relayRequests, 1)
	expectedMessage := "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM.\n“Stuck at work”\n" +
		"Can you drive? Answer in Thirdrow.\nTo turn off requests for cover, open Settings in Thirdrow."
	require.JSONEq(t, fmt.Sprintf(`{"notifications": [{
		"tokens": ["apns-token"], "platform": 1, "topic": "app.thirdrow", "priority": "high", "sound": "default", "expiration": 1804635000,
		"title": "Dana needs cover for Soccer practice drop-off",
		"message": %q,
		"data": {"body": {"notificationId": %q, "targetType": "event", "targetId": %q}}
	}]}`, expectedMessage, f.Member.ListNotifications("coverage_requested")[0].ID, f.EventID), <-f.relayRequests)
}

func TestAndroidPushCarriesItsTargetAsJSONText(t *testing.T) {
	t.Parallel()
	f := startFixture(t, http.StatusOK, acceptedResponse)
	registerDevice(f.Member, "android", "fcm-token")

	f.requestCoverageFromSam("Stuck at work")

	require.Len(t, f.relayRequests, 1)
	require.Regexp(t, `"platform":2,.*"data":\{"body":"\{.*\\"targetType\\":\\"event\\"\}"\}\}`, <-f.relayRequests)
}

func TestRelayFailureFallsBackToEmail(t *testing.T) {
	t.Parallel()
	for name, response := range map[string]struct {
		status int
		body   string
	}{
		"refused token": {
			http.StatusOK, `{"success": "ok", "counts": 1, "logs": [{"type": "failed-push", "error": "BadDeviceToken"}]}`,
		},
		"disabled platform": {http.StatusOK, `{"success": "ok", "counts": 0, "logs": []}`},
		"server error":      {http.StatusBadGateway, ""},
		"not a relay":       {http.StatusOK, "<html>"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t, response.status, response.body)
			registerDevice(f.Member, "ios", "apns-token")

			f.requestCoverageFromSam("Stuck at work")

			require.Len(t, f.emails, 1)
		})
	}
}

func TestDeviceGetsNoPushAfterItsRegistrationEnds(t *testing.T) {
	t.Parallel()
	for name, endRegistration := range map[string]func(f fixture){
		"null token":      func(f fixture) { registerDevice(f.Member, "ios", nil) },
		"sign-out":        func(f fixture) { f.Member.Post("/auth/sign-out", nil).RequireSuccess() },
		"another account": func(f fixture) { registerDevice(f.Organizer, "ios", "apns-token") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t, http.StatusOK, acceptedResponse)
			registerDevice(f.Member, "ios", "apns-token")

			endRegistration(f)
			f.requestCoverageFromSam("Stuck at work")

			require.Empty(t, f.relayRequests)
			require.Len(t, f.emails, 1)
		})
	}
}
