import type { DevicePlatform } from '@debei/core/push';
import { registerTokenIn } from '@debei/server/features/devices/push-sender';
import type { Storage, Stores } from '@debei/server/platform/context';
import type { Push, PushSender } from '@debei/server/platform/push/push-sender';

type Recorded = Push & { userId: string; tokens: string[] };

/** Keeps the pushes for registered devices instead of sending them. */
export class PushRecorder implements PushSender {
  readonly pushes: Recorded[] = [];
  readonly registerToken: PushSender['registerToken'];

  onPush?: (push: Push) => void;
  private readonly stores: Stores;

  constructor(storage: Storage) {
    this.stores = storage.stores;
    this.registerToken = registerTokenIn(storage);
  }

  async send(userId: string, push: Push): Promise<boolean> {
    const tokens = (await this.stores.devices.ofUsers([userId])).map(({ token }) => token).sort();
    if (tokens.length === 0) return false;
    this.pushes.push({ ...push, userId, tokens });
    this.onPush?.(push);
    return true;
  }

  async platformsOf(userId: string): Promise<DevicePlatform[]> {
    const devices = await this.stores.devices.ofUsers([userId]);
    return [...new Set(devices.map(({ platform }) => platform))].sort();
  }

  to(userId: string): Recorded[] {
    return this.pushes.filter((push) => push.userId === userId);
  }
}
