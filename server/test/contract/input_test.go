package contract_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

var refusalStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusRequestEntityTooLarge}

func TestInvalidValuesAreRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))

	f.requireNoChange(t, func() {
		for _, target := range f.listExampleFields() {
			for _, value := range listInvalidValues(target) {
				response := f.sendRequest(t, f.owner, target.buildRequest(value))
				assert.Contains(t, refusalStatuses, response.Status, "%s=%.100q", target.name, fmt.Sprint(value))
			}
		}
	})
}

func TestOversizedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))
	padding := JSON{"padding": strings.Repeat("x", mebibyte)}

	f.requireNoChange(t, func() {
		for _, example := range f.listExamples() {
			if body, hasBody := example.body.(JSON); hasBody {
				example.body = testserver.MergeJSON(body, padding)
				assert.Contains(t, refusalStatuses, f.sendRequest(t, f.owner, example).Status, example.operationID)
			}
		}
	})
}

func TestInvalidIdempotencyKeysCauseNoServerError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))
	examples := slices.DeleteFunc(f.listExamples(), func(example request) bool { return example.operationID == "signOut" })

	for _, key := range []string{invalidUTF8, strings.Repeat(rand.Text(), 500)} {
		for _, example := range examples {
			response := f.sendRequest(t, f.owner.WithHeader("Idempotency-Key", key), example)
			assert.Less(t, response.Status, http.StatusInternalServerError, example.operationID)
		}
	}
}

func TestExtremeValuesBreakNoRequestPollOrJob(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))

	for exampleIndex, example := range f.listExamples() {
		for fieldIndex, target := range example.listFields() {
			for _, value := range listExtremeValues(target) {
				// The example is built again, so that each new row has its own id.
				extremeRequest := f.listExamples()[exampleIndex].listFields()[fieldIndex].buildRequest(value)
				response := f.sendRequest(t, f.owner, extremeRequest)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s=%.100q", target.name, fmt.Sprint(value))
			}
		}
	}

	f.StartJobs()
	f.DeliverDueNotifications()
	require.Zero(t, f.CountRows("river_job where errors is not null"))
	require.NotEmpty(t, f.owner.SyncRows().Events)
}
