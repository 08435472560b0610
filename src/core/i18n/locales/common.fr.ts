import type { commonEn } from './common.en';

export const commonFr: typeof commonEn = {
  appName: 'Galbe',
  tabs: {
    home: 'Accueil',
    cases: 'Mes dossiers',
    account: 'Compte',
    inbox: 'Demandes',
    jobs: 'Travaux',
    threads: 'Messages',
    advice: 'Conseils',
    dashboard: 'Activité',
    shop: 'Atelier',
    approvalQueue: 'Agréments',
    articles: 'Articles',
  },
  actions: {
    back: 'Retour',
    cancel: 'Annuler',
    change: 'Modifier',
    close: 'Fermer',
    confirm: 'Valider',
    continue: 'Continuer',
    remove: 'Supprimer',
    retry: 'Réessayer',
    save: 'Enregistrer',
  },
  discard: {
    title: 'Quitter ce formulaire ?',
    message: 'Votre saisie sera perdue.',
    confirm: 'Quitter',
    cancel: 'Continuer la saisie',
  },
  loading: 'Chargement',
  step: 'Étape {{current}} sur {{total}}',
  errorTitle: 'Cela n’a pas fonctionné',
  failure: 'Galbe a rencontré un problème. Vos données sont toujours sur ce téléphone.',
  offline: {
    banner: 'Vous êtes hors ligne.',
    bannerWithAge: 'Vous êtes hors ligne.\nMis à jour le {{dateTime}}.',
    title: 'Pas de connexion',
    message: 'Cette page se chargera dès le retour du réseau.',
  },
  storageFailed:
    'Vos modifications n’ont pas pu être enregistrées. Libérez de l’espace avant de fermer Galbe.',
  refreshFailed: 'Actualisation impossible.\nMis à jour le {{dateTime}}.',
  rating: {
    new: 'Nouveau',
    label_one: 'Noté {{rating}} sur 5, {{count}} avis',
    label_other: 'Noté {{rating}} sur 5, {{count}} avis',
  },
  photoLimit: 'Vous pouvez ajouter {{limit}} photos au plus. Retirez-en une pour la remplacer.',
  photoViewer: {
    enlarge: 'Agrandir la photo {{position}}',
    position: 'Photo {{current}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    region: 'Zone où le dégât a été repéré',
  },
  priceScale: {
    caption: 'Marge d’ajustement',
    label: '{{value}}, dans une fourchette de {{minimum}} à {{maximum}}',
  },

  inclTax: 'TTC',
  postcode: { label: 'Code postal', required: 'Saisissez un code postal.' },
};
