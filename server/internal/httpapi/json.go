package httpapi

import (
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec produces the output of encoding/json in a fraction of its time, above all for the
// hundreds of instants in a calendar. Request bodies stay with encoding/json.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// The codec is process-wide and not synchronised, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}
