package summarypdf

import (
	"golang.org/x/text/language"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

var french = locale{
	tag:            language.French,
	title:          "Récapitulatif de réparation",
	subtitleFormat: "Dossier %s · Terminé le %s",
	omissionFormat: "%s remplace des caractères que ce document ne peut pas imprimer, comme les émojis ou les écritures arabe et chinoise. Le texte complet figure dans l’application Galbe.",
	itemFormat:     "%s · %s · Gravité %d sur 3",
	vehicle:        "Véhicule",
	repairer:       "Réparateur",
	submitted:      "Demande envoyée",
	dropOff:        "Dépôt du véhicule",
	completed:      "Réparation terminée",
	closedByDriver: "Le client a déclaré cette réparation terminée. Le réparateur n’a confirmé ni la réparation ni son prix.",
	priceHistory:   "Historique du prix",
	finalTotal:     "Prix final TTC",
	before:         "Avant la réparation",
	after:          "Après la réparation",
	noAfterPhotos:  "Le réparateur n’a pas ajouté de photo du travail terminé.",
	footer:         "Galbe a établi ce récapitulatif à partir de ce que le client et le réparateur ont saisi dans l’application. Il ne remplace pas la facture du réparateur.",
	priceKinds: map[PriceKind]string{
		PriceEstimate:        "Estimation Galbe",
		PriceAgreed:          "Prix convenu avec le réparateur",
		PriceChangeApproved:  "Travaux supplémentaires acceptés",
		PriceChangeRefused:   "Travaux supplémentaires refusés",
		PriceChangeWithdrawn: "Travaux supplémentaires retirés par l’atelier",
		PriceChangeLapsed:    "Travaux supplémentaires sans réponse",
	},
	zones: map[pricing.Zone]string{
		pricing.ZoneFrontBumper: "Pare-chocs avant",
		pricing.ZoneRearBumper:  "Pare-chocs arrière",
		pricing.ZoneLeftDoor:    "Portière gauche",
		pricing.ZoneRightDoor:   "Portière droite",
		pricing.ZoneWing:        "Aile",
		pricing.ZoneBonnet:      "Capot",
		pricing.ZoneRoof:        "Toit",
		pricing.ZoneMirror:      "Rétroviseur",
		pricing.ZoneOther:       "Autre zone",
	},
	glassPanels: map[pricing.GlassPanel]string{
		pricing.Windscreen: "Pare-brise",
		pricing.RearWindow: "Lunette arrière",
		pricing.SideWindow: "Vitre latérale",
	},
	damageTypes: map[vision.DamageType]string{
		vision.Scratch:     "Rayure",
		vision.Dent:        "Bosse",
		vision.Crack:       "Fissure",
		vision.BrokenGlass: "Verre brisé",
		vision.Paint:       "Peinture abîmée",
		vision.Other:       "Autre dégât",
	},
}
