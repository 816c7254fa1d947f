export const shell = {
  offline: 'Offline',
  notificationChannel: 'Chats and plans',
  home: 'Go to start',
  notSaved: { title: 'No connection', text: 'This will load as soon as you’re back online.' },
  failed: 'That didn’t load',
  notFound: { title: 'Nothing here', text: 'This link is incomplete or out of date.' },
  crashed: {
    title: 'Something went wrong',
    text: 'This screen couldn’t be shown. Check your connection and try again.',
  },
};
