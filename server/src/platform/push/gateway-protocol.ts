/** Speaks the protocol of the self-hostable gorush gateway. */
import { ANDROID_CHANNEL } from '@debei/core/push';
import type { PushToken } from '@debei/core/schemas/push';
import { shorten } from '@debei/core/text';
import { hash } from 'node:crypto';
import { askUpstream } from '../upstream';
import type { Push } from './push-sender';
import * as z from 'zod';

export const MOST_PER_REQUEST = 100;
/** At six bytes for an escaped character, this keeps a payload within its 4,096 bytes. */
const LONGEST = { title: 100, body: 400 };

export interface Gateway {
  url: string;
  bundleId: string;
  timeoutMs: number;
}

export interface Delivery extends PushToken {
  push: Push;
}

const gatewayReply = z.object({
  logs: z
    .array(z.object({ notif_id: z.string().optional(), error: z.string().optional() }))
    .nullish(),
});

export const isDeadToken = (failure: string): boolean =>
  /Unregistered|Requested entity was not found/i.test(failure);

function toNotification({ token, platform, push }: Delivery, bundleId: string): object {
  const { title, body, ...target } = push;
  const text = { title: shorten(title, LONGEST.title), message: shorten(body, LONGEST.body) };
  // After a timeout nobody knows what arrived. A repeat with the same tag replaces the first.
  const tag = hash('sha256', JSON.stringify(push), 'base64url');
  if (platform === 'android') {
    const data = { ...text, tag, channelId: ANDROID_CHANNEL, body: JSON.stringify(target) };
    // No `topic` here: it would broadcast.
    return { platform: 2, tokens: [token], priority: 'high', data };
  }
  return {
    ...text,
    platform: 1,
    tokens: [token],
    topic: bundleId,
    sound: 'default',
    collapse_id: tag,
    'thread-id': target.channelId ?? target.path,
    data: { body: target },
  };
}

/** Gives for each delivery why it failed, or null. The reply is 200 either way. */
export async function postDeliveries(
  { url, bundleId, timeoutMs }: Gateway,
  deliveries: readonly Delivery[],
): Promise<(string | null)[]> {
  const notifications = deliveries.map((delivery, index) => ({
    ...toNotification(delivery, bundleId),
    notif_id: String(index),
  }));
  const reply = await askUpstream(`${url}/api/push`, {
    name: 'push gateway',
    signal: AbortSignal.timeout(timeoutMs),
    body: { notifications },
  });
  const { logs } = gatewayReply.parse(reply);
  return notifications.map(
    ({ notif_id: id }) => logs?.find((entry) => entry.notif_id === id)?.error || null,
  );
}
