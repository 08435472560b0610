import type { weatherEn } from './en';

export const weatherFr: typeof weatherEn = {
  title: 'Météo',
  chipLabel: 'Météo : {{city}}, {{temperature}}',
  invitation: 'Consultez les prévisions locales avant de prendre la route.',
  today: 'Aujourd’hui',
  todayDetails: 'Min. {{minimum}} · Précipitations : {{probability}}',
  nextDays: 'Prochains jours',
  dayLabel:
    '{{date}} : {{condition}}, de {{minimum}} à {{maximum}}, {{probability}} de risque de précipitations',
  conditions: {
    clear: 'Ciel dégagé',
    partly_cloudy: 'Éclaircies',
    cloudy: 'Couvert',
    fog: 'Brouillard',
    rain: 'Pluie',
    snow: 'Neige',
    hail: 'Grêle',
    thunderstorm: 'Orages',
  },
  hazards: {
    fog: 'Ralentissez et roulez en feux de croisement, jamais en pleins phares.',
    rain: 'Le freinage s’allonge sur route mouillée. Augmentez vos distances.',
    snow: 'Déneigez tout le véhicule avant de partir et freinez en douceur.',
    hail: 'La grêle marque la carrosserie. Garez-vous à l’abri si possible.',
    thunderstorm:
      'Évitez de stationner sous les arbres et ne vous engagez jamais sur une route inondée.',
    frost: 'Attention au verglas, surtout sur les ponts et à l’ombre.',
  },
  location: { title: 'Où êtes-vous ?', submit: 'Voir les prévisions' },
  unavailable: {
    title: 'Prévisions indisponibles',
    message:
      'Nous n’avons pas de prévisions récentes pour ce secteur. Réessayez plus tard ou changez de lieu.',
  },
};
