// Package server anchors the code generators. The program is in cmd/thirdrow.
package server

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
