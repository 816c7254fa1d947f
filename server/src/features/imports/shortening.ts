/** The lengths that a file's texts are cut to. */
import type { ImportField, ImportReason } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import { shorten } from '@debei/core/text';
import { reason } from './rows';

export const TEXT_LIMITS = {
  title: LIMITS.title,
  description: LIMITS.description,
  address: LIMITS.address,
  organiser: LIMITS.organiser,
  price: LIMITS.price,
  credit: LIMITS.pictureCredit,
  name: LIMITS.placeName,
  note: LIMITS.placeNote,
} satisfies Partial<Record<ImportField, number>>;
export type TextField = keyof typeof TEXT_LIMITS;

export function withinLimit(text: string, field: TextField, remarks: ImportReason[]): string {
  const limit = TEXT_LIMITS[field];
  const kept = text.length > limit ? shorten(text, limit) : text;
  if (kept !== text) remarks.push(reason('shortened', limit, field));
  return kept;
}
