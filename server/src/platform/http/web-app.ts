import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { CommandError } from '../command';
import { Refusal } from '../refusal';
import { sendRefusal } from './errors';

/** The browser version of the app. */
export interface WebApp {
  /** The HTML that starts it. */
  page(): Promise<string>;
  /** Answers every address that no route of the server takes. */
  serve(app: FastifyInstance): Promise<void>;
  /** The addresses of its fonts. A file's name starts with its family. */
  fonts?: string[];
  /** What its scripts need beyond the content security policy. */
  scriptSources?: string[];
  /** Where else it is served, and calls the API from. */
  otherOrigins?: string[];
}

export const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);

const HASHED_NAME = /[0-9a-f]{32}/;
const FILE_ADDRESS = /^\/(_expo|assets|\.well-known)\/|^\/[^/?]+\.\w+(\?|$)/;

/** Serves the folder that `expo export` wrote. */
export async function exportedWebApp(root: string): Promise<WebApp> {
  const html = await readFile(join(root, 'index.html'), 'utf8').catch(() => {
    throw new CommandError('The browser app is not built. Run "npm run build" first.');
  });
  const files = await readdir(root, { recursive: true });
  return {
    page: async () => html,
    fonts: files
      .filter((file) => file.endsWith('.ttf'))
      .map((file) => `/${file.replaceAll(sep, '/')}`),
    async serve(app) {
      await app.register(fastifyStatic, {
        root,
        index: false,
        wildcard: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          void reply.header(
            'cache-control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      app.setNotFoundHandler(({ method, url }, reply) =>
        ['GET', 'HEAD'].includes(method) && !FILE_ADDRESS.test(url)
          ? sendPage(reply, html)
          : sendRefusal(reply, new Refusal('not_found')),
      );
    },
  };
}
