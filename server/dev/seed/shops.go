package seed

import (
	"math"
	"slices"

	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repairer"
)

// shop is a fictitious repairer.
type shop struct {
	// login is the local part of the owner's email.
	login    string
	name     string
	address  string
	postcode string
	point    geo.Point
	rates    pricing.Rates
	services []repairer.ServiceType
	rating   repairer.Rating
	offers   []shopOffer
	// status is approved when empty.
	status repairer.Status
}

// shopOffer has dates in days from the day of seeding.
type shopOffer struct {
	title       string
	body        string
	discount    pricing.Discount
	startOffset int
	endOffset   int
}

const (
	bodywork    = repairer.Bodywork
	glass       = repairer.Glass
	appraisal   = repairer.Appraisal
	paintless   = repairer.PaintlessDentRepair
	courtesyCar = repairer.CourtesyCar
	pickup      = repairer.Pickup
	weekend     = repairer.Weekend
)

type services = []repairer.ServiceType

func newRates(bodyEuros, paintEuros, glassEuros, markupPercent int64) pricing.Rates {
	return pricing.Rates{BodyCents: bodyEuros * 100, PaintCents: paintEuros * 100, GlassCents: glassEuros * 100, MarkupPercent: markupPercent}
}

func newRating(average float64, count int) repairer.Rating {
	return repairer.Rating{Sum: int(math.Round(average * float64(count))), Count: count}
}

func newPercentDiscount(percent int64) pricing.Discount {
	return pricing.Discount{Kind: pricing.DiscountPercent, Value: percent}
}

func newFixedDiscount(eurosBeforeTax int64) pricing.Discount {
	return pricing.Discount{Kind: pricing.DiscountFixed, Value: eurosBeforeTax * 100}
}

var shops = slices.Concat(parisShops, lyonShops, marseilleShops, lozereShops)

var parisShops = []shop{
	{
		login: "voltaire", name: "Carrosserie Voltaire", address: "48 rue de la Folie-Regnault", postcode: "75011",
		point: geo.Point{Lat: 48.8602, Lng: 2.3868}, rates: newRates(100, 155, 90, 15), rating: newRating(4.5, 212),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar},
	},
	{
		login: "menilmontant", name: "Atelier Ménilmontant", address: "21 rue Boyer", postcode: "75020",
		point: geo.Point{Lat: 48.8689, Lng: 2.3921}, rates: newRates(88, 140, 82, 12), rating: newRating(4.7, 94),
		services: services{bodywork, glass, paintless, pickup},
		offers: []shopOffer{{
			title: "Bienvenue à l’atelier", discount: newPercentDiscount(8), startOffset: -6, endOffset: 45,
			body: "Une remise sur la main-d’œuvre, la peinture et les pièces pour découvrir notre équipe.",
		}},
	},
	{
		login: "daumesnil", name: "Daumesnil Auto Prestige", address: "112 avenue Daumesnil", postcode: "75012",
		point: geo.Point{Lat: 48.8437, Lng: 2.3829}, rates: newRates(110, 170, 98, 18), rating: newRating(4.9, 167),
		services: services{bodywork, glass, appraisal, courtesyCar, pickup, weekend},
	},
	{
		login: "lefevre", name: "Carrosserie Lefèvre, Père & Fils", address: "67 rue de Paris", postcode: "93100",
		point: geo.Point{Lat: 48.8556, Lng: 2.4262}, rates: newRates(72, 118, 68, 8), rating: newRating(4.3, 81),
		services: services{bodywork, glass, paintless, appraisal, weekend},
		offers: []shopOffer{{
			title: "Retour de leasing", discount: newFixedDiscount(50), startOffset: -12, endOffset: 60,
			body: "Faites remettre votre véhicule en état avant sa restitution et évitez les frais du loueur.",
		}},
	},
	{
		login: "ivry", name: "Ivry Débosselage", address: "15 rue Molière", postcode: "94200",
		point: geo.Point{Lat: 48.8153, Lng: 2.3962}, rates: newRates(76, 124, 70, 10), rating: newRating(4.6, 39),
		services: services{bodywork, paintless, courtesyCar},
	},
	{
		login: "princes", name: "Pare-Brise des Princes", address: "9 route de la Reine", postcode: "92100",
		point: geo.Point{Lat: 48.8381, Lng: 2.2532}, rates: newRates(85, 135, 62, 5), rating: newRating(4.8, 143),
		services: services{glass, pickup, weekend},
		offers: []shopOffer{{
			title: "Pare-brise serein", discount: newFixedDiscount(25), startOffset: -3, endOffset: 30,
			body: "Impact ou fissure : nous remplaçons votre vitrage dans la journée.",
		}},
	},
}

var lyonShops = []shop{
	{
		login: "canuts", name: "Carrosserie des Canuts", address: "34 boulevard des Canuts", postcode: "69004",
		point: geo.Point{Lat: 45.7789, Lng: 4.8262}, rates: newRates(70, 115, 65, 10), rating: newRating(4.8, 126),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar},
		offers: []shopOffer{{
			title: "Carrosserie de saison", discount: newPercentDiscount(10), startOffset: -1, endOffset: 60,
			body: "Rayures, bosses et pare-chocs : une remise sur toute la réparation, pièces comprises.",
		}},
	},
	{
		login: "gerland", name: "Atelier Gerland", address: "85 rue de Gerland", postcode: "69007",
		point: geo.Point{Lat: 45.7362, Lng: 4.8395}, rates: newRates(72, 120, 68, 12), rating: newRating(4.6, 58),
		services: services{bodywork, glass, appraisal, pickup, weekend},
		offers: []shopOffer{{
			title: "Bilan avant restitution", discount: newFixedDiscount(50), startOffset: -9, endOffset: 50,
			body: "Votre location se termine ? Nous remettons la carrosserie aux normes du loueur.",
		}},
	},
	{
		login: "rhone", name: "Rhône Carrosserie", address: "142 rue Paul-Bert", postcode: "69003",
		point: geo.Point{Lat: 45.7572, Lng: 4.8641}, rates: newRates(78, 122, 72, 12), rating: newRating(4.5, 203),
		services: services{bodywork, glass, paintless, appraisal},
	},
	{
		login: "gratte-ciel", name: "Garage des Gratte-Ciel", address: "27 rue Anatole-France", postcode: "69100",
		point: geo.Point{Lat: 45.7702, Lng: 4.8781}, rates: newRates(74, 121, 60, 8), rating: newRating(4.9, 47),
		services: services{bodywork, glass, courtesyCar, weekend},
	},
	{
		login: "monplaisir", name: "Monplaisir Débosselage", address: "56 avenue des Frères-Lumière", postcode: "69008",
		point: geo.Point{Lat: 45.7446, Lng: 4.8682}, rates: newRates(82, 130, 75, 14),
		services: services{bodywork, paintless, pickup},
	},
	{
		login: "moulin", name: "Carrosserie du Moulin à Vent", address: "19 avenue Francis-de-Pressensé", postcode: "69200",
		point: geo.Point{Lat: 45.7178, Lng: 4.8679}, rates: newRates(66, 108, 62, 6), rating: newRating(4.1, 73),
		services: services{bodywork, glass, paintless, courtesyCar, pickup},
	},
	{
		login: "part-dieu", name: "Garage Part-Dieu", address: "5 rue de la Part-Dieu", postcode: "69003",
		point: geo.Point{Lat: 45.7612, Lng: 4.8518}, rates: newRates(45, 80, 42, 0),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar, pickup, weekend},
		status:   repairer.StatusPending,
	},
}

var marseilleShops = []shop{
	{
		login: "prado", name: "Carrosserie du Prado", address: "203 avenue du Prado", postcode: "13008",
		point: geo.Point{Lat: 43.2752, Lng: 5.3902}, rates: newRates(92, 145, 85, 14), rating: newRating(4.5, 118),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar},
	},
	{
		login: "calanques", name: "Atelier des Calanques", address: "74 boulevard Michelet", postcode: "13009",
		point: geo.Point{Lat: 43.2571, Lng: 5.3995}, rates: newRates(80, 130, 74, 10), rating: newRating(4.8, 86),
		services: services{bodywork, glass, paintless, pickup, weekend},
		offers: []shopOffer{{
			title: "Éclat retrouvé", discount: newPercentDiscount(12), startOffset: -4, endOffset: 40,
			body: "Le soleil et les embruns ont terni votre peinture ? Profitez d’une remise sur sa rénovation.",
		}},
	},
	{
		login: "capelette", name: "Garage de la Capelette", address: "118 avenue de la Capelette", postcode: "13010",
		point: geo.Point{Lat: 43.2818, Lng: 5.4108}, rates: newRates(68, 112, 64, 8), rating: newRating(4.2, 64),
		services: services{bodywork, glass, appraisal, weekend},
	},
	{
		login: "phoceenne", name: "Phocéenne de Carrosserie", address: "41 boulevard Baille", postcode: "13005",
		point: geo.Point{Lat: 43.2872, Lng: 5.3931}, rates: newRates(86, 138, 80, 12), rating: newRating(4.9, 175),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar, pickup},
	},
	{
		login: "garlaban", name: "Carrosserie du Garlaban", address: "260 route de Gémenos", postcode: "13400",
		point: geo.Point{Lat: 43.2889, Lng: 5.5852}, rates: newRates(62, 104, 58, 5), rating: newRating(4.6, 52),
		services: services{bodywork, paintless, courtesyCar},
		offers: []shopOffer{{
			title: "Petits chocs, petit prix", discount: newFixedDiscount(25), startOffset: -15, endOffset: 35,
			body: "Une remise immédiate sur les accrochages de parking, sans passer par l’assurance.",
		}},
	},
}

// lozereShops are one repairer within 30 km of Mende, and a second within 60 km.
var lozereShops = []shop{
	{
		login: "gevaudan", name: "Carrosserie du Gévaudan", address: "12 avenue du Père-Coudrin", postcode: "48000",
		point: geo.Point{Lat: 44.5172, Lng: 3.5071}, rates: newRates(55, 90, 50, 0), rating: newRating(4.7, 31),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar, pickup, weekend},
	},
	{
		login: "allier", name: "Garage de l’Allier", address: "8 avenue Jean-Moulin", postcode: "48300",
		point: geo.Point{Lat: 44.7251, Lng: 3.8529}, rates: newRates(58, 95, 54, 5), rating: newRating(4.4, 18),
		services: services{bodywork, glass, paintless, appraisal, courtesyCar},
	},
}
