import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Chat',
  list: {
    title: 'Chats',
    emptyTitle: 'Noch keine Chats',
    emptyText: 'Jedes Event hat seinen eigenen Chat. Sag zu, dann steht er hier.',
    discover: 'Events entdecken',
    draft: 'Entwurf',
    refused_one: 'Eine deiner Nachrichten wurde nicht gesendet.',
    refused_other: '{{count}} deiner Nachrichten wurden nicht gesendet.',
    view: 'Ansehen',
    unread: '{{count}} ungelesen',
  },
  going: '{{number}} dabei',
  cancelled: 'Abgesagt',
  options: 'Chat-Optionen',
  viewEvent: 'Zum Event',
  mute: {
    label: 'Chat stummschalten',
    hint: 'Mitlesen ohne Mitteilungen',
    muted: 'Stummgeschaltet',
    on: 'Chat stummgeschaltet',
    off: 'Mitteilungen für diesen Chat sind an',
  },
  leave: {
    label: 'Chat verlassen',
    question: 'Diesen Chat verlassen?',
    canReturn:
      'Du bekommst keine Nachrichten mehr daraus. Deine Antwort bleibt, und du kannst zurückkommen.',
    forGood:
      'Du kannst nicht mehr mitlesen, außer du antwortest wieder mit „Dabei“ oder „Vielleicht“.',
    closed: 'Er verschwindet aus deinen Chats.',
    done: 'Du hast den Chat verlassen',
  },
  left: {
    title: 'Du hast diesen Chat verlassen',
    text: 'Komm zurück und lies nach, was los war.',
    rejoin: 'Wieder beitreten',
  },
  locked: {
    title: 'Für alle, die mitkommen',
    text: 'Antworte mit „Dabei“ oder „Vielleicht“, um hier zu lesen und zu schreiben.',
  },
  readOnly:
    'Du bist nicht dabei und kannst nur mitlesen. Antworte mit „Dabei“ oder „Vielleicht“, um zu schreiben.',
  closed: 'Das Event wurde abgesagt, deshalb ist der Chat geschlossen.',
  empty: { title: 'Noch keine Nachrichten', text: 'Sag Hallo oder frag, wo ihr euch trefft.' },
  noAccess: 'Du bist nicht mehr in diesem Chat.',
  older: 'Frühere Nachrichten laden',
  newest: 'Zur neuesten Nachricht',
  composer: {
    label: 'Nachricht',
    send: 'Senden',
    tooLong: 'Zu lang: {{length}} von höchstens {{limit}} Zeichen',
    notStored:
      'Die Nachricht ließ sich auf diesem Gerät nicht speichern. Gib etwas Speicher frei und versuch es noch mal.',
  },
  status: { queued: 'Wartet aufs Senden', sent: 'Gesendet', failed: 'Nicht gesendet' },
  message: {
    options: 'Optionen zur Nachricht',
    copy: 'Text kopieren',
    copied: 'Text kopiert',
    sentMeanwhile: 'Diese Nachricht wurde inzwischen gesendet.',
    openLink: 'Link öffnen',
    discard: 'Diese Nachricht verwerfen?',
  },
  unsent_one: 'Eine Chat-Nachricht ist noch nicht gesendet. Beim Abmelden wird sie verworfen.',
  unsent_other:
    '{{count}} Chat-Nachrichten sind noch nicht gesendet. Beim Abmelden werden sie verworfen.',
};
