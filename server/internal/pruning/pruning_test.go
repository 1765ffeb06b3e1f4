package pruning_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/pruning"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func countRowsAfterPruning(t *testing.T, age time.Duration) map[string]int {
	server := testserver.Start(t)
	server.SignUp("Dana")
	server.NewClient().Post("/auth/code", JSON{"email": "dana@example.com"}).RequireSuccess()
	require.NoError(t, pruning.DeleteExpiredRows(t.Context(), store.New(server.Pool), server.Clock.Now().Add(age)))

	rowCounts := map[string]int{}
	for _, tableName := range []string{"sign_in_codes", "auth_tokens", "rate_limits", "idempotency_keys"} {
		rowCounts[tableName] = server.CountRows(tableName)
	}
	return rowCounts
}

func TestCurrentRowsStay(t *testing.T) {
	t.Parallel()
	expected := map[string]int{"sign_in_codes": 1, "auth_tokens": 1, "rate_limits": 4, "idempotency_keys": 1}

	require.Equal(t, expected, countRowsAfterPruning(t, time.Minute))
}

func TestExpiredRowsAreDeleted(t *testing.T) {
	t.Parallel()
	expected := map[string]int{"sign_in_codes": 0, "auth_tokens": 0, "rate_limits": 0, "idempotency_keys": 0}

	require.Equal(t, expected, countRowsAfterPruning(t, 366*24*time.Hour))
}

func TestABacklogOfSeveralBatchesIsDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, err := server.Pool.Exec(t.Context(), `insert into idempotency_keys (user_id, key, request_hash, created_at)
		select gen_random_uuid(), 'key', '', '2026-01-01' from generate_series(1, 10001)`)
	require.NoError(t, err)

	require.NoError(t, pruning.DeleteExpiredRows(t.Context(), store.New(server.Pool), server.Clock.Now()))

	require.Equal(t, 0, server.CountRows("idempotency_keys"))
}
