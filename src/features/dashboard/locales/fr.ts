import type { dashboardEn } from './en';

export const dashboardFr: typeof dashboardEn = {
  title: 'Activité',
  noData: 'Aucune donnée',
  acceptance: {
    label: 'Acceptation',
    detail_one: '{{acceptedCount}}/{{count}} demande',
    detail_other: '{{acceptedCount}}/{{count}} demandes',
  },
  averageTicket: 'Panier moyen',
  conversion: {
    label: 'Conversion',
    detail_one: '{{bookedRequestCount}}/{{count}} estimation',
    detail_other: '{{bookedRequestCount}}/{{count}} estimations',
  },
  rating: { label: 'Note', reviews_one: '{{count}} avis', reviews_other: '{{count}} avis' },
  chart: {
    title: 'Dossiers par mois',
    total_one: '{{count}} terminé',
    total_other: '{{count}} terminés',
    month: '{{month}} : {{caseCount}}',
    period: 'Période',
    months: '{{monthCount}} mois',
  },
  ratings: {
    title: 'Notes',
    open: 'Lire les avis',
    row_one: '{{stars}} sur 5 : {{count}} avis',
    row_other: '{{stars}} sur 5 : {{count}} avis',
    empty: 'Vos clients peuvent vous noter une fois leur réparation marquée comme terminée.',
  },
  empty: {
    title: 'Pas encore de chiffres',
    message:
      'Ils apparaissent dès qu’un automobiliste voit l’une de vos estimations. Une offre vous aide à vous démarquer.',
    action: 'Gérer les offres',
  },
};
