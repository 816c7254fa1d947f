import { GROUP_LINK_TEXTS } from '@debei/core/links/group-texts';

export const company = {
  meet: {
    title: 'Meet people',
    meetup: 'Open meetup',
    switch: 'I’d like to meet people',
    switchHint:
      'For this event only. Others who say so see your name, picture and shared interests.',
    switchHintSeries:
      'For this date only. Others who say so see your name, picture and shared interests.',
    others_one: 'One person here would like to meet people.',
    others_other: '{{count}} people here would like to meet others.',
    sayYes: 'Answer “Going” to join in.',
    first: 'You’re the first. Whoever else says so shows up here.',
    shared: 'You both like: {{interests}}',
  },
  before: {
    action: 'Meet beforehand',
    hint: 'A private plan with its own chat',
    title: 'Before: {{title}}',
    afterwards: 'Afterwards',
  },
  meetup: {
    showHost: 'Show my name',
    showHostOn: 'Everyone sees you as the host.',
    showHostOff: 'Strangers see it only if you write in the chat.',
    editNote:
      'This event is public. A new time or listed venue shows at once. New words, an address of your own or a new picture go to a curator first.',
    leaves:
      'Saving takes it out of Discover until a curator has looked. Those who answered keep it.',
    againTitle: 'Waiting for review again',
    again:
      'It’s out of Discover until a curator has seen your changes. Those who answered keep it.',
    reason: 'The curators wrote: “{{reason}}”',
    removed: 'The host has taken you off the guest list.',
    hostSees: 'The host sees everyone who answers.',
  },
  review: {
    named: 'Shown as the host',
    unnamed: 'Not named to strangers',
    edited: 'Edited since approval',
    why: 'Why not?',
    whyHint: 'The host reads this, and can change the event and ask again.',
    whyExample: 'Please take out the phone number.',
    suspensionNote: 'A note for them',
    suspensionHint: 'They get a mail with the reported offence, this note and whom to write to.',
  },
  met: {
    title: 'People you met',
    add: 'Send {{name}} a friend request',
    pass: 'Don’t suggest {{name}}',
  },
  team: {
    whole: 'For the whole group',
    wholeOn: 'All members are invited, later ones too.',
    wholeOff: 'Only those you pick are invited.',
    plans: 'Plans',
    share: 'Invite by link',
    shareHint: 'They needn’t be your friends',
    message: 'Join “{{name}}” on Debei.',
    reset: 'Reset link',
    resetTitle: 'Reset the group’s link?',
    resetText: 'The link shared so far stops working. Those who joined stay.',
    resetDone: 'Link reset. Share again for a new one.',
    invitations: 'Group invitations',
    from: 'From {{name}}',
    fromGuests: 'Make a group from the guests',
    fromGuestsText:
      'Everyone who said going or maybe gets an invitation in your name, and joins by accepting it.',
    fromGuestsSeries: 'This series becomes a plan for the whole group.',
    invited: 'Group created. Your guests are invited.',
    link: GROUP_LINK_TEXTS.en,
  },
  block: {
    youLeave: 'You leave: {{names}}',
    theyLeave: 'They leave these, and links that let them in stop working: {{names}}',
    warning: 'Blocked, and a guest too: {{names}}',
    warningText: 'They aren’t told about you, and see neither your name nor your messages.',
  },
  linkEnded:
    '{{name}} was removed. The link they joined by no longer works; share again for a new one.',
  declined: 'Request declined',
};
