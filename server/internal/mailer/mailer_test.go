package mailer_test

import (
	"io"
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/mailer"
	"thirdrow/server/test/testsmtp"
)

func sendThroughSMTP(t *testing.T, content mailer.Content) *mail.Message {
	smtpMailer, messages := testsmtp.Start(t)
	message, err := mailer.ComposeMessage("dana@example.com", content)
	require.NoError(t, err)
	require.NoError(t, smtpMailer.Send(t.Context(), message))

	received, err := mail.ReadMessage(strings.NewReader(<-messages))
	require.NoError(t, err)
	return received
}

func TestMailHasATextAndAnHTMLPart(t *testing.T) {
	t.Parallel()
	body, err := io.ReadAll(sendThroughSMTP(t, mailer.Content{Subject: "Hello", Body: "Leave by 4:25 PM"}).Body)

	require.NoError(t, err)
	require.Regexp(t, `(?s)text/plain.*Leave by 4:25 PM.*text/html`, string(body))
}

func TestLineBreakInASubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	received := sendThroughSMTP(t, mailer.Content{Subject: "Practice\r\nBcc: other@example.com"})

	require.Equal(t, "Practice Bcc: other@example.com", received.Header.Get("Subject"))
}

func TestMarkupInContentIsEscaped(t *testing.T) {
	t.Parallel()
	message, err := mailer.ComposeMessage("dana@example.com", mailer.Content{Body: "<b>Practice</b>"})

	require.NoError(t, err)
	require.Contains(t, message.HTML, "&lt;b&gt;Practice&lt;/b&gt;")
}

func TestInvalidURLIsRefusedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	_, err := mailer.NewSMTPMailer("imap://user:secret@localhost", "rides@example.com")

	require.EqualError(t, err, "SMTP_URL is not an smtp:// or smtps:// URL")
}
