package form_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/form"
)

// The app sends stored values back in its forms, so each must be accepted unchanged.
func FuzzParsedValueParsesToItself(f *testing.F) {
	for _, input := range []string{
		" Camille@Example.test ", "06 12 34 56 78", "+33 (0)4 65 71 00 00", "+44 20 7946 0958", "ab 123 cd", "123 AB 2B", "356 000 000 09075", "Père & Fils",
	} {
		f.Add(input)
	}
	parsersByName := map[string]func(*form.Parser, string, string) string{
		"line": (*form.Parser).ParseLine, "email": (*form.Parser).ParseEmail, "mobile": (*form.Parser).ParseMobile,
		"phone": (*form.Parser).ParsePhone, "plate": (*form.Parser).ParsePlate, "SIRET": (*form.Parser).ParseSIRET,
	}
	f.Fuzz(func(t *testing.T, input string) {
		for name, parse := range parsersByName {
			var parser form.Parser
			if parsed := parse(&parser, name, input); parser.Err() == nil {
				assert.Equal(t, parsed, parse(&parser, name, parsed), name)
				assert.NoError(t, parser.Err(), name)
				assert.NotRegexp(t, `[\x00-\x1f]`, parsed, name)
			}
		}
	})
}
