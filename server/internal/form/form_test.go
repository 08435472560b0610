package form_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/form"
)

// assertParses expects an error for each input whose expected value is empty.
func assertParses(t *testing.T, parse func(*form.Parser, string, string) string, expectedByInput map[string]string) {
	t.Helper()
	for input, expected := range expectedByInput {
		var parser form.Parser
		actual := parse(&parser, "field", input)
		if expected == "" {
			assert.Error(t, parser.Err(), input)
		} else if assert.NoError(t, parser.Err(), input) {
			assert.Equal(t, expected, actual)
		}
	}
}

func TestParsePlate(t *testing.T) {
	assertParses(t, (*form.Parser).ParsePlate, map[string]string{
		"ab 123 cd": "AB-123-CD", "WW\u2011123\u00a0AA": "WW-123-AA", "1234 AB 56": "1234 AB 56", "123ab2b": "123 AB 2B",
		"AB-123-CO": "", "AI-123-CD": "", "SS-123-CD": "", "AB-000-CD": "", " ": "",
	})
}

func TestParseMobile(t *testing.T) {
	const expected = "+33612345678"
	assertParses(t, (*form.Parser).ParseMobile, map[string]string{
		"06 12 34 56 78": expected, "+33 6 12 34 56 78": expected, "0033 6.12.34.56.78": expected, "+33 (0)6 12 34 56 78": expected,
		"\u202d06\u202f12-34-56-78\u202c": expected, "+32 470 12 34 56": "+32470123456",
		"06 12 34": "", "01 99 00 12 34": "", "06 12 34 CALL": "", "": "",
	})
}

func TestOverseasMobileGetsItsOwnCountryCode(t *testing.T) {
	assertParses(t, (*form.Parser).ParseMobile, map[string]string{
		"06 92 12 34 56": "+262692123456", "0690 00 12 34": "+590690001234", "06 96 20 12 34": "+596696201234", "06 95 12 34 56": "+33695123456",
	})
}

func TestInvisibleTextIsMissing(t *testing.T) {
	assertParses(t, (*form.Parser).ParseLine, map[string]string{"\u200b": "", "\u202a \u202c": "", " Zoé ": "Zoé"})
}

func TestParsePhoneAcceptsALandline(t *testing.T) {
	assertParses(t, (*form.Parser).ParsePhone, map[string]string{"01 99 00 12 34": "+33199001234"})
}

func TestParseEmail(t *testing.T) {
	assertParses(t, (*form.Parser).ParseEmail, map[string]string{
		" Camille+Auto@Example.TEST ": "camille+auto@example.test",
		"camille@example":             "", "a@example.test, b@example.test": "", "Camille <c@example.test>": "", "c@example.test\nBcc: x": "",
	})
}
