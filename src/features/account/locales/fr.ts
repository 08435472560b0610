import type { accountEn } from './en';
import { informationFr } from './information.fr';

export const accountFr: typeof accountEn = {
  fields: {
    email: 'E-mail',
    emailInvalid: 'Saisissez un e-mail comme nom@exemple.fr.',
    name: 'Prénom et nom',
    phone: 'Numéro de mobile',
    phoneInvalid: 'Saisissez un numéro de mobile comme 06 12 34 56 78.',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    passwordHint: '{{minimum}} caractères au moins.',
    passwordTooShort: 'Utilisez au moins {{minimum}} caractères.',
    passwordTooLong: 'Utilisez au plus {{maximum}} caractères.',
    passwordWrong: 'Ce mot de passe est incorrect.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    plate: 'Immatriculation',
    plateInvalid:
      'Saisissez une plaque comme AB-123-CD ou 1234 AB 56. Les plaques récentes n’ont ni I, ni O, ni U.',
    plateDuplicate: 'Vous avez déjà un véhicule avec cette plaque.',
    make: 'Marque',
    model: 'Modèle',
    year: 'Année',
    yearInvalid: 'Saisissez une année entre {{minimum}} et {{maximum}}.',
  },
  guest: {
    repairerTitle: 'Je suis réparateur',
    repairerMessage: 'Inscrivez votre atelier et recevez des demandes',
    title: 'Gardez vos dossiers',
    message:
      'L’estimation se fait sans compte. Créez-en un pour réserver et suivre vos réparations.',
  },
  contact: {
    call: 'Appeler',
    email: 'E-mail',
    failed:
      'Ce téléphone ne peut pas l’ouvrir. Appuyez longuement sur le numéro ou l’adresse pour les copier.',
  },
  support: {
    contact: 'Contacter l’assistance',
    subject: 'Demande d’aide Galbe',
    failed: 'Aucune messagerie ne s’est ouverte. Écrivez à {{email}}.',
  },
  roles: { repairer: 'Réparateur', curator: 'Modérateur' },
  menus: { settings: 'Réglages', information: 'À propos de Galbe', data: 'Vos données' },
  language: { title: 'Langue', automatic: 'Celle du téléphone' },
  training: {
    title: 'Améliorer la reconnaissance des dégâts',
    message:
      'Autorisez Galbe à entraîner son modèle sur les photos de dégâts de vos réparations terminées, avec le type et la gravité confirmés par l’atelier. Vos nom, coordonnées et messages ne sont jamais utilisés, mais un visage ou une plaque peut apparaître sur une photo. Vous pouvez changer d’avis à tout moment.',
  },
  endReasons: {
    signed_out: 'Déconnexion effectuée.',
    account_deleted: 'Votre compte a été supprimé.',
    requests_removed: 'Vos demandes ont été supprimées.',
  },
  signIn: {
    title: 'Se connecter',
    heading: 'Ravis de vous revoir',
    message: 'Retrouvez vos dossiers, vos rendez-vous et vos messages.',
    forgotPassword: 'Mot de passe oublié ?',
    noAccount: 'Vous découvrez Galbe ?',
  },
  signUp: {
    title: 'Créer un compte',
    headings: { driver: 'Bienvenue sur Galbe', repairer: 'Votre atelier sur Galbe' },
    messages: {
      driver: 'Réservez et suivez vos réparations. Vos demandes en cours sont conservées.',
      repairer: 'Créez d’abord votre compte, puis inscrivez votre atelier.',
    },
    submit: 'Créer mon compte',
    hasAccount: 'J’ai déjà un compte',
    privacy: 'Comment vos données sont utilisées',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos dossiers restent dans votre compte. Ce téléphone les oublie, ainsi que toute estimation non envoyée.',
    roleMessages: {
      repairer:
        'Votre atelier et ses dossiers restent dans votre compte. Ce téléphone les oublie, ainsi que toute inscription non envoyée.',
      curator: 'Vos décisions et vos articles sont conservés. Ce téléphone en oublie les copies.',
    },
    unattachedMessage:
      'Les demandes faites sans compte n’ont pas encore rejoint le vôtre. Si vous vous déconnectez sans réseau, elles seront perdues.',
    confirm: 'Oui, me déconnecter',
  },
  passwordReset: {
    title: 'Mot de passe oublié',
    emailHeading: 'Recevoir un code',
    emailMessage:
      'Nous vous envoyons par e-mail un code à six chiffres pour choisir un nouveau mot de passe.',
    send: 'Envoyer le code',
    codeHeading: 'Consultez vos e-mails',
    codeMessage: 'Si {{email}} a un compte, un code est en route. Il est valable 30 minutes.',
    code: 'Code à six chiffres',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route.',
    changeEmail: 'Utiliser un autre e-mail',
    submit: 'Valider et me connecter',
  },
  profile: {
    title: 'Profil',
    emailLabel: 'Vous vous connectez avec',
    saved: 'Votre profil est enregistré.',
    message: 'Votre nom et votre numéro ne sont transmis que pour une réparation réservée.',
  },
  passwordChange: {
    title: 'Changer de mot de passe',
    heading: 'Sécurisez l’accès',
    message: 'Vos autres téléphones seront déconnectés.',
    doneTitle: 'Mot de passe changé',
    doneMessage: 'Votre session reste ouverte ici. Vos autres téléphones ont été déconnectés.',
  },
  vehicles: {
    title: 'Véhicules',
    add: 'Ajouter un véhicule',
    editTitle: 'Modifier le véhicule',
    edit: 'Modifier {{name}}',
    remove: 'Supprimer {{name}}',
    removeTitle: 'Supprimer ce véhicule ?',
    removeMessage:
      'Votre {{name}} n’apparaîtra plus à la réservation. Vos rendez-vous ne changent pas.',
    emptyTitle: 'Aucun véhicule',
    emptyMessage: 'Ajoutez votre voiture pour réserver une réparation en un geste.',
  },
  deletion: {
    title: 'Supprimer mon compte',
    heading: 'C’est définitif',
    message: 'Voici ce qu’entraîne la suppression de votre compte.',
    consequences: {
      cases:
        'Les dossiers ouverts et les rendez-vous à venir sont annulés, et l’autre partie est prévenue.',
      data: 'Vos coordonnées, vos photos et vos messages sont effacés.',
      statistics: 'Les réparations terminées restent dans les statistiques, sans votre nom.',
      curation: 'Vos coordonnées sont effacées. Vos décisions et vos articles sont conservés.',
      shop: 'Votre atelier quitte les résultats, et ses offres prennent fin.',
    },
    passwordMessage: 'Saisissez votre mot de passe pour confirmer.',
    submit: 'Supprimer définitivement',
  },
  removeRequests: {
    label: 'Supprimer mes demandes de cet appareil',
    title: 'Supprimer vos demandes ?',
    message:
      'Les demandes faites sur ce téléphone sont effacées de celui-ci et de notre serveur, avec leurs photos et leurs messages. C’est définitif.',
    confirm: 'Supprimer mes demandes',
  },
  information: informationFr,
};
