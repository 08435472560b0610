import type { shopEn } from './en';

export const shopFr: typeof shopEn = {
  siretValue: 'SIRET {{siret}}',
  statuses: {
    pending: 'En attente',
    approved: 'Agréé',
    rejected: 'Refusé',
    suspended: 'Suspendu',
  },
  onboarding: {
    title: 'Inscription',
    heading: 'Recevez des demandes près de chez vous',
    message:
      'Six étapes courtes. Votre saisie reste sur ce téléphone : vous pouvez finir plus tard.',
    requirementsTitle: 'À préparer',
    requirements: {
      siret: { title: 'Votre SIRET', description: 'Il figure sur vos factures' },
      photos: { title: 'Une photo de l’atelier', description: 'Ou prenez-la sur le moment' },
      rates: { title: 'Vos taux horaires', description: 'Carrosserie, peinture et vitrage' },
    },
    start: 'Commencer',
    submit: 'Envoyer ma candidature',
  },
  sections: {
    business: {
      title: 'Entreprise',
      message: 'Nous vérifions ces informations avant de publier votre atelier.',
    },
    address: {
      title: 'Adresse',
      message: 'Les automobilistes voient les ateliers les plus proches.',
    },
    photos: {
      title: 'Photos',
      message: 'Montrez la façade, l’atelier et la cabine. La première photo est mise en avant.',
    },
    rates: { title: 'Tarifs', message: 'Chaque estimation est calculée à partir de ces taux.' },
    services: {
      title: 'Services',
      message: 'Vous ne recevez que les demandes qui relèvent de vos métiers.',
    },
    charter: {
      title: 'Charte qualité',
      message: 'Chaque atelier Galbe prend ces six engagements.',
    },
  },
  business: {
    name: 'Nom de l’entreprise',
    siret: 'SIRET',
    siretHint: '14 chiffres.',
    siretInvalid: 'Ce SIRET n’est pas valide. Vérifiez ses 14 chiffres.',
    siretDuplicate: 'Un autre atelier est déjà inscrit avec ce SIRET.',
    locked:
      'L’atelier a été agréé sous ce nom et ce SIRET. Seule l’équipe Galbe peut les modifier.',
    phone: 'Téléphone de l’atelier',
    phoneHint: 'Fixe ou mobile, pour les appels des clients.',
    phoneInvalid: 'Saisissez un numéro comme 04 65 71 12 34.',
  },
  address: { street: 'Numéro et rue', city: 'Commune' },
  position: {
    message:
      'Vous êtes à l’atelier ? Votre position le situe précisément, plutôt qu’au centre de la commune.',
    use: 'Utiliser ma position',
    recorded: 'La position exacte de l’atelier est enregistrée.',
    remove: 'Retirer la position',
    tooFar: 'Cette position est trop loin de l’adresse. Retirez-la et réessayez depuis l’atelier.',
    denied: 'La localisation est désactivée. Vous pouvez continuer : l’adresse suffit.',
    unavailable: 'Votre position est introuvable. Vous pouvez continuer : l’adresse suffit.',
  },
  photos: {
    count: 'Photos : {{current}} sur {{limit}}',
    required: 'Ajoutez au moins une photo de l’atelier.',
  },
  rates: {
    names: {
      bodyRateCents: 'Carrosserie',
      paintRateCents: 'Peinture',
      glassRateCents: 'Vitrage',
      markupPct: 'Marge sur les pièces',
    },
    hourlyLabel: '{{name}}, taux horaire HT',
    paintHint: 'Ce taux inclut les ingrédients peinture.',
    withTax: '{{amount}} TTC',
    perHour: '{{amount}} / h',
    summaryTitle: 'Tarifs hors taxes',
    edit: 'Modifier mes tarifs',
    invalid: 'Saisissez un montant comme 70 ou 62,50.',
    outOfRange: 'Saisissez un taux entre {{minimum}} et {{maximum}}.',
    markupInvalid: 'Saisissez un nombre entier entre 0 et {{maximum}}.',
  },
  preview: {
    label: 'Aperçu des prix',
    bumperRepaintCents: 'Pare-chocs à repeindre',
    doorDentCents: 'Portière enfoncée',
    windscreenCents: 'Pare-brise neuf',
    caption: 'Ce que voit un client à ces taux.',
    incomplete: 'Remplissez les quatre champs pour voir vos prix.',
    offline: 'Vos prix s’afficheront au retour du réseau.',
    retry: 'Prix non chargés. Réessayer',
  },
  services: {
    main: 'Vos métiers',
    extra: 'Vos plus',
    required: 'Choisissez au moins l’un de ces trois métiers.',
  },
  charter: {
    items: {
      active_business: {
        title: 'Une entreprise en activité',
        description: 'Immatriculée et ouverte sous ce SIRET',
      },
      liability_insurance: {
        title: 'Une assurance RC pro',
        description: 'Elle couvre les véhicules confiés',
      },
      displayed_rates: {
        title: 'Des tarifs affichés',
        description: 'Les taux horaires TTC, visibles à l’atelier',
      },
      extra_work_consent: {
        title: 'Aucun supplément sans accord',
        description: 'Le client valide tout travail en plus',
      },
      workmanship_warranty: {
        title: 'Une garantie de 12 mois',
        description: 'Sur la main-d’œuvre de chaque réparation',
      },
      timely_reply: {
        title: 'Une réponse sous 48 heures',
        description: 'Chaque demande est acceptée ou refusée',
      },
    },
    accept: 'J’accepte la charte qualité',
    required: 'Acceptez la charte pour envoyer votre candidature.',
  },
  issues: {
    noteTitle: 'Note de l’équipe Galbe',
    pending: {
      overline: 'Candidature envoyée',
      title: 'Nous étudions votre dossier',
      message:
        'Vous recevrez la décision par e-mail. En attendant, indiquez vos horaires pour recevoir des rendez-vous dès le premier jour.',
      readyMessage:
        'Votre calendrier est prêt, il n’y a plus rien à faire. Vous recevrez la décision par e-mail.',
      action: 'Définir mes horaires',
    },
    rejected: {
      overline: 'Pas encore agréé',
      title: 'Votre dossier est à corriger',
      message: 'Corrigez ce que demande la note, puis renvoyez-le. Nous l’étudierons à nouveau.',
      action: 'Corriger et renvoyer',
    },
    suspended: {
      overline: 'Masqué aux automobilistes',
      title: 'Votre atelier est suspendu',
      message:
        'Vos rendez-vous sont maintenus, mais vous ne recevez plus de demandes. Contactez-nous une fois ce point réglé.',
      action: 'Voir mes travaux',
    },
    no_template: {
      overline: 'Dernière étape',
      title: 'Votre atelier est agréé',
      message: 'Les automobilistes le voient, mais ne peuvent pas réserver sans vos horaires.',
      action: 'Définir mes horaires',
    },
  },
  menu: {
    title: 'Gérer',
    profileHint: 'Adresse, photos et services',
    calendar: 'Calendrier',
    calendarHint: 'Horaires, congés et créneaux',
    calendarEmptyHint: 'Aucun horaire pour l’instant',
    offers: 'Offres',
    offersHint: 'Vos remises du moment',
    publicPage: 'Page publique',
    publicPageHint: 'Ce que voient vos clients',
  },
  profile: {
    title: 'Fiche de l’atelier',
    resubmit: 'Enregistrer et renvoyer',
    invalid: 'À corriger : {{sections}}.',
  },
};
