/** Speaks the protocol of the self-hostable gorush gateway. */
import { ANDROID_CHANNEL } from '@debei/core/push';
import type { PushToken } from '@debei/core/schemas/push';
import * as z from 'zod';
import { askUpstream } from '../upstream';
import type { Parcel } from './parcel';

export const MOST_PER_REQUEST = 100;

export interface Gateway {
  url: string;
  bundleId: string;
  timeoutMs: number;
}

export interface Delivery {
  token: string;
  parcel: Parcel;
}

const gatewayReply = z.object({
  counts: z.number().optional(),
  logs: z
    .array(z.object({ notif_id: z.string().optional(), error: z.string().optional() }))
    .nullish(),
});

export const isDeadToken = (failure: string): boolean =>
  /Unregistered|NotRegistered|ExpiredToken|Requested entity was not found/i.test(failure);

const SHAPES: Record<PushToken['platform'], (parcel: Parcel, bundleId: string) => object> = {
  // No `topic` here: it would broadcast.
  android: ({ title, body: message, target, tag, secondsLeft }) => ({
    platform: 2,
    priority: 'high',
    android: { priority: 'high', ttl: `${secondsLeft}s` },
    data: { title, message, tag, channelId: ANDROID_CHANNEL, body: JSON.stringify(target) },
  }),
  ios: ({ title, body: message, target, tag, expiresAtSecond }, bundleId) => ({
    platform: 1,
    title,
    message,
    topic: bundleId,
    sound: 'default',
    expiration: expiresAtSecond,
    collapse_id: tag,
    'thread-id': target.channelId ?? target.path,
    data: { body: target },
  }),
};

/**
 * Gives for each delivery why it failed, or null. The reply is 200 either way.
 *
 * The gateway silently drops a platform that is not enabled; then the result itself is null. Only
 * `counts` tells, and some versions count an iOS push twice, so a request holds one platform.
 */
export async function postDeliveries(
  { url, bundleId, timeoutMs }: Gateway,
  platform: PushToken['platform'],
  deliveries: readonly Delivery[],
): Promise<(string | null)[] | null> {
  const notifications = deliveries.map(({ token, parcel }, index) => ({
    ...SHAPES[platform](parcel, bundleId),
    tokens: [token],
    notif_id: String(index),
  }));
  const reply = await askUpstream(`${url}/api/push`, {
    name: 'push gateway',
    signal: AbortSignal.timeout(timeoutMs),
    body: { notifications },
  });
  const { counts = notifications.length, logs } = gatewayReply.parse(reply);
  if (counts < notifications.length) return null;
  return notifications.map(
    ({ notif_id: id }) => logs?.find((entry) => entry.notif_id === id)?.error || null,
  );
}
