// Package summarypdf renders a completed case as a PDF, which a driver shows at a lease inspection.
package summarypdf

import (
	"bytes"
	"fmt"
	"time"

	"galbe.fr/server/internal/pricing"
)

// Summary is the content of the document.
type Summary struct {
	Reference   string
	ShopName    string
	ShopAddress string
	ShopPhone   string
	DriverName  string
	Vehicle     string
	Plate       string

	SubmittedAt time.Time
	DropOffAt   time.Time
	CompletedAt time.Time
	// IsClosedByDriver reports that the repairer did not record the completion itself.
	IsClosedByDriver bool

	Items []Item
	// AfterPhotos are JPEG files.
	AfterPhotos [][]byte
	// PriceHistory is in order of time, and does not include the final total.
	PriceHistory    []PriceEntry
	FinalTotalCents int64
}

// Item is a repaired damage.
type Item struct {
	Panel  pricing.Panel
	Damage pricing.Damage
	Note   string
	// Photos are JPEG files.
	Photos [][]byte
}

// PriceKind tells what the amount of a PriceEntry is.
type PriceKind string

// The price kinds. The amount of a change is an extra, and that of the others is a total.
const (
	PriceEstimate        PriceKind = "estimate"
	PriceAgreed          PriceKind = "agreed"
	PriceChangeApproved  PriceKind = "approved"
	PriceChangeRefused   PriceKind = "refused"
	PriceChangeWithdrawn PriceKind = "withdrawn"
	PriceChangeLapsed    PriceKind = "lapsed"
)

// PriceEntry is a row of the price history.
type PriceEntry struct {
	Kind        PriceKind
	OccurredAt  time.Time
	AmountCents int64
	Reason      string
}

// RenderPDF returns summary as an A4 document in English when languageCode is "en", or else in French.
func RenderPDF(summary Summary, languageCode string) ([]byte, error) {
	document := newDocument(selectLocale(languageCode))
	document.pdf.SetTitle(document.locale.title+" "+summary.Reference, true)
	document.pdf.SetCreationDate(summary.CompletedAt)
	document.pdf.SetModificationDate(summary.CompletedAt)
	document.pdf.SetFooterFunc(func() { document.drawFooter(summary.Reference) })
	document.pdf.AddPage()
	document.drawHeader(summary)
	document.drawFacts(summary)
	document.drawPriceHistory(summary)
	document.drawPhotosBefore(summary.Items)
	document.drawPhotosAfter(summary.AfterPhotos)
	document.drawOmissionNote()

	var content bytes.Buffer
	if err := document.pdf.Output(&content); err != nil {
		return nil, fmt.Errorf("render summary of case %s: %w", summary.Reference, err)
	}
	return content.Bytes(), nil
}
