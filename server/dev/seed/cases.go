package seed

import (
	"time"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vision"
)

const day = 24 * time.Hour

// sampleDamage is an item and what the classifier finds on its drawn photo.
type sampleDamage struct {
	panel      pricing.Panel
	damageType vision.DamageType
	severity   int
	confidence float64
	note       string
}

var (
	bumperScratch = sampleDamage{pricing.Panel{Zone: pricing.ZoneRearBumper}, vision.Scratch, 2, 0.91, "Frotté contre un plot en reculant."}
	bumperCrack   = sampleDamage{pricing.Panel{Zone: pricing.ZoneFrontBumper}, vision.Crack, 2, 0.84, ""}
	doorDent      = sampleDamage{pricing.Panel{Zone: pricing.ZoneLeftDoor}, vision.Dent, 2, 0.88, "Coup de portière sur un parking."}
	doorScratch   = sampleDamage{pricing.Panel{Zone: pricing.ZoneRightDoor}, vision.Scratch, 1, 0.79, ""}
	wingDent      = sampleDamage{pricing.Panel{Zone: pricing.ZoneWing}, vision.Dent, 1, 0.42, "Difficile à photographier à contre-jour."}
	brokenWindow  = sampleDamage{pricing.NewPanel(pricing.ZoneGlass, pricing.SideWindow), vision.BrokenGlass, 3, 0.95, ""}
)

// sampleCase is a request that was submitted age ago, and what happened to it since.
type sampleCase struct {
	driver  driver
	age     time.Duration
	damages []sampleDamage
	steps   []step
}

func newCase(driver driver, age time.Duration, damages []sampleDamage, steps ...step) sampleCase {
	return sampleCase{driver: driver, age: age, damages: damages, steps: steps}
}

type damages = []sampleDamage

// sampleCases are in order of age, since a booking sees those made before it.
var sampleCases = []sampleCase{
	newCase(mainDriver, 75*day, damages{brokenWindow}, accept, bookIn(2*day), receive, finish,
		review(5, "Vitre remplacée dans la journée, et pas un éclat de verre oublié dans l’habitacle.")),
	newCase(otherDrivers[0], 58*day, damages{doorDent}, accept, bookIn(3*day), receive, finish),
	newCase(mainDriver, 44*day, damages{doorScratch}, accept),
	newCase(otherDrivers[1], 33*day, damages{bumperCrack, wingDent}, adjustPrice, bookIn(2*day), receive, finish),
	newCase(otherDrivers[2], 26*day, damages{bumperScratch}, accept, bookIn(2*day), recordNoShow),
	newCase(mainDriver, 21*day, damages{wingDent}, accept, bookIn(5*day), cancel),
	newCase(mainDriver, 16*day, damages{bumperScratch, doorScratch}, accept, bookIn(2*day), receive,
		requestPriceChange(48_00, "Une patte de fixation du pare-chocs est fendue."), approvePriceChange, finish),
	newCase(mainDriver, 6*day, damages{bumperCrack}, accept, bookIn(2*day), receive,
		writeAsShop("Le pare-chocs est déposé, nous passons en peinture demain matin."),
		requestPriceChange(85_00, "L’absorbeur de choc est fissuré derrière le pare-chocs et doit être remplacé.")),
	newCase(otherDrivers[3], 6*day, damages{doorDent, doorScratch}, accept, bookIn(2*day), receive),
	newCase(otherDrivers[4], 4*day, damages{bumperScratch}, accept, bookIn(4*day)),
	newCase(otherDrivers[2], 3*day, damages{doorScratch}),
	newCase(mainDriver, 2*day, damages{doorDent}, accept, bookIn(5*day),
		writeAsDriver("Bonjour, auriez-vous un véhicule de prêt ce jour-là ?"),
		writeAsShop("Bonjour, oui, une Clio vous attendra. Pensez à votre permis.")),
	newCase(otherDrivers[0], 2*day, damages{brokenWindow}, accept, bookIn(4*day),
		writeAsDriver("Je risque d’arriver avec un quart d’heure de retard, est-ce possible ?")),
	newCase(otherDrivers[1], 41*time.Hour, damages{doorScratch, bumperScratch}),
	newCase(mainDriver, 30*time.Hour, damages{doorScratch}, decline(submission.Decline{Reason: "no_capacity"})),
	newCase(otherDrivers[3], 27*time.Hour, damages{wingDent}, accept),
	newCase(mainDriver, 20*time.Hour, damages{bumperScratch, wingDent}, adjustPrice,
		writeAsShop("J’ai ajusté le prix, n’hésitez pas si vous avez une question.")),
	newCase(otherDrivers[4], 9*time.Hour, damages{wingDent, doorDent},
		writeAsDriver("Bonjour, je dois rendre la voiture au loueur à la fin du mois. Est-ce faisable ?")),
	newCase(mainDriver, 7*time.Hour, damages{bumperCrack}, withdraw),
	newCase(mainDriver, 3*time.Hour, damages{doorDent, bumperScratch}),
}
