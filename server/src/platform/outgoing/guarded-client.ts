import { SECOND } from '@debei/core/time';
import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { Agent, fetch, Headers, type Response } from 'undici';
import type { FetchSettings } from '../settings';
import { isPublicAddress, judgeAddress } from './address-rule';
import { FetchError, type FetchFailure, type HttpClient, type HttpRequest } from './http-client';

const TIMEOUT_MS = 20 * SECOND;
const MAX_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** The socket connects to what was checked here, so a name cannot change its meaning in between. */
const lookupPublic: LookupFunction = (hostname, options, done) =>
  lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) done(error, []);
    else if (found.every(({ address }) => isPublicAddress(address))) done(null, found);
    else done(new FetchError('not_public'), []);
  });

async function readUpTo(maxBytes: number, { body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new FetchError('too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function failureOf(error: NodeJS.ErrnoException): FetchFailure {
  if (error instanceof FetchError) return error.reason;
  if (error.cause instanceof Error) return failureOf(error.cause);
  const sign = `${error.name} ${error.code}`;
  if (/Timeout|ETIMEDOUT/.test(sign)) return 'timeout';
  if (/ENOTFOUND/.test(sign)) return 'unknown_host';
  if (/URIError|ERR_INVALID_URL/.test(sign)) return 'bad_address';
  return /CERT|UNABLE_TO_VERIFY/.test(sign) ? 'bad_certificate' : 'unreachable';
}

export function createGuardedClient({ FETCH_ALLOW_HOSTS }: FetchSettings): HttpClient {
  const agents = {
    listed: new Agent(),
    // With `autoSelectFamily` the socket asks for all of a name's addresses.
    if_public: new Agent({ connect: { lookup: lookupPublic, autoSelectFamily: true } }),
  };

  function askOnce(
    address: string,
    { method, body, ...request }: HttpRequest,
    signal: AbortSignal,
  ) {
    const verdict = judgeAddress(address, FETCH_ALLOW_HOSTS);
    if (verdict === 'bad_address' || verdict === 'not_public') throw new FetchError(verdict);
    const url = new URL(address);
    const headers = new Headers(request.headers);
    if (!headers.has('user-agent')) headers.set('user-agent', 'Debei');
    const { auth } = urlToHttpOptions(url);
    if (auth) headers.set('authorization', `Basic ${Buffer.from(auth).toString('base64')}`);
    url.username = url.password = '';
    const dispatcher = agents[verdict];
    return fetch(url, { method, body, headers, signal, dispatcher, redirect: 'manual' });
  }

  const follow: HttpClient = async (start, request = {}) => {
    const { timeoutMs = TIMEOUT_MS, maxBytes = MAX_BYTES, redirects = MAX_REDIRECTS } = request;
    const follows = redirects > 0 && request.method !== 'POST';
    const signal = AbortSignal.timeout(timeoutMs);
    for (let url = start, hops = 0; hops <= redirects; hops += 1) {
      const response = await askOnce(url, request, signal);
      const { status, headers } = response;
      const next = follows && REDIRECTS.includes(status) && headers.get('location');
      if (!next) return { status, headers, url, bytes: await readUpTo(maxBytes, response) };
      await response.body?.cancel();
      url = new URL(next, url).href;
    }
    throw new FetchError('too_many_redirects');
  };

  return (url, request) =>
    follow(url, request).catch((error: Error) => {
      throw new FetchError(failureOf(error));
    });
}
