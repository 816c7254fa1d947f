/** Applies the 30-second rule to a chat. Its state is in the database, shared by all processes. */
import { nextStep, windowFrom, type PushWindow } from '@debei/core/chat/push-window';
import { isDeepStrictEqual } from 'node:util';
import { chatRecipients } from '../chat/access';
import type { Context, Parts } from '../context';
import type { EventRow } from '../events/tables';
import type { Job } from '../jobs/jobs';
import type { Stores } from '../stores';
import { digestChat, type Turn } from './chat-digest';
import { serveAll } from './fan-out';
import type { Recipient } from './stores';
import type { PushWindowRow } from './tables';

const byUser = <Row extends { userId: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.userId, row]));

/** Those who want and may have this chat's pushes right now. */
async function listenersOf(
  stores: Stores,
  eventId: string,
): Promise<(Recipient & { readSeq: number })[]> {
  const members = byUser((await chatRecipients(stores, eventId)).filter(({ mayPush }) => mayPush));
  return (await stores.recipients.byIds([...members.keys()]))
    .filter(({ hasDevice, notifications }) => hasDevice && notifications.chat)
    .map((recipient) => ({ ...recipient, readSeq: members.get(recipient.id)?.readSeq ?? 0 }));
}

/** Decides who gets a push now, and commits that before any is sent, so that none goes twice. */
async function takeTurns({ stores: root, clock }: Context, event: EventRow) {
  const eventId = event.id;
  // In this order, so that no message is judged by the access that someone had before it came.
  const chat = await root.chats.ofEvent(eventId);
  const listeners = await listenersOf(root, eventId);
  return root.transaction(async (stores) => {
    const { seenSeq, windows: stored } = await stores.pushWindows.lock(eventId);
    const lastSeq = Math.max(chat?.lastSeq ?? 0, seenSeq);
    const now = clock.now();
    const earlier = byUser(stored);
    // Whoever has stopped listening keeps the quiet time, but nothing waits for them.
    const running = stored.filter(({ nextAt }) => now < nextAt);
    const windows = byUser<PushWindowRow>(
      running.map((window) => ({ ...window, heldAfter: null })),
    );
    const setWindow = (userId: string, window: PushWindow): void =>
      void windows.set(userId, { eventId, userId, ...window });
    const turns: Turn[] = [];
    for (const { readSeq, ...recipient } of listeners) {
      const step = nextStep(earlier.get(recipient.id), { seenSeq, lastSeq, readSeq }, now);
      if ('after' in step) turns.push({ recipient, ...step });
      else setWindow(recipient.id, step);
    }
    const due = await digestChat(stores, event, turns, { upTo: lastSeq, now });
    for (const { recipient } of due) setWindow(recipient.id, windowFrom(now));

    const rows = [...windows.values()];
    await stores.pushWindows.markSeen(eventId, lastSeq);
    if (!isDeepStrictEqual(windows, earlier)) await stores.pushWindows.replace(eventId, rows);
    return { due, windows: rows };
  });
}

/** What could not be pushed waits for the window's end, like a message that came during it. */
function holdBack(
  { stores: root, clock }: Context,
  eventId: string,
  failed: readonly Turn[],
): Promise<PushWindowRow[]> {
  return root.transaction(async (stores) => {
    const windows = byUser((await stores.pushWindows.lock(eventId)).windows);
    for (const { recipient, after } of failed) {
      const userId = recipient.id;
      const { nextAt } = windows.get(userId) ?? windowFrom(clock.now());
      windows.set(userId, { eventId, userId, nextAt, heldAfter: after });
    }
    await stores.pushWindows.replace(eventId, [...windows.values()]);
    return [...windows.values()];
  });
}

async function wakeForHeld(
  { jobs }: Context,
  eventId: string,
  windows: readonly PushWindowRow[],
): Promise<void> {
  const held = windows.filter(({ heldAfter }) => heldAfter !== null);
  const [runAt] = held.map(({ nextAt }) => nextAt).sort();
  // With the time in the key, a slower process cannot put off what a quicker one has set.
  if (runAt)
    await jobs.add(chatPushJob, { eventId }, { runAt, key: `chat-push:${eventId}:${runAt}` });
}

export const chatPushJob: Job<{ eventId: string }> = {
  name: 'chat-push',
  async run(ctx, { eventId }) {
    const [event] = await ctx.stores.events.byIds([eventId]);
    if (!event) return;
    const { due, windows } = await takeTurns(ctx, event);
    const failed = await serveAll(ctx.log, due, ({ recipient, push }) =>
      ctx.push.send(recipient.id, push),
    );
    await wakeForHeld(
      ctx,
      eventId,
      failed.length > 0 ? await holdBack(ctx, eventId, failed) : windows,
    );
  },
};

/** Adds a job, which messages in quick succession share. Never fails: they are committed by now. */
export const pushChatMessage = (
  { jobs, log }: Pick<Parts, 'jobs' | 'log'>,
  eventId: string,
): Promise<void> =>
  jobs
    .add(chatPushJob, { eventId }, { key: `chat-push:${eventId}` })
    .catch((err: unknown) => log.warn({ err }, 'Could not queue the pushes for a message'));
