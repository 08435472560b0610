package form_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/form"
)

func TestSIRETIsAcceptedAsTyped(t *testing.T) {
	for input, expected := range map[string]string{
		"356 000 000 09075":             "35600000009075",
		"35600000000048":                "35600000000048",
		"123\u00a0456\u202f782.000-10 ": "12345678200010",
	} {
		var parser form.Parser
		assert.Equal(t, expected, parser.ParseSIRET("regNumber", input))
		assert.NoError(t, parser.Err(), input)
	}
}

func TestWrongSIRETIsRefused(t *testing.T) {
	for _, input := range []string{"35600000009076", "11122233344455", "123 456 782 00011", "00000000000000", "123456782", "1234567820001O", " "} {
		var parser form.Parser
		parser.ParseSIRET("regNumber", input)
		assert.Error(t, parser.Err(), input)
	}
}
