package illustration

import (
	"github.com/fogleman/gg"
	"github.com/samber/lo"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/opentype"
)

var signFont = lo.Must(opentype.Parse(gobold.TTF))

// canvas fills shapes in one call. Colours are hexadecimal, with an optional alpha.
type canvas struct {
	*gg.Context
}

func newCanvas(background string) canvas {
	c := canvas{gg.NewContext(Width, Height)}
	c.SetHexColor(background)
	c.Clear()
	return c
}

func (c canvas) fillPath(color string) {
	c.SetHexColor(color)
	c.Fill()
}

func (c canvas) fillBox(color string, x, y, width, height, radius float64) {
	c.DrawRoundedRectangle(x, y, width, height, radius)
	c.fillPath(color)
}

func (c canvas) fillCircle(color string, x, y, radius float64) {
	c.DrawCircle(x, y, radius)
	c.fillPath(color)
}

// fillPolygon takes the x and y of each vertex in turn.
func (c canvas) fillPolygon(color string, coordinates ...float64) {
	for _, vertex := range lo.Chunk(coordinates, 2) {
		c.LineTo(vertex[0], vertex[1])
	}
	c.fillPath(color)
}

// drawSign centres white text on a point, at the largest size up to maxSize that fits maxWidth.
func (c canvas) drawSign(text string, x, y, maxWidth, maxSize float64) {
	setSize := func(size float64) {
		c.SetFontFace(lo.Must(opentype.NewFace(signFont, &opentype.FaceOptions{Size: size, DPI: 72})))
	}
	setSize(maxSize)
	width, _ := c.MeasureString(text)
	setSize(min(maxSize, maxSize*maxWidth/width))
	c.SetHexColor(colorWhite)
	c.DrawStringAnchored(text, x, y, 0.5, 0.3)
}
