const en = {
  ask: 'Are you coming?',
  askPoll: 'Which days can you make?',
  answeringAs: (name: string) => `You answer as ${name}.`,
  weekly: 'Every week',
  answers: { going: 'Going', maybe: 'Maybe', no: 'No' },
  given: { going: 'You’re going', maybe: 'You said maybe', no: 'You can’t make it' },
  waiting: 'It is full, so you are on the waiting list',
  open: 'Open in Debei',
  cancelled: 'This event is cancelled',
  gone: 'This can no longer be answered',
  goneHint: 'The date is over or no longer takes place, or the link is not valid.',
  calendar: 'Open calendar',
};

const de: typeof en = {
  ask: 'Bist du dabei?',
  askPoll: 'An welchen Tagen kannst du?',
  answeringAs: (name) => `Du antwortest als ${name}.`,
  weekly: 'Jede Woche',
  answers: { going: 'Dabei', maybe: 'Vielleicht', no: 'Nein' },
  given: { going: 'Du bist dabei', maybe: 'Du kommst vielleicht', no: 'Du hast abgesagt' },
  waiting: 'Es ist voll, du stehst auf der Warteliste',
  open: 'In Debei öffnen',
  cancelled: 'Dieses Event ist abgesagt',
  gone: 'Hier kannst du nicht mehr antworten',
  goneHint: 'Der Termin ist vorbei oder fällt aus, oder der Link gilt nicht.',
  calendar: 'Kalender öffnen',
};

export const ANSWER_TEXTS = { de, en };
