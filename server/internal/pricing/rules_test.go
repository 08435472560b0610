package pricing_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

var (
	zones = []pricing.Zone{
		pricing.ZoneFrontBumper, pricing.ZoneRearBumper, pricing.ZoneLeftDoor, pricing.ZoneRightDoor, pricing.ZoneWing,
		pricing.ZoneBonnet, pricing.ZoneRoof, pricing.ZoneGlass, pricing.ZoneMirror, pricing.ZoneOther,
	}
	damageTypes = []vision.DamageType{vision.Scratch, vision.Dent, vision.Crack, vision.BrokenGlass, vision.Paint, vision.Other}
)

func TestRepairRules(t *testing.T) {
	type work struct {
		labor, paint, glass pricing.Centihours
		parts               []pricing.PartName
	}
	planWindow := func(glassPanel pricing.GlassPanel, severity int) pricing.Repair {
		return pricing.PlanRepair(pricing.NewPanel(pricing.ZoneGlass, glassPanel), pricing.Damage{Type: vision.Crack, Severity: severity})
	}
	for name, testCase := range map[string]struct {
		repair   pricing.Repair
		expected work
	}{
		"mirror glass":         {planRepair(pricing.ZoneMirror, vision.BrokenGlass, 2), work{40, 0, 0, []pricing.PartName{"mirror_glass"}}},
		"mirror polish":        {planRepair(pricing.ZoneMirror, vision.Paint, 1), work{80, 0, 0, nil}},
		"mirror cover":         {planRepair(pricing.ZoneMirror, vision.Dent, 1), work{40, 60, 0, []pricing.PartName{"mirror_cover"}}},
		"shattered windscreen": {planWindow("", 3), work{0, 0, 250, []pricing.PartName{"windscreen", "bonding_kit", "mouldings"}}},
		"rear window":          {planWindow(pricing.RearWindow, 2), work{0, 0, 200, []pricing.PartName{"rear_window", "bonding_kit"}}},
		"chipped side window":  {planWindow(pricing.SideWindow, 1), work{0, 0, 120, []pricing.PartName{"side_window"}}},
		"glass roof":           {planRepair(pricing.ZoneRoof, vision.BrokenGlass, 1), work{0, 0, 80, []pricing.PartName{"resin"}}},
		"tail lamp":            {planRepair(pricing.ZoneRearBumper, vision.BrokenGlass, 1), work{50, 0, 0, []pricing.PartName{"tail_lamp"}}},
		"small bumper dent":    {planRepair(pricing.ZoneFrontBumper, vision.Dent, 1), work{50, 110, 0, nil}},
		"front bumper replaced": {
			planRepair(pricing.ZoneFrontBumper, vision.Dent, 3), work{200, 220, 0, []pricing.PartName{"front_bumper"}},
		},
		"roof has no part":    {planRepair(pricing.ZoneRoof, vision.Dent, 3), work{600, 360, 0, nil}},
		"severe other damage": {planRepair(pricing.ZoneOther, vision.Other, 3), work{550, 200, 0, nil}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := work{labor: testCase.repair.LaborTime, paint: testCase.repair.PaintTime, glass: testCase.repair.GlassTime}
			for _, part := range testCase.repair.Parts {
				actual.parts = append(actual.parts, part.Name)
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

// listRepairsBySeverity returns the three repairs of each zone and damage type.
func listRepairsBySeverity() [][]pricing.Repair {
	return lo.CrossJoinBy2(zones, damageTypes, func(zone pricing.Zone, damageType vision.DamageType) []pricing.Repair {
		return lo.Times(3, func(index int) pricing.Repair { return planRepair(zone, damageType, index+1) })
	})
}

func calculateReferenceTotals(repairs []pricing.Repair) []int64 {
	return lo.Map(repairs, func(repair pricing.Repair, _ int) int64 { return calculateTotalCents(referenceRates, repair) })
}

func TestTotalNeverDecreasesWithSeverity(t *testing.T) {
	for _, repairs := range listRepairsBySeverity() {
		assert.IsNonDecreasing(t, calculateReferenceTotals(repairs), "%+v", repairs)
	}
}

func TestAllCombinationsCostFrom67To1189Euros(t *testing.T) {
	totals := calculateReferenceTotals(lo.Flatten(listRepairsBySeverity()))

	assert.Len(t, totals, 180)
	assert.EqualValues(t, 67_00, lo.Min(totals))
	assert.EqualValues(t, 1189_00, lo.Max(totals))
}

func TestEveryPartIsNamedInTheContract(t *testing.T) {
	for _, repair := range lo.Flatten(listRepairsBySeverity()) {
		for _, part := range repair.Parts {
			assert.True(t, api.PartName(part.Name).Valid(), "part %s", part.Name)
		}
	}
}
