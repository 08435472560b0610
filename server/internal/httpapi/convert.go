package httpapi

import (
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/page"
)

// convertSlice applies convert to each value. The result is never nil, so it encodes as a JSON array.
func convertSlice[From, To any](values []From, convert func(From) To) []To {
	return lo.Map(values, func(value From, _ int) To { return convert(value) })
}

// convertOptional applies convert to a value that is not nil.
func convertOptional[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

func encodeOptionalTime(instant *time.Time) *time.Time {
	return convertOptional(instant, time.Time.UTC)
}

func decodePageQuery(cursor *string, limit *int) page.Query {
	return page.Query{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtrOr(limit, page.DefaultLimit)}
}

func decodeKey(header *string) idempotency.Key {
	return idempotency.Key(lo.FromPtr(header))
}
