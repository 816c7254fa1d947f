import type { InvitePreview } from '../schemas/invite';
import type { Locale } from '../vocabulary';
import { LINK_TEXTS } from './texts';

/** What to say when "Open in app" finds none, with the stores that the operator has set. */
export function noAppNote(locale: Locale, stores: InvitePreview['appStores']) {
  const words = LINK_TEXTS[locale].noApp;
  const offers = (['ios', 'android'] as const).flatMap((platform) =>
    stores[platform] ? { label: words[platform], url: stores[platform] } : [],
  );
  return { title: words.title, text: offers.length > 0 ? words.withStores : words.text, offers };
}
