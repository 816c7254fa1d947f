/** Which source a file or an address belongs to. */
import { SOURCE_LENGTH, sourceOfFile } from '@debei/core/import-reasons';
import type { Instant } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import type { Stores } from '../../../platform/context';
import { invalidInput } from '../../../platform/refusal';
import type { FileEvent } from '../rows';
import type { RunOptions, SourceRow } from '../tables';
import { wordKey } from '../words';
import { sourceByContent } from './by-content';

export const sourceNamed = (sources: SourceRow[], name: string): SourceRow | undefined =>
  sources.find((source) => wordKey(source.name) === wordKey(name));

const nameOf = ({ source, address, fileName = '' }: RunOptions): string =>
  source ||
  (address
    ? new URL(address).hostname.replace(/^www\./, '').slice(0, SOURCE_LENGTH)
    : sourceOfFile(fileName));

/** By its address, else by its name. An address may be given to a source that had files until now. */
export function findSource(sources: SourceRow[], options: RunOptions): SourceRow | undefined {
  const { address, source: typedName } = options;
  const addressed = address && sources.find((source) => source.address === address);
  if (addressed) return addressed;
  const named = sourceNamed(sources, nameOf(options));
  // Two programmes under one name would withdraw each other's events.
  if (named?.address && typedName) throw invalidInput({ source: 'taken' });
  return named?.address || (address && !typedName) ? undefined : named;
}

function newSource(sources: SourceRow[], wanted: string, now: Instant): SourceRow {
  let name = wanted;
  for (let number = 2; sourceNamed(sources, name); number++) name = `${wanted} (${number})`;
  return {
    id: randomUUID(),
    name,
    address: null,
    placeId: null,
    category: null,
    columns: {},
    utcIsLocal: false,
    mayUsePictures: false,
    format: null,
    version: null,
    entryCount: 0,
    failure: null,
    failingSince: null,
    report: null,
    readAt: now,
    checkedAt: now,
    changedAt: now,
    dueAt: null,
    quietUntil: null,
  };
}

/** The source as it is after this import: what the options leave open stays as it was. */
export async function sourceFor(
  stores: Stores,
  options: RunOptions,
  rows: FileEvent[],
  now: Instant,
): Promise<SourceRow> {
  const sources = await stores.sources.all();
  let source = findSource(sources, options);
  if (!source && !options.source && !options.address && sources.length > 0)
    source = await sourceByContent(stores, sources, rows, now);
  source ??= newSource(sources, nameOf(options), now);
  return {
    ...source,
    address: options.address ?? source.address,
    version: options.version ?? null,
    placeId: options.placeId ?? source.placeId,
    category: options.category ?? source.category,
    columns: { ...source.columns, ...options.columns },
    utcIsLocal: options.utcIsLocal ?? source.utcIsLocal,
    mayUsePictures: options.mayUsePictures ?? source.mayUsePictures,
  };
}
