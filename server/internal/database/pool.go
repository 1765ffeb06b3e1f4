// Package database connects to PostgreSQL and migrates it.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultMaxConnections replaces pgx's default, which is too small to share with River.
const defaultMaxConnections = 20

// idleTransactionTimeout frees the scope locks of a server that froze or lost its network mid-write.
// Without it, the circle accepts no write until the TCP connection times out, which takes hours.
const idleTransactionTimeout = "20s"

// Connect returns a pool that has reached the database. Instants are scanned in UTC.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// ParseConfig returns the pool settings that Connect uses.
func ParseConfig(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	config.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout
	// No query reads enough rows to repay compilation or parallel workers, but the planner chooses them for large circles.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.ConnConfig.RuntimeParams["max_parallel_workers_per_gather"] = "0"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		return nil
	}
	return config, nil
}
