// Package testdb gives each test its own migrated database on a real PostgreSQL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/database"
	"thirdrow/server/migrations"
)

const defaultAdminURL = "postgres://localhost/postgres"

// CreateDatabase returns the URL of a new database, which is dropped if the test passes.
// TEST_DATABASE_URL names a superuser, because pgtestdb updates pg_database.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	admin, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      admin.Host,
		Port:                      strconv.Itoa(int(admin.Port)),
		User:                      admin.User,
		Password:                  url.QueryEscape(admin.Password),
		Database:                  admin.Database,
		Options:                   "sslmode=disable&synchronous_commit=off", // No commit waits for the disk.
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds the template database that pgtestdb copies.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := database.Connect(ctx, config.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}
