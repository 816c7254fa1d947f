/** What a shared link says, first in the server's page and then in the app that takes over. */
import type { Locale } from '../vocabulary';

const en = {
  weekly: 'Weekly',
  openInApp: 'Open in app',
  howTitle: 'No app needed',
  howText:
    'Answer with your name and e-mail address, right here. Then you can see who’s coming and chat with them.',
  answered: 'Answered already? Sign in',
  gone: 'This event is no longer available',
  goneHint: 'It may be over or cancelled, or the link no longer works.',
  discover: 'Discover other events',
};

const de: typeof en = {
  weekly: 'Wöchentlich',
  openInApp: 'In der App öffnen',
  howTitle: 'Geht auch ohne App',
  howText:
    'Antworte gleich hier mit Name und E-Mail-Adresse. Dann siehst du, wer kommt, und kannst im Chat mitreden.',
  answered: 'Schon geantwortet? Anmelden',
  gone: 'Dieses Event ist nicht mehr verfügbar',
  goneHint: 'Vielleicht ist es vorbei oder abgesagt, oder der Link gilt nicht mehr.',
  discover: 'Andere Events entdecken',
};

export const LINK_TEXTS: Record<Locale, typeof en> = { de, en };
