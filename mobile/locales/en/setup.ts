export const setup = {
  progress: 'Step {{number}} of {{total}}',
  later: 'Do the rest later',
  toEvent: 'Straight to the event',
  toGroup: 'Straight to the group',
  joined: 'You’ve joined “{{name}}”.',
  finish: 'Let’s go',
  name: {
    title: 'What’s your name?',
    text: 'This is how friends and other guests will see you.',
  },
  interests: {
    title: 'What are you into?',
    text: 'Pick what you like. You can change it at any time.',
  },
  location: {
    title: 'Where are you based?',
    text: 'See what’s on nearby, and how far it is.',
  },
  notifications: {
    title: 'Stay in the loop',
    text: 'We only get in touch about your own plans and people.',
    invitations: {
      title: 'Invitations',
      text: 'When friends want you along',
    },
    chat: {
      title: 'Messages',
      text: 'From the chats of your events',
    },
    changes: {
      title: 'Changes of plan',
      text: 'A new time, a new place or a cancellation',
    },
  },
};
