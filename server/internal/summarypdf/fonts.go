package summarypdf

import (
	_ "embed"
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
	missingCharacter = '□'
	// maxCodePoint ends the basic multilingual plane, beyond which fpdf has no widths.
	maxCodePoint = 0xFFFF
)

type font struct {
	family string
	file   []byte
	glyphs *sfnt.Font
}

func newFont(family string, file []byte) font {
	return font{family: family, file: file, glyphs: lo.Must(sfnt.Parse(file))}
}

// sanitiseText returns text on one line, without invisible characters, and with missingCharacter
// for each one that the font cannot draw.
func (f font) sanitiseText(text string) string {
	drawable := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character) && character != '\u00a0':
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		case f.hasGlyph(character):
			return character
		default:
			return missingCharacter
		}
	}, norm.NFC.String(text))
	return strings.Join(lo.Compact(strings.Split(drawable, " ")), " ")
}

func (f font) hasGlyph(character rune) bool {
	index, err := f.glyphs.GlyphIndex(nil, character)
	return character <= maxCodePoint && err == nil && index != 0
}
