import type { calendarEn } from './en';

export const calendarFr: typeof calendarEn = {
  title: 'Calendrier',
  createTemplate: 'Définir mes horaires',
  editTemplate: 'Modifier mes horaires',
  empty: {
    title: 'Aucun créneau de dépôt',
    message:
      'Définissez vos horaires une fois : vos clients réservent sur les trois semaines à venir.',
  },
  weekdays: {
    '1': 'Lundi',
    '2': 'Mardi',
    '3': 'Mercredi',
    '4': 'Jeudi',
    '5': 'Vendredi',
    '6': 'Samedi',
    '7': 'Dimanche',
  },
  day: {
    label: 'Jour',
    dayOff: 'Congé',
    closed: 'Fermé',
    full: 'Complet',
    close: 'Fermer ce jour-là',
    reopen: 'Rouvrir ce jour-là',
    messages: {
      dayOff: 'Jour de fermeture. Aucune réservation possible.',
      closed: 'Aucun créneau à venir ce jour-là.',
      full: 'Tous les créneaux sont réservés ou bloqués.',
      free: 'Un rendez-vous pris par téléphone ? Bloquez son créneau pour éviter un doublon.',
    },
  },
  slot: {
    free_one: '{{count}} libre',
    free_other: '{{count}} libres',
    booked_one: '{{count}} réservé',
    booked_other: '{{count}} réservés',
    blocked_one: '{{count}} bloqué',
    blocked_other: '{{count}} bloqués',
    block: 'Bloquer',
    blockLabel: 'Bloquer {{time}}',
    unblock: 'Débloquer',
    unblockLabel: 'Débloquer {{time}}',
  },
  daysOff: {
    title: 'Jours de fermeture',
    empty: 'Ajoutez vos congés et les jours fériés, jusqu’à un an à l’avance.',
    add: 'Ajouter une fermeture',
    remove: 'Rouvrir le {{date}}',
  },
  conflicts: {
    title_one: '{{count}} rendez-vous en conflit avec votre calendrier',
    title_other: '{{count}} rendez-vous en conflit avec votre calendrier',
    message:
      'Rien n’a été annulé. Recevez le véhicule comme prévu, ou ouvrez le dossier pour libérer son créneau.',
  },
  template: {
    title: 'Horaires de la semaine',
    introduction: 'Quand peut-on déposer un véhicule ? Ces horaires se répètent chaque semaine.',
    range: 'Plage horaire {{position}}',
    start: 'De',
    end: 'À',
    pick: { start: 'Heure de début', end: 'Heure de fin' },
    length: 'Créneaux de',
    minutes: 'min',
    capacity: 'Véhicules à la fois',
    slotCount_one: '{{count}} créneau, à {{time}}',
    slotCount_other: '{{count}} créneaux, le dernier à {{time}}',
    add: 'Ajouter une plage',
    remove: 'Supprimer cette plage',
    timeErrors: {
      required: 'Saisissez une heure.',
      invalid: 'Saisissez une heure, par exemple 08:30.',
      out_of_range: 'Terminez après le début, à 24:00 au plus tard.',
      too_short: 'Trop tôt pour un créneau entier.',
    },
    lengthError: 'De 30 à 240 minutes.',
    capacityError: 'De 1 à 20 véhicules par créneau.',
    invalidDays: 'Horaires à vérifier : {{days}}.',
  },
  quickStart: {
    title: 'Démarrage rapide',
    message:
      'Du lundi au vendredi, 08:00–12:00 et 14:00–18:00, un véhicule par heure. À ajuster ensuite.',
    apply: 'Utiliser ces horaires',
  },
  copy: {
    title: 'Copier vers d’autres jours',
    message: 'Ces horaires remplacent ceux des jours cochés.',
    submit: 'Copier',
  },
};
