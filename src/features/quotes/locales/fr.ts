import type { quotesEn } from './en';

export const quotesFr: typeof quotesEn = {
  pendingTitle: 'Estimations près de vous',
  title_one: '{{count}} estimation près de {{postcode}}',
  title_other: '{{count}} estimations près de {{postcode}}',
  changeLocation: 'Changer de lieu',
  sortLabel: 'Trier par',
  sorts: { closest: 'Plus proche', cheapest: 'Moins cher', best_rated: 'Mieux noté' },
  filters: 'Filtres',
  filtersWithCount: 'Filtres ({{filterCount}})',
  radius: 'Distance',
  showResults: 'Voir les résultats',
  clearFilters: 'Effacer les filtres',
  widenRadius: 'Élargir à {{radiusKm}} km',
  tryAnotherPostcode: 'Essayer un autre code postal',
  few: {
    title: 'Peu de réparateurs près de vous',
    message: 'Un seul atelier convient dans un rayon de {{radiusKm}} km ({{city}}).',
  },
  empty: {
    title: 'Aucun réparateur trouvé',
    message: 'Aucun atelier agréé ne convient dans un rayon de {{radiusKm}} km ({{city}}).',
  },
  offerBadge: 'Offre {{discount}}',
  disclaimer: 'Les estimations sont indicatives. Le réparateur confirme le prix final.',
  yourEstimate: 'Votre estimation',
  lines: {
    bodywork: 'Tôlerie · {{hours}} × {{rate}}',
    paint: 'Peinture · {{hours}} × {{rate}}',
    glass: 'Vitrage · {{hours}} × {{rate}}',
    part: 'Pièce',
    discount: 'Offre',
    tax: 'TVA 20 %',
    rounding: 'Arrondi',
  },
  total: 'Total TTC',
};
