import { expect, type Page } from '@playwright/test';

/** Waits until the worker has kept the app and serves the page. */
export async function installed(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 60_000 },
  );
  return page.context().serviceWorkers().at(-1);
}

/**
 * Has the browser hand out this subscription, so that it never turns to its maker's push service,
 * and answers its permission prompt with yes. Takes effect from the next page load.
 */
export async function subscribeAs(page: Page, subscription: object) {
  const context = page.context();
  await context.exposeFunction('allowPushes', () => context.grantPermissions(['notifications']));
  await context.addInitScript(`
    PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
      window.subscribedWith = applicationServerKey;
      return { toJSON: () => (${JSON.stringify(subscription)}) };
    };
    Notification.requestPermission = async () => {
      await allowPushes();
      while (Notification.permission !== 'granted') await new Promise((go) => setTimeout(go, 20));
    };`);
}

/** Hands a push to the service worker, as DevTools' Push button does. */
export async function deliverPush(page: Page, { title, body, tag, path, channelId }) {
  const devTools = await page.context().newCDPSession(page);
  let registrationId;
  devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
    registrationId ??= registrations[0]?.registrationId;
  });
  await devTools.send('ServiceWorker.enable');
  await expect.poll(() => registrationId).toBeDefined();
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(page.url()).origin,
    registrationId,
    data: JSON.stringify({ title, body, tag, path, channelId }),
  });
}
