import { wholeKm } from '@debei/core/score';
import { timeOf, type Day } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import type { TFunction } from 'i18next';

/** A position is never exact, so nothing is said to be nearer than this. */
const NEAREST_KM = 0.1;

// Made once: that is slow, and every row has formatters of its own.
const oneDecimalIn = (locale: Locale): Intl.NumberFormat =>
  new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
const oneDecimal = { de: oneDecimalIn('de'), en: oneDecimalIn('en') };

export function createFormatters(locale: Locale, t: TFunction, today: Day) {
  const number = (value: number): string => oneDecimal[locale].format(value);

  function names(known: readonly string[], total = known.length, mostNamed = 3): string {
    const parts = known.slice(0, mostNamed);
    const count = total - parts.length;
    if (count > 0) parts.push(t('common.others', { count, number: number(count) }));
    const last = parts.pop() ?? '';
    return parts.length > 0 ? `${parts.join(', ')} ${t('common.and')} ${last}` : last;
  }

  return {
    ...dateWording(locale, today),
    locale,
    today,
    /** "20:00" */
    time: timeOf,
    /** "1.250" */
    number,
    /** "1,2 km", and whole kilometres from ten on. */
    distance: (km: number): string =>
      `${number(km < 10 ? Math.max(km, NEAREST_KM) : wholeKm(km))}\u00A0km`,
    /** "Mara und Jonas", or with a larger total "Du, Mara und 21 weitere". */
    names,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
