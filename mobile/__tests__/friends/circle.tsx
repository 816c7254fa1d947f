import { Slot } from 'expo-router';
import { CodeScreen } from '@/components/friends/CodeScreen';
import { FriendLinkScreen } from '@/components/friends/FriendLinkScreen';
import { FriendsScreen } from '@/components/friends/FriendsScreen';
import { renderApp } from '../support/renderApp';
import { page } from '../support/server';

export const aFriend = (displayName, free = null) => {
  const id = displayName.toLowerCase();
  const availability = free && { userId: id, mood: null, note: null, ...free };
  return { id, username: id, displayName, avatarUrl: null, availability };
};

export const circleRoutes = ({ friends = [], requests = [], groups = [], blocked = [] } = {}) => ({
  'GET /friends': page(friends),
  'GET /friends/requests': page(requests),
  'GET /friends/code': { url: 'https://debei.example/u/mara', origin: 'https://debei.example' },
  'GET /friends/:id/suggestions': page([]),
  'GET /groups': page(groups),
  'GET /blocks': page(blocked),
  'GET /availability': () => null,
});

/** The app with `Home` as its only tab, and the screens that friends lead to. */
export const renderCircle = (path, { Home = FriendsScreen, ...options }) =>
  renderApp(path, {
    ...options,
    screens: {
      '(tabs)/_layout': () => <Slot />,
      '(tabs)/index': Home,
      'friends/code': CodeScreen,
      'u/[username]': FriendLinkScreen,
      'events/new': () => null,
    },
  });
