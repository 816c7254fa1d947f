/** What a group's link says, first in the server's page and then in the app. */
import type { Locale } from '../vocabulary';

const en = {
  whose: '{{name}}’s group on Debei',
  effect: 'Members see each other’s names and pictures, and are invited to the group’s plans.',
  join: 'Join group',
  open: 'Open group',
  who: 'Who’s joining?',
  joining: 'You’re joining this group',
  putAside: 'Sign in without joining',
  gone: 'This link no longer works',
  goneHint: 'Ask someone in the group for a new one.',
  leave: 'Go to Debei',
};

const de: typeof en = {
  whose: 'Gruppe von {{name}} bei Debei',
  effect:
    'Mitglieder sehen Namen und Bilder der anderen und sind zu den Plänen der Gruppe eingeladen.',
  join: 'Gruppe beitreten',
  open: 'Gruppe öffnen',
  who: 'Wer kommt dazu?',
  joining: 'Du trittst dieser Gruppe bei',
  putAside: 'Anmelden, ohne beizutreten',
  gone: 'Dieser Link gilt nicht mehr',
  goneHint: 'Frag jemanden aus der Gruppe nach einem neuen.',
  leave: 'Zu Debei',
};

export const GROUP_LINK_TEXTS: Record<Locale, typeof en> = { de, en };
