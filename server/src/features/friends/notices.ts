import { otherSideOf } from '@debei/core/friendship';
import { distinct } from '@debei/core/collections';
import { noticeKind, type Gather, type Notice } from '../notices/notice';
import type { FriendshipRow } from './tables';

const en = {
  request: 'Friend request',
  wantsFriendship: (name: string) => `${name} wants to be your friend.`,
  viewRequest: 'View request',
  accepted: 'You are now friends',
  hasAccepted: (name: string) => `${name} has accepted your request.`,
  viewFriends: 'See who is free',
};
const de: typeof en = {
  request: 'Freundschaftsanfrage',
  wantsFriendship: (name) => `${name} möchte mit dir befreundet sein.`,
  viewRequest: 'Anfrage ansehen',
  accepted: 'Ihr seid jetzt befreundet',
  hasAccepted: (name) => `${name} hat deine Anfrage angenommen.`,
  viewFriends: 'Sehen, wer Zeit hat',
};
const TEXTS = { de, en };

interface Facts {
  friendship: FriendshipRow;
}

const gather: Gather<Notice, Facts> = async ({ stores }, all) => {
  const known = new Map<string, Facts>();
  const people = distinct(all.flatMap(({ userId, notice }) => [userId, notice.actorId]));
  for (const friendship of await stores.friendships.among(people))
    for (const userId of [friendship.requesterId, friendship.addresseeId])
      known.set(userId + otherSideOf(friendship, userId), { friendship });
  return ({ userId, notice }) => known.get(userId + notice.actorId) ?? null;
};

const SHARED = { switch: 'friendRequests', icon: 'person', gather } as const;

export const friendRequestNotice = noticeKind<Notice, Facts>({
  ...SHARED,
  word(_, { friendship: { status, requesterId }, actor, locale }) {
    if (status !== 'pending' || requesterId !== actor?.id) return null;
    const texts = TEXTS[locale];
    const body = texts.wantsFriendship(`${actor.displayName} (@${actor.username})`);
    return { title: texts.request, body, path: '/friends', button: texts.viewRequest };
  },
});

export const friendAcceptedNotice = noticeKind<Notice, Facts>({
  ...SHARED,
  word(_, { friendship, actor, locale }) {
    if (friendship.status !== 'accepted' || !actor) return null;
    const texts = TEXTS[locale];
    return {
      title: texts.accepted,
      body: texts.hasAccepted(actor.displayName),
      path: '/friends',
      button: texts.viewFriends,
    };
  },
});
