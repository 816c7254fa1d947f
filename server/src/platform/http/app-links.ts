/** Tells iOS and Android that the installed app may open this server's links. */
import phoneApp from '@debei/core/links/phone-app.json' with { type: 'json' };
import type { FastifyInstance } from 'fastify';
import type { AppSettings } from '../settings';

export function serveAppLinks(
  app: FastifyInstance,
  { IOS_APP_ID, ANDROID_CERT_SHA256 }: AppSettings,
): void {
  if (IOS_APP_ID) {
    const components = phoneApp.linkPaths.map((path) => ({ '/': `${path}*` }));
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
          package_name: phoneApp.id,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().match(/[^,\s]+/g),
        },
      },
    ]);
  }
}
