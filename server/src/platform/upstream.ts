import { urlToHttpOptions } from 'node:url';

interface Question {
  /** Names the server in errors. */
  name: string;
  signal: AbortSignal;
  /** Posted as JSON. */
  body?: object;
}

/** Gives the JSON reply of a server that the operator runs. */
export async function askUpstream(
  address: string,
  { name, signal, body }: Question,
): Promise<unknown> {
  const url = new URL(address);
  // fetch refuses an address that holds a password, and would quote it into the log.
  const { auth } = urlToHttpOptions(url);
  url.username = url.password = '';
  const headers = new Headers(body && { 'content-type': 'application/json' });
  if (auth) headers.set('authorization', `Basic ${Buffer.from(auth).toString('base64')}`);
  const posted = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(url, { signal, headers, ...posted }).catch((error: Error) => {
    throw error.cause instanceof Error ? error.cause : error;
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The ${name} answered ${response.status}`);
  }
  return response.json().catch((error: Error) => {
    // The parser's own message would quote the reply, which may repeat what was sent.
    throw error instanceof SyntaxError ? new Error(`The ${name} sent no valid JSON`) : error;
  });
}
