import type { Log } from '@debei/server/log';
import type { Push, PushSender } from '@debei/server/notices/push-sender';
import type { Stores } from '@debei/server/stores';

/** Logs and keeps pushes instead of sending them. */
export class PushRecorder implements PushSender {
  readonly pushes: (Push & { userId: string })[] = [];

  constructor(
    _stores: Stores,
    private readonly log: Log,
  ) {}

  async send(userId: string, push: Push): Promise<void> {
    this.pushes.push({ ...push, userId });
  }

  async registerToken(userId: string): Promise<void> {
    this.log.debug({ userId }, 'Registered a device');
  }
}
