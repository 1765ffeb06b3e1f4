// Package testsmtp runs a real SMTP server on loopback.
package testsmtp

import (
	"io"
	"mime"
	"net"
	"net/mail"
	"strings"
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
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	Serve(t, listener, func(data string) error {
		messages <- data
		return nil
	})

	smtpMailer, err := mailer.NewSMTPMailer("smtp://"+listener.Addr().String(), "Thirdrow <rides@example.com>")
	require.NoError(t, err)
	return smtpMailer, messages
}

// Serve passes the data of each message to receiveMessage until the test ends.
func Serve(t testing.TB, listener net.Listener, receiveMessage func(data string) error) {
	server := NewServer(receiveMessage)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
}

// NewServer returns a server that passes the data of each message to receiveMessage.
func NewServer(receiveMessage func(data string) error) *smtp.Server {
	return smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inboxSession{receiveMessage}, nil }))
}

// ParseHeader returns a message's recipient and decoded subject.
func ParseHeader(data string) (mailer.Message, error) {
	message, err := mail.ReadMessage(strings.NewReader(data))
	if err != nil {
		return mailer.Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	return mailer.Message{To: strings.Trim(message.Header.Get("To"), "<>"), Subject: subject}, err
}

type inboxSession struct{ receiveMessage func(data string) error }

func (inboxSession) Reset()                               {}
func (inboxSession) Logout() error                        { return nil }
func (inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (inboxSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (session inboxSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return session.receiveMessage(string(data))
}
