import { act, fireEvent, screen } from 'expo-router/testing-library';
import { serverOrigin } from '@/services/serverOrigin';
import { button, press } from '../support/controls';
import { EVENT_ID, aPerson, anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';

const RSVP = 'POST /events/:id/rsvp';
const SATURDAYS = ['2027-06-05', '2027-06-12'];

beforeEach(() => jest.setSystemTime(new Date('2027-06-01T10:00:00Z')));

async function show(event = {}, { routes, services, query = '' } = {}) {
  const app = await renderApp(`/events/${EVENT_ID}${query}`, {
    services,
    routes: { [`GET /events/${EVENT_ID}`]: anEventDetail(event), ...routes },
  });
  await pass(100);
  return app;
}

test('shows what, when, where and who', async () => {
  await show({
    description: 'Three bands',
    organiser: 'Jazz club',
    counts: { going: 24, maybe: 6, no: 0 },
    attendees: [{ ...aPerson('Jonas Weber'), answer: 'going' }],
  });
  for (const text of [
    'Jazz night',
    'Saturday, 20:00 to 23:00',
    'Alte Werft, Saarbrücken · 1.2 km',
    '24 going · 6 maybe',
    'Jonas and 23 others',
    'Three bands',
    'Jazz club',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(button('Invite friends')).toBeOnTheScreen();
  expect(button(/^More tools/)).toBeNull();
});

test.each([true, false])('the collapsed bar keeps Edit for who may edit: %s', async (canEdit) => {
  await show({ canEdit });
  await fireEvent.scroll(screen.getByText('Saturday, 20:00 to 23:00'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });
  // The second is among the tools at the foot.
  expect(screen.queryAllByRole('button', { name: 'Edit' })).toHaveLength(canEdit ? 2 : 0);
  expect(screen.queryAllByRole('button', { name: 'Add to my calendar' })).toHaveLength(
    canEdit ? 0 : 1,
  );
});

test.each([
  [4, 'Mara, Jonas, Lea and Samir', false],
  [9, 'Mara, Jonas, Lea and 6 others', true],
])('of %i going, friends are counted only if some go unnamed', async (going, names, isCounted) => {
  const attendees = ['Mara', 'Jonas', 'Lea', 'Samir'].map((name) => ({
    ...aPerson(name),
    answer: 'going',
  }));
  await show({ counts: { going, maybe: 0, no: 0 }, attendees, friendsGoingCount: 4 });
  expect(screen.getByText(names)).toBeOnTheScreen();
  expect(screen.queryByText('4 friends are going') !== null).toBe(isCounted);
});

test('an answer shows at once, and is taken back if it fails', async () => {
  let reply;
  await show({}, { routes: { [RSVP]: () => new Promise((resolve) => (reply = resolve)) } });
  await press('Going');
  expect(button('Going')).toBeSelected();
  expect(screen.getByText('1 going')).toBeOnTheScreen();

  reply(refusal('internal'));
  await pass(100);
  expect(button('Going')).not.toBeSelected();
  expect(screen.getByText('Something went wrong on our side.')).toBeOnTheScreen();
});

test('quick taps reach the server in order', async () => {
  const replies = [];
  const { server } = await show(
    {},
    { routes: { [RSVP]: () => new Promise((resolve) => replies.push(resolve)) } },
  );
  const sent = () => server.requestsTo(RSVP).map(({ body }) => body.answer);
  await press('Going');
  await press('Maybe');
  expect(sent()).toEqual(['going']);

  replies[0](anEventDetail({ myAnswer: 'going' }));
  await pass(100);
  expect(sent()).toEqual(['going', 'maybe']);
  expect(button('Maybe')).toBeSelected();
  replies[1](anEventDetail({ myAnswer: 'maybe' }));
  await pass(100);
});

test('an answer is for the date that was chosen, even before that date has loaded', async () => {
  const { server } = await show({ days: SATURDAYS }, { routes: { [RSVP]: anEventDetail() } });
  server.routes[`GET /events/${EVENT_ID}`] = () => new Promise(() => {});
  await press(/^Saturday, 12 June/);
  await press('No');
  await press(/Only this date/);
  await press('Going');
  await press(/All dates/);
  expect(server.requestsTo(RSVP).map(({ body }) => body)).toEqual([
    { answer: 'no', occurrenceDate: '2027-06-12' },
    { answer: 'going', replaceDates: true },
  ]);
});

test('offline, dates still switch and an answer is refused', async () => {
  const { server, services } = await show({ days: SATURDAYS });
  server.reachable = false;
  await act(async () => services.connectivity.set(false));
  await press(/^Saturday, 12 June/);
  expect(screen.getByText('Saturday, 12 June, 20:00 to 23:00')).toBeOnTheScreen();
  await press('Going');
  await press(/All dates/);
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(button('Going')).not.toBeSelected();
});

test.each([
  [{ status: 'cancelled' }, 'This event is cancelled.'],
  [{ days: ['2027-05-29'], occurrences: [] }, 'This event is over.'],
  [{ canTakePart: false, visibility: 'friends', review: 'pending' }, /only to review it/],
])('nobody answers or shares with %j', async (event, reason) => {
  await show(event);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  for (const name of ['Going', 'Share link', 'Invite friends']) expect(button(name)).toBeNull();
});

test('a broken date in the address is ignored', async () => {
  const { server } = await show({}, { query: '?date=2027-02-30' });
  expect(server.requestsTo(`GET /events/${EVENT_ID}`)[0].query).toEqual({});
});

test.each(['not_found', 'invalid_input'])('%s leads on to Discover', async (code) => {
  const app = await show({}, { routes: { [`GET /events/${EVENT_ID}`]: refusal(code) } });
  await press('Discover other events');
  expect(app.getPathname()).toBe('/');
});

test('watches the event on every connection, until the screen is left', async () => {
  const { socket } = (await show()).services;
  socket.emit.mockClear();
  act(() => socket.receive('connect'));
  expect(socket.emit).toHaveBeenCalledWith('watch', { eventId: EVENT_ID });
  await press('Back');
  expect(socket.emit).toHaveBeenCalledWith('watch', { eventId: null });
});

describe('the device', () => {
  const url = `${serverOrigin}/events/${EVENT_ID}`;
  const routes = {
    'GET /events/:id/calendar.ics': () =>
      new Response('BEGIN:VCALENDAR', { headers: { 'content-type': 'text/calendar' } }),
  };

  test('gets the plain address, the calendar entry and the position', async () => {
    const { calendarApp, sharing, mapsApp } = (await show({}, { routes })).services;
    for (const name of ['Share link', 'Add to my calendar', 'Route']) await press(name);
    expect(sharing.shareLink).toHaveBeenCalledWith({
      url,
      message: 'Jazz night · Sat 5 Jun 2027, 20:00. Are you in?',
    });
    expect(calendarApp.add).toHaveBeenCalledWith({
      title: 'Jazz night',
      startAt: '2027-06-05T18:00:00.000Z',
      endAt: '2027-06-05T21:00:00.000Z',
      allDay: false,
      location: 'Alte Werft, Uferweg 1',
      notes: url,
      url,
    });
    expect(sharing.shareFile).not.toHaveBeenCalled();
    expect(mapsApp.show).toHaveBeenCalledWith({
      lat: 49.235,
      lng: 6.997,
      label: 'Alte Werft',
      approximate: false,
    });
  });

  test('gets the calendar file if it has no form for an entry', async () => {
    const services = { calendarApp: { add: () => Promise.reject(new Error('No calendar')) } };
    const { sharing } = (await show({}, { routes, services })).services;
    await press('Add to my calendar');
    await pass(100);
    expect(sharing.shareFile).toHaveBeenCalledWith({
      name: 'Jazz night.ics',
      mimeType: 'text/calendar',
      text: 'BEGIN:VCALENDAR',
    });
  });

  test('may refuse: the address is then copied, and the link shown', async () => {
    const refuse = () => Promise.reject(new Error('Refused'));
    const services = { sharing: { shareLink: refuse }, mapsApp: { show: refuse } };
    const { sharing } = (await show({}, { routes, services })).services;
    await press('Route');
    expect(sharing.copy).toHaveBeenCalledWith('Alte Werft, Uferweg 1');
    await press('Share link');
    expect(screen.getByText(url)).toBeOnTheScreen();
  });
});
