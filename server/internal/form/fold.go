package form

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var ligatureReplacer = strings.NewReplacer("œ", "oe", "æ", "ae")

// FoldWords returns the words of input without case, accents or punctuation.
func FoldWords(input string) []string {
	unaccented := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return r
	}, ligatureReplacer.Replace(strings.ToLower(norm.NFKD.String(input))))
	return strings.FieldsFunc(unaccented, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
}

// FoldText returns the form in which typed names are compared: "L’Haÿ-les-Roses" gives "lhaylesroses".
func FoldText(input string) string {
	return strings.Join(FoldWords(input), "")
}
