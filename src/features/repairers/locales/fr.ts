import type { repairersEn } from './en';

export const repairersFr: typeof repairersEn = {
  detailTitle: 'Réparateur',
  charterApproved: 'Atelier agréé',
  replyTime: { minutes: 'Répond en {{value}} min environ', hours: 'Répond en {{value}} h environ' },
  priceAdherence: 'de ses réparations n’ont pas dépassé l’estimation Galbe',
  shopPhoto: 'Photo de l’atelier {{current}} sur {{total}}',
  profileFailed: 'Fiche de l’atelier indisponible',
  commitments: {
    title: 'La charte Galbe',
    warranty: 'Travaux garantis 12 mois',
    consent: 'Aucun supplément sans votre accord',
    insurance: 'Un atelier assuré pour ses travaux',
  },
  servicesTitle: 'Services',
  services: {
    bodywork: 'Carrosserie',
    glass: 'Vitrage',
    appraisal: 'Expertise',
    paintless_dent_repair: 'Débosselage sans peinture',
    courtesy_car: 'Véhicule de prêt',
    pickup: 'Voiturier',
    weekend: 'Week-end',
  },
  serviceHints: {
    bodywork: 'Tôlerie et peinture',
    glass: 'Répare et remplace les vitrages',
    appraisal: 'Donne un avis sur les dégâts',
    paintless_dent_repair: 'Efface les petites bosses sans repeindre',
    courtesy_car: 'Prête une voiture pendant les travaux',
    pickup: 'Vient chercher la voiture et la ramène',
    weekend: 'Ouvert le samedi ou le dimanche',
  },
  promotions: 'Offres du moment',
  offerUntil: 'Jusqu’au {{date}}',
};
