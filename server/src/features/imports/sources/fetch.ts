/** Fetches a source's address, conditionally and as its robots.txt allows. */
import { ensure } from '@debei/core/collections';
import type { ImportReasonCode } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import { SECOND } from '@debei/core/time';
import { createHash } from 'node:crypto';
import robotsParser from 'robots-parser';
import {
  FetchError,
  type FetchFailure,
  type HttpClient,
  type HttpReply,
} from '../../../platform/outgoing/http-client';
import { fileTooLarge, ImportRefusal } from '../rows';
import type { SourceRow } from '../tables';

const ROBOT_NAME = 'Debei';
const ROBOTS_BYTES = 512 * 1024;
/** A feed is published for programs to fetch; robots.txt is about pages. */
const FEED_ADDRESS = /\.(ics|ical|csv|tsv|xlsx)(\?|$)|[?&=/](ical|ics|csv|xlsx)\b/i;

const REASONS: Record<Exclude<FetchFailure, 'too_large'>, ImportReasonCode> = {
  bad_address: 'badAddress',
  not_public: 'notPublic',
  unknown_host: 'unknownHost',
  unreachable: 'unreachable',
  bad_certificate: 'badCertificate',
  timeout: 'timeout',
  too_many_redirects: 'tooManyRedirects',
};

export class ErrorReply extends ImportRefusal {
  /** How long the server asks to be left alone. */
  readonly retryAfterMs: number;

  constructor({ status, headers }: HttpReply) {
    super('httpStatus', status);
    this.retryAfterMs = Number(headers.get('retry-after')) * SECOND || 0;
  }
}

export interface Fetched {
  file: Buffer;
  version: NonNullable<SourceRow['version']>;
}

type Target = { address: string } & Partial<Pick<SourceRow, 'format' | 'version'>>;

export interface Fetcher {
  /** Null if it is as it was at `version`. Throws an `ImportRefusal`. */
  ifChanged(target: Target): Promise<Fetched | null>;
  whole(address: string): Promise<Fetched>;
}

/** One for each round of fetches, within which each site's robots.txt is read once. */
export function createFetcher(http: HttpClient): Fetcher {
  const get: HttpClient = (...request) =>
    http(...request).catch((error: unknown) => {
      if (!(error instanceof FetchError)) throw error;
      throw error.reason === 'too_large'
        ? fileTooLarge()
        : new ImportRefusal(REASONS[error.reason]);
    });

  const robotsFiles = new Map<string, Promise<HttpReply>>();
  async function checkRobots(address: string): Promise<void> {
    const { origin, pathname, search } = new URL(address);
    const robotsUrl = `${origin}/robots.txt`;
    const reply = await ensure(robotsFiles, origin, () => get(robotsUrl));
    if (reply.status >= 500) throw new ErrorReply(reply);
    const rules = reply.status === 200 ? reply.bytes.toString('utf8', 0, ROBOTS_BYTES) : '';
    if (robotsParser(robotsUrl, rules).isDisallowed(origin + pathname + search, ROBOT_NAME))
      throw new ImportRefusal('robots');
  }

  async function ifChanged({ address, format, version }: Target): Promise<Fetched | null> {
    const mayBePage = format ? format === 'page' : !FEED_ADDRESS.test(address);
    if (mayBePage) await checkRobots(address);
    const reply = await get(address, {
      maxBytes: LIMITS.importBytes,
      headers: {
        ...(version?.etag && { 'if-none-match': version.etag }),
        ...(version?.lastModified && { 'if-modified-since': version.lastModified }),
      },
    });
    const { status, headers, url, bytes: file } = reply;
    if (status === 304 && version) return null;
    if (status !== 200) throw new ErrorReply(reply);
    if (/^\s*</.test(file.toString('utf8', 0, 100))) await checkRobots(url);

    const digest = createHash('sha256').update(file).digest('base64');
    if (digest === version?.digest) return null;
    return {
      file,
      version: { etag: headers.get('etag'), lastModified: headers.get('last-modified'), digest },
    };
  }

  return { ifChanged, whole: (address) => ifChanged({ address }) as Promise<Fetched> };
}
