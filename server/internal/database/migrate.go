package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	pgxmigrate "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"thirdrow/server/migrations"
)

// Migrate applies our migrations and River's. Servers that start together take turns on an
// advisory lock, because River's migrator takes none.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer lockConnection.Close(ctx) // Closing releases the lock.
	if _, err := lockConnection.Exec(ctx, "select pg_advisory_lock(hashtext('thirdrow.migrate'))"); err != nil {
		return fmt.Errorf("take the migration lock: %w", err)
	}

	if err := migrateSchema(pool.Config().ConnConfig); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	if err := migrateRiver(ctx, pool); err != nil {
		return fmt.Errorf("migrate River: %w", err)
	}
	return nil
}

func migrateSchema(config *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := pgxmigrate.WithInstance(stdlib.OpenDB(*config), &pgxmigrate.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func migrateRiver(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
