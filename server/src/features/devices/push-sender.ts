import phoneApp from '@debei/core/links/phone-app.json' with { type: 'json' };
import { groupBy } from '@debei/core/collections';
import type { DevicePlatform } from '@debei/core/push';
import { SECOND } from '@debei/core/time';
import DataLoader from 'dataloader';
import type { Parts } from '../../platform/context';
import { pack, type Parcel } from '../../platform/push/parcel';
import type { PushSender } from '../../platform/push/push-sender';
import type { ServerSettings } from '../../platform/settings';
import { gatewayCarrier, webCarrier, type Carrier } from './carriers';
import type { DeviceRow } from './tables';

const GATEWAY_TIMEOUT_MS = 8 * SECOND;

export const registerTokenIn =
  ({ transaction }: Pick<Parts, 'transaction'>): PushSender['registerToken'] =>
  (userId, token, device) =>
    transaction(({ devices }) => devices.put({ ...device, userId, token }));

export function createPushSender(
  settings: Pick<ServerSettings, 'PUBLIC_URL' | 'PUSH_GATEWAY_URL' | 'IOS_APP_ID'>,
  parts: Pick<Parts, 'stores' | 'transaction' | 'http' | 'clock' | 'log'>,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PushSender {
  const { PUBLIC_URL, PUSH_GATEWAY_URL: url, IOS_APP_ID } = settings;
  const { stores, transaction, clock, log } = parts;
  if (!url) log.info('PUSH_GATEWAY_URL is not set: the phone apps get e-mails in place of pushes');
  const bundleId = IOS_APP_ID?.replace(/^\w+\./, '') ?? phoneApp.id;
  const carriers: Partial<Record<DevicePlatform, Carrier>> = {
    web: webCarrier(PUBLIC_URL, parts),
    ...(url && {
      ios: gatewayCarrier({ url, timeoutMs, bundleId }, 'ios', parts),
      android: gatewayCarrier({ url, timeoutMs, bundleId }, 'android', parts),
    }),
  };

  // Pushes that are sent together share one query.
  const devices = new DataLoader(
    async (userIds: readonly string[]) => {
      const ofUser = groupBy(await stores.devices.ofUsers(userIds), ({ userId }) => userId);
      return userIds.map((userId) => ofUser.get(userId) ?? []);
    },
    { cache: false },
  );

  async function deliver(device: DeviceRow, parcel: Parcel): Promise<boolean> {
    const outcome = await carriers[device.platform]?.deliver(device, parcel);
    if (outcome === 'gone') await transaction((inside) => inside.devices.remove([device.token]));
    return outcome === 'taken';
  }

  return {
    registerToken: registerTokenIn(parts),
    async send(userId, push) {
      const parcel = pack(push, clock.now());
      const outcomes = await Promise.allSettled(
        (await devices.load(userId)).map((device) => deliver(device, parcel)),
      );
      if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value)) return true;
      const failed = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failed) throw failed.reason;
      return false;
    },
    async platformsOf(userId) {
      const platforms = new Set((await devices.load(userId)).map(({ platform }) => platform));
      return [...platforms].filter((platform) => carriers[platform]?.serves()).sort();
    },
  };
}
