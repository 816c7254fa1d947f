import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { peopleJoined, peopleLeft } from '../events/hooks';
import { chatMemberStores } from './member-stores';
import { chatMessageStores } from './message-stores';
import { chatPushJob } from './push';
import { chatPushStores } from './push-stores';
import { chatRoutes } from './routes';
import { chatSocket } from './socket';

export const chatFeature: Feature = {
  stores: (db) => ({ ...chatMemberStores(db), ...chatMessageStores(db), ...chatPushStores(db) }),
  routes: chatRoutes,
  socket: chatSocket,
  jobs: [chatPushJob],
  reactions: [
    peopleJoined.on(({ stores, now }, people) => stores.chatMembers.join(people, now)),
    peopleLeft.on(({ stores }, people) => stores.chatMembers.leave(people)),
    accountDeleted.on(async ({ stores }, { userId }) => {
      await stores.chatMembers.leave(await stores.users.rowsIn('chatMembers', 'userId', userId));
      await stores.chats.revise(await stores.chatMessages.disown(userId));
    }),
  ],
  personalData: {
    'chatMembers.userId': { chats: personalRows('chatMembers', 'userId', ['eventId', 'muted']) },
    'chatMessages.authorId': {
      messages: personalRows('chatMessages', 'authorId', ['eventId', 'text', 'sentAt', 'removed']),
    },
    'pushWindows.userId': {
      chatPushes: personalRows('pushWindows', 'userId', ['eventId', 'nextAt']),
    },
  },
};
