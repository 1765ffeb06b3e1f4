// Package api holds the HTTP contract and the Go types generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses the embedded OpenAPI file once. Callers must not change the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specYAML)
})
