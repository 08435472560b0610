package summarypdf

import (
	"golang.org/x/text/language"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

var english = locale{
	tag:            language.BritishEnglish,
	title:          "Repair summary",
	subtitleFormat: "Case %s · Completed on %s",
	omissionFormat: "%s stands for characters that this document cannot print, such as emoji or Arabic and Chinese script. The full text is in the Galbe app.",
	itemFormat:     "%s · %s · Severity %d of 3",
	vehicle:        "Vehicle",
	repairer:       "Repairer",
	submitted:      "Request sent",
	dropOff:        "Drop-off",
	completed:      "Repair completed",
	closedByDriver: "The driver recorded this repair as completed. The repairer has not confirmed it or its price.",
	priceHistory:   "Price history",
	finalTotal:     "Final price, incl. VAT",
	before:         "Before the repair",
	after:          "After the repair",
	noAfterPhotos:  "The repairer added no photo of the finished work.",
	footer:         "Galbe produced this summary from what the driver and the repairer recorded in the app. It does not replace the repairer’s invoice.",
	priceKinds: map[PriceKind]string{
		PriceEstimate:        "Galbe estimate",
		PriceAgreed:          "Price agreed with the repairer",
		PriceChangeApproved:  "Extra work, approved",
		PriceChangeRefused:   "Extra work, refused",
		PriceChangeWithdrawn: "Extra work, withdrawn by the repairer",
		PriceChangeLapsed:    "Extra work, not answered",
	},
	zones: map[pricing.Zone]string{
		pricing.ZoneFrontBumper: "Front bumper",
		pricing.ZoneRearBumper:  "Rear bumper",
		pricing.ZoneLeftDoor:    "Left door",
		pricing.ZoneRightDoor:   "Right door",
		pricing.ZoneWing:        "Wing",
		pricing.ZoneBonnet:      "Bonnet",
		pricing.ZoneRoof:        "Roof",
		pricing.ZoneMirror:      "Mirror",
		pricing.ZoneOther:       "Other area",
	},
	glassPanels: map[pricing.GlassPanel]string{
		pricing.Windscreen: "Windscreen",
		pricing.RearWindow: "Rear window",
		pricing.SideWindow: "Side window",
	},
	damageTypes: map[vision.DamageType]string{
		vision.Scratch:     "Scratch",
		vision.Dent:        "Dent",
		vision.Crack:       "Crack",
		vision.BrokenGlass: "Broken glass",
		vision.Paint:       "Paint damage",
		vision.Other:       "Other damage",
	},
}
