// Package testserver runs the real server on its own database, with fake adapters and a stopped clock.
package testserver

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"thirdrow/server/dev/fakes"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/database"
	"thirdrow/server/test/testdb"
)

const (
	maxConnections = 6
	waitTimeout    = 30 * time.Second
	waitInterval   = 20 * time.Millisecond
)

// Server is one running server.
type Server struct {
	T           testing.TB
	URL         string
	Settings    config.Config
	App         *app.App
	Pool        *pgxpool.Pool
	Clock       *Clock
	Mailer      *fakes.Mailer
	PushGateway *fakes.PushGateway

	transport    http.RoundTripper
	queryCounter queryCounter
}

// Option changes the settings or adapters before the server starts.
type Option func(settings *config.Config, adapters *app.Adapters)

// Start serves HTTP until the test ends. Jobs wait in the queue until StartJobs.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{T: t, Clock: newClock(), Mailer: &fakes.Mailer{}, PushGateway: &fakes.PushGateway{}}
	server.serveDatabase(testdb.CreateDatabase(t), options)
	return server
}

// StartReplica starts another server on the same database, clock and fakes.
func (s *Server) StartReplica(options ...Option) *Server {
	s.T.Helper()
	replica := &Server{T: s.T, Clock: s.Clock, Mailer: s.Mailer, PushGateway: s.PushGateway}
	replica.serveDatabase(s.Settings.DatabaseURL, options)
	return replica
}

func (s *Server) serveDatabase(databaseURL string, options []Option) {
	poolConfig, err := database.ParseConfig(databaseURL)
	require.NoError(s.T, err)
	poolConfig.MaxConns = maxConnections
	poolConfig.ConnConfig.Tracer = &s.queryCounter
	s.Pool, err = pgxpool.NewWithConfig(s.T.Context(), poolConfig)
	require.NoError(s.T, err)
	s.T.Cleanup(s.Pool.Close)

	httpServer := httptest.NewUnstartedServer(nil)
	s.T.Cleanup(httpServer.Close)
	// Closing any httptest.Server closes the idle connections of http.DefaultTransport, which can fail another test's request.
	// Compression is slow under -race, so only a test that sets Accept-Encoding gets it.
	s.transport = &http.Transport{DisableCompression: true}
	s.URL = "http://" + httpServer.Listener.Addr().String()
	s.Settings = config.Config{DatabaseURL: databaseURL, PublicURL: s.URL, JWTSecret: "test-secret-0123456789abcdefghijklmn"}
	logger := slog.New(slog.NewTextHandler(s.T.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	adapters := app.Adapters{Pool: s.Pool, Mailer: s.Mailer, PushGateway: s.PushGateway, Now: s.Clock.Now, Logger: logger}
	for _, option := range options {
		option(&s.Settings, &adapters)
	}

	s.App, err = app.New(s.Settings, adapters)
	require.NoError(s.T, err)
	httpServer.Config.Handler = s.App.Handler
	httpServer.Start()
}

// StartJobs works jobs until the test ends.
func (s *Server) StartJobs() {
	s.T.Helper()
	require.NoError(s.T, s.App.JobClient.Start(context.Background()))
	s.T.Cleanup(func() { require.NoError(s.T, s.App.JobClient.StopAndCancel(context.Background())) })
}

// WaitForJobs returns when no job is ready or running. A job that awaits a retry is neither.
func (s *Server) WaitForJobs() {
	s.T.Helper()
	s.WaitUntil(func() bool {
		var isIdle bool
		query := "select not exists (select from river_job where state in ('available', 'running'))"
		return s.Pool.QueryRow(s.T.Context(), query).Scan(&isIdle) == nil && isIdle
	})
}

// WaitUntil fails the test unless condition becomes true before the timeout.
func (s *Server) WaitUntil(condition func() bool) {
	s.T.Helper()
	require.Eventually(s.T, condition, waitTimeout, waitInterval)
}
