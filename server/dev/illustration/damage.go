package illustration

import (
	"image"
	"math"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

// zoneCentres locates zones on the car of drawCar, at scale 1.
var zoneCentres = map[pricing.Zone][2]float64{
	pricing.ZoneFrontBumper: {222, -62},
	pricing.ZoneRearBumper:  {-222, -66},
	pricing.ZoneLeftDoor:    {-76, -74},
	pricing.ZoneRightDoor:   {40, -74},
	pricing.ZoneWing:        {128, -98},
	pricing.ZoneGlass:       {4, -146},
}

// DamageRegion encloses the damage that DrawDamage draws.
var DamageRegion = vision.Region{X0: 0.37, Y0: 0.3, X1: 0.63, Y1: 0.7}

// DrawDamage draws a close view of damage in one of the zones of zoneCentres. variant selects the paint.
// An empty damageType draws the repaired car.
func DrawDamage(zone pricing.Zone, damageType vision.DamageType, variant int) image.Image {
	const scale, centreX, centreY = 4.2, Width / 2, Height / 2
	centre := zoneCentres[zone]
	groundY := centreY - centre[1]*scale
	c := newCanvas(colorTint)
	c.fillBox(colorSteel, 0, groundY-160, Width, Height, 0)
	c.drawParkedCar(selectPalette(variant).cars[0], centreX-centre[0]*scale, groundY, scale)

	c.Translate(centreX, centreY)
	switch damageType {
	case "":
	case vision.Dent:
		c.drawDent()
	case vision.Crack, vision.BrokenGlass:
		c.drawCracks()
	default:
		c.drawScratches()
	}
	return c.Image()
}

func (c canvas) strokePath(color string, width float64) {
	c.SetHexColor(color)
	c.SetLineWidth(width)
	c.Stroke()
}

func (c canvas) drawScratches() {
	for index, length := range []float64{62, 92, 78, 44} {
		y := float64(index*15 - 26)
		c.MoveTo(-length, y+14)
		c.QuadraticTo(0, y-12, length, y-6)
		c.strokePath("#FFFFFFD0", float64(3+index%2*3))
	}
}

func (c canvas) drawDent() {
	for _, radius := range []float64{92, 66, 38} {
		c.DrawEllipse((92-radius)/5, 0, radius, radius*0.6)
		c.fillPath(colorShadow)
	}
	c.DrawEllipticalArc(0, 0, 88, 52, 0.2, 2.2)
	c.strokePath("#FFFFFF90", 6)
}

func (c canvas) drawCracks() {
	const rayCount = 9
	for ray := range rayCount {
		angle, length := 2*math.Pi*float64(ray)/rayCount, float64(58+ray*37%36)
		c.MoveTo(0, 0)
		c.LineTo(length/2*math.Cos(angle+0.2), length/2*math.Sin(angle+0.2))
		c.LineTo(length*1.4*math.Cos(angle), length*math.Sin(angle))
	}
	c.DrawCircle(0, 0, 24)
	c.strokePath("#FFFFFFD0", 3)
	c.fillCircle(colorWhite, 0, 0, 9)
}
