package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thirdrow/server/internal/database"
	"thirdrow/server/test/testdb"
)

func TestServersThatStartTogetherAllMigrate(t *testing.T) {
	t.Parallel()
	pool, err := database.Connect(t.Context(), testdb.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.Exec(t.Context(), "drop schema public cascade; create schema public")
	require.NoError(t, err)

	var servers errgroup.Group
	for range 3 {
		servers.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, servers.Wait())
}
