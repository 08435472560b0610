package mail

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryKindIsWordedInBothLanguages(t *testing.T) {
	for _, language := range []string{"en", "fr"} {
		require.ElementsMatch(t, lo.Keys(layoutsByKind), lo.Keys(selectLocale(language).wordings))
		for kind := range layoutsByKind {
			content, err := RenderEmail(Email{Kind: kind, Recipient: Recipient{Language: language}})
			require.NoError(t, err)
			assert.NotContains(t, content.Text+content.Subject, "{", kind)
		}
	}
	assert.ElementsMatch(t, lo.Keys(english.labels), lo.Keys(french.labels))
}

func TestSummerSlotIsShownInParisTime(t *testing.T) {
	start := time.Date(2027, time.June, 15, 7, 0, 0, 0, time.UTC)

	assert.Equal(t, "Tuesday 15 June 2027 at 09:00", english.formatDateTime(start))
	assert.Equal(t, "mardi 15 juin 2027 à 09\u00a0h\u00a000", french.formatDateTime(start))
}
