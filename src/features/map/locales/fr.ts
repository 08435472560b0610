import type { mapEn } from './en';

export const mapFr: typeof mapEn = {
  showMap: 'Voir la carte',
  showList: 'Voir la liste',
  label: 'Carte des carrossiers',
  loading: 'Chargement de la carte',
  pin: '{{name}}, {{price}} TTC, {{distance}}',
  driverPosition: 'Votre position',
  showRadius: 'Voir le rayon de {{radius}}',
  showPins: 'Centrer sur les ateliers',
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  disclaimer: 'Estimations indicatives, TTC',
  failure: {
    title: 'La carte ne s’affiche pas',
    message: 'La liste contient les mêmes estimations.',
    showList: 'Revenir à la liste',
  },
};
