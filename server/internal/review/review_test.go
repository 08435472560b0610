package review

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPublishedNameHidesTheFamilyName(t *testing.T) {
	for name, expected := range map[string]string{
		"Camille Martin":      "Camille M.",
		"Camille MARTIN":      "Camille M.",
		"CAMILLE MARTIN":      "CAMILLE M.",
		"MARTIN Camille":      "Camille M.",
		"LE GOFF Anne-Sophie": "Anne-Sophie L.",
		"C. Martin":           "C. M.",
		"JP Martin":           "JP M.",
		"Camille":             "Camille",
	} {
		assert.Equal(t, expected, abbreviateName(name))
	}
}
