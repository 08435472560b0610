package page_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/problem"
)

func FuzzCursorIsStorableOrInvalid(f *testing.F) {
	f.Add([]byte(`{"n":3,"t":"2027-01-11T09:00:00Z","x":"Vendre","i":"0b0f3c0e-6f0a-4f55-9d53-0d7a5f1c2b11"}`))
	f.Add([]byte(`{"x":"\u0000"}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		position, err := page.Query{Cursor: base64.RawURLEncoding.EncodeToString(content)}.DecodeCursor(page.Lowest)

		assert.True(t, err == nil || problem.HasCode(err, problem.ValidationFailed), err)
		assert.NotContains(t, position.Text, "\x00")
	})
}
