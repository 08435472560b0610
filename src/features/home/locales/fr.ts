import type { homeEn } from './en';

export const homeFr: typeof homeEn = {
  hero: {
    title: 'Rayure ou bosse ?\nUne photo, un prix.',
    message: 'Des carrossiers agréés près de vous.',
    guestMessage: 'Des carrossiers agréés près de vous.\nSans créer de compte.',
  },
  howItWorks: 'Comment ça marche',
  steps: {
    photograph: {
      title: 'Photographiez les dégâts',
      message: 'L’analyse prend un instant.',
    },
    compare: { title: 'Comparez de vrais prix', message: 'Aux tarifs de chaque atelier.' },
    choose: {
      title: 'Choisissez un atelier agréé',
      message: 'Tous ont signé notre charte qualité.',
    },
  },
};
