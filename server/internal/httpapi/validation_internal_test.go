package httpapi

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/problem"
)

func FuzzValidatedBodyKeepsTheLimitsOfItsSchema(f *testing.F) {
	contract, err := api.LoadContract()
	require.NoError(f, err)
	schema := contract.Components.Schemas["RequestInput"].Value
	const id = `"0b0f3c0e-6f0a-4f55-9d53-0d7a5f1c2b11"`
	f.Add([]byte(`{"id":` + id + `,"version":1,"reason":"impact","ITEMS":[],"items":[{"id":` + id + `,"zone":"roof","note":"a\u0000","photoKeys":[` + id + `]}]}`))
	f.Add([]byte(`{"items":[null],"version":1e400}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		sanitised, err := validateJSON(content, schema)
		if err != nil {
			require.True(t, problem.HasCode(err, problem.ValidationFailed), err)
			return
		}
		var input api.RequestInput
		require.NoError(t, json.Unmarshal(sanitised, &input))
		require.NotEmpty(t, input.Items)
		for _, item := range input.Items {
			if item.Note != nil {
				assert.Regexp(t, `^[^\x00]{0,500}$`, *item.Note)
			}
		}
	})
}
