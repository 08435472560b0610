package illustration

import "image"

func drawShopFront(shopName string, variant int) image.Image {
	colors := selectPalette(variant)
	c := newCanvas(colorTint)
	c.fillCircle("#FDE9B8", 1070, 110, 56)
	c.drawCloud(90, 100)
	c.drawCloud(930, 132)
	for index, height := range []float64{250, 330, 280, 200, 200, 200, 200, 300, 350, 260} {
		c.fillBox(colorBorder, float64(index)*122-8, 590-height, 110, height, 6)
	}
	c.fillBox("#C9DDE3", 0, 580, Width, 40, 0)
	c.fillBox(colorSecondary, 0, 620, Width, 130, 0)
	for x := 30.0; x < Width; x += 170 {
		c.fillBox(colorHighlight, x, 712, 90, 8, 4)
	}

	c.fillBox(colors.wall, 190, 190, 820, 396, 0)
	c.fillBox(colorShadow, 190, 262, 820, 14, 0)
	c.fillBox(colorDark, 166, 146, 868, 20, 6)
	c.fillBox(colors.brand, 178, 166, 844, 98, 0)
	c.drawSign(shopName, 600, 215, 740, 52)
	c.drawGarageDoor(226, 230)
	c.drawGarageDoor(482, 70)
	c.drawReception(colors.brand)
	c.drawTree(100, 590)
	c.drawTree(1104, 590)
	c.drawParkedCar(colors.cars[0], 470+float64(variant%3)*50, 676, 0.92)
	return c.Image()
}

func (c canvas) drawCloud(x, y float64) {
	c.fillBox(colorWhite, x, y-18, 170, 36, 18)
	c.fillCircle(colorWhite, x+62, y-18, 30)
	c.fillCircle(colorWhite, x+106, y-12, 22)
}

func (c canvas) drawTree(x, y float64) {
	c.fillBox(colorText, x-7, y-130, 14, 130, 4)
	c.fillCircle(colorDarkLeaf, x+24, y-150, 50)
	c.fillCircle(colorDarkLeaf, x-28, y-142, 42)
	c.fillCircle(colorLeaf, x-6, y-190, 56)
}

// drawGarageDoor draws a bay whose shutter is lowered by shutterHeight.
func (c canvas) drawGarageDoor(x, shutterHeight float64) {
	const top, width, slatHeight = 322, 226, 24
	c.fillBox(colorText, x-8, top-8, width+16, 272, 4)
	c.fillPolygon("#FDE9B830", x+90, top+70, x+136, top+70, x+width, 586, x, 586)
	for y := 0.0; y < shutterHeight+slatHeight; y += slatHeight {
		c.fillBox("#DCEAEE", x, top+y, width, slatHeight-3, 2)
	}
	for offset := 16.0; offset < width-40; offset += 68 {
		c.fillBox("#6CC3D8", x+offset, top+slatHeight+3, 58, 15, 4)
	}
}

func (c canvas) drawReception(brandColor string) {
	c.fillBox(colorText, 746, 360, 232, 226, 4)
	c.fillBox(colorBorder, 754, 368, 126, 150, 2)
	c.fillBox(colorBorder, 888, 368, 82, 210, 2)
	c.fillPolygon("#FFFFFF80", 820, 368, 856, 368, 790, 518, 754, 518)
	c.fillBox(colorText, 896, 462, 6, 44, 3)
	for index := range 7 {
		stripeColor, x := brandColor, 736+float64(index)*36
		if index%2 == 1 {
			stripeColor = colorWhite
		}
		c.fillBox(stripeColor, x, 314, 36, 52, 0)
		c.fillCircle(stripeColor, x+18, 366, 18)
	}
}
