const en = {
  invites: (name: string) => `${name} invites you`,
  newTime: 'New time',
  newPlace: 'New place',
  newTimeAndPlace: 'New time and place',
  noPlace: 'to be decided',
  shortened: (date: string) => `The series ends early. Last date: ${date}`,
  skipped: (date: string) => `Not taking place on ${date}.`,
  restored: 'Taking place after all',
  reminder: 'Coming up',
  cancelled: (title: string) => `Cancelled: ${title}`,
  cancelledDate: (when: string) => `It was planned for ${when}.`,
  cancelledSeries: (date: string) => `All dates from ${date} on are cancelled.`,
  viewEvent: 'View event',
  whyMailed: 'You get this e-mail because you answered this event on Debei.',
};

const de: typeof en = {
  invites: (name) => `${name} lädt dich ein`,
  newTime: 'Neue Zeit',
  newPlace: 'Neuer Ort',
  newTimeAndPlace: 'Neue Zeit und neuer Ort',
  noPlace: 'noch offen',
  shortened: (date) => `Die Reihe endet früher. Letzter Termin: ${date}`,
  skipped: (date) => `Der Termin am ${date} fällt aus.`,
  restored: 'Findet doch statt',
  reminder: 'Bald geht’s los',
  cancelled: (title) => `Abgesagt: ${title}`,
  cancelledDate: (when) => `Geplant war: ${when}.`,
  cancelledSeries: (date) => `Alle Termine ab ${date} fallen aus.`,
  viewEvent: 'Event ansehen',
  whyMailed: 'Du bekommst diese E-Mail, weil du bei Debei auf dieses Event geantwortet hast.',
};

export const TEXTS = { de, en };
