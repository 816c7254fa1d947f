/** Where the catalogue's events come from, and the programmes that members offer. */
import { IMPORT_FORMATS, SOURCE_LENGTH } from '../import-reasons';
import { CATEGORIES } from '../vocabulary';
import { clientId, id, instant, requiredText } from './fields';
import { importLine, importReason, importReport, readingSettings, sourceAddress } from './imports';
import * as z from 'zod';

const CONTACT_LENGTH = 200;

export const sourceSettings = readingSettings.extend({
  name: requiredText(SOURCE_LENGTH),
  /** Null for a source whose files are uploaded. It may hold a secret. */
  address: sourceAddress.nullable(),
  placeId: id.nullable(),
  category: z.enum(CATEGORIES).nullable(),
});
export type SourceSettings = z.infer<typeof sourceSettings>;

export const sourceChanges = sourceSettings.partial();
export type SourceChanges = z.infer<typeof sourceChanges>;

export const source = z.object({
  id,
  name: z.string(),
  address: z.string().nullable(),
  placeId: id.nullable(),
  category: z.enum(CATEGORIES).nullable(),
  utcIsLocal: z.boolean(),
  mayUsePictures: z.boolean(),
  format: z.enum(IMPORT_FORMATS).nullable(),
  /** Why it needs a curator, if it does. */
  need: z.enum(['held', 'failing', 'silent']).nullable(),
  failure: importReason.nullable(),
  failingSince: instant.nullable(),
  checkedAt: instant,
  changedAt: instant,
  /** Those that are coming. */
  eventCount: z.int(),
  heldCount: z.int(),
  /** The rows that its last import could not read. */
  refusedCount: z.int(),
});
export type Source = z.infer<typeof source>;

export const sourceDetail = source.extend({
  columns: z.record(z.string(), readingSettings.shape.columns.valueType),
  /** Of its last import, with the first refused rows. */
  report: importReport.nullable(),
  /** The first of the events that wait to be withdrawn. */
  held: z.array(importLine),
});
export type SourceDetail = z.infer<typeof sourceDetail>;

export const sourceDecision = z.object({ decision: z.enum(['withdraw', 'keep', 'wait']) });
export type SourceDecision = z.infer<typeof sourceDecision>;

export const offerFields = z.object({
  name: requiredText(SOURCE_LENGTH),
  /** How a curator can reach whoever looks after the programme. */
  contact: requiredText(CONTACT_LENGTH),
  address: sourceAddress.optional(),
});
export type OfferFields = z.infer<typeof offerFields>;

export const newOffer = offerFields.extend({
  address: sourceAddress,
  clientId: clientId.optional(),
});
export const newFileOffer = newOffer
  .omit({ address: true })
  .extend({ fileName: requiredText(255) });
export type NewOffer = z.infer<typeof newOffer> | z.infer<typeof newFileOffer>;

export const programmeOffer = z.object({
  id,
  name: z.string(),
  contact: z.string(),
  address: z.string().nullable(),
  fileName: z.string().nullable(),
  state: z.enum(['pending', 'accepted', 'declined']),
  /** The curator's, for one that was declined. */
  reason: z.string().nullable(),
  createdAt: instant,
});
export type ProgrammeOffer = z.infer<typeof programmeOffer>;
