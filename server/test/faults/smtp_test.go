package faults_test

import (
	"context"
	"net"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/dev/fakes"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/test/testsmtp"
)

// smtpServer drops every connection while it is stopped. It keeps its port, which another test could take.
type smtpServer struct {
	net.Listener
	inbox        fakes.Mailer
	isStopped    atomic.Bool
	droppedCount atomic.Int64
}

func startSMTPServer(t *testing.T) *smtpServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &smtpServer{Listener: listener}
	testsmtp.Serve(t, server, server.recordMessage)
	return server
}

// Accept implements net.Listener.
func (s *smtpServer) Accept() (net.Conn, error) {
	for {
		connection, err := s.Listener.Accept()
		if err != nil || !s.isStopped.Load() {
			return connection, err
		}
		connection.Close()
		s.droppedCount.Add(1)
	}
}

func (s *smtpServer) recordMessage(data string) error {
	message, err := testsmtp.ParseHeader(data)
	if err != nil {
		return err
	}
	return s.inbox.Send(context.Background(), message)
}

func (s *smtpServer) hasMessage(to, subjectPart string) bool {
	return slices.ContainsFunc(s.inbox.ListMessages(to), func(message mailer.Message) bool {
		return strings.Contains(message.Subject, subjectPart)
	})
}
