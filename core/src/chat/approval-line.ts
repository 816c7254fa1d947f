import type { Locale } from '../vocabulary';

export const APPROVAL_LINE: Record<Locale, string> = {
  de: 'Dieses Event ist jetzt öffentlich. Wer neu dazukommt, liest ab hier mit.',
  en: 'This event is now public. Newcomers read from here on.',
};
