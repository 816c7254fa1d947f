export const account = {
  password: {
    set: 'Set a password',
    change: 'Change password',
    text: 'Saving signs you out on other devices. You can still sign in by e-mail link.',
    current: 'Current password',
    mailed: 'Sent to {{email}}',
    saved: 'Password saved',
  },
  download: {
    label: 'Download my data',
    hint: 'A copy as a JSON file',
    failed: 'The file couldn’t be saved.',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out on this device?',
    unreachable: {
      title: 'Debei can’t be reached',
      text: 'Your data is cleared from this device now. The sign-out is completed as soon as Debei is open here with a connection. Until then, notifications may still arrive.',
      confirm: 'Sign out anyway',
    },
  },
  deletion: {
    label: 'Delete my account',
    title: 'Delete your account?',
    text: 'This can’t be undone. Here’s what happens:',
    consequences: {
      profile:
        'Your profile, friendships and answers are removed at once, and you’re signed out everywhere.',
      events: 'Your coming events are cancelled, and the guests are told.',
      groups: 'Your groups pass to their longest-standing member.',
      messages: 'Your chat messages stay, under “Deleted user”.',
      rest: 'Everything else is erased within 30 days.',
    },
    confirm: 'Delete account for good',
    keep: 'Keep my account',
    done: 'Your account has been deleted.',
  },
};
