/** The admin commands for files and sources. */
import { IGNORED_COLUMN, IMPORT_COLUMNS, SOURCE_LENGTH } from '@debei/core/import-reasons';
import { readingSettings, sourceAddress, type ImportOptions } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import { sourceSettings } from '@debei/core/schemas/sources';
import { matchesSearch, searchText, searchWords } from '@debei/core/text';
import { CATEGORIES } from '@debei/core/vocabulary';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { CommandError } from '../../platform/command';
import { Refusal } from '../../platform/refusal';
import { checkFileSize, ImportRefusal } from './rows';
import { applyImport, previewImport, type ImportContext } from './service';
import { createFetcher } from './sources/fetch';
import { refreshSources } from './sources/refresh';
import type { RunOptions } from './tables';
import { printable, wordReason, wordReport } from './wording';
import { categoryNamed, wordKey } from './words';

interface Flags {
  source?: string;
  place?: string;
  category?: string;
  column?: string[];
  'utc-is-local'?: boolean;
  pictures?: boolean;
  'dry-run'?: boolean;
}

const SUGGESTED_PLACES = 10;

function choosePlace(places: Place[], wanted: string): string {
  const named = places.filter(({ id, name, town }) =>
    [id, name, `${name} ${town}`].some((text) => wordKey(text) === wordKey(wanted)),
  );
  if (named[0] && named.length === 1) return named[0].id;
  const similar =
    named.length > 0
      ? named
      : places.filter(({ name, address }) =>
          matchesSearch(searchText(name, address), searchWords(wanted)),
        );
  throw new CommandError(
    [
      `--place: ${named.length > 0 ? 'several places are' : 'no place is'} called “${wanted}”. Give a place's name, “name, town” or id.`,
      ...similar
        .slice(0, SUGGESTED_PLACES)
        .map(({ id, name, address }) => `  ${id}  ${name}, ${address}`),
    ].join('\n'),
  );
}

function columnsOf(kind: ImportOptions['kind'], choices: string[] = []): ImportOptions['columns'] {
  const columns = readingSettings.shape.columns.safeParse(
    Object.fromEntries(choices.map((choice) => choice.split(/=(?=\w+$)/) as [string, string])),
  );
  if (columns.success) return columns.data;
  throw new CommandError(
    `--column takes HEADER=USE, with one of these uses: ${[...IMPORT_COLUMNS[kind], IGNORED_COLUMN].join(', ')}.`,
  );
}

async function optionsOf(
  { stores }: ImportContext,
  kind: ImportOptions['kind'],
  flags: Flags,
): Promise<ImportOptions> {
  if (kind === 'places' && (flags.place ?? flags.category))
    throw new CommandError('--place and --category are for import-events.');
  const category = categoryNamed(flags.category ?? '');
  if (flags.category && !category)
    throw new CommandError(`--category must be one of ${CATEGORIES.join(', ')}.`);
  const source = sourceSettings.shape.name.optional().safeParse(flags.source);
  if (!source.success)
    throw new CommandError(`--source must have 1 to ${SOURCE_LENGTH} characters.`);
  return {
    kind,
    source: source.data,
    placeId: flags.place
      ? choosePlace(await stores.imported.currentPlaces(), flags.place)
      : undefined,
    category,
    columns: columnsOf(kind, flags.column),
    utcIsLocal: flags['utc-is-local'],
    mayUsePictures: flags.pictures,
  };
}

function explained(error: unknown): unknown {
  if (error instanceof Refusal && error.details.fields?.source)
    return new CommandError(
      'That source is read from another address. Give this one its own --source.',
    );
  if (!(error instanceof ImportRefusal)) return error;
  const columns = error.table?.map(({ key, sample }) => printable(`  ${key}: ${sample}`)) ?? [];
  const advice =
    columns.length > 0 ? ['Say which column is which with --column HEADER=USE:', ...columns] : [];
  return new CommandError(
    [`${wordReason(error.reason)} Nothing was imported.`, ...advice].join('\n'),
  );
}

type Load = () => Promise<{ file: Buffer } & Partial<RunOptions>>;

async function runImport(
  ctx: ImportContext,
  kind: ImportOptions['kind'],
  flags: Flags,
  load: Load,
): Promise<void> {
  const isDryRun = flags['dry-run'] ?? false;
  try {
    const options = await optionsOf(ctx, kind, flags);
    const { file, ...origin } = await load();
    const report = await (isDryRun ? previewImport : applyImport)(ctx, file, {
      ...options,
      ...origin,
    });
    console.log(wordReport(report, isDryRun));
    if (report.counts.refused + report.counts.left === report.lines.length) process.exitCode = 1;
  } catch (error) {
    throw explained(error);
  }
}

export function importCommand(
  ctx: ImportContext,
  kind: ImportOptions['kind'],
  fileName: string,
  flags: Flags,
): Promise<void> {
  // npm runs scripts in the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', fileName);
  const unreadable = ({ code, message }: NodeJS.ErrnoException): never => {
    throw new CommandError(
      `Cannot read ${path}: ${code === 'ENOENT' ? 'there is no such file' : message}.`,
    );
  };
  return runImport(ctx, kind, flags, async () => {
    checkFileSize((await stat(path).catch(unreadable)).size);
    return { file: await readFile(path).catch(unreadable), fileName: basename(path) };
  });
}

export async function addSourceCommand(
  ctx: ImportContext,
  typed: string,
  flags: Flags,
): Promise<void> {
  const { data: address } = sourceAddress.safeParse(typed);
  if (!address) throw new CommandError(wordReason({ code: 'badAddress' }));
  await runImport(ctx, 'events', flags, async () => ({
    ...(await createFetcher(ctx.http).whole(address)),
    address,
  }));
}

/** Exits with 1 if any source failed. */
export async function refreshCommand(ctx: ImportContext, flags: Flags): Promise<void> {
  if (Object.values(flags).some(Boolean))
    throw new CommandError('refresh-sources takes no options.');
  const sources = (await ctx.stores.sources.all()).filter(({ address, dueAt }) => address ?? dueAt);
  if (sources.length === 0)
    console.log('No source has an address yet. Add one with add-source URL.');
  await refreshSources(ctx, sources, ({ name }, { report, failure }) => {
    const outcome = failure
      ? ` ${wordReason(failure)} Nothing was changed.`
      : report
        ? `\n${wordReport(report, false)}`
        : ' unchanged';
    console.log(`${printable(name)}:${outcome}`);
    if (failure) process.exitCode = 1;
  });
}
