import type { PushTarget } from '@debei/core/push';
import type { PushToken } from '@debei/core/schemas/push';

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
    device: Pick<PushToken, 'platform'> & { sessionId: string },
  ): Promise<void>;
}
