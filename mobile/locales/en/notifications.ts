export const notifications = {
  title: 'Notifications',
  off: 'Notifications are off',
  allow: 'Tap to allow them on this phone.',
  openSettings: 'Turn them on in your phone’s settings.',
  browser:
    'The browser gets no notifications: these switches are for the phone app. Without it, cancellations come by e-mail.',
  chat: { title: 'Messages', text: 'From chats you haven’t muted' },
  invitations: { title: 'Invitations', text: 'When friends want you along' },
  friendRequests: { title: 'Friend requests', text: 'When someone adds you' },
  changes: { title: 'Changes of plan', text: 'Time, place and dates. Cancellations always come.' },
  reminders: { title: 'Reminders', text: 'Two hours before it starts' },
};
