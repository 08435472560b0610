import type { messagesEn } from './en';

export const messagesFr: typeof messagesEn = {
  title: 'Messages',
  unread_one: '{{count}} non lu',
  unread_other: '{{count}} non lus',
  write: 'Écrire un message',
  open: 'Lire la conversation',
  openCase: 'Ouvrir le dossier',
  addPhotos: 'Ajouter des photos',
  cancelPhotos: 'Ne pas ajouter de photos',
  photos_one: 'Photo',
  photos_other: '{{count}} photos',
  send: 'Envoyer',
  sending: 'Envoi en cours',
  retry: 'Renvoyer',
  notSent: 'Non envoyé',
  offline: 'Votre message est conservé. Envoyez-le au retour de la connexion.',
  lengthLimit: 'Un message compte au plus {{limit}} caractères.',
  closed: 'Cette conversation est close.',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  read: '{{time}} · Lu',
  ownMessage: 'Vous : {{text}}, {{status}}',
  empty: {
    title: 'Aucun message',
    message: 'Posez une question ou ajoutez une précision sur la réparation.',
  },
};
