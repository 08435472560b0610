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
  curation: {
    create: 'Nouvel article',
    published: 'Publié',
    draft: 'Brouillon',
    empty: {
      title: 'Aucun article',
      message: 'Les articles publiés s’affichent dans l’onglet Conseils des automobilistes.',
    },
  },
  editor: {
    editTitle: 'Modifier l’article',
    mode: 'Affichage',
    modes: { write: 'Rédaction', preview: 'Aperçu' },
    title: 'Titre',
    titleTooLong: '120 caractères au maximum.',
    body: 'Texte',
    bodyHint:
      '## Titre, **gras**, - liste, [lien](https://…). Les images, le HTML et les liens sans HTTPS sont sans effet.',
    bodyTooLong: '20 000 caractères au maximum.',
    category: 'Catégorie',
    language: 'Langue',
    languages: { en: 'Anglais', fr: 'Français' },
    published: 'Publié',
    publishedHint: 'Visible par les automobilistes qui utilisent cette langue.',
    emptyPreview: {
      title: 'Rien à afficher',
      message: 'Rédigez un texte pour le voir comme vos lecteurs.',
    },
    delete: {
      open: 'Supprimer l’article',
      title: 'Supprimer cet article ?',
      message:
        '« {{title}} » sera supprimé définitivement. Pour seulement le masquer, décochez Publié.',
      confirm: 'Supprimer',
    },
  },
};
