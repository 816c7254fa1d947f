import type { Topic } from '@debei/core/schemas/user';

const en = {
  open: 'Open Debei',
  viewEvent: 'View event',
  answer: 'Answer',
  vote: 'Vote',
  changeAnswer: 'See or change your answer',
  severalChanges: 'The plan has changed',
  whyOptional: 'You get this e-mail because no notification reached one of your devices.',
  whyAlways: 'You get this e-mail from Debei because it is too important to miss.',
  whyDesk: 'You get this e-mail as a curator, once a day at most.',
  unsubscribe: 'Unsubscribe',
  ask: 'Fewer e-mails?',
  askHint: 'You still find everything in Debei. Cancellations and sign-in codes always reach you.',
  stopAll: 'Stop all e-mails',
  stopTopic: (topic: string) => `Only switch off ${topic}`,
  stopped: 'You are unsubscribed',
  stoppedTopic: (topic: string) => `You have switched off ${topic}`,
  stoppedHint:
    'Cancellations and sign-in codes still reach you. You can change this in your profile at any time.',
  toProfile: 'Open profile',
  gone: 'This link no longer works',
  goneHint: 'You can choose in your profile which e-mails you get.',
  topics: {
    chat: 'chat notifications',
    invitations: 'invitation notifications',
    friendRequests: 'friend request notifications',
    changes: 'change notifications',
    reminders: 'reminders',
    answers: 'answer notifications',
    desk: 'the desk’s e-mail',
  } satisfies Record<Topic, string>,
};

const de: typeof en = {
  open: 'Debei öffnen',
  viewEvent: 'Event ansehen',
  answer: 'Antworten',
  vote: 'Abstimmen',
  changeAnswer: 'Zu deiner Antwort',
  severalChanges: 'Der Plan hat sich geändert',
  whyOptional: 'Du bekommst diese E-Mail, weil keine Mitteilung eines deiner Geräte erreicht hat.',
  whyAlways: 'Du bekommst diese E-Mail von Debei, weil du das nicht verpassen solltest.',
  whyDesk: 'Du bekommst diese E-Mail als Teil der Redaktion, höchstens einmal am Tag.',
  unsubscribe: 'Abbestellen',
  ask: 'Weniger E-Mails?',
  askHint: 'In Debei findest du weiterhin alles. Absagen und Anmeldecodes erreichen dich immer.',
  stopAll: 'Alle E-Mails abbestellen',
  stopTopic: (topic) => `Nur ${topic} ausschalten`,
  stopped: 'E-Mails sind abbestellt',
  stoppedTopic: (topic) => `Du hast ${topic} ausgeschaltet`,
  stoppedHint:
    'Absagen und Anmeldecodes erreichen dich weiterhin. Im Profil kannst du das jederzeit ändern.',
  toProfile: 'Profil öffnen',
  gone: 'Dieser Link gilt nicht mehr',
  goneHint: 'Im Profil wählst du, welche E-Mails du bekommst.',
  topics: {
    chat: 'Mitteilungen zu Chats',
    invitations: 'Mitteilungen zu Einladungen',
    friendRequests: 'Mitteilungen zu Anfragen',
    changes: 'Mitteilungen zu Änderungen',
    reminders: 'Erinnerungen',
    answers: 'Mitteilungen zu Antworten',
    desk: 'die E-Mail der Redaktion',
  },
};

export const MAIL_TEXTS = { de, en };
