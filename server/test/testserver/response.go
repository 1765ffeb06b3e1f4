package testserver

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   string
	t      testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, r.Body)
	return r
}

// RequireError fails the test unless the response is the given error, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, r.Body)
	var body api.Error
	r.DecodeJSON(&body)
	require.Equal(r.t, expectedCode, body.Code, r.Body)
	return body
}

// DecodeJSON decodes the body into target.
func (r Response) DecodeJSON(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), target), r.Body)
}

// RequireSchema fails the test unless the body matches a schema of the contract.
func (r Response) RequireSchema(schemaName string) {
	r.t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(r.t, err)
	var body any
	r.DecodeJSON(&body)
	require.NoError(r.t, spec.Components.Schemas[schemaName].Value.VisitJSON(body))
}
