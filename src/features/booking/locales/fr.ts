import type { bookingEn } from './en';

export const bookingFr: typeof bookingEn = {
  picker: {
    title: 'Choisir un créneau',
    rescheduleTitle: 'Déplacer le dépôt',
    reschedule: 'Déplacer mon rendez-vous',
    current: 'Créneau actuel :\n{{dateTime}}',
    currentMessage: 'Vous gardez ce créneau tant que le nouveau n’est pas confirmé.',
    timeZone: 'Les horaires sont ceux de l’atelier, en métropole.',
  },
  days: {
    label: 'Jour',
    free_one: '{{count}} libre',
    free_other: '{{count}} libres',
    full: 'Complet',
    tooSoon: 'Trop tôt',
    closed: 'Fermé',
  },
  periods: { morning: 'Matin', afternoon: 'Après-midi' },
  summary: 'Récapitulatif',
  deadline: {
    late: 'Prête après votre échéance',
    legend: 'Les jours marqués dépassent votre échéance ({{deadline}}).',
    allTimely: 'Tous les créneaux devraient respecter votre échéance ({{deadline}}).',
    lateTitle: 'Fin prévue le {{date}}',
    dropOffBy:
      'Pour tenir votre échéance ({{deadline}}), déposez la voiture le {{date}} au plus tard.',
    noTimelySlot:
      'Aucun créneau libre ne tient votre échéance ({{deadline}}). Vous pouvez réserver quand même, ou écrire à l’atelier depuis votre dossier.',
  },
  empty: {
    title: 'Aucun créneau libre',
    message:
      'L’atelier n’en a aucun dans les 21 prochains jours. Demandez-lui une date, ou revenez plus tard.',
    write: 'Écrire à l’atelier',
    refresh: 'Actualiser',
  },
  closed: {
    title: 'Aucun créneau à choisir',
    message: 'Ce dossier a évolué. Ouvrez-le pour voir où il en est.',
    action: 'Ouvrir le dossier',
  },
  gate: {
    title: 'Confirmer le rendez-vous',
    changeSlot: 'Changer de créneau',
    pickAgain: 'Choisissez un autre horaire ci-dessous. Vos informations sont conservées.',
    account: 'Votre compte',
    modes: { signUp: 'Créer un compte', signIn: 'J’ai un compte' },
    vehicle: 'Votre véhicule',
    anotherVehicle: 'Un autre véhicule',
    disclosure:
      'L’atelier recevra votre nom, votre mobile, votre e-mail et les informations du véhicule. Vous payez sur place, après la réparation.',
    confirm: 'Réserver ce créneau',
  },
};
