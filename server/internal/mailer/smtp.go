package mailer

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

// smtpTimeout is under the app's 10 s request timeout, so that a sign-in can report the failure.
const smtpTimeout = 8 * time.Second

// SMTPMailer sends each message over its own connection.
type SMTPMailer struct {
	host    string
	options []mail.Option
	from    string
}

// NewSMTPMailer accepts smtps://, or smtp:// with STARTTLS required except on loopback.
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	// The errors omit smtpURL, which can hold a password.
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL is not an smtp:// or smtps:// URL")
	}
	if err := mail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM=%q: %w", from, err)
	}

	options := []mail.Option{mail.WithTimeout(smtpTimeout)}
	authType := mail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options = append(options, mail.WithSSLPort(false))
	case isLoopback(address.Hostname()):
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		authType = mail.SMTPAuthPlainNoEnc // Discovery refuses PLAIN without TLS.
	default:
		options = append(options, mail.WithTLSPortPolicy(mail.TLSMandatory))
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, mail.WithPort(port))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(address.User.Username()), mail.WithPassword(password))
	}
	return &SMTPMailer{host: address.Hostname(), options: options, from: from}, nil
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := errors.Join(email.From(m.from), email.To(message.To)); err != nil {
		return fmt.Errorf("address email: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Text)
	email.AddAlternativeString(mail.TypeTextHTML, message.HTML)

	client, err := mail.NewClient(m.host, m.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: host=%s: %w", m.host, err)
	}
	return nil
}
