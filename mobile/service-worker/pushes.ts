import type { PushTarget, WebPushPayload } from '@debei/core/push';
import type { PushMessage } from './messages';
import { isAppPage } from './pages';

declare const self: ServiceWorkerGlobalScope;

const ANSWER_MS = 1000;

/** The one that was used last comes first. */
async function openPages(): Promise<WindowClient[]> {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return pages.filter(({ url }) => isAppPage(url));
}

const showsAlready = (page: WindowClient, target: PushTarget): Promise<boolean> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => resolve(data === true);
    setTimeout(resolve, ANSWER_MS, false);
    page.postMessage({ type: 'arrived', target } satisfies PushMessage, [port2]);
  });

export async function showPush({ title, body, tag, ...target }: WebPushPayload): Promise<void> {
  const inUse = (await openPages()).find(({ focused }) => focused);
  const isSeen = inUse !== undefined && (await showsAlready(inUse, target));
  // Safari ends a subscription whose pushes show nothing, so one that is seen shows for a moment.
  await self.registration.showNotification(title, {
    body,
    tag,
    data: target,
    icon: '/icon-192.png',
    badge: '/badge.png',
    silent: isSeen,
  });
  if (isSeen) for (const shown of await self.registration.getNotifications({ tag })) shown.close();
}

/** An open page goes there by itself, which keeps whatever is typed in it. */
export async function openTapped(target: PushTarget): Promise<void> {
  const [page] = await openPages();
  page?.postMessage({ type: 'tapped', target } satisfies PushMessage);
  await (page ? page.focus() : self.clients.openWindow(target.path));
}
