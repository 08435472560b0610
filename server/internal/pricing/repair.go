package pricing

// Centihours is a duration in hundredths of an hour, the unit of body shop time schedules.
type Centihours int64

// Hours returns the duration in hours, for display.
func (c Centihours) Hours() float64 {
	return float64(c) / 100
}

// PartName is a value of the contract's PartName.
type PartName string

// Part is a spare part. Its price is before markup and tax.
type Part struct {
	Name       PartName
	PriceCents int64
}

// Repair is the work and the parts that one item needs.
type Repair struct {
	Panel     Panel
	LaborTime Centihours
	PaintTime Centihours
	GlassTime Centihours
	Parts     []Part
	// IsPaintless reports a dent removed from behind, which only some repairers offer.
	IsPaintless bool
}

// The parts of a mainstream compact car.
var (
	partBondingKit     = Part{"bonding_kit", 35_00}
	partBonnet         = Part{"bonnet", 450_00}
	partCompleteMirror = Part{"complete_mirror", 220_00}
	partDoor           = Part{"door", 480_00}
	partFrontBumper    = Part{"front_bumper", 380_00}
	partHeadlamp       = Part{"headlamp", 600_00}
	partMirrorCover    = Part{"mirror_cover", 45_00}
	partMirrorGlass    = Part{"mirror_glass", 35_00}
	partMouldings      = Part{"mouldings", 60_00}
	partRearBumper     = Part{"rear_bumper", 350_00}
	partRearWindow     = Part{"rear_window", 330_00}
	partResin          = Part{"resin", 15_00}
	partSideWindow     = Part{"side_window", 130_00}
	partTailLamp       = Part{"tail_lamp", 180_00}
	partWindscreen     = Part{"windscreen", 330_00}
	partWing           = Part{"wing", 200_00}
)
