import type { adviceEn } from './en';

export const adviceFr: typeof adviceEn = {
  categories: {
    accident_report: 'Constat amiable',
    fault_sharing: 'Partage des torts',
    maintain: 'Entretenir sa voiture',
    safety: 'Sécurité routière',
    sell: 'Vendre sa voiture',
  },
  readingTime: '{{minutes}} min de lecture',
  updatedAt: 'Mis à jour le {{date}}',
  readNext: 'À lire ensuite',
  linkError: 'Ce téléphone n’a pas pu ouvrir le lien.',
  empty: {
    title: 'Pas encore de conseils',
    message: 'Aucun article n’existe dans cette langue pour le moment.',
    refresh: 'Actualiser',
  },
  missing: {
    title: 'Article retiré',
    message: 'Cet article n’est plus publié.',
    action: 'Voir les autres articles',
  },
};
