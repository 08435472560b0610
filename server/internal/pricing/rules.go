package pricing

import "galbe.fr/server/internal/vision"

// PlanRepair returns the repair of damage on panel. The first matching rule applies.
func PlanRepair(panel Panel, damage Damage) Repair {
	var repair Repair
	switch {
	case panel.Zone == ZoneMirror:
		repair = planMirrorRepair(damage)
	case panel.Zone == ZoneGlass:
		repair = planWindowRepair(panel.GlassPanel, damage.Severity)
	case damage.Type == vision.BrokenGlass:
		repair = planBrokenGlassRepair(panel.Zone, damage.Severity)
	default:
		repair = planBodyRepair(panel.Zone, damage)
	}
	repair.Panel = panel
	return repair
}

func planMirrorRepair(damage Damage) Repair {
	isSuperficial := damage.Type == vision.Scratch || damage.Type == vision.Paint
	switch {
	case damage.Severity == SeveritySevere:
		return Repair{LaborTime: 80, PaintTime: 60, Parts: []Part{partCompleteMirror}}
	case damage.Type == vision.BrokenGlass:
		return Repair{LaborTime: 40, Parts: []Part{partMirrorGlass}}
	case isSuperficial && damage.Severity == SeverityMinor:
		return Repair{LaborTime: 80}
	default:
		return Repair{LaborTime: 40, PaintTime: 60, Parts: []Part{partMirrorCover}}
	}
}

func planWindowRepair(glassPanel GlassPanel, severity int) Repair {
	window := partWindscreen
	if glassPanel == RearWindow {
		window = partRearWindow
	}
	switch {
	case glassPanel == SideWindow:
		return Repair{GlassTime: 120, Parts: []Part{partSideWindow}}
	case severity == SeverityMinor:
		return Repair{GlassTime: 80, Parts: []Part{partResin}}
	case severity == SeverityModerate:
		return Repair{GlassTime: 200, Parts: []Part{window, partBondingKit}}
	default:
		return Repair{GlassTime: 250, Parts: []Part{window, partBondingKit, partMouldings}}
	}
}

// planBrokenGlassRepair prices the window or lamp nearest to a body zone.
func planBrokenGlassRepair(zone Zone, severity int) Repair {
	switch zone {
	case ZoneLeftDoor, ZoneRightDoor:
		return planWindowRepair(SideWindow, severity)
	case ZoneFrontBumper, ZoneWing, ZoneBonnet:
		return Repair{LaborTime: 100, Parts: []Part{partHeadlamp}}
	case ZoneRearBumper:
		return Repair{LaborTime: 50, Parts: []Part{partTailLamp}}
	default:
		return planWindowRepair(Windscreen, severity)
	}
}
