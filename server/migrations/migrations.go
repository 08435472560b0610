// Package migrations embeds the goose migrations of the database schema.
package migrations

import "embed"

// Files holds the SQL migrations. Version 6, which creates the tables of River, is in package database.
//
//go:embed *.sql
var Files embed.FS
