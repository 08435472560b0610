import type { offersEn } from './en';

export const offersFr: typeof offersEn = {
  title: 'Offres',
  create: 'Nouvelle offre',
  edit: 'Modifier',
  amountBeforeTax: 'TTC ({{amount}} HT)',
  statuses: { running: 'En cours', scheduled: 'À venir', ended: 'Terminées' },
  empty: {
    title: 'Aucune offre',
    message:
      'Une offre s’affiche sur l’accueil des automobilistes proches et réduit vos estimations.',
  },
  end: {
    open: 'Arrêter',
    title: 'Arrêter cette offre ?',
    message:
      '« {{title}} » s’arrête maintenant, définitivement. Les demandes déjà reçues gardent la remise.',
    confirm: 'Arrêter l’offre',
  },
  form: {
    editTitle: 'Modifier l’offre',
    publish: 'Publier l’offre',
    title: 'Titre',
    titleExample: 'Exemple : Carrosserie d’hiver',
    titleRequired: 'Donnez un titre à l’offre.',
    titleTooLong: '60 caractères au maximum.',
    body: 'Description (facultative)',
    bodyTooLong: '300 caractères au maximum.',
    kind: 'Type de remise',
    kinds: { pct: 'Pourcentage', fixed: 'Montant fixe' },
    percent: 'Remise',
    percentHint: 'De 1 à 50 % de l’estimation.',
    percentError: 'Saisissez un nombre entier de 1 à 50.',
    amount: 'Remise hors taxes',
    amountHint: 'Les automobilistes voient le montant TTC.',
    amountInvalid: 'Saisissez un montant, par exemple 50 ou 62,50.',
    amountError: 'Saisissez un montant de 1 € à 1 000 €.',
    from: 'Premier jour',
    to: 'Dernier jour',
    toError: 'Le dernier jour ne peut être ni avant le premier, ni déjà passé.',
    rule: 'Si plusieurs offres se chevauchent, seule la plus forte s’applique, dans la limite de la moitié de l’estimation.',
  },
};
