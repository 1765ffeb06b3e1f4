// Package app wires the modules into one server.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"thirdrow/server/internal/config"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/httpserver"
	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/notifications"
	"thirdrow/server/internal/push"
)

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

// App is the HTTP handlers and the job workers of one server process.
type App struct {
	Handler        http.Handler
	MetricsHandler http.Handler
	JobClient      *river.Client[pgx.Tx]
	Notifications  *notifications.Service

	metricsAddr string
}

// New wires an App on a migrated database.
func New(settings config.Config, adapters Adapters) (*App, error) {
	modules, err := newModules(settings, adapters)
	if err != nil {
		return nil, err
	}
	requestHistogram := httpserver.NewRequestHistogram()
	router, err := httpserver.NewRouter(adapters.Logger, requestHistogram, settings.TrustedProxies)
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
	return &App{
		Handler:        gzhttp.GzipHandler(router),
		MetricsHandler: modules.newMetricsHandler(requestHistogram),
		JobClient:      jobClient,
		Notifications:  modules.notifications,
		metricsAddr:    settings.MetricsAddr,
	}, nil
}

// Run serves HTTP and works jobs until ctx is cancelled or a part fails, then lets all finish what they started.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if err := a.JobClient.Start(ctx); err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}
	group.Go(func() error { return httpserver.Serve(ctx, listener, a.Handler) })
	if a.metricsAddr != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	<-a.JobClient.Stopped()
	return group.Wait()
}
