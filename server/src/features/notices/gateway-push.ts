import { groupBy } from '@debei/core/collections';
import { plus, SECOND } from '@debei/core/time';
import DataLoader from 'dataloader';
import type { Parts } from '../../platform/context';
import { APP_ID } from '../../platform/http/app-links';
import {
  isDeadToken,
  MOST_PER_REQUEST,
  postDeliveries,
  type Delivery,
} from '../../platform/push/gateway-protocol';
import type { PushSender } from '../../platform/push/push-sender';
import type { ServerSettings } from '../../platform/settings';

const TIMEOUT_MS = 8 * SECOND;
/** A gateway that hangs is left alone for this long, or it would tie up every job worker. */
const REST_MS = 15 * SECOND;

export const registerTokenIn =
  ({ transaction }: Pick<Parts, 'transaction'>): PushSender['registerToken'] =>
  (userId, token, device) =>
    transaction(({ devices }) => devices.put({ ...device, userId, token }));

export function createGatewayPush(
  { PUSH_GATEWAY_URL: url, IOS_APP_ID }: Pick<ServerSettings, 'PUSH_GATEWAY_URL' | 'IOS_APP_ID'>,
  { stores, transaction, clock, log }: Pick<Parts, 'stores' | 'transaction' | 'clock' | 'log'>,
  timeoutMs = TIMEOUT_MS,
): PushSender {
  const registerToken = registerTokenIn({ transaction });
  if (!url) {
    log.info('PUSH_GATEWAY_URL is not set: no pushes are sent, and cancellations go by e-mail');
    return { registerToken, send: async () => false };
  }
  const gateway = { url, timeoutMs, bundleId: IOS_APP_ID?.replace(/^\w+\./, '') ?? APP_ID };
  let restsUntil = '';

  // Pushes that are sent together share one query and as few requests as may be.
  const devices = new DataLoader(
    async (userIds: readonly string[]) => {
      const ofUser = groupBy(await stores.devices.ofUsers(userIds), ({ userId }) => userId);
      return userIds.map((userId) => ofUser.get(userId) ?? []);
    },
    { cache: false },
  );
  const failures = new DataLoader(
    async (deliveries: readonly Delivery[]) => {
      if (clock.now() < restsUntil) throw new Error('The push gateway has just timed out');
      return postDeliveries(gateway, deliveries).catch((error: Error) => {
        if (error.name === 'TimeoutError') restsUntil = plus(clock.now(), REST_MS);
        throw error;
      });
    },
    { cache: false, maxBatchSize: MOST_PER_REQUEST },
  );

  async function deliver(delivery: Delivery): Promise<boolean> {
    const failure = await failures.load(delivery);
    if (!failure) return true;
    if (!isDeadToken(failure)) throw new Error(`The push gateway reports: ${failure}`);
    await transaction((inside) => inside.devices.remove([delivery.token]));
    return false;
  }

  return {
    registerToken,
    async send(userId, push) {
      const outcomes = await Promise.allSettled(
        (await devices.load(userId)).map((device) => deliver({ ...device, push })),
      );
      if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value)) return true;
      const failed = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failed) throw failed.reason;
      return false;
    },
  };
}
