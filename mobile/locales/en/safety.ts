export const safety = {
  report: { event: 'Report event', message: 'Report message', person: 'Report person' },
  shared: {
    event: 'Our team gets the event’s text and address, but not its guests or chat.',
    message: 'Our team gets this one message, but not the rest of the chat.',
    person: 'Our team gets their name and picture, so tell us below what happened.',
  },
  anonymous: 'The report is shown without your name.',
  why: 'What’s wrong?',
  reason: {
    spam: 'Spam or scam',
    harassment: 'Harassment or hate',
    inappropriate: 'Offensive content',
    misleading: 'False or misleading',
    danger: 'Threat or danger',
    other: 'Something else',
  },
  emergency: 'If someone is in danger right now, call the police on 110.',
  note: 'What should we know?',
  send: 'Send report',
  sent: 'Thank you. Our team will look at it.',
};
