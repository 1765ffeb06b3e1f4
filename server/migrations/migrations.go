// Package migrations embeds the schema in golang-migrate's format.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
