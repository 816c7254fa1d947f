export const notifications = {
  title: 'Notifications',
  off: 'Notifications are off here',
  allow: 'Tap to set them up on this device.',
  openSettings: 'Turn them on in your phone’s settings.',
  push: { title: 'Push', text: 'On your phones and in your browsers' },
  mail: { title: 'E-mail', text: 'Only when no push reaches you' },
  answers: { title: 'Answers', text: 'To events that you host. Never by e-mail.' },
  desk: { title: 'Waiting at the desk', text: 'One e-mail a day at most' },
  chat: { title: 'Messages', text: 'From chats you haven’t muted' },
  invitations: { title: 'Invitations', text: 'When friends want you along' },
  friendRequests: { title: 'Friend requests', text: 'When someone adds you' },
  changes: {
    title: 'Changes of plan',
    text: 'Time, place and dates. Cancellations are always sent.',
  },
  reminders: { title: 'Reminders', text: 'Two hours before it starts' },
};
