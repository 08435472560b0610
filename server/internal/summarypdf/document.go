package summarypdf

import (
	"bytes"
	"slices"
	"strconv"
	"strings"

	"codeberg.org/go-pdf/fpdf"
)

// Lengths are in millimetres.
const (
	pageWidth     = 210.0
	pageMargin    = 18.0
	contentWidth  = pageWidth - 2*pageMargin
	contentBottom = 272.0
	gap           = 4.0
	cardPadding   = 5.0
	cardRadius    = 3.5
	borderWidth   = 0.25

	photosPerRow = 3
	photoWidth   = (contentWidth - (photosPerRow-1)*gap) / photosPerRow
	photoHeight  = photoWidth * 3 / 4
)

type color struct{ red, green, blue int }

// The colours of the app's theme.
var (
	colorPrimary    = color{0x0E, 0x74, 0x90}
	colorTint       = color{0xD7, 0xF5, 0xFA}
	colorText       = color{0x16, 0x4E, 0x63}
	colorSecondary  = color{0x46, 0x70, 0x7F}
	colorSurface    = color{0x10, 0x3B, 0x4C}
	colorBackground = color{0xEC, 0xFE, 0xFF}
	colorBorder     = color{0xB5, 0xE8, 0xF2}
	colorWhite      = color{0xFF, 0xFF, 0xFF}
)

type style struct {
	font       font
	sizePoints float64
	lineHeight float64
	color      color
}

var (
	styleBrand     = style{fontTitle, 13, 7, colorBorder}
	styleTitle     = style{fontTitle, 23, 11, colorWhite}
	styleSubtitle  = style{fontBody, 11, 6, colorTint}
	styleHeading   = style{fontTitle, 13, 9, colorText}
	styleLabel     = style{fontTitle, 9, 6, colorPrimary}
	styleTotal     = style{fontTitle, 15, 8, colorText}
	styleStrong    = style{fontStrong, 11, 5.4, colorText}
	styleBody      = style{fontBody, 11, 5.4, colorText}
	styleSecondary = style{fontBody, 10, 4.8, colorSecondary}
	styleFooter    = style{fontBody, 8.5, 4, colorSecondary}
)

// paragraph is a text in a style. An empty one takes no space.
type paragraph struct {
	style style
	text  string
}

// document draws blocks from top to bottom, and never splits one across pages.
type document struct {
	pdf    *fpdf.Fpdf
	locale locale
	// top is where the next block starts.
	top        float64
	photoCount int
	// hasOmission reports that a text so far holds an omissionMark.
	hasOmission bool
}

func newDocument(locale locale) *document {
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	for _, font := range []font{fontTitle, fontBody, fontStrong} {
		// fpdf writes to the file while it subsets it.
		pdf.AddUTF8FontFromBytes(font.family, "", slices.Clone(font.file))
	}
	pdf.SetLang(locale.tag.String())
	pdf.SetAutoPageBreak(false, 0)
	pdf.SetCellMargin(0)
	pdf.SetLineWidth(borderWidth)
	pdf.SetDrawColor(colorBorder.red, colorBorder.green, colorBorder.blue)
	return &document{pdf: pdf, locale: locale}
}

// reserveHeight starts a page unless height fits on the current one.
func (d *document) reserveHeight(height float64) {
	if d.top+height > contentBottom {
		d.pdf.AddPage()
		d.top = pageMargin
	}
}

// wrapText also selects the paragraph's font.
func (d *document) wrapText(block paragraph, width float64) []string {
	d.pdf.SetFont(block.style.font.family, "", block.style.sizePoints)
	text := block.style.font.sanitiseText(block.text)
	d.hasOmission = d.hasOmission || strings.Contains(text, omissionMark)
	return d.pdf.SplitText(text, width)
}

func (d *document) measureText(width float64, blocks ...paragraph) (height float64) {
	for _, block := range blocks {
		height += float64(len(d.wrapText(block, width))) * block.style.lineHeight
	}
	return height
}

// drawText stacks blocks from (left, top). alignment is fpdf.AlignLeft or fpdf.AlignRight.
func (d *document) drawText(left, top, width float64, alignment string, blocks ...paragraph) {
	for _, block := range blocks {
		d.pdf.SetTextColor(block.style.color.red, block.style.color.green, block.style.color.blue)
		for _, line := range d.wrapText(block, width) {
			d.pdf.SetXY(left, top)
			d.pdf.CellFormat(width, block.style.lineHeight, line, "", 0, alignment, false, 0, "")
			top += block.style.lineHeight
		}
	}
}

// appendText draws blocks across the page, on the same page as the followingHeight that comes next.
func (d *document) appendText(followingHeight float64, blocks ...paragraph) {
	height := d.measureText(contentWidth, blocks...)
	d.reserveHeight(height + followingHeight)
	d.drawText(pageMargin, d.top, contentWidth, fpdf.AlignLeft, blocks...)
	d.top += height
}

func (d *document) drawCard(left, width, height float64, fill color) {
	d.pdf.SetFillColor(fill.red, fill.green, fill.blue)
	d.pdf.RoundedRect(left, d.top, width, height, cardRadius, "1234", "FD")
}

// appendPhotos draws JPEG files in rows. Each one is whole, since a crop could hide the damage.
func (d *document) appendPhotos(photos [][]byte) {
	options := fpdf.ImageOptions{ImageType: "JPG"}
	for row := range slices.Chunk(photos, photosPerRow) {
		d.reserveHeight(gap/2 + photoHeight)
		d.top += gap / 2
		for column, content := range row {
			d.photoCount++
			name, left := strconv.Itoa(d.photoCount), pageMargin+float64(column)*(photoWidth+gap)
			info := d.pdf.RegisterImageOptionsReader(name, options, bytes.NewReader(content))
			if d.pdf.Err() {
				return
			}
			scale := min(photoWidth/info.Width(), photoHeight/info.Height())
			width, height := info.Width()*scale, info.Height()*scale
			d.drawCard(left, photoWidth, photoHeight, colorBackground)
			d.pdf.ClipRoundedRect(left, d.top, photoWidth, photoHeight, cardRadius, true)
			d.pdf.ImageOptions(name, left+(photoWidth-width)/2, d.top+(photoHeight-height)/2, width, height, false, options, 0, "")
			d.pdf.ClipEnd()
		}
		d.top += photoHeight
	}
	d.top += gap
}
