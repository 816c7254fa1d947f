import type { PushSubscription } from '@debei/core/schemas/push';
import type { PushMessage } from '@/service-worker/messages';
import { hasWorker, runningWorker } from './serviceWorker.web';
import type { NotificationService, PushData, PushStanding } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'blocked', default: 'undetermined' } as const;

const canPush = hasWorker && 'PushManager' in window && 'Notification' in window;
const silencers = new Set<(data: PushData) => boolean>();
let tapListener: ((data: PushData) => void) | undefined;
let waitingTap: PushData | undefined;

if (canPush) {
  navigator.serviceWorker.onmessage = ({ data, ports }: MessageEvent<PushMessage>) => {
    const target = { ...data.target };
    if (data.type === 'arrived')
      ports[0]?.postMessage([...silencers].some((matches) => matches(target)));
    else if (tapListener) tapListener(target);
    else waitingTap = target;
  };
}

/** iOS pushes only to an app on the home screen. An iPad calls itself a Mac. */
function needsHomeScreen(): boolean {
  const { userAgent, maxTouchPoints } = navigator;
  const isIos =
    /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);
  return isIos && !matchMedia('(display-mode: standalone)').matches;
}

async function permission(): Promise<PushStanding> {
  if (needsHomeScreen()) return 'homeScreenOnly';
  return canPush ? PERMISSIONS[Notification.permission] : 'unsupported';
}

const installedWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  canPush ? navigator.serviceWorker.getRegistration() : undefined;

async function unsubscribe(): Promise<void> {
  const subscription = await (await installedWorker())?.pushManager.getSubscription();
  await subscription?.unsubscribe();
}

async function subscribe(applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await runningWorker();
  const ask = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const subscription = await ask().catch((error: Error) => {
    if (error.name !== 'InvalidStateError') throw error;
    // The browser holds one for another key, as after the server's database was replaced.
    return unsubscribe().then(ask);
  });
  return subscription.toJSON() as PushSubscription;
}

export const notifications: NotificationService = {
  permission,
  async request() {
    if (canPush) await Notification.requestPermission();
    return permission();
  },
  // Some browsers have their push service switched off.
  pushToken: (serverKey) =>
    serverKey()
      .then(subscribe)
      .catch(() => null),
  onPushToken: () => () => {},
  unregister: () => void unsubscribe().catch(() => {}),
  onTap(listener) {
    tapListener = listener;
    if (waitingTap) listener(waitingTap);
    waitingTap = undefined;
    return () => (tapListener = undefined);
  },
  silence(matches) {
    silencers.add(matches);
    return () => void silencers.delete(matches);
  },
  async dismissAll() {
    for (const shown of (await (await installedWorker())?.getNotifications()) ?? []) shown.close();
  },
};
