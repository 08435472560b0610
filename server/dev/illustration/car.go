package illustration

// drawCar draws a hatchback that faces right and stands on the point (x, y). At scale 1 it is 500 px long.
func (c canvas) drawCar(color string, x, y, scale float64) {
	c.Push()
	defer c.Pop()
	c.Translate(x, y)
	c.Scale(scale, scale)

	c.traceCarBody()
	c.fillPath(color)
	c.fillBox(colorShadow, -240, -50, 484, 22, 8)
	c.fillBox(colorHighlight, -200, -104, 380, 6, 3)
	c.drawCarWindows(color)

	c.fillBox(colorShadow, -39, -118, 3, 76, 1)
	c.fillBox(colorShadow, 92, -118, 3, 76, 1)
	c.fillBox(colorDark, -24, -94, 26, 6, 3)
	c.fillBox(colorDark, -134, -94, 26, 6, 3)
	c.fillBox(colorDark, 70, -132, 24, 15, 6)
	c.fillPolygon("#FFF6D6", 196, -104, 228, -96, 242, -80, 206, -86)
	c.fillBox("#B91C1C", -246, -112, 26, 20, 6)

	for _, wheelX := range []float64{-152, 156} {
		c.fillCircle(colorDark, wheelX, -44, 44)
		c.fillCircle(colorWhite, wheelX, -44, 27)
		c.fillCircle(colorSteel, wheelX, -44, 21)
		c.fillCircle(colorText, wheelX, -44, 7)
	}
}

func (c canvas) traceCarBody() {
	c.MoveTo(-232, -28)
	c.QuadraticTo(-250, -30, -249, -56)
	c.QuadraticTo(-250, -108, -234, -124)
	c.LineTo(-196, -168)
	c.QuadraticTo(-184, -182, -150, -184)
	c.QuadraticTo(-60, -190, 0, -184)
	c.QuadraticTo(30, -181, 52, -165)
	c.LineTo(112, -124)
	c.QuadraticTo(190, -116, 226, -100)
	c.QuadraticTo(252, -86, 251, -54)
	c.QuadraticTo(251, -28, 232, -28)
	c.ClosePath()
}

func (c canvas) drawCarWindows(bodyColor string) {
	c.MoveTo(-204, -126)
	c.LineTo(-178, -160)
	c.QuadraticTo(-170, -170, -148, -171)
	c.QuadraticTo(-60, -177, -2, -171)
	c.QuadraticTo(24, -168, 42, -155)
	c.LineTo(88, -120)
	c.ClosePath()
	c.fillPath(colorText)
	c.fillPolygon(colorHighlight, 0, -170, 20, -166, -6, -122, -28, -122)
	c.fillPolygon(colorHighlight, -84, -173, -68, -173, -98, -124, -114, -124)
	c.fillBox(bodyColor, -44, -178, 12, 60, 0)
	c.fillPolygon(bodyColor, -140, -176, -128, -176, -140, -120, -154, -120)
}

// drawParkedCar is drawCar with a shadow on the ground.
func (c canvas) drawParkedCar(color string, x, y, scale float64) {
	c.DrawEllipse(x, y, 262*scale, 13*scale)
	c.fillPath(colorShadow)
	c.drawCar(color, x, y, scale)
}
