/**
 * Unsent messages on the device. Each has a key of its own, so two browser tabs never write over
 * each other's. Unlike a cache they cannot be fetched again: when the format changes, raise
 * `VERSION` and let `decode` bring the earlier ones up to date.
 */
import type { ErrorCode } from '../errors';
import type { NewMessage } from '../schemas/chat';
import type { Instant } from '../time';

const PREFIX = 'debei.outbox.';
const VERSION = 1;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface WrittenMessage extends NewMessage {
  eventId: string;
}

export interface UnsentMessage extends WrittenMessage {
  writtenAt: Instant;
  /** Its place in the queue, which no change of the device's clock upsets. */
  position: number;
  /** Why the server refused it. It then waits for its author to retry or discard it. */
  refusal: ErrorCode | null;
}

/** What this release cannot read stays where it is, for one that can. */
function decode(json: string | null): UnsentMessage[] {
  try {
    const { version, ...message } = JSON.parse(json ?? '') as UnsentMessage & { version: number };
    return version === VERSION ? [message] : [];
  } catch {
    return [];
  }
}

const prefixOf = (userId: string): string => `${PREFIX}${userId}.`;

export class OutboxStorage {
  constructor(private readonly device: KeyValueStorage) {}

  /** In the order of sending. */
  async read(userId: string): Promise<UnsentMessage[]> {
    const keys = await this.keysUnder(prefixOf(userId));
    const stored = await Promise.all(keys.map((key) => this.device.getItem(key)));
    return stored.flatMap(decode).sort((a, b) => a.position - b.position);
  }

  write(userId: string, message: UnsentMessage): Promise<void> {
    const json = JSON.stringify({ version: VERSION, ...message });
    return this.device.setItem(prefixOf(userId) + message.clientId, json);
  }

  remove(userId: string, clientId: string): Promise<void> {
    return this.device.removeItem(prefixOf(userId) + clientId);
  }

  async clear({ except }: { except?: string } = {}): Promise<void> {
    for (const key of await this.keysUnder(PREFIX))
      if (!except || !key.startsWith(prefixOf(except))) await this.device.removeItem(key);
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.device.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  }
}
