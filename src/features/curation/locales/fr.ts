import type { curationEn } from './en';

export const curationFr: typeof curationEn = {
  queue: {
    subtitle: 'Ateliers et charte qualité',
    statusLabel: 'Statut',
    statuses: {
      pending: 'En attente',
      approved: 'Agréés',
      suspended: 'Suspendus',
      rejected: 'Refusés',
    },
    search: 'Rechercher un nom ou un SIRET',
    since: {
      pending: 'Reçu le {{date}}',
      approved: 'Agréé le {{date}}',
      suspended: 'Suspendu le {{date}}',
      rejected: 'Refusé le {{date}}',
    },
    empty: {
      pending: {
        title: 'Aucun atelier en attente',
        message: 'Les candidatures arrivent ici, de la plus ancienne à la plus récente.',
      },
      approved: {
        title: 'Aucun atelier agréé',
        message: 'Les automobilistes voient un atelier dès que vous l’agréez.',
      },
      suspended: {
        title: 'Aucun atelier suspendu',
        message: 'Un atelier suspendu figure ici jusqu’à son rétablissement.',
      },
      rejected: {
        title: 'Aucun atelier refusé',
        message: 'Un atelier refusé figure ici jusqu’à sa nouvelle candidature.',
      },
    },
    show: { pending: 'Voir les candidatures', approved: 'Voir les ateliers agréés' },
    noMatch: {
      title: 'Aucun résultat',
      message: 'Aucun atelier de ce statut n’a ce nom ou ce SIRET. Essayez un autre statut.',
      action: 'Effacer la recherche',
    },
  },
  file: {
    title: 'Dossier de l’atelier',
    owner: 'Responsable',
    ownerEmail: 'E-mail du responsable',
    emailSubject: '{{name}} sur Galbe',
    editIdentity: 'Modifier le nom ou le SIRET',
    identityTitle: 'Nom et SIRET',
  },
  history: {
    title: 'Historique',
    applied: 'Candidature reçue',
    kinds: {
      approve: 'Atelier agréé',
      reject: 'Candidature refusée',
      suspend: 'Atelier suspendu',
      reinstate: 'Atelier rétabli',
      resubmit: 'Candidature renvoyée',
    },
  },
  decision: {
    approve: {
      action: 'Agréer',
      title: 'Contrôle de la charte',
      message: 'Cochez chaque point vérifié pour {{name}}.',
      confirm: 'Agréer l’atelier',
    },
    reject: {
      action: 'Refuser',
      title: 'Refuser ce dossier ?',
      message: '{{name}} pourra corriger sa fiche et la renvoyer.',
      confirm: 'Refuser la candidature',
    },
    suspend: {
      action: 'Suspendre',
      title: 'Suspendre cet atelier ?',
      message: 'Les automobilistes ne verront plus {{name}} ni ses offres.',
      confirm: 'Suspendre l’atelier',
    },
    reinstate: {
      action: 'Rétablir',
      title: 'Rétablir cet atelier ?',
      message: 'Les automobilistes verront de nouveau {{name}} et ses offres.',
      confirm: 'Rétablir l’atelier',
    },
    declinedCount: 'Demandes qui seront refusées',
    keptCount: 'Rendez-vous maintenus',
    checklistRequired: 'Les six points sont nécessaires pour agréer un atelier.',
    note: 'Note au réparateur',
    optionalNote: 'Note (facultative)',
    noteHint: 'Elle est envoyée par e-mail. Dites quoi corriger.',
    noteRequired: 'Indiquez le motif au réparateur.',
    noteTooLong: 'Une note compte {{limit}} caractères au plus.',
    conflict: 'Le statut de cet atelier vient de changer : votre décision n’a pas été enregistrée.',
    conflictAction: 'Revenir au dossier',
  },
  articles: {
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
