/** For each kind of thing that can be reported: what a report keeps of it, and how it is removed. */
import type { ReportKind } from '@debei/core/vocabulary';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { profileChanged } from '../accounts/hooks';
import { newUser } from '../accounts/new-user';
import { requireChat } from '../chat/access';
import { removeMessage } from '../chat/messages';
import { openEvent, withDescription } from '../events/access';
import { removeEvent } from '../events/service';
import type { ReportRow } from './tables';

interface Target {
  /** Refuses what the reporter cannot see. */
  snapshot(
    ctx: Context,
    reporter: Actor,
    id: string,
  ): Promise<Pick<ReportRow, 'subjectId' | 'text'> & Partial<Pick<ReportRow, 'picture'>>>;
  /** Does nothing if it is gone already. */
  remove(tx: Write, id: string): Promise<void>;
}

const event: Target = {
  async snapshot(ctx, reporter, id) {
    const event = await withDescription(ctx, (await openEvent(ctx, reporter, id)).event);
    const texts = [
      event.title,
      event.freeAddress,
      event.description,
      event.organiser,
      event.link,
      event.price,
      event.ticketLink,
      event.picture?.credit,
    ];
    return {
      subjectId: event.hostId,
      picture: event.picture,
      text: texts.filter(Boolean).join('\n'),
    };
  },

  async remove(tx, id) {
    const [found] = await tx.stores.events.lock([id]);
    if (found) await removeEvent(tx, found);
  },
};

const message: Target = {
  async snapshot(ctx, reporter, id) {
    const [found] = await ctx.stores.chatMessages.byIds([id]);
    if (!found) throw new Refusal('not_found');
    await requireChat(ctx.stores, reporter, found.eventId);
    return { subjectId: found.authorId, text: found.text };
  },

  remove: removeMessage,
};

const person: Target = {
  // Names and pictures are open to every member.
  async snapshot({ stores }, _reporter, id) {
    const [found] = await stores.users.people([id]);
    if (!found) throw new Refusal('not_found');
    return { subjectId: id, text: `${found.displayName}\n@${found.username}` };
  },

  /** Takes the picture away, and gives them neutral names like a new member's. */
  async remove(tx, id) {
    const { stores, now } = tx;
    const [user] = await stores.users.lock([id]);
    if (!user?.email) return;
    const { displayName, username } = newUser(user.email, user.locale, now);
    if (!(await stores.users.rename(id, username))) throw new Refusal('conflict');
    await stores.avatars.removeOfUser(id);
    await stores.users.update(id, { displayName, avatarId: null });
    markStale(tx, [id], { topic: 'me' });
    await tx.raise(profileChanged, { userId: id });
  },
};

export const TARGETS: Record<ReportKind, Target> = { event, message, person };
