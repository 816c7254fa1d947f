/** Applies the 30-second rule to a chat. Its state is in the database, shared by all processes. */
import { takesPart } from '@debei/core/chat/access';
import { nextStep, windowFrom } from '@debei/core/chat/push-window';
import { inLine } from '../../platform/db/in-line';
import type { Job } from '../../platform/jobs/jobs';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { sees } from '../events/access';
import type { EventRow } from '../events/tables';
import { serveAll } from '../notices/fan-out';
import { digestChat, type Turn } from './push-digest';
import type { PushWindowRow } from './tables';

async function wakeForHeld(tx: Write, eventId: string): Promise<void> {
  const runAt = await tx.stores.pushWindows.nextDue(eventId);
  // With the time in the key, a slower process cannot put off what a quicker one has set.
  if (runAt) tx.queue(chatPushJob, { eventId }, { runAt, key: `chat-push:${eventId}:${runAt}` });
}

/**
 * Decides who gets a push now. Their messages stay held until it has gone, so if it fails or the
 * process dies, it goes at the window's end.
 */
async function takeTurns(tx: Write, event: EventRow) {
  const { stores, now } = tx;
  const eventId = event.id;
  const seenSeq = await stores.pushWindows.lock(eventId);
  if (seenSeq === undefined) return null;
  // In this order, so that no message is judged by the access that someone had before it came.
  const lastSeq = (await stores.chats.ofEvent(eventId))?.lastSeq ?? 0;
  const listeners = await stores.pushWindows.listeners(eventId, now);

  const turns: Turn[] = [];
  const windows: PushWindowRow[] = [];
  for (const recipient of listeners) {
    const { id: userId, nextAt, heldAfter, readSeq, ties, attends } = recipient;
    if (!sees(event, userId, ties) || !takesPart(event, { userId, attends })) continue;
    const step = nextStep(
      nextAt ? { nextAt, heldAfter } : undefined,
      { seenSeq, lastSeq, readSeq },
      now,
    );
    if ('after' in step) turns.push({ recipient, ...step });
    else if (step.heldAfter !== heldAfter) windows.push({ eventId, userId, ...step });
  }
  const due = await digestChat(stores, event, turns, { upTo: lastSeq, now });
  for (const { recipient, after } of due)
    windows.push({ eventId, userId: recipient.id, ...windowFrom(now), heldAfter: after });

  await stores.pushWindows.markSeen(eventId, lastSeq);
  await stores.pushWindows.removeEnded(eventId, now);
  await stores.pushWindows.put(windows);
  await wakeForHeld(tx, eventId);
  return { due, lastSeq, window: windowFrom(now) };
}

export const chatPushJob: Job<{ eventId: string }> = {
  name: 'chat-push',
  async run(ctx, { eventId }) {
    const [event] = await ctx.stores.events.byIds([eventId]);
    if (!event) return;
    const turns = await inLine(`chat-push:${eventId}`, () =>
      write(ctx, null, (tx) => takeTurns(tx, event)),
    );
    if (!turns) return;
    const { due, lastSeq, window } = turns;
    const wasTaken = new Map<string, boolean>();
    await serveAll(ctx.log, due, async ({ recipient: { id }, push }) =>
      wasTaken.set(id, await ctx.push.send(id, push)),
    );
    const settled = [...wasTaken.keys()];
    if (settled.length === 0) return;

    await write(ctx, null, async (tx) => {
      const { pushWindows, chatAlerts } = tx.stores;
      const seenSeq = await pushWindows.lock(eventId);
      if (seenSeq === undefined) return;
      // A run for later messages has passed these people over, since theirs were held.
      const heldAfter = seenSeq > lastSeq ? lastSeq : null;
      await pushWindows.put(settled.map((userId) => ({ ...window, eventId, userId, heldAfter })));
      await chatAlerts.notePushed(
        eventId,
        settled.filter((id) => wasTaken.get(id)),
        lastSeq,
      );
      if (heldAfter !== null) await wakeForHeld(tx, eventId);
    });
  },
};
