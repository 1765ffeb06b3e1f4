package mailer

import (
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"
)

func TestSTARTTLSIsRequiredExceptOnLoopback(t *testing.T) {
	t.Parallel()
	for smtpURL, expected := range map[string]mail.TLSPolicy{
		"smtp://mail.example":   mail.TLSMandatory,
		"smtp://localhost":      mail.NoTLS,
		"smtp://127.0.0.1:2525": mail.NoTLS,
	} {
		smtpMailer, err := NewSMTPMailer(smtpURL, "rides@example.com")
		require.NoError(t, err)

		client, err := mail.NewClient(smtpMailer.host, smtpMailer.options...) // It does not connect.

		require.NoError(t, err)
		require.Equal(t, expected.String(), client.TLSPolicy(), smtpURL)
	}
}
