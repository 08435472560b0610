package summarypdf

import (
	"fmt"

	"codeberg.org/go-pdf/fpdf"
	"github.com/samber/lo"

	"galbe.fr/server/internal/money"
)

const (
	headerHeight      = 46.0
	headerTextTop     = 12.0
	footerTop         = 278.0
	pageNumberWidth   = 32.0
	dateColumnWidth   = 40.0
	amountColumnWidth = 32.0
	rowPadding        = 2.0
)

func (d *document) drawHeader(summary Summary) {
	d.pdf.SetFillColor(colorSurface.red, colorSurface.green, colorSurface.blue)
	d.pdf.Rect(0, 0, pageWidth, headerHeight, "F")
	d.drawText(pageMargin, headerTextTop, contentWidth, fpdf.AlignLeft,
		paragraph{styleBrand, "Galbe"},
		paragraph{styleTitle, d.locale.title},
		paragraph{styleSubtitle, fmt.Sprintf(d.locale.subtitleFormat, summary.Reference, d.locale.formatDate(summary.CompletedAt))})
	d.top = headerHeight + 2*gap
}

func (d *document) drawFooter(reference string) {
	d.drawText(pageMargin, footerTop, contentWidth-pageNumberWidth, fpdf.AlignLeft, paragraph{styleFooter, d.locale.footer})
	d.drawText(pageMargin, footerTop, contentWidth, fpdf.AlignRight, paragraph{styleFooter, fmt.Sprintf("%s · %d", reference, d.pdf.PageNo())})
}

func (d *document) drawFacts(summary Summary) {
	locale := d.locale
	d.appendCards(
		[]paragraph{{styleLabel, locale.vehicle}, {styleStrong, summary.Vehicle}, {styleBody, summary.Plate}, {styleSecondary, summary.DriverName}},
		[]paragraph{{styleLabel, locale.repairer}, {styleStrong, summary.ShopName}, {styleBody, summary.ShopAddress}, {styleSecondary, summary.ShopPhone}},
	)
	d.appendCards(
		[]paragraph{{styleLabel, locale.submitted}, {styleBody, locale.formatDate(summary.SubmittedAt)}},
		[]paragraph{{styleLabel, locale.dropOff}, {styleBody, locale.formatDate(summary.DropOffAt)}},
		[]paragraph{{styleLabel, locale.completed}, {styleBody, locale.formatDate(summary.CompletedAt)}},
	)
	if summary.IsClosedByDriver {
		d.appendText(0, paragraph{styleSecondary, locale.closedByDriver})
		d.top += gap
	}
}

// appendCards draws a row of cards of equal size.
func (d *document) appendCards(cards ...[]paragraph) {
	width := (contentWidth+gap)/float64(len(cards)) - gap
	textWidth := width - 2*cardPadding
	height := 2*gap + lo.Max(lo.Map(cards, func(card []paragraph, _ int) float64 { return d.measureText(textWidth, card...) }))
	d.reserveHeight(height)
	for index, card := range cards {
		left := pageMargin + float64(index)*(width+gap)
		d.drawCard(left, width, height, colorBackground)
		d.drawText(left+cardPadding, d.top+gap, textWidth, fpdf.AlignLeft, card...)
	}
	d.top += height + gap
}

func (d *document) drawPriceHistory(summary Summary) {
	d.appendText(0, paragraph{styleHeading, d.locale.priceHistory})
	for _, entry := range summary.PriceHistory {
		d.appendPriceEntry(entry)
	}
	height := styleTotal.lineHeight + 2*rowPadding
	d.reserveHeight(height)
	d.drawCard(pageMargin, contentWidth, height, colorTint)
	left, top, width := pageMargin+cardPadding, d.top+rowPadding, contentWidth-2*cardPadding
	labelStyle := styleTotal
	labelStyle.sizePoints = styleBody.sizePoints
	d.drawText(left, top, width, fpdf.AlignLeft, paragraph{labelStyle, d.locale.finalTotal})
	d.drawText(left, top, width, fpdf.AlignRight, paragraph{styleTotal, money.FormatPrice(d.locale.tag, summary.FinalTotalCents)})
	d.top += height + gap
}

func (d *document) appendPriceEntry(entry PriceEntry) {
	const textWidth = contentWidth - dateColumnWidth - amountColumnWidth
	amount := paragraph{styleStrong, money.FormatPrice(d.locale.tag, entry.AmountCents)}
	switch entry.Kind {
	case PriceChangeApproved:
		amount.text = "+ " + amount.text
	case PriceChangeRefused, PriceChangeWithdrawn, PriceChangeLapsed:
		amount = paragraph{styleSecondary, "(" + amount.text + ")"}
	default:
	}
	description := []paragraph{{styleStrong, d.locale.priceKinds[entry.Kind]}, {styleSecondary, entry.Reason}}
	height := d.measureText(textWidth, description...) + 2*rowPadding
	d.reserveHeight(height)
	d.pdf.Line(pageMargin, d.top, pageMargin+contentWidth, d.top)
	top := d.top + rowPadding
	d.drawText(pageMargin, top, dateColumnWidth, fpdf.AlignLeft, paragraph{styleBody, d.locale.formatDate(entry.OccurredAt)})
	d.drawText(pageMargin+dateColumnWidth, top, textWidth, fpdf.AlignLeft, description...)
	d.drawText(pageMargin, top, contentWidth-cardPadding, fpdf.AlignRight, amount)
	d.top += height
}

func (d *document) drawPhotosBefore(items []Item) {
	for index, item := range items {
		heading := paragraph{styleHeading, lo.Ternary(index == 0, d.locale.before, "")}
		d.appendText(gap+photoHeight, heading, paragraph{styleStrong, d.locale.describeItem(item)}, paragraph{styleSecondary, item.Note})
		d.appendPhotos(item.Photos)
	}
}

func (d *document) drawPhotosAfter(photos [][]byte) {
	heading := paragraph{styleHeading, d.locale.after}
	if len(photos) == 0 {
		d.appendText(0, heading, paragraph{styleSecondary, d.locale.noAfterPhotos})
		return
	}
	d.appendText(gap+photoHeight, heading)
	d.appendPhotos(photos)
}

// drawOmissionNote must follow every text that a user typed.
func (d *document) drawOmissionNote() {
	if d.hasOmission {
		d.top += gap
		d.appendText(0, paragraph{styleFooter, fmt.Sprintf(d.locale.omissionFormat, omissionMark)})
	}
}
