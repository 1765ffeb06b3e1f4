package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/httpserver"
)

// closeSignalingListener calls onClose when shutdown begins.
type closeSignalingListener struct {
	net.Listener
	onClose func()
}

func (listener closeSignalingListener) Close() error {
	listener.onClose()
	return listener.Listener.Close()
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func getStatus(t *testing.T, listener net.Listener) int {
	response, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestShutdownLetsARequestInFlightFinish(t *testing.T) {
	t.Parallel()
	ctx, shutDown := context.WithCancel(t.Context())
	closed := make(chan struct{})
	listener := closeSignalingListener{listenOnLoopback(t), func() { close(closed) }}
	serveErrors := make(chan error)
	go func() {
		serveErrors <- httpserver.Serve(ctx, listener, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			shutDown()
			<-closed
			if request.Context().Err() == nil {
				writer.WriteHeader(http.StatusNoContent)
			}
		}))
	}()

	require.Equal(t, http.StatusNoContent, getStatus(t, listener))
	require.NoError(t, <-serveErrors)
}

func TestAHandlerHasADeadline(t *testing.T) {
	t.Parallel()
	listener := listenOnLoopback(t)
	deadlines := make(chan time.Time, 1)
	go func() {
		_ = httpserver.Serve(t.Context(), listener, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
			deadline, _ := request.Context().Deadline()
			deadlines <- deadline
		}))
	}()
	sentAt := time.Now()

	getStatus(t, listener)

	require.WithinRange(t, <-deadlines, sentAt.Add(90*time.Second), time.Now().Add(90*time.Second))
}
