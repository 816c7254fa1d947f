import type { ClientEvents, ServerEvents, SocketReply } from '@debei/core/live';
import type { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io';
import type { Authenticate, Context, Viewer } from '../context';
import { asRefusal } from '../http/errors';
import { Refusal } from '../refusal';
import type { SocketServer } from './live';
import type * as z from 'zod';

const MAX_WAITING_EVENTS = 1000;

interface Handler<Payload> {
  schema: z.ZodType<Payload>;
  handle(viewer: Viewer, payload: Payload): Promise<void>;
  refused?(refusal: Refusal, payload: unknown): void;
}

export interface Connection {
  socket: Socket<ClientEvents, ServerEvents>;
  /** A socket's events are handled in order, each after its session was checked again. */
  on<Payload>(name: keyof ClientEvents, handler: Handler<Payload>): void;
}

export function acceptConnections(
  io: SocketServer,
  ctx: Context,
  authenticate: Authenticate,
): void {
  const listeners = ctx.features.flatMap((feature) => feature.socket?.(ctx) ?? []);

  io.use((socket, next) => {
    const sent: unknown = socket.handshake.auth.token;
    const token = typeof sent === 'string' ? sent : '';
    async function admit(): Promise<void> {
      const { id, sessionId } = await authenticate(token);
      socket.data = { token, sessionId, userId: id };
      await ctx.transaction(({ presence }) => presence.renew([sessionId], { areNew: true }));
    }
    admit().then(
      () => next(),
      (error: unknown) => next(new Error(asRefusal(error, ctx.log, 'handshake').code)),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.sessionId);
    socket.once('disconnect', () => {
      ctx
        .transaction(({ presence }) => presence.leave(socket.data.sessionId))
        .catch((err: unknown) => ctx.log.debug({ err }, 'A closed socket is left to lapse'));
    });
    let queue = Promise.resolve();
    let waiting = 0;

    async function answer<Payload>(
      name: string,
      handler: Handler<Payload>,
      payload: unknown,
    ): Promise<SocketReply> {
      try {
        const viewer = await authenticate(socket.data.token);
        const parsed = handler.schema.safeParse(payload);
        if (!parsed.success) throw new Refusal('invalid_input');
        await handler.handle(viewer, parsed.data);
        return { ok: true };
      } catch (error) {
        const refusal = asRefusal(error, ctx.log, name);
        handler.refused?.(refusal, payload);
        if (refusal.code === 'unauthorized') socket.disconnect(true);
        return { ok: false, code: refusal.code };
      }
    }

    const connection: Connection = {
      socket,
      on(name, handler) {
        // What arrives is unchecked, whatever the protocol's types say.
        (socket as EventEmitter).on(name, (payload: unknown, reply: unknown) => {
          if (++waiting > MAX_WAITING_EVENTS) socket.conn.close();
          queue = queue.then(async () => {
            waiting--;
            if (!socket.connected) return;
            const result = await answer(name, handler, payload);
            if (typeof reply === 'function') (reply as (result: SocketReply) => void)(result);
          });
        });
      },
    };
    for (const listener of listeners) listener(connection);
  });
}
