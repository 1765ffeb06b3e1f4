// Package fakes holds the adapters that the dev entry and the tests pass in place of outside services.
package fakes

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"slices"
	"sync"

	"thirdrow/server/internal/mailer"
)

var signInCodePattern = regexp.MustCompile(`^\d{6}\b`)

// Mailer records messages. The zero value is ready to use.
type Mailer struct {
	mutex    sync.Mutex
	messages []mailer.Message
	output   io.Writer
	sendErr  error
}

// Send implements mailer.Mailer.
func (m *Mailer) Send(_ context.Context, message mailer.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr != nil {
		return m.sendErr
	}
	m.messages = append(m.messages, message)
	if m.output != nil {
		fmt.Fprintf(m.output, "Mail to %s: %s\n", message.To, message.Subject)
	}
	return nil
}

// SetOutput prints the recipient and subject of each later message.
func (m *Mailer) SetOutput(output io.Writer) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.output = output
}

// SetSendError makes Send fail with err, until it is set to nil.
func (m *Mailer) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}

// ListMessages returns the messages sent to an address, oldest first.
func (m *Mailer) ListMessages(to string) []mailer.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mailer.Message{}
	for _, message := range m.messages {
		if message.To == to {
			messages = append(messages, message)
		}
	}
	return messages
}

// GetSignInCode returns the latest code sent to an address, or "".
func (m *Mailer) GetSignInCode(to string) string {
	for _, message := range slices.Backward(m.ListMessages(to)) {
		if code := signInCodePattern.FindString(message.Subject); code != "" {
			return code
		}
	}
	return ""
}
