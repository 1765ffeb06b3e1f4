package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"thirdrow/server/internal/database"
)

// openDatabase creates the database if it is missing, and migrates it.
func openDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := database.Connect(ctx, databaseURL)
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == pgerrcode.InvalidCatalogName {
		if err = createDatabase(ctx, databaseURL); err == nil {
			pool, err = database.Connect(ctx, databaseURL)
		}
	}
	if err != nil {
		lines := strings.Split(err.Error(), "\n") // pgx gives a line for each address that it tried.
		return nil, fmt.Errorf(
			"cannot use PostgreSQL: start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/thirdrow_dev (%s)",
			strings.TrimSpace(lines[len(lines)-1]))
	}
	return pool, database.Migrate(ctx, pool)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := database.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := pgx.Identifier{config.ConnConfig.Database}
	config.ConnConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "create database "+databaseName.Sanitize())
	return err
}
