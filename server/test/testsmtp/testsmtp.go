// Package testsmtp runs a real SMTP server on loopback.
package testsmtp

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/mailer"
)

const maxUnreadMessages = 100

// Start serves SMTP until the test ends. It returns a production mailer that sends to the server,
// and a channel with the data of each message received.
func Start(t testing.TB) (*mailer.SMTPMailer, <-chan string) {
	t.Helper()
	messages := make(chan string, maxUnreadMessages)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inboxSession{messages}, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	smtpMailer, err := mailer.NewSMTPMailer("smtp://"+listener.Addr().String(), "Thirdrow <rides@example.com>")
	require.NoError(t, err)
	return smtpMailer, messages
}

type inboxSession struct{ messages chan<- string }

func (inboxSession) Reset()                               {}
func (inboxSession) Logout() error                        { return nil }
func (inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (inboxSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (session inboxSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	session.messages <- string(data)
	return err
}
