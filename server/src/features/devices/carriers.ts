/** The two ways to a device: the operator's gateway for phones, and Web Push for browsers. */
import type { PushToken } from '@debei/core/schemas/push';
import { plus, SECOND } from '@debei/core/time';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import type { Parts } from '../../platform/context';
import {
  isDeadToken,
  MOST_PER_REQUEST,
  postDeliveries,
  type Delivery,
  type Gateway,
} from '../../platform/push/gateway-protocol';
import type { Outcome, Parcel } from '../../platform/push/parcel';
import { postWebPush } from '../../platform/push/web-protocol';
import { ensurePushKeys } from './keys';
import type { DeviceRow } from './tables';

/** A gateway that hangs is left alone for this long, or it would tie up every job worker. */
const REST_MS = 15 * SECOND;
/** Hundreds at once would use up each other's time limit, and hold up requests, while encrypting. */
const BROWSERS_AT_ONCE = 32;

export interface Carrier {
  deliver(device: DeviceRow, parcel: Parcel): Promise<Outcome>;
  /** False while it is known to drop what it is given. */
  serves(): boolean;
}

export function gatewayCarrier(
  gateway: Gateway,
  platform: PushToken['platform'],
  { clock, log }: Pick<Parts, 'clock' | 'log'>,
): Carrier {
  let restsUntil = '';
  let enabled = true;

  async function post(deliveries: readonly Delivery[]): Promise<(Outcome | Error)[]> {
    if (clock.now() < restsUntil) throw new Error('The push gateway has just timed out');
    const failures = await postDeliveries(gateway, platform, deliveries).catch((error: Error) => {
      if (error.name === 'TimeoutError') restsUntil = plus(clock.now(), REST_MS);
      throw error;
    });
    if (enabled && !failures)
      log.warn(`The push gateway drops pushes: set its ${platform}.enabled`);
    enabled = failures !== null;
    if (!failures) return deliveries.map(() => 'unserved');
    return failures.map((failure) => {
      if (!failure) return 'taken';
      return isDeadToken(failure) ? 'gone' : new Error(`The push gateway reports: ${failure}`);
    });
  }

  // Pushes that are sent together share as few requests as may be.
  const outcomes = new DataLoader(post, { cache: false, maxBatchSize: MOST_PER_REQUEST });
  return {
    deliver: ({ token }, parcel) => outcomes.load({ token, parcel }),
    serves: () => enabled,
  };
}

export function webCarrier(
  publicUrl: string,
  parts: Pick<Parts, 'stores' | 'transaction' | 'http'>,
): Carrier {
  // Pushes that are sent together share the keys and one limit, so other jobs never wait for them.
  const batches = new DataLoader(
    async (endpoints: readonly string[]) => {
      const sender = { http: parts.http, keys: await ensurePushKeys(parts), publicUrl };
      const inTurn = pLimit(BROWSERS_AT_ONCE);
      return endpoints.map(() => ({ sender, inTurn }));
    },
    { cache: false },
  );
  return {
    async deliver({ token: endpoint, keys }, parcel) {
      if (!keys) return 'gone';
      const { sender, inTurn } = await batches.load(endpoint);
      return inTurn(() => postWebPush(sender, { endpoint, keys }, parcel));
    },
    serves: () => true,
  };
}
