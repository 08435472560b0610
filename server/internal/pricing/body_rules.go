package pricing

import "galbe.fr/server/internal/vision"

type method int

const (
	methodPolish method = iota
	methodPaintless
	methodSpotPaint
	methodRepaint
	methodRepair
	methodHeavyRepair
	methodReplace
)

// methodsByDamageType lists the methods for severities 1, 2 and 3.
var methodsByDamageType = map[vision.DamageType][3]method{
	vision.Scratch: {methodPolish, methodRepaint, methodRepair},
	vision.Paint:   {methodSpotPaint, methodRepaint, methodRepair},
	vision.Dent:    {methodPaintless, methodRepair, methodReplace},
	vision.Crack:   {methodRepair, methodRepair, methodReplace},
	vision.Other:   {methodSpotPaint, methodRepair, methodHeavyRepair},
}

type timeSchedule struct {
	trimTime        Centihours
	paintTime       Centihours
	replacementTime Centihours
	// part is nil when the panel cannot be replaced.
	part *Part
}

var timeSchedulesByZone = map[Zone]timeSchedule{
	ZoneFrontBumper: {trimTime: 80, paintTime: 220, replacementTime: 200, part: &partFrontBumper},
	ZoneRearBumper:  {trimTime: 80, paintTime: 220, replacementTime: 150, part: &partRearBumper},
	ZoneLeftDoor:    {trimTime: 80, paintTime: 220, replacementTime: 300, part: &partDoor},
	ZoneRightDoor:   {trimTime: 80, paintTime: 220, replacementTime: 300, part: &partDoor},
	ZoneWing:        {trimTime: 50, paintTime: 180, replacementTime: 200, part: &partWing},
	ZoneBonnet:      {trimTime: 50, paintTime: 300, replacementTime: 150, part: &partBonnet},
	ZoneRoof:        {trimTime: 100, paintTime: 360},
	ZoneOther:       {trimTime: 50, paintTime: 200},
}

func selectMethod(zone Zone, damage Damage) method {
	selected := methodsByDamageType[damage.Type][damage.Severity-1]
	switch {
	case selected == methodPaintless && (zone == ZoneFrontBumper || zone == ZoneRearBumper):
		return methodSpotPaint
	case selected == methodReplace && timeSchedulesByZone[zone].part == nil:
		return methodHeavyRepair
	default:
		return selected
	}
}

func planBodyRepair(zone Zone, damage Damage) Repair {
	schedule := timeSchedulesByZone[zone]
	switch selectMethod(zone, damage) {
	case methodPolish:
		return Repair{LaborTime: 100}
	case methodPaintless:
		return Repair{LaborTime: 130, IsPaintless: true}
	case methodSpotPaint:
		return Repair{LaborTime: 50, PaintTime: schedule.paintTime / 2}
	case methodRepaint:
		return Repair{LaborTime: schedule.trimTime, PaintTime: schedule.paintTime}
	case methodRepair:
		return Repair{LaborTime: schedule.trimTime + 200, PaintTime: schedule.paintTime}
	case methodHeavyRepair:
		return Repair{LaborTime: schedule.trimTime + 500, PaintTime: schedule.paintTime}
	default:
		return Repair{LaborTime: schedule.replacementTime, PaintTime: schedule.paintTime, Parts: []Part{*schedule.part}}
	}
}
