import { TAKE_OVER } from '@/service-worker/messages';

/** The page names its worker, if it has one. Browsers allow it over https and on loopback only. */
const address = document.querySelector<HTMLLinkElement>('link[rel=serviceworker]')?.href;

export const hasWorker = address !== undefined && 'serviceWorker' in navigator;

/** Installs the worker, and resolves once it runs. Without one, that is never. */
export async function runningWorker(): Promise<ServiceWorkerRegistration> {
  if (address) await navigator.serviceWorker.register(address);
  return navigator.serviceWorker.ready;
}

/** Has the files that are kept for a start offline replaced by those that the server has now. */
export async function keepNewestRelease(): Promise<void> {
  if (!hasWorker) return;
  const registration = await runningWorker();
  await registration.update();
  (registration.installing ?? registration.waiting)?.postMessage(TAKE_OVER);
}
