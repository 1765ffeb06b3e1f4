package contract_test

import (
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// emptyFixture gives the examples their shape without a server.
var emptyFixture = fixture{owner: &testserver.Client{}, member: &testserver.Client{}}

func TestEveryOperationHasAnExample(t *testing.T) {
	t.Parallel()
	var operationIDs []string

	for _, example := range emptyFixture.listExamples() {
		operationIDs = append(operationIDs, example.operationID)
	}

	require.ElementsMatch(t, slices.Collect(maps.Keys(operationsByID)), slices.Compact(operationIDs))
}

func TestEveryFieldHasAnExample(t *testing.T) {
	t.Parallel()
	hasExample := map[string]bool{}

	for _, exampleField := range emptyFixture.listExampleFields() {
		hasExample[exampleField.name] = true
	}

	for _, example := range emptyFixture.listExamples() {
		for _, declaredField := range example.listDeclaredFields() {
			assert.True(t, hasExample[declaredField.name], declaredField.name)
		}
	}
}

func TestEveryExampleSucceedsForItsOwner(t *testing.T) {
	t.Parallel()
	f := createFixture(t, startServer(t))

	for index, example := range f.listExamples() {
		response := f.sendRequest(t, f.owner, f.listExamples()[index])
		// An earlier example can have deleted a row. A new fixture for every example would take five times as long.
		if response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError {
			f = createFixture(t, f.Server)
			response = f.sendRequest(t, f.owner, f.listExamples()[index])
		}

		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", example.operationID, response.Body)
	}
}

// This test is not parallel, because Gin reports its routes through global settings.
func TestEveryRouteExceptAssetsIsInTheContract(t *testing.T) {
	var routes, contractRoutes []string
	gin.DefaultWriter = io.Discard
	gin.DebugPrintRouteFunc = func(method, path, _ string, _ int) {
		if !strings.HasPrefix(path, "/assets/") {
			routes = append(routes, method+" "+path)
		}
	}
	gin.SetMode(gin.DebugMode)
	defer gin.SetMode(gin.ReleaseMode)

	startServer(t)

	for _, declared := range operationsByID {
		contractRoutes = append(contractRoutes, declared.method+" "+strings.NewReplacer("{", ":", "}", "").Replace(declared.path))
	}
	require.ElementsMatch(t, contractRoutes, routes)
}
