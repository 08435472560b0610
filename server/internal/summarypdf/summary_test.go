package summarypdf

import (
	"bytes"
	"image"
	"image/jpeg"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUserTextBecomesDrawable(t *testing.T) {
	for input, expected := range map[string]string{
		"Nguyễn Łukasz Иван": "Nguyễn Łukasz Иван",
		"Lefe\u0300vre":      "Lefèvre",
		" two\r\n\tlines ":   "two lines",
		"a\u202eb\x07c":      "abc",
		"Ｃｌｉｏ 𝐕":             "Clio V",
		`<b> (a) \ {nb}`:     `<b> (a) \ {nb}`,
	} {
		assert.Equal(t, expected, fontBody.sanitiseText(input))
	}
}

func TestUndrawablePassageBecomesOneMark(t *testing.T) {
	for input, expected := range map[string]string{
		"Merci 👍🏽👨\u200d👩\u200d👧 !": "Merci […] !",
		"Garage ورشة النور Lyon":    "Garage […] Lyon",
		"王伟":                        "[…]",
		"😀 rayure 😀":                "[…] rayure […]",
	} {
		assert.Equal(t, expected, fontBody.sanitiseText(input))
	}
}

func TestOnlyAnOmissionIsExplained(t *testing.T) {
	for text, expected := range map[string]bool{"Lefèvre": false, "王伟": true} {
		document := newDocument(french)
		document.pdf.AddPage()
		document.appendText(0, paragraph{styleBody, text})
		textBottom := document.top

		document.drawOmissionNote()

		assert.Equal(t, expected, document.top > textBottom, text)
	}
}

func TestAnyTextRenders(t *testing.T) {
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewRGBA(image.Rect(0, 0, 48, 64)), nil))
	photo := file.Bytes()
	text := "😀 مرحبا \uffff\xff ) Tj\n" + strings.Repeat("W", 480)
	summary := Summary{
		ShopName: text, DriverName: text, Vehicle: text,
		Items:        slices.Repeat([]Item{{Note: text, Photos: [][]byte{photo, photo, photo}}}, 6),
		PriceHistory: slices.Repeat([]PriceEntry{{Kind: PriceChangeApproved, Reason: text}}, 20),
	}
	for _, languageCode := range []string{"en", "fr"} {
		content, err := RenderPDF(summary, languageCode)

		require.NoError(t, err)
		assert.Greater(t, bytes.Count(content, []byte("/Type /Page\n")), 3)
	}
}

func TestUnreadablePhotoIsAnError(t *testing.T) {
	_, err := RenderPDF(Summary{Reference: "G-4F7K2M", AfterPhotos: [][]byte{[]byte("text")}}, "en")

	assert.ErrorContains(t, err, "G-4F7K2M")
}

func TestBothLanguagesNameTheSameValues(t *testing.T) {
	assert.ElementsMatch(t, lo.Keys(english.priceKinds), lo.Keys(french.priceKinds))
	assert.ElementsMatch(t, lo.Keys(english.zones), lo.Keys(french.zones))
	assert.ElementsMatch(t, lo.Keys(english.glassPanels), lo.Keys(french.glassPanels))
	assert.ElementsMatch(t, lo.Keys(english.damageTypes), lo.Keys(french.damageTypes))
}
