import type { Log } from '@debei/server/log';
import { registerTokenIn, type Push, type PushSender } from '@debei/server/notices/push-sender';
import type { Stores } from '@debei/server/stores';

type Recorded = Push & { userId: string; tokens: string[] };

/** Logs and keeps the pushes for registered devices instead of sending them. */
export class PushRecorder implements PushSender {
  readonly pushes: Recorded[] = [];
  readonly registerToken: PushSender['registerToken'];

  constructor(
    private readonly stores: Stores,
    private readonly log: Log,
  ) {
    this.registerToken = registerTokenIn(stores);
  }

  async send(userId: string, push: Push): Promise<boolean> {
    const tokens = (await this.stores.devices.ofUsers([userId])).map(({ token }) => token).sort();
    if (tokens.length === 0) return false;
    this.pushes.push({ ...push, userId, tokens });
    this.log.info({ userId, path: push.path }, 'Recorded a push');
    return true;
  }

  to(userId: string): Recorded[] {
    return this.pushes.filter((push) => push.userId === userId);
  }
}
