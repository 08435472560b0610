package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/language"

	"galbe.fr/server/internal/money"
)

func TestPriceFollowsTheLanguage(t *testing.T) {
	assert.Equal(t, "€1,183", money.FormatPrice(language.BritishEnglish, 1183_00))
	assert.Equal(t, "1\u00a0183,50\u00a0€", money.FormatPrice(language.French, 1183_50))
}
