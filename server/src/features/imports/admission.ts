/** Price and doors as files give them. */
import { UNKNOWN_ADMISSION, type Admission } from '@debei/core/admission';
import type { ImportReason } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import { atLocal, dayOf, MINUTE, msOf, type Instant } from '@debei/core/time';
import { readText } from './values';
import { dictionary } from './words';

const isFree = dictionary({
  free: 'free entry, free admission, frei, Eintritt frei, freier Eintritt, kostenlos, kostenfrei, gratis, umsonst',
});
const AMOUNT = /^(?:€ ?)?(\d{1,4})(?:[.,](\d\d?|-+))? ?(?:€|eur|euro)?$/i;

/** A bare number is in euros. Anything else stays as the organiser words it. */
export function readPrice(raw: string, remarks: ImportReason[]): Partial<Admission> {
  if (!raw) return {};
  const [, euros, cents = ''] = AMOUNT.exec(raw) ?? [];
  const fraction = Number(cents) ? `,${cents.padEnd(2, '0')}` : '';
  if (isFree(raw) || (Number(euros) === 0 && !fraction)) return { free: true };
  return { price: euros ? `${Number(euros)}${fraction} €` : readText(raw, 'price', remarks) };
}

/** `doors` is a time of day. */
export function minutesBefore(startAt: Instant, doors: string | undefined): number | null {
  const minutes = doors
    ? Math.round((msOf(startAt) - msOf(atLocal(dayOf(startAt), doors))) / MINUTE)
    : 0;
  return minutes > 0 && minutes <= LIMITS.doorsMinutes ? minutes : null;
}

/** Rows that say nothing share one object. */
export function admissionOf(known: Partial<Admission>): Admission {
  if (!Object.values(known).some(Boolean)) return UNKNOWN_ADMISSION;
  return { ...UNKNOWN_ADMISSION, ...known, ...(known.free && { price: null }) };
}
