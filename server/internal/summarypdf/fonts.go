package summarypdf

import (
	_ "embed"
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

var (
	//go:embed fonts/Lexend-SemiBold.ttf
	lexendSemiBoldFile []byte
	//go:embed fonts/SourceSans3-Regular.ttf
	sourceSansRegularFile []byte
	//go:embed fonts/SourceSans3-Semibold.ttf
	sourceSansSemiboldFile []byte
)

// Lexend covers Western European letters only, so users' text is set in the other two.
var (
	fontTitle  = newFont("title", lexendSemiBoldFile)
	fontBody   = newFont("body", sourceSansRegularFile)
	fontStrong = newFont("strong", sourceSansSemiboldFile)
)

const (
	// omissionMark stands for characters that the font cannot draw.
	omissionMark = "[…]"
	// maxCodePoint ends the basic multilingual plane, beyond which fpdf has no widths.
	maxCodePoint = 0xFFFF
)

// omissionsPattern matches the marks of consecutive characters or words.
var omissionsPattern = regexp.MustCompile(`\[…\]( *\[…\])+`)

type font struct {
	family string
	file   []byte
	glyphs *sfnt.Font
}

func newFont(family string, file []byte) font {
	return font{family: family, file: file, glyphs: lo.Must(sfnt.Parse(file))}
}

// sanitiseText returns text on one line, without invisible characters, and with one omissionMark for
// each passage that the font cannot draw.
func (f font) sanitiseText(text string) string {
	var drawable strings.Builder
	for _, character := range norm.NFC.String(text) {
		drawable.WriteString(f.convertCharacter(character))
	}
	words := lo.Compact(strings.Split(drawable.String(), " "))
	return omissionsPattern.ReplaceAllLiteralString(strings.Join(words, " "), omissionMark)
}

func (f font) convertCharacter(character rune) string {
	switch {
	case unicode.IsSpace(character) && character != '\u00a0':
		return " "
	case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
		return ""
	case f.hasGlyph(character):
		return string(character)
	}
	// A full-width or decorative letter has a plain equivalent.
	plain := norm.NFKC.String(string(character))
	return lo.Ternary(lo.EveryBy([]rune(plain), f.hasGlyph), plain, omissionMark)
}

func (f font) hasGlyph(character rune) bool {
	index, err := f.glyphs.GlyphIndex(nil, character)
	return character <= maxCodePoint && err == nil && index != 0
}
