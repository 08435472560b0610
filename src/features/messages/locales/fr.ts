import type { messagesEn } from './en';

export const messagesFr: typeof messagesEn = {
  title: 'Messages',
  unread_one: '{{count}} non lu',
  unread_other: '{{count}} non lus',
  write: 'Écrire un message',
  open: 'Lire la conversation',
  send: 'Envoyer',
  sending: 'Envoi en cours',
  retry: 'Renvoyer',
  notSent: 'Non envoyé',
  offline: 'Votre texte est conservé. Envoyez-le au retour de la connexion.',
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
