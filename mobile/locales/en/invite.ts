import { LINK_TEXTS } from '@debei/core/links/texts';

export const invite = {
  link: LINK_TEXTS.en,
  signInTitle: 'Are you in?',
  answered: {
    going: 'You’re going!',
    waiting: 'You’re on the waiting list',
    maybe: 'You’re down as a maybe',
    no: 'You’ve said that you can’t come',
  },
  undone: 'Your answer was taken back',
  share: 'Share link',
  copy: 'Copy link',
  copied: 'Link copied',
  message: '{{title}} · {{when}}. Are you in?',
  pollMessage: '{{title}} · Which days work for you?',
  prompt: {
    title: 'Now get people on board',
    text: 'Anyone with the link can join, even without the app.',
    send: 'Send a link',
  },
  friends: {
    title: 'Invite friends',
    send: 'Invite',
    sendTo_one: 'Invite {{count}} person',
    sendTo_other: 'Invite {{count}} people',
    sent_one: 'Invitation sent',
    sent_other: '{{count}} invitations sent',
    byLink: 'For everyone who isn’t on Debei yet',
    closed: 'You can’t invite anyone to this event',
    backToEvent: 'Back to the event',
  },
};
