import type { DevicePlatform, PushTarget } from '@debei/core/push';
import type { PushSubscription } from '@debei/core/schemas/push';
import type { Instant } from '@debei/core/time';

export interface Push extends PushTarget {
  title: string;
  body: string;
  /** A device that is out of reach until then does not get it any more. */
  expiresAt?: Instant;
}

export interface Device {
  platform: DevicePlatform;
  sessionId: string;
  /** A browser's, to encrypt for. */
  keys?: PushSubscription['keys'] | null;
}

export interface PushSender {
  /**
   * Sends to all of a member's devices. True if one took it, false if there is none to send to.
   * Rejects only if none took it, so that trying again repeats nothing.
   */
  send(userId: string, push: Push): Promise<boolean>;
  /** The token is this member's until the session ends or someone else registers it. */
  registerToken(userId: string, token: string, device: Device): Promise<void>;
  /** The kinds of device on which a push would reach this member now. */
  platformsOf(userId: string): Promise<DevicePlatform[]>;
}
