import { APPROVAL_LINE } from '@debei/core/chat/approval-line';
import type { Feature } from '../../platform/feature';
import { accountDeleted, accountSuspended, suspensionLifted } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { eventPublished, peopleJoined, peopleLeft } from '../events/hooks';
import { chatAlertStores } from './alert-stores';
import { addChatLine, chatLinesJob, linesForChanges } from './lines';
import { chatMailJob, unreadChatNotice } from './mail';
import { chatMemberStores } from './member-stores';
import { chatMergeStores } from './merge-stores';
import { chatMessageStores } from './message-stores';
import { withholdMessages } from './messages';
import { chatPushJob } from './push';
import { chatPushStores } from './push-stores';
import { chatRoutes } from './routes';
import { chatSocket } from './socket';

export const chatFeature: Feature = {
  stores: (db) => ({
    ...chatMemberStores(db),
    ...chatMergeStores(db),
    ...chatMessageStores(db),
    ...chatPushStores(db),
    ...chatAlertStores(db),
  }),
  routes: chatRoutes,
  socket: chatSocket,
  jobs: [chatPushJob, chatMailJob, chatLinesJob],
  notices: { unreadChat: unreadChatNotice },
  reactions: [
    linesForChanges,
    peopleJoined.on(({ stores, now }, people) => stores.chatMembers.join(people, now)),
    peopleLeft.on(({ stores }, people) => stores.chatMembers.leave(people)),
    eventPublished.on(async (tx, event) => {
      await tx.stores.chatMembers.closeHistory(event.id);
      await addChatLine(tx, event, APPROVAL_LINE);
    }),
    accountSuspended.on(withholdMessages(true)),
    suspensionLifted.on(withholdMessages(false)),
    accountDeleted.on(async ({ stores }, { userId }) => {
      await stores.chatMembers.leave(await stores.users.rowsIn('chatMembers', 'userId', userId));
      await stores.chats.revise(await stores.chatMessages.disown(userId));
    }),
  ],
  personalData: {
    'chatMembers.userId': { chats: personalRows('chatMembers', 'userId', ['eventId', 'muted']) },
    'chatBookmarks.userId': {
      chatBookmarks: personalRows('chatBookmarks', 'userId', ['eventId', 'muted', 'staysOut']),
    },
    'chatMessages.authorId': {
      messages: personalRows('chatMessages', 'authorId', ['eventId', 'text', 'sentAt', 'removed']),
    },
    'chatAlerts.userId': {
      chatMails: personalRows('chatAlerts', 'userId', ['eventId', 'mailedAt']),
    },
    'pushWindows.userId': {
      chatPushes: personalRows('pushWindows', 'userId', ['eventId', 'nextAt']),
    },
  },
};
