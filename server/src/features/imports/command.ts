/** `import-events` and `import-places` of the admin command. */
import { SOURCE_LENGTH, sourceOfFile } from '@debei/core/import-reasons';
import { importOptions, type ImportOptions } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import { matchesSearch, searchText, searchWords } from '@debei/core/text';
import { CATEGORIES } from '@debei/core/vocabulary';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { CommandError } from '../../platform/command';
import { checkFileSize, ImportRefusal } from './rows';
import { applyImport, previewImport, type ImportContext } from './service';
import { wordReason, wordReport } from './wording';
import { categoryNamed, wordKey } from './words';

interface Flags {
  source?: string;
  place?: string;
  category?: string;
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

async function optionsOf(
  { stores }: ImportContext,
  kind: ImportOptions['kind'],
  path: string,
  flags: Flags,
): Promise<ImportOptions> {
  if (kind === 'places' && (flags.place ?? flags.category))
    throw new CommandError('--place and --category are for import-events.');
  const category = categoryNamed(flags.category ?? '');
  if (flags.category && !category)
    throw new CommandError(`--category must be one of ${CATEGORIES.join(', ')}.`);
  const placeId = flags.place
    ? choosePlace(await stores.imported.currentPlaces(), flags.place)
    : undefined;
  const options = importOptions.safeParse({
    kind,
    source: flags.source ?? sourceOfFile(basename(path)),
    placeId,
    category,
  });
  if (!options.success)
    throw new CommandError(`--source must have 1 to ${SOURCE_LENGTH} characters.`);
  return options.data;
}

export async function importCommand(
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
  const isDryRun = flags['dry-run'] ?? false;
  try {
    checkFileSize((await stat(path).catch(unreadable)).size);
    const file = await readFile(path).catch(unreadable);
    const report = await (isDryRun ? previewImport : applyImport)(
      ctx,
      file,
      await optionsOf(ctx, kind, path, flags),
    );
    console.log(wordReport(report, isDryRun));
    if (report.counts.refused + report.counts.left === report.lines.length) process.exitCode = 1;
  } catch (error) {
    throw error instanceof ImportRefusal
      ? new CommandError(`${wordReason(error.reason)} Nothing was imported.`)
      : error;
  }
}
