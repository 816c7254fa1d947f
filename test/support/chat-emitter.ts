import type { ErrorCode } from '@debei/core/errors';
import type { ChatMessage } from '@debei/core/schemas/chat';
import type { Person } from '@debei/core/schemas/user';

/**
 * Stands in for the chat server inside the test's own process. It acknowledges every message,
 * unless a test sets `refusal` or `losesAnswers`.
 */
export class ChatEmitter {
  readonly messages: ChatMessage[] = [];
  /** The text of every `message` event, repeats included. */
  readonly received: string[] = [];
  refusal: { code: ErrorCode; retryAfterMs?: number } | null = null;
  losesAnswers = false;
  private readonly connections = new Set<(name: string, payload?: unknown) => void>();

  /** Takes the place of the app's socket service. */
  socketFor(author: Person) {
    const subscriptions = new Set<{ name: string; listener: (payload: unknown) => void }>();
    const fire = (name: string, payload?: unknown) => {
      for (const each of [...subscriptions]) if (each.name === name) each.listener(payload);
    };
    const socket = {
      isConnected: () => this.connections.has(fire),
      connect: () => {
        this.connections.add(fire);
        fire('connect');
      },
      drop: () => void (this.connections.delete(fire) && fire('disconnect')),
      open() {
        socket.connect();
        return socket.drop;
      },
      on(name: string, listener) {
        const subscription = { name, listener };
        subscriptions.add(subscription);
        return () => void subscriptions.delete(subscription);
      },
      emit: (name: string, sent) => {
        if (name === 'message' && socket.isConnected())
          void Promise.resolve().then(() => this.answer(fire, { ...sent, author }));
      },
    };
    return socket;
  }

  /** Stores a message without telling anyone. */
  store({ channelId, author, text, clientId = text, sentAt = new Date().toISOString() }) {
    const id = `message-${this.messages.length + 1}`;
    const seq = this.textsIn(channelId).length + 1;
    const authorId = author?.id ?? null;
    const message = { id, channelId, seq, authorId, author, text, sentAt, clientId };
    this.messages.push(message);
    return message;
  }

  broadcast(name: string, payload: unknown) {
    for (const fire of this.connections) fire(name, payload);
  }

  post(message) {
    this.broadcast('message:new', this.store(message));
  }

  textsIn(channelId: string) {
    return this.messages.filter((each) => each.channelId === channelId).map(({ text }) => text);
  }

  /** What `GET /events/:id/messages` would give. */
  page(channelId: string, { after, cursor, limit = 50 }: Record<string, unknown> = {}) {
    const all = this.messages.filter((each) => each.channelId === channelId);
    const lastSeq = all.length;
    const toSeq = Math.min(after === undefined ? +(cursor ?? lastSeq) : +after + +limit, lastSeq);
    const fromSeq = +(after ?? Math.max(0, toSeq - +limit)) + 1;
    const items = all.slice(fromSeq - 1, toSeq);
    return { items, nextCursor: null, fromSeq, toSeq, lastSeq, edition: 'first' };
  }

  private answer(reply, sent) {
    const { clientId, channelId, text } = sent;
    this.received.push(text);
    if (this.refusal) return reply('message:error', { clientId, ...this.refusal });
    const earlier = this.messages.find((each) => each.clientId === clientId);
    const message = earlier ?? this.store(sent);
    if (this.losesAnswers) return;
    reply('message:ack', { id: message.id, clientId, channelId, seq: message.seq });
    if (!earlier) this.broadcast('message:new', message);
  }
}
