/** What a shared link says, first in the server's page and then in the app that takes over. */
import type { Locale } from '../vocabulary';

const en = {
  invitedBy: '{{name}} invites you',
  invited: 'You’re invited',
  weekly: 'Weekly',
  join: 'Join',
  openInApp: 'Open in app',
  howTitle: 'No app needed',
  howText:
    'Join with your e-mail address, right here. Then you can see who’s coming and chat with them.',
  gone: 'This event is no longer available',
  goneHint: 'It may be over or cancelled, or the link no longer works.',
  discover: 'Discover other events',
};

const de: typeof en = {
  invitedBy: '{{name}} lädt dich ein',
  invited: 'Du bist eingeladen',
  weekly: 'Wöchentlich',
  join: 'Ich bin dabei',
  openInApp: 'In der App öffnen',
  howTitle: 'Geht auch ohne App',
  howText:
    'Sag gleich hier mit deiner E-Mail-Adresse zu. Dann siehst du, wer kommt, und kannst im Chat mitreden.',
  gone: 'Dieses Event ist nicht mehr verfügbar',
  goneHint: 'Vielleicht ist es vorbei oder abgesagt, oder der Link gilt nicht mehr.',
  discover: 'Andere Events entdecken',
};

export const LINK_TEXTS: Record<Locale, typeof en> = { de, en };
