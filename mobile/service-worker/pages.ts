import { matchPrecache } from 'workbox-precaching';

const PATIENCE_MS = 2500;
const SERVER_ONLY = /^\/(api|mail|legal|assets|_expo|\.well-known)\/|^\/[^/]+\.\w+$/;

export const isAppPage = (url: string): boolean => !SERVER_ONLY.test(new URL(url).pathname);

/**
 * The server goes first, since it draws some pages itself and knows the newest release. If it is
 * down, out of reach or slow, the kept app starts instead.
 */
export async function openPage(request: Request): Promise<Response> {
  const fromServer = fetch(request);
  const page = await Promise.race([
    fromServer.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  if (page && page.status < 500) return page;
  return (await matchPrecache('/index.html')) ?? fromServer;
}
