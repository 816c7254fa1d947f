/** Who runs this server, as its settings tell. */
import type { LegalPage } from '@debei/core/vocabulary';
import type { AppSettings } from './settings';

export const LEGAL_SETTINGS = {
  terms: { url: 'TERMS_URL', file: 'TERMS_FILE' },
  privacy: { url: 'PRIVACY_URL', file: 'PRIVACY_FILE' },
  imprint: { url: 'IMPRINT_URL', file: 'IMPRINT_FILE' },
} as const;

export function legalUrl(settings: AppSettings, page: LegalPage): string | null {
  const { url, file } = LEGAL_SETTINGS[page];
  return settings[file] ? `${settings.PUBLIC_URL}/legal/${page}` : (settings[url] ?? null);
}

export const contactAddress = ({ CONTACT_EMAIL, MAIL_FROM = '' }: AppSettings): string | null =>
  CONTACT_EMAIL ?? /[^\s<]+@[^\s>]+/.exec(MAIL_FROM)?.[0] ?? null;
