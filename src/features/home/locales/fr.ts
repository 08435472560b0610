import type { homeEn } from './en';

export const homeFr: typeof homeEn = {
  hero: {
    title: 'Rayure ou bosse ?\nUne photo, un prix.',
    message: 'Des carrossiers agréés près de chez vous. Sans créer de compte.',
  },
  howItWorks: 'Comment ça marche',
  steps: {
    photograph: {
      title: 'Photographiez le dégât',
      message: 'Il est reconnu en quelques secondes.',
    },
    compare: { title: 'Comparez de vrais prix', message: 'Selon les tarifs de chaque atelier.' },
    choose: {
      title: 'Choisissez un atelier agréé',
      message: 'Tous ont signé notre charte qualité.',
    },
  },
};
