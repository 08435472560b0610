// Package migrations embeds the goose migrations of the database schema.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
