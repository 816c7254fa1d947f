/** Erases what a deleted account has left behind. */
import { UNKNOWN_ADMISSION } from '@debei/core/admission';
import { DAY, plus } from '@debei/core/time';
import type { Stores } from '../../platform/context';
import type { Job } from '../../platform/jobs/jobs';
import { accountDeleted } from '../accounts/hooks';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { NOWHERE } from '../events/whereabouts';

/** Long enough for guests to see which event was cancelled, and well within the promised 30 days. */
const PURGE_AFTER_MS = 7 * DAY;

const ERASED_TITLE = { de: 'Gelöschtes Event', en: 'Deleted event' };

/** An event that others took part in holds their chat, so it stays, without its host's words. */
async function eraseEvents(stores: Stores, { id, locale }: UserRow): Promise<void> {
  const own = await stores.events.byKey('hostId', [id]);
  const events = await stores.events.lock(own.map((event) => event.id));
  const answers = await stores.answers.ofEvents(events.map((event) => event.id));
  const shared = new Set(answers.map(({ eventId }) => eventId));
  const erased = {
    ...NOWHERE,
    ...UNKNOWN_ADMISSION,
    title: ERASED_TITLE[locale],
    description: null,
    organiser: null,
    link: null,
    clientKey: null,
    cancelReason: null,
    review: null,
    reviewReason: null,
  };
  await stores.events.replace(
    events.filter((event) => shared.has(event.id)).map((event) => ({ ...event, ...erased })),
  );
  await stores.chatMessages.removeLines([...shared]);
  await stores.chats.revise([...shared]);
  await stores.events.remove(
    events.map((event) => event.id).filter((eventId) => !shared.has(eventId)),
  );
}

export const purgeDeletedAccounts: Job = {
  name: 'purge-deleted-accounts',
  everyMinutes: 60,
  isLong: true,
  async run(ctx) {
    for (const user of await ctx.stores.users.deletedBefore(
      plus(ctx.clock.now(), -PURGE_AFTER_MS),
    )) {
      try {
        await write(ctx, null, async (tx) => {
          // Once more, for what others' requests under way at the deletion may have added.
          await tx.raise(accountDeleted, { userId: user.id });
          await eraseEvents(tx.stores, user);
          await tx.stores.users.remove(user.id);
        });
      } catch (err) {
        // The next run tries again, and one account must not hold up the others.
        ctx.log.error({ err }, 'Could not purge an account');
      }
    }
  },
};
