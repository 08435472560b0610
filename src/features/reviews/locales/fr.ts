import type { reviewsEn } from './en';

export const reviewsFr: typeof reviewsEn = {
  title: 'Avis',
  seeAll: 'Voir tous les avis',
  count_one: '{{count}} avis',
  count_other: '{{count}} avis',
  anonymous: 'Ancien client',
  stars: '{{stars}} sur 5',
  verified: 'Chaque avis provient d’une réparation réservée sur Galbe.',
  empty: {
    title: 'Aucun avis',
    message: 'Les clients peuvent noter cet atelier une fois leur réparation terminée.',
  },
  own: 'Votre avis',
  form: {
    title: 'Que pensez-vous de la réparation ?',
    starsLabel: 'Note',
    starsRequired: 'Choisissez de 1 à 5 étoiles.',
    text: 'Votre commentaire (facultatif)',
    hint: 'Publié avec votre prénom et votre initiale.',
    tooLong: 'Un commentaire compte au plus {{limit}} caractères.',
    submit: 'Publier mon avis',
  },
};
