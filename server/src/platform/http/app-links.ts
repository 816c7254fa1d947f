/** Tells iOS and Android that the installed app may open this server's links. */
import type { FastifyInstance } from 'fastify';
import type { AppSettings } from '../settings';

// Both as in mobile/app.config.ts.
/** Android's package name, and the bundle id on iOS. */
export const APP_ID = 'app.debei';
const LINK_PATHS = ['/i/', '/g/', '/u/', '/events/', '/verify'];

export function serveAppLinks(
  app: FastifyInstance,
  { IOS_APP_ID, ANDROID_CERT_SHA256 }: AppSettings,
): void {
  if (IOS_APP_ID) {
    const components = LINK_PATHS.map((path) => ({ '/': `${path}*` }));
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().match(/[^,\s]+/g),
        },
      },
    ]);
  }
}
