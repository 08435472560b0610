package httpapi

import (
	"io"

	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec produces the output of encoding/json in a fraction of its time, above all for the
// hundreds of instants in a calendar. Request bodies stay with encoding/json.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// MarshalWrite encodes in a pooled buffer, which Marshal has to copy.
func (responseCodec) MarshalWrite(w io.Writer, value any) error {
	encoder := json.NewEncoder(w)
	encoder.SetAppendNewline(false)
	return encoder.Encode(value)
}

func (c responseCodec) UnmarshalRead(r io.Reader, value any) error {
	content, err := io.ReadAll(r)
	if err != nil {
		return err
	}
	return c.Unmarshal(content, value)
}

// The codec is process-wide and not synchronised, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}
