import { createHash } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { startLoopback } from './loopback';

/** An organiser's web server. `files` holds what each path answers, and `log` what was asked. */
export async function startOrganiserSite() {
  const files: Record<string, string | Buffer | RequestListener> = {};
  const log: string[] = [];
  const server = await startLoopback((request, response) => {
    const file = files[request.url];
    response.on('finish', () => log.push(`${response.statusCode} ${request.url}`));
    if (typeof file === 'function') return file(request, response);
    if (file === undefined) return response.writeHead(404).end();
    const etag = `"${createHash('sha1').update(file).digest('hex')}"`;
    const isKnown = request.headers['if-none-match'] === etag;
    return response.writeHead(isKnown ? 304 : 200, { etag }).end(isKnown ? undefined : file);
  });
  return { ...server, files, log };
}
