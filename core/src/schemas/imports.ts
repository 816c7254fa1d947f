import type { ApiError } from '../errors';
import {
  IMPORT_FIELDS,
  IMPORT_OUTCOMES,
  IMPORT_REASONS,
  SOURCE_LENGTH,
  type ImportReason,
} from '../import-reasons';
import { CATEGORIES } from '../vocabulary';
import { clientId, id, instant, pageOf, text } from './fields';
import * as z from 'zod';

const keyOf = <Key extends string>(record: Record<Key, string>) =>
  z.enum(Object.keys(record) as Key[]);

export const importOptions = z
  .object({
    kind: z.enum(['events', 'places']),
    /** Who sent the file. Events match only those imported under the same source. */
    source: text(SOURCE_LENGTH).optional(),
    /** For events that name none of their own. */
    placeId: id.nullish(),
    category: z.enum(CATEGORIES).nullish(),
  })
  .refine(({ kind, source }) => kind === 'places' || source, {
    path: ['source'],
    error: 'required',
  });
export type ImportOptions = z.infer<typeof importOptions>;

const importReason = z.object({
  code: keyOf(IMPORT_REASONS),
  field: keyOf(IMPORT_FIELDS).optional(),
  value: z.string().optional(),
});

const importLine = z.object({
  /** A table's row or a calendar's line. Null for an event that left the file. */
  row: z.int().nullable(),
  /** Of an event that left the file, so that a curator can look at it. */
  eventId: id.optional(),
  outcome: z.enum(IMPORT_OUTCOMES),
  title: z.string(),
  startAt: instant.optional(),
  allDay: z.boolean().optional(),
  weekly: z.boolean().optional(),
  where: z.string().optional(),
  reasons: z.array(importReason),
});
export type ImportLine = z.infer<typeof importLine>;

const importReport = z.object({
  counts: z.record(z.enum(IMPORT_OUTCOMES), z.int()),
  /** About the file as a whole. */
  remarks: z.array(importReason),
  lines: z.array(importLine),
});
export type ImportReport = z.infer<typeof importReport>;

export const importRun = z.object({
  id,
  state: z.enum(['previewed', 'running', 'done', 'failed']),
  percent: z.int(),
  /** What would happen while `previewed`, and what did happen once `done`. */
  report: importReport.nullable(),
});
export type ImportRun = z.infer<typeof importRun>;

export const importSources = pageOf(z.string());

/** The API's error for a file that it cannot read at all. */
export interface RefusedFile extends ApiError {
  reason: ImportReason;
}

export const newImport = importOptions.safeExtend({ clientId: clientId.optional() });
export type NewImport = z.infer<typeof newImport>;
