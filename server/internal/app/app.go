// Package app wires the modules into one server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/riverqueue/river"

	"thirdrow/server/internal/config"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/httpserver"
	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/notifications"
	"thirdrow/server/internal/push"
)

const jobShutdownTimeout = 15 * time.Second

// Adapters are the outside services that an entry point passes in.
type Adapters struct {
	Pool        *pgxpool.Pool
	Mailer      mailer.Mailer
	PushGateway push.Gateway
	Now         func() time.Time
	Logger      *slog.Logger
	// ForecastSource is nil if the operator has none.
	ForecastSource forecast.Source
}

// App is the HTTP handler and the job workers of one server process.
type App struct {
	Handler       http.Handler
	JobClient     *river.Client[pgx.Tx]
	Notifications *notifications.Service
}

// New wires an App on a migrated database.
func New(settings config.Config, adapters Adapters) (*App, error) {
	modules, err := newModules(settings, adapters)
	if err != nil {
		return nil, err
	}
	router, err := httpserver.NewRouter(adapters.Logger, settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	if err := modules.registerRoutes(router); err != nil {
		return nil, err
	}
	registry := jobs.NewRegistry()
	modules.registerJobs(registry)
	jobClient, err := registry.NewClient(adapters.Pool, adapters.Logger)
	if err != nil {
		return nil, err
	}
	return &App{Handler: gzhttp.GzipHandler(router), JobClient: jobClient, Notifications: modules.notifications}, nil
}

// Run serves HTTP and works jobs until ctx is cancelled, then lets both finish what they started.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	jobCtx := context.WithoutCancel(ctx)
	if err := a.JobClient.Start(jobCtx); err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}
	serveErr := httpserver.Serve(ctx, listener, a.Handler)

	stopCtx, cancel := context.WithTimeout(jobCtx, jobShutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, a.JobClient.Stop(stopCtx))
}
