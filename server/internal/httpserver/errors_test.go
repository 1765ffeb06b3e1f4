package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestUnknownRouteHasAnErrorBody(t *testing.T) {
	t.Parallel()
	testserver.Start(t).NewClient().Get("/missing").RequireError(http.StatusNotFound, "not_found")
}

func TestSQLErrorIsNotSentToTheClient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, err := server.Pool.Exec(t.Context(), "drop table sign_in_codes")
	require.NoError(t, err)

	response := server.NewClient().Post("/auth/code", JSON{"email": "dana@example.com"})

	expected := api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again."}
	require.Equal(t, expected, response.RequireError(http.StatusInternalServerError, "internal"))
}
