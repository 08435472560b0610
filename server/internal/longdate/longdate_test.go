package longdate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/language"

	"galbe.fr/server/internal/longdate"
)

func TestOnlyTheFirstOfAMonthIsAnOrdinalAndOnlyInFrench(t *testing.T) {
	first := time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)

	assert.Equal(t, "lundi 1er février 2027", longdate.FormatDateWithWeekday(language.French, first))
	assert.Equal(t, "21 février 2027", longdate.FormatDate(language.French, first.AddDate(0, 0, 20)))
	assert.Equal(t, "Monday 1 February 2027", longdate.FormatDateWithWeekday(language.BritishEnglish, first))
}
