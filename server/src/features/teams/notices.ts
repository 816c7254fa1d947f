import { byId, distinct } from '@debei/core/collections';
import type { GroupRow } from '../groups/tables';
import { noticeKind, type Notice } from '../notices/notice';

export type GroupInvitation = Notice & { groupId: string };

const TEXTS = {
  en: { invites: (name: string) => `${name} invites you to this group.`, view: 'View invitation' },
  de: {
    invites: (name: string) => `${name} lädt dich in diese Gruppe ein.`,
    view: 'Einladung ansehen',
  },
};

export const groupInvitationNotice = noticeKind<GroupInvitation, { group: GroupRow }>({
  switch: 'invitations',
  icon: 'group',
  async gather({ stores }, all) {
    const groupIds = distinct(all.map(({ notice }) => notice.groupId));
    const groups = byId(await stores.groups.byIds(groupIds));
    const open = new Set(
      (await stores.groupInvitations.ofGroups(groupIds)).map(
        ({ groupId, userId }) => groupId + userId,
      ),
    );
    return ({ notice: { groupId }, userId }) => {
      const group = groups.get(groupId);
      return group && open.has(groupId + userId) ? { group } : null;
    };
  },
  word: (_, { group, actor, locale }) =>
    actor && {
      title: group.name,
      body: TEXTS[locale].invites(actor.displayName),
      path: '/friends',
      button: TEXTS[locale].view,
    },
});
