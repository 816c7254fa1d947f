import { ERRORS, type ErrorCode } from '../errors';
import type { ClientSocket, ServerEvents } from '../live';
import {
  OutboxStorage,
  type KeyValueStorage,
  type UnsentMessage,
  type WrittenMessage,
} from './outbox-storage';

const ACK_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 500;
/** After so many, a message that makes the server fail stops holding up the others. */
const TRIES_AFTER_A_FAULT = 5;

export interface OutgoingMessage extends UnsentMessage {
  /** Its number in the chat, once the server has acknowledged it. */
  seq?: number;
}

export type SendingStatus = 'queued' | 'sent' | 'failed';

export function statusOf({ seq, refusal }: OutgoingMessage): SendingStatus {
  if (refusal) return 'failed';
  return seq ? 'sent' : 'queued';
}

interface Attempt {
  message: UnsentMessage;
  tries: number;
  /** Runs while an answer, or the time for the next try, is awaited. */
  timer?: ReturnType<typeof setTimeout>;
}

function isWorthRetrying(code: ErrorCode, tries: number): boolean {
  if (code === 'internal') return tries < TRIES_AFTER_A_FAULT;
  // A newer server may use codes that this release does not know.
  const status = ERRORS[code]?.[0];
  return code === 'conflict' || status === 401 || status === 429 || status === 503;
}

/**
 * Sends one member's messages, each only after the one before it was answered. A message is on the
 * device before it leaves and until it is acknowledged; the server ignores repeats of a `clientId`.
 */
export class Outbox {
  private readonly storage: OutboxStorage;
  private readonly listeners = new Set<() => void>();
  private userId: string | null = null;
  private unsent: UnsentMessage[] = [];
  /** Kept so that they stay on screen until their chat has caught up with them. */
  private acknowledged: OutgoingMessage[] = [];
  private snapshot: readonly OutgoingMessage[] = [];
  private attempt: Attempt | null = null;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(
    device: KeyValueStorage,
    private readonly socket: ClientSocket,
  ) {
    this.storage = new OutboxStorage(device);
  }

  /** The acknowledged ones, then the others in the order of sending. */
  readonly messages = (): readonly OutgoingMessage[] => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Drops everyone else's messages, and sends this member's until the result is called. */
  open(userId: string): () => void {
    this.userId = userId;
    const stops = [
      this.socket.on('connect', this.refresh),
      this.socket.on('disconnect', () => this.endAttempt()),
      this.socket.on('message:ack', this.onAck),
      this.socket.on('message:error', this.onRefusal),
    ];
    this.changeInBackground(() => this.storage.clear({ except: userId }));
    return () => {
      for (const stop of stops) stop();
      this.endAttempt();
      this.userId = null;
      this.acknowledged = [];
      this.show([]);
    };
  }

  /** Resolves once the message is on the device, and rejects if it could not be put there. */
  add(message: WrittenMessage): Promise<void> {
    return this.change((userId) => this.enqueue(userId, message));
  }

  /** Puts a refused message at the end of the queue. */
  retry(clientId: string): Promise<void> {
    return this.change(async (userId) => {
      const message = this.unsent.find((each) => each.clientId === clientId);
      if (message?.refusal) await this.enqueue(userId, message);
    });
  }

  discard(clientId: string): Promise<void> {
    return this.change((userId) => this.storage.remove(userId, clientId));
  }

  /** Drops every message on the device, whoever wrote it. */
  clear(): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.clear();
      this.show([]);
    });
  }

  /** Reads the device again, where another tab may have changed something. */
  readonly refresh = (): void => this.changeInBackground(async () => {});

  private async enqueue(userId: string, message: WrittenMessage): Promise<void> {
    const position = ((await this.storage.read(userId)).at(-1)?.position ?? 0) + 1;
    const writtenAt = new Date().toISOString();
    await this.storage.write(userId, { ...message, writtenAt, position, refusal: null });
  }

  private sendNext(): void {
    const message = this.unsent.find(({ refusal }) => !refusal);
    if (!message || this.attempt?.timer || !this.socket.isConnected()) return;
    const { channelId, clientId, text } = message;
    const attempt = { message, tries: (this.attemptAt(clientId)?.tries ?? 0) + 1 };
    this.attempt = attempt;
    this.tryAgainIn(attempt, ACK_TIMEOUT_MS);
    this.socket.emit('message', { channelId, clientId, text });
  }

  private readonly onAck: ServerEvents['message:ack'] = ({ clientId, seq }) => {
    const attempt = this.attemptAt(clientId);
    if (!attempt) return;
    this.settle(attempt, async (userId) => {
      await this.storage.remove(userId, clientId);
      this.acknowledged.push({ ...attempt.message, seq });
    });
  };

  private readonly onRefusal: ServerEvents['message:error'] = (refusal) => {
    const { clientId, code, retryAfterMs } = refusal;
    const attempt = this.attemptAt(clientId);
    if (!attempt) return;
    const { message, tries } = attempt;
    if (isWorthRetrying(code, tries)) {
      const backOff = Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), ACK_TIMEOUT_MS);
      this.tryAgainIn(attempt, retryAfterMs ?? backOff);
    } else {
      this.settle(attempt, (userId) => this.storage.write(userId, { ...message, refusal: code }));
    }
  };

  /** If the outcome cannot be stored, the attempt runs out and the server is asked again. */
  private settle(attempt: Attempt, store: (userId: string) => Promise<void>): void {
    this.changeInBackground(async (userId) => {
      // A message that went out twice is answered twice.
      if (!this.attemptAt(attempt.message.clientId)) return;
      await store(userId);
      this.endAttempt();
    });
  }

  private attemptAt(clientId: string): Attempt | null {
    return this.attempt?.message.clientId === clientId ? this.attempt : null;
  }

  private tryAgainIn(attempt: Attempt, ms: number): void {
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(() => {
      attempt.timer = undefined;
      this.refresh();
    }, ms);
  }

  private endAttempt(): void {
    clearTimeout(this.attempt?.timer);
    this.attempt = null;
  }

  /** The device has the last word: what is shown and sent is read back from it after each change. */
  private async change(work: (userId: string) => Promise<void>): Promise<void> {
    const { userId } = this;
    if (!userId) throw new Error('The outbox is closed');
    await this.inTurn(async () => {
      await work(userId);
      const unsent = await this.storage.read(userId);
      if (this.userId !== userId) {
        this.acknowledged = [];
        return;
      }
      this.show(unsent);
      this.sendNext();
    });
  }

  /** A failure loses nothing, and the next change or connection tries again. */
  private changeInBackground(work: (userId: string) => Promise<void>): void {
    this.change(work).catch(() => undefined);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(work);
    this.lastChange = done.catch(() => undefined);
    return done;
  }

  private show(unsent: UnsentMessage[]): void {
    if (unsent.length + this.acknowledged.length + this.snapshot.length === 0) return;
    this.unsent = unsent;
    this.snapshot = [...this.acknowledged, ...unsent];
    for (const listener of this.listeners) listener();
  }
}
