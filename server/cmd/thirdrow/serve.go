package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/database"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/mailer"
	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
)

// runServe migrates the database, then serves HTTP and runs jobs until ctx is cancelled.
func runServe(ctx context.Context, environment []string) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	smtpMailer, err := mailer.NewSMTPMailer(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	forecastSource, err := forecast.NewOpenMeteoSource(settings.ForecastURL)
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	pushGateway := &push.Sender{Queries: store.New(pool), Mailer: smtpMailer, RelayURL: settings.PushRelayURL, Logger: logger}
	server, err := app.New(settings, app.Adapters{
		Pool: pool, Mailer: smtpMailer, PushGateway: pushGateway, ForecastSource: forecastSource, Now: time.Now, Logger: logger,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR=%q: %w", settings.HTTPAddr, err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Run(ctx, listener)
}
