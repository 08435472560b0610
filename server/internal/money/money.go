// Package money writes prices for people to read.
package money

import (
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const centsPerEuro = 100

// FormatPrice writes cents in euros, in French or else in English. Whole euros have no decimals.
func FormatPrice(tag language.Tag, cents int64) string {
	printer := message.NewPrinter(tag)
	euros := printer.Sprintf("%d", cents/centsPerEuro)
	if cents%centsPerEuro != 0 {
		euros = printer.Sprintf("%.2f", float64(cents)/centsPerEuro)
	}
	if tag == language.French {
		return euros + "\u00a0€"
	}
	return "€" + euros
}
