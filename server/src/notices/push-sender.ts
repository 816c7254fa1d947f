import type { PushTarget } from '@debei/core/push';
import type { Stores } from '../stores';
import type { DeviceRow } from './tables';

export interface Push extends PushTarget {
  title: string;
  body: string;
}

export interface PushSender {
  /**
   * Sends to all of a member's devices. True if one took it, false if there is none to send to.
   * Rejects only if none took it, so that trying again repeats nothing.
   */
  send(userId: string, push: Push): Promise<boolean>;
  /** The token is this member's until the session ends or someone else registers it. */
  registerToken(
    userId: string,
    token: string,
    device: Pick<DeviceRow, 'platform' | 'sessionId'>,
  ): Promise<void>;
}

export const registerTokenIn =
  (stores: Stores): PushSender['registerToken'] =>
  (userId, token, device) =>
    stores.devices.put({ ...device, userId, token });
