// Package page implements keyset pagination with opaque cursors.
package page

import (
	"encoding/base64"
	"encoding/json"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/problem"
)

// DefaultLimit is the size of a page unless the client sets one.
const DefaultLimit = 20

// Position is the sort key of a row. A list uses the fields that it sorts by.
type Position struct {
	Number int64     `json:"n,omitzero"`
	Time   time.Time `json:"t,omitzero"`
	Text   string    `json:"x,omitzero"`
	ID     uuid.UUID `json:"i,omitzero"`
}

// The positions from which a list starts, in ascending and in descending order.
var (
	Lowest  = Position{}
	Highest = Position{Number: math.MaxInt64, Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
)

// Query selects a page. An empty Cursor selects the first.
type Query struct {
	Cursor string
	Limit  int
}

// Page is a part of a list. NextCursor is empty on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}

// DecodeCursor returns the position after which the page starts, which is initial without a cursor.
// Errors: ValidationFailed.
func (q Query) DecodeCursor(initial Position) (Position, error) {
	if q.Cursor == "" {
		return initial, nil
	}
	var position Position
	content, err := base64.RawURLEncoding.DecodeString(q.Cursor)
	// PostgreSQL refuses a parameter that has a NUL character.
	if err != nil || json.Unmarshal(content, &position) != nil || strings.ContainsRune(position.Text, 0) {
		return Position{}, problem.NewFieldError("cursor", problem.FieldInvalid)
	}
	return position, nil
}

// GetRowLimit returns the number of rows to fetch: one more than the page, which reveals a next page.
func (q Query) GetRowLimit() int32 {
	return int32(q.Limit + 1)
}

// New returns the page of rows, which were fetched with query's row limit.
func New[Row any](query Query, rows []Row, getPosition func(Row) Position) Page[Row] {
	if len(rows) <= query.Limit {
		return Page[Row]{Items: rows}
	}
	position := getPosition(rows[query.Limit-1])
	return Page[Row]{Items: rows[:query.Limit], NextCursor: base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(position)))}
}

// Convert applies convert to each item of source.
func Convert[From, To any](source Page[From], convert func(item From, index int) To) Page[To] {
	return Page[To]{Items: lo.Map(source.Items, convert), NextCursor: source.NextCursor}
}
