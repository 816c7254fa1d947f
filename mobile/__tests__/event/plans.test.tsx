import { fireEvent, screen, within } from 'expo-router/testing-library';
import { button, press } from '../support/controls';
import { EVENT_ID, anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';

const RSVP = 'POST /events/:id/rsvp';

beforeEach(() => jest.setSystemTime(new Date('2027-06-01T10:00:00Z')));

async function show(event, routes) {
  const app = await renderApp(`/events/${EVENT_ID}`, {
    routes: { [`GET /events/${EVENT_ID}`]: anEventDetail(event), ...routes },
  });
  await pass(100);
  return app;
}

test('a yes to a full date shows as waiting at once, never as going', async () => {
  let reply;
  await show(
    { capacity: 2, counts: { going: 2, maybe: 0, no: 0 }, waitingCount: 1 },
    { [RSVP]: () => new Promise((resolve) => (reply = resolve)) },
  );
  await press('Waitlist');
  await pass(100);
  for (const text of ['You’re no. 2 on the waiting list', '2 of 2', 'Full · 2 waiting'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(button('Going')).toBeNull();

  // Answers take turns, so one that never ends would hold up the next test's.
  reply(refusal('internal'));
  await pass(100);
});

test('News offers the waiting list for a full date', async () => {
  const invitation = {
    id: 'invitation',
    seq: 1,
    eventId: EVENT_ID,
    createdAt: '2027-06-01T09:00:00.000Z',
    read: true,
    title: 'Jazz night',
    changes: [],
    question: { myAnswer: null, isWaiting: false },
  };
  await renderApp('/chats?tab=news', {
    routes: {
      'GET /activity': { items: [invitation], nextCursor: null },
      [`GET /events/${EVENT_ID}`]: anEventDetail({
        capacity: 2,
        counts: { going: 2, maybe: 0, no: 0 },
      }),
    },
  });
  expect(await screen.findByText('Waitlist')).toBeOnTheScreen();
  expect(button('Going')).toBeNull();
});

const days = ['2027-06-05', '2027-06-06'];
const poll = {
  days,
  recurrence: 'none',
  visibility: 'private',
  dateOptions: days.map((day) => `${day}T18:00:00.000Z`),
};

test('a poll is shared without a date', async () => {
  const url = 'https://example.org/i/token';
  const { services } = await show(poll, {
    'POST /events/:id/invite-link': { url },
    'GET /calendar': { items: [] },
  });
  await press('Share link');
  await pass(100);
  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    url,
    message: 'Jazz night · Which days work for you?',
  });
});

test.each([{ occurrences: [] }, { status: 'cancelled' }])(
  'a poll that has ended shows no date: %j',
  async (ended) => {
    await show({ ...poll, ...ended });
    expect(screen.getByText('No date was picked')).toBeOnTheScreen();
  },
);

test('a vote that fails is taken back', async () => {
  await show(poll, { [RSVP]: refusal('internal'), 'GET /calendar': { items: [] } });
  const yes = () =>
    within(screen.getByLabelText('Your answer for Sunday, 6 June')).getByLabelText('Going');
  fireEvent.press(yes());
  await pass(500);
  expect(yes()).not.toBeSelected();
  expect(screen.queryByText('Best day')).toBeNull();
  expect(button('Retry')).toBeOnTheScreen();
});
