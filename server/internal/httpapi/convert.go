package httpapi

import "github.com/samber/lo"

// convertSlice applies convert to each value. The result is never nil, so it encodes as a JSON array.
func convertSlice[From, To any](values []From, convert func(From) To) []To {
	return lo.Map(values, func(value From, _ int) To { return convert(value) })
}
