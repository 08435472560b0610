// Package illustration draws the flat pictures that stand in for the photos of seeded shops.
package illustration

import "image"

// The size of every illustration, in pixels.
const (
	Width  = 1200
	Height = 750
)

// Scene draws one view of a shop. variant selects its colours.
type Scene func(shopName string, variant int) image.Image

// Scenes are the views of a shop, in display order.
var Scenes = []Scene{drawShopFront, drawWorkshop, drawPaintBooth}

const (
	colorPrimary   = "#0E7490"
	colorText      = "#164E63"
	colorSecondary = "#46707F"
	colorDark      = "#103B4C"
	colorTint      = "#D7F5FA"
	colorBorder    = "#B5E8F2"
	colorPale      = "#ECFEFF"
	colorWhite     = "#FFFFFF"
	colorSteel     = "#9DBCC7"
	colorAmber     = "#F5B544"
	colorLeaf      = "#4FAE8B"
	colorDarkLeaf  = "#2F8F70"
	colorShadow    = "#103B4C26"
	colorHighlight = "#FFFFFF40"
)

type palette struct {
	brand string
	wall  string
	// cars has one colour per scene.
	cars [3]string
}

var palettes = []palette{
	{brand: colorPrimary, wall: "#FFF8EC", cars: [3]string{"#E4572E", "#F5B544", "#2B8FB0"}},
	{brand: "#B4462F", wall: "#FDF0DC", cars: [3]string{"#2B8FB0", "#3FA37F", "#E4572E"}},
	{brand: "#065F46", wall: "#F2FAF5", cars: [3]string{"#F5B544", "#D64550", "#3B6FC4"}},
	{brand: "#27477F", wall: "#F3F6FC", cars: [3]string{"#D64550", "#35B5C9", "#F0913A"}},
	{brand: "#92510A", wall: "#FFFBF2", cars: [3]string{"#3FA37F", "#3B6FC4", "#D64550"}},
}

func selectPalette(variant int) palette {
	return palettes[variant%len(palettes)]
}
