export const device = {
  push: {
    offer: 'Turn on notifications',
    offerText: 'Hear at once when the plan changes or someone writes.',
    decline: 'No notifications, thanks',
    on: 'Notifications are on for this device.',
    unsupported: 'This browser can’t show notifications from Debei.',
    blocked:
      'This browser blocks notifications from Debei. You can allow them in its settings for this site.',
    failed:
      'Notifications are allowed, but couldn’t be set up on this device yet. We’ll keep trying.',
  },
  homeScreen: {
    hint: 'Put Debei on your Home Screen first. Here’s how.',
    title: 'Debei on your Home Screen',
    text: 'An iPhone or iPad shows notifications only for apps on its Home Screen. It takes half a minute, and no App Store.',
    share: { title: 'Tap Share', text: 'In Safari’s bar, or behind its three dots' },
    add: { title: 'Add to Home Screen', text: 'It’s further down in the list' },
    open: { title: 'Open Debei from there', text: 'Sign in once more, and allow notifications' },
    done: 'Got it',
  },
  feed: {
    heading: 'Your own calendar',
    title: 'Calendar subscription',
    hint: 'Keeps your plans up to date',
    text: 'Everything you host, or said going or maybe to, shows in your calendar, which may take a few hours to notice a change.',
    open: { title: 'Open in calendar app', text: 'On an iPhone or Mac, or with Outlook' },
    copy: {
      title: 'Copy address',
      text: 'For Google Calendar on the web: Other calendars, From URL',
    },
    copied: 'Address copied',
    noCalendar: 'No calendar app opened. Copy the address instead.',
    private: 'Keep it to yourself: whoever has this address sees your plans.',
    reset: {
      label: 'Reset address',
      question: 'Reset the address?',
      text: 'The old one stops working at once. Your own calendars will need the new one.',
      confirm: 'Reset',
      done: 'The old address no longer works',
    },
  },
};
