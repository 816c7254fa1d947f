import AsyncStorage from '@react-native-async-storage/async-storage';
import { Slot } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import ChatRoute from '@/app/events/[id]/chat';
import { InboxScreen } from '@/components/news/InboxScreen';
import { ChatsButton } from '@/components/chat/list/ChatsButton';
import { SignOutRow } from '@/components/profile/account/SignOutRow';
import { renderApp } from '../support/renderApp';
import { page } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

export { ChatEmitter } from '../../../test/support/chat-emitter';

export const mara = aUser();
export const jonas = aUser({ id: 'jonas', username: 'jonas', displayName: 'Jonas' });

const screens = {
  '(tabs)/_layout': () => <Slot />,
  '(tabs)/index': ChatsButton,
  '(auth)/sign-in': () => null,
  account: SignOutRow,
  chats: InboxScreen,
  'events/[id]/chat': ChatRoute,
};

/** The app with two chats, whose events and channels are both called `football` and `brunch`. */
export async function start(chats, path, { user = mara, reachable = true, chat } = {}) {
  const summaryOf = (id) => ({
    eventId: id,
    channelId: id,
    title: `Our ${id}`,
    category: 'sport',
    startAt: '2027-06-02T16:00:00.000Z',
    allDay: false,
    status: 'active',
    access: 'write',
    joined: true,
    muted: false,
    unread: 0,
    lastMessage: null,
    goingCount: 2,
    ...chat,
  });
  const idIn = ({ route }) => route.split('/')[2];
  const app = await renderApp(path, {
    user,
    reachable,
    screens,
    services: reachable ? { socket: chats.socketFor(user) } : {},
    routes: {
      'GET /chats': page(['football', 'brunch'].map(summaryOf)),
      'GET /events/:id/chat': (request) => summaryOf(idIn(request)),
      'GET /events/:id/messages': (request) => chats.page(idIn(request), request.query),
      'PUT /events/:id/chat/read': {},
      'POST /auth/logout': {},
    },
  });
  await pass(1000);
  return app;
}

export async function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pass(100);
}

export const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
