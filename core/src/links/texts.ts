/** What a shared link says, first in the server's page and then in the app that takes over. */
import type { Locale } from '../vocabulary';

const en = {
  weekly: 'Weekly',
  openInApp: 'Open in app',
  noApp: {
    title: 'The app didn’t open?',
    text: 'Then Debei probably isn’t installed here. You don’t need it: you can answer and chat in this browser.',
    withStores:
      'Then Debei probably isn’t installed here. Answer in this browser, or get the app and open the link again.',
    ios: 'Get it on the App Store',
    android: 'Get it on Google Play',
    stay: 'Go on in the browser',
  },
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
  noApp: {
    title: 'Die App öffnet sich nicht?',
    text: 'Dann ist Debei hier wohl nicht installiert. Das macht nichts: Antworten und chatten kannst du auch im Browser.',
    withStores:
      'Dann ist Debei hier wohl nicht installiert. Antworte im Browser, oder hol dir die App und öffne den Link noch einmal.',
    ios: 'Im App Store laden',
    android: 'Bei Google Play laden',
    stay: 'Im Browser weitermachen',
  },
  howTitle: 'Geht auch ohne App',
  howText:
    'Antworte gleich hier mit Name und E-Mail-Adresse. Dann siehst du, wer kommt, und kannst im Chat mitreden.',
  answered: 'Schon geantwortet? Anmelden',
  gone: 'Dieses Event ist nicht mehr verfügbar',
  goneHint: 'Vielleicht ist es vorbei oder abgesagt, oder der Link gilt nicht mehr.',
  discover: 'Andere Events entdecken',
};

export const LINK_TEXTS: Record<Locale, typeof en> = { de, en };
