package illustration

import "image"

const floorY = 600

func drawWorkshop(_ string, variant int) image.Image {
	colors := selectPalette(variant)
	c := newCanvas(colors.wall)
	c.fillBox(colorTint, 0, 430, Width, floorY-430, 0)
	c.fillBox(colors.brand, 0, 418, Width, 18, 0)
	c.drawFloor()
	for _, x := range []float64{380, 600, 820} {
		c.drawCeilingLamp(x, colors.brand)
	}
	c.drawToolStation(colors.brand)
	c.drawTyreRack()

	c.fillBox(colorShadow, 320, 654, 560, 16, 8)
	c.fillPolygon(colorText, 440, 650, 470, 650, 760, 510, 730, 510)
	c.fillPolygon(colorSecondary, 760, 650, 730, 650, 440, 510, 470, 510)
	c.fillCircle(colorAmber, 600, 580, 11)
	c.fillBox(colors.brand, 390, 644, 420, 18, 6)
	c.fillBox(colors.brand, 330, 496, 540, 20, 6)
	c.drawCar(colors.cars[1], 600, 496, 1.2)
	return c.Image()
}

func drawPaintBooth(_ string, variant int) image.Image {
	colors := selectPalette(variant)
	c := newCanvas(colorTint)
	c.drawFloor()
	c.fillBox(colors.brand, 130, 110, 940, floorY-110, 0)
	c.fillBox(colorPale, 154, 170, 892, floorY-170, 0)
	for x := 190.0; x < 1000; x += 140 {
		c.fillBox(colorHighlight, x, 130, 120, 20, 10)
		c.fillBox(colorBorder, x, 200, 120, 190, 12)
		c.fillBox(colorWhite, x+12, 212, 42, 166, 8)
		c.fillBox(colorWhite, x+66, 212, 42, 166, 8)
	}
	c.drawParkedCar(colors.cars[2], 530, 660, 1.3)
	c.drawPainter(1000, 690, colors.brand, colors.cars[2])
	for _, position := range [][3]float64{{250, 470, 26}, {560, 410, 20}, {330, 420, 14}} {
		c.drawSparkle(position[0], position[1], position[2])
	}
	return c.Image()
}

func (c canvas) drawFloor() {
	c.fillBox(colorSteel, 0, floorY, Width, Height-floorY, 0)
	c.fillBox(colorShadow, 0, floorY, Width, 10, 0)
	c.fillBox(colorAmber, 0, 712, Width, 10, 0)
}

func (c canvas) drawCeilingLamp(x float64, color string) {
	c.fillPolygon("#F5B54420", x-36, 150, x+36, 150, x+120, 418, x-120, 418)
	c.fillBox(colorText, x-2, 0, 4, 116, 0)
	c.fillCircle(colorAmber, x, 150, 14)
	c.fillPolygon(color, x-16, 112, x+16, 112, x+48, 152, x-48, 152)
}

func (c canvas) drawToolStation(color string) {
	c.fillBox(colorBorder, 56, 200, 190, 170, 12)
	for index := range 4 {
		x := 88 + float64(index)*42
		c.fillBox(colorSecondary, x-5, 240, 10, 104-float64(index)*14, 5)
		c.fillCircle(colorSecondary, x, 238, 14)
		c.fillBox(colorBorder, x-5, 220, 10, 20, 2)
	}
	c.fillCircle(colorDark, 88, 640, 13)
	c.fillCircle(colorDark, 214, 640, 13)
	c.fillBox(color, 60, 474, 182, 160, 8)
	c.fillBox(colorDark, 52, 464, 198, 16, 6)
	for y := 492.0; y < 620; y += 34 {
		c.fillBox(colorHighlight, 72, y, 158, 26, 4)
		c.fillBox(colorWhite, 126, y+10, 50, 6, 3)
	}
}

func (c canvas) drawTyreRack() {
	c.fillBox(colorSecondary, 960, 300, 190, 10, 4)
	for index, color := range []string{"#D64550", colorAmber, "#2B8FB0"} {
		x := 976 + float64(index)*56
		c.fillBox(colorSteel, x, 242, 46, 58, 5)
		c.fillBox(color, x, 256, 46, 30, 0)
	}
	for y := 490.0; y < 640; y += 40 {
		c.fillBox(colorDark, 984, y, 150, 37, 14)
		for x := 1004.0; x < 1120; x += 21 {
			c.fillBox(colorSecondary, x, y+9, 5, 19, 2)
		}
	}
}

// drawPainter draws a painter who stands on the point (x, y) and sprays to the left.
func (c canvas) drawPainter(x, y float64, suitColor, paintColor string) {
	c.DrawEllipse(x, y, 62, 9)
	c.fillPath(colorShadow)
	c.fillPolygon(paintColor+"55", x-128, y-196, x-250, y-190, x-214, y-112)
	for _, legX := range []float64{x - 34, x + 3} {
		c.fillBox(colorText, legX, y-150, 31, 144, 8)
		c.fillBox(colorDark, legX-12, y-18, 43, 18, 8)
	}
	c.fillBox(suitColor, x-38, y-258, 76, 130, 26)
	c.fillPolygon(suitColor, x-24, y-252, x-4, y-222, x-92, y-172, x-104, y-194)
	c.fillBox(colorHighlight, x-38, y-168, 76, 10, 0)
	c.fillBox(colorDark, x-132, y-205, 44, 15, 5)
	c.fillBox(colorSteel, x-120, y-232, 20, 27, 4)
	c.fillCircle(colorAmber, x-100, y-182, 13)
	c.fillCircle(suitColor, x, y-286, 35)
	c.fillCircle("#F2C6A0", x-9, y-285, 24)
	c.fillBox(colorDark, x-36, y-300, 42, 14, 7)
	c.fillBox(colorWhite, x-37, y-282, 34, 22, 10)
}

func (c canvas) drawSparkle(x, y, radius float64) {
	c.MoveTo(x, y-radius)
	c.QuadraticTo(x, y, x+radius, y)
	c.QuadraticTo(x, y, x, y+radius)
	c.QuadraticTo(x, y, x-radius, y)
	c.QuadraticTo(x, y, x, y-radius)
	c.fillPath(colorAmber)
}
