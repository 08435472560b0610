// Package pricing holds the repair rules and the quote formula. Its functions are pure and use
// integer arithmetic only.
package pricing

import "galbe.fr/server/internal/vision"

// Zone is the part of the car that an item covers.
type Zone string

// The zones.
const (
	ZoneFrontBumper Zone = "front_bumper"
	ZoneRearBumper  Zone = "rear_bumper"
	ZoneLeftDoor    Zone = "left_door"
	ZoneRightDoor   Zone = "right_door"
	ZoneWing        Zone = "wing"
	ZoneBonnet      Zone = "bonnet"
	ZoneRoof        Zone = "roof"
	ZoneGlass       Zone = "glass"
	ZoneMirror      Zone = "mirror"
	ZoneOther       Zone = "other"
)

// GlassPanel is the window of an item in ZoneGlass.
type GlassPanel string

// The glass panels.
const (
	Windscreen GlassPanel = "windscreen"
	RearWindow GlassPanel = "rear_window"
	SideWindow GlassPanel = "side_window"
)

// Panel locates an item on the car. GlassPanel is empty outside ZoneGlass.
type Panel struct {
	Zone       Zone       `json:"zone"`
	GlassPanel GlassPanel `json:"glassPanel,omitempty"`
}

// NewPanel defaults glassPanel to Windscreen in ZoneGlass, and discards it in any other zone.
func NewPanel(zone Zone, glassPanel GlassPanel) Panel {
	switch {
	case zone != ZoneGlass:
		return Panel{Zone: zone}
	case glassPanel == "":
		return Panel{Zone: zone, GlassPanel: Windscreen}
	default:
		return Panel{Zone: zone, GlassPanel: glassPanel}
	}
}

// IsUnique reports whether a car has exactly one such panel, so that its items are priced once.
func (p Panel) IsUnique() bool {
	switch p.Zone {
	case ZoneFrontBumper, ZoneRearBumper, ZoneBonnet, ZoneRoof:
		return true
	case ZoneGlass:
		return p.GlassPanel != SideWindow
	default:
		return false
	}
}

// The severities.
const (
	SeverityMinor    = 1
	SeverityModerate = 2
	SeveritySevere   = 3
)

// Damage is what happened to a panel.
type Damage struct {
	Type     vision.DamageType `json:"type"`
	Severity int               `json:"severity"`
}
