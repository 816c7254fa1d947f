/** Keeps the app's files for a start without a connection, and shows pushes. It caches no data. */
import { precacheAndRoute } from 'workbox-precaching';
import { TAKE_OVER } from './messages';
import { isAppPage, openPage } from './pages';
import { openTapped, showPush } from './pushes';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('fetch', (event) => {
  const { mode, method, url } = event.request;
  if (mode === 'navigate' && method === 'GET' && isAppPage(url))
    event.respondWith(openPage(event.request));
});
// A page fetches "/" to learn of a new release, so that must reach the server.
precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '' });

// Not sooner, since taking over deletes the files that pages of the earlier release still need.
self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(showPush(event.data.json()));
});
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTapped(event.notification.data));
});
