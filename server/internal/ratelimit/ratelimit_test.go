package ratelimit_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestQueueOf500WritesWithAPollAfterEachIsNotLimited(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")
	cache := dana.NewSyncCache()

	for index := range 500 {
		dana.Patch("/me", testserver.JSON{"displayName": fmt.Sprint("Dana ", index)}).RequireSuccess()
		cache.PollPage()
	}

	require.Equal(t, "Dana 499", cache.GetRows().Users[0].DisplayName)
}
