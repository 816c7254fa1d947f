import type { ApiError } from '../errors';
import {
  IGNORED_COLUMN,
  IMPORT_COLUMNS,
  IMPORT_FIELDS,
  IMPORT_FORMATS,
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

const ADDRESS_LENGTH = 2000;

/** As people paste it: webcal links and bare host names stand for https. */
export const sourceAddress = text(ADDRESS_LENGTH)
  .min(1, 'required')
  .overwrite((typed) => typed && typed.replace(/^(webcals?:\/\/|(?![a-z]+:\/\/))/i, 'https://'))
  .refine(
    (address) => /^https?:\/\/[^\s/]+[.:]\S+$/i.test(address) && z.url().safeParse(address).success,
    'invalid_link',
  );

/** How a source's files are read. */
export const readingSettings = z.object({
  /** What each column holds, by the `key` that a report's `table` gives it. */
  columns: z.record(
    text(100),
    z.enum([IGNORED_COLUMN, ...IMPORT_COLUMNS.events, ...IMPORT_COLUMNS.places]),
  ),
  /** For sites that publish their local time as UTC. */
  utcIsLocal: z.boolean(),
  /** A curator confirms that we may show the source's pictures. */
  mayUsePictures: z.boolean(),
});
export const readingChanges = readingSettings.partial();
export type ReadingChanges = z.infer<typeof readingChanges>;

const importSettings = readingChanges.extend({
  /** Who sent the file. A source remembers all of these. */
  source: text(SOURCE_LENGTH).optional(),
  /** For events that name none of their own. */
  placeId: id.nullish(),
  category: z.enum(CATEGORIES).nullish(),
});

const importOptions = importSettings.extend({
  kind: z.enum(['events', 'places']),
  /** In place of `source`: the file belongs to the source of that name, or to the one that has its events. */
  fileName: text(255).optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;

/** The app's form. `address` is null while a file is imported. */
export const importForm = importOptions.extend({ address: sourceAddress.nullable() });
export type ImportFormValues = z.infer<typeof importForm>;

/** A table's columns, and what each is taken to hold. */
const importTable = z.array(
  z.object({ key: z.string(), sample: z.string(), meaning: z.string().nullable() }),
);
export type ImportTable = z.infer<typeof importTable>;

export const importReason = z.object({
  code: keyOf(IMPORT_REASONS),
  field: keyOf(IMPORT_FIELDS).optional(),
  value: z.string().optional(),
});

export const importLine = z.object({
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

export const importReport = z.object({
  counts: z.record(z.enum(IMPORT_OUTCOMES), z.int()),
  /** About the file as a whole. */
  remarks: z.array(importReason),
  lines: z.array(importLine),
  /** The name of the source that the file belongs to. */
  source: z.string().optional(),
  isFetched: z.boolean().optional(),
  utcIsLocal: z.boolean().optional(),
  format: z.enum(IMPORT_FORMATS).optional(),
  table: importTable.optional(),
  /** An event whose time a curator can compare with the organiser's page. */
  sample: z.object({ title: z.string(), startAt: instant, link: z.string().nullable() }).optional(),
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
  /** Where saying which column is which would help. */
  table?: ImportTable;
}

function fromJson(value: unknown): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return value;
  }
}

/** As a query, since the body is the file. */
export const newImport = importOptions
  .extend({
    clientId: clientId.optional(),
    columns: z.preprocess(fromJson, readingSettings.shape.columns).optional(),
    utcIsLocal: z.stringbool().optional(),
    mayUsePictures: z.stringbool().optional(),
  })
  .refine(({ kind, source, fileName }) => kind === 'places' || source || fileName, {
    path: ['source'],
    error: 'required',
  });

/** Of an address, or of what a member offered. */
export const newFetchedImport = importSettings
  .extend({
    address: sourceAddress.optional(),
    offerId: id.optional(),
    clientId: clientId.optional(),
  })
  .refine(({ address, offerId }) => address ?? offerId, { path: ['address'], error: 'required' });
export type NewFetchedImport = z.infer<typeof newFetchedImport>;
