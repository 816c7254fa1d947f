import type { Notice, NoticeKind } from '../notices/notice';

const en = {
  request: 'Friend request',
  wantsFriendship: (name: string) => `${name} wants to be your friend.`,
};
const de: typeof en = {
  request: 'Freundschaftsanfrage',
  wantsFriendship: (name) => `${name} möchte mit dir befreundet sein.`,
};
const TEXTS = { de, en };

export const friendRequestNotice: NoticeKind = {
  switch: 'friendRequests',
  async describe({ stores }, { actorId }: Required<Notice>, [addresseeId = actorId]) {
    const [actor] = await stores.users.people([actorId]);
    const request = await stores.friendships.between([actorId, addresseeId]);
    if (!actor || request?.status !== 'pending' || request.requesterId !== actorId) return null;
    return {
      userIds: [addresseeId],
      pushIn: (locale) => ({
        title: TEXTS[locale].request,
        body: TEXTS[locale].wantsFriendship(`${actor.displayName} (@${actor.username})`),
        path: '/friends',
      }),
    };
  },
};
