import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import EditRoute from '@/app/events/[id]/edit';
import NewRoute from '@/app/events/new';
import { EVENT_ID, aPerson, anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { page, refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

const CREATE = 'POST /events';
const UPDATE = 'PATCH /events/:id';
const READ = 'GET /events/:id';
const EDIT = `/events/${EVENT_ID}/edit`;
const [jonas, lea] = ['Jonas', 'Lea'].map(aPerson);
const mine = (fields = {}) =>
  anEventDetail({ visibility: 'private', canEdit: true, placeId: null, place: null, ...fields });
const uuid = (digit) => `00000000-0000-4000-8000-00000000aaa${digit}`;

beforeEach(() => jest.setSystemTime(new Date('2027-06-01T10:00:00Z')));

async function open(path, routes = {}) {
  const app = await renderApp('/', {
    screens: {
      '(tabs)/_layout': () => null,
      '(tabs)/index': () => null,
      'events/new': NewRoute,
      'events/[id]/edit': EditRoute,
      'events/[id]/index': () => null,
    },
    routes: {
      'GET /friends': page([]),
      'GET /groups': page([]),
      'GET /blocks': page([]),
      'GET /places': page([]),
      [READ]: mine(),
      [CREATE]: mine(),
      [UPDATE]: mine(),
      ...routes,
    },
  });
  await act(async () => router.push(path));
  await pass(100);
  await pass(100);
  return Object.assign(app, {
    sent: (route) => app.server.requestsTo(route).map(({ body }) => body),
  });
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(300);
}

async function pickTime(field, time) {
  await press(field);
  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(`2000-01-01T${time}Z`)));
  if (isIos) await press('Done');
}

test('a title and Save are enough, however often that is tapped', async () => {
  const app = await open('/events/new');
  await press('Save');
  expect(screen.getByText('Required')).toBeOnTheScreen();

  await type('Title', ' Pizza ');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  await pass(100);
  expect(app.sent(CREATE)).toMatchObject([
    { title: 'Pizza', startAt: '2027-06-01T17:00:00.000Z', endAt: null, visibility: 'private' },
  ]);
  expect(app.getPathname()).toBe(`/events/${EVENT_ID}`);
});

test('the end must follow the start, and moves with it', async () => {
  const { sent } = await open('/events/new?title=Party');
  await pickTime(/^End time/, '18:00');
  await press('Save');
  expect(screen.getByText('End must be after start')).toBeOnTheScreen();

  await pickTime(/^End time/, '02:00');
  await press('Friday');
  await press('Save');
  expect(sent(CREATE)).toMatchObject([
    { startAt: '2027-06-04T17:00:00.000Z', endAt: '2027-06-05T00:00:00.000Z' },
  ]);
});

test('nonsense in the address is left out', async () => {
  const { sent } = await open(
    `/events/new?title=Hi&category=x&startAt=soon&endAt=2020-01-01&day=2020-13-45&placeId=1&groupId=${uuid(1)}&inviteeIds=${uuid(2)},x&visibility=public`,
  );
  await press('Save');
  expect(sent(CREATE)).toMatchObject([
    {
      category: 'other',
      startAt: '2027-06-01T17:00:00.000Z',
      endAt: null,
      placeId: null,
      groupId: null,
      inviteeIds: [],
      visibility: 'private',
    },
  ]);
});

test('choosing a group makes it a plan for all of its members', async () => {
  const members = [aUser(), { ...jonas, id: uuid(2) }, { ...lea, id: uuid(3) }];
  const group = {
    id: uuid(1),
    name: 'Kickers',
    color: '#2E7D32',
    members,
    memberIds: members.map(({ id }) => id),
  };
  const { sent } = await open('/events/new?title=Match', {
    'GET /groups': page([group]),
  });
  await press(/^Group/);
  await press(/^Kickers/, 'radio');
  await press('Save');
  expect(sent(CREATE)).toMatchObject([{ groupId: group.id, wholeGroup: true, inviteeIds: [] }]);
});

test.each([
  ['Lebacher Straße 5, Saarbrücken', /^Address in Saarbrücken/],
  ['bei uns im Garten', /^Which town/],
  ['50667 Köln', /^We can’t place this/],
])('says what it makes of %j', async (address, note) => {
  await open('/events/new');
  await press(/^Place:/);
  await type('Venue or address', address);
  await press(/^Use/);
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('an edit sends only what changed, and a refetch leaves the typing alone', async () => {
  const { sent, server, services } = await open(EDIT);
  await type('Description', 'Bring cash');
  server.routes[READ] = mine({ title: 'Renamed', description: 'Other words' });
  act(() => services.socket.receive('stale', { topic: 'event', id: EVENT_ID }));
  await pass(2000);
  expect(server.requestsTo(READ)).toHaveLength(2);
  await press('Save');
  expect(sent(UPDATE)).toEqual([{ description: 'Bring cash' }]);
});

test.each([
  ['a coming event cannot be moved into the past', '2027-06-03T05:00:00.000Z', 0],
  ['a past event can be corrected', '2027-05-30T05:00:00.000Z', 1],
])('%s', async (_, startAt, saves) => {
  const { sent } = await open(EDIT, { [READ]: mine({ startAt, endAt: null }) });
  await press('Today');
  expect(screen.queryAllByText('Must not be in the past')).toHaveLength(1 - saves);
  await press('Save');
  expect(sent(UPDATE)).toHaveLength(saves);
});

test('a series that has begun is edited at its next date, and stays a series', async () => {
  const series = mine({ startAt: '2027-05-20T17:00:00.000Z', endAt: null, recurrence: 'weekly' });
  const { sent } = await open(EDIT, { [READ]: series });
  expect(screen.queryByText('Weekly')).toBeNull();
  await press('All day', 'checkbox');
  await press('Save');
  expect(sent(UPDATE)).toEqual([
    { allDay: true, startAt: '2027-06-02T22:00:00.000Z', endAt: '2027-06-03T22:00:00.000Z' },
  ]);
});

test.each([{ canEdit: false }, { status: 'cancelled' }])('%j has no form', async (fields) => {
  await open(EDIT, { [READ]: mine(fields) });
  expect(screen.getByText('This event can’t be edited')).toBeOnTheScreen();
});

test('a refusal stands beside its field, and Retry repeats the same event', async () => {
  const { sent, server } = await open(`/events/new?title=Hi&placeId=${uuid(1)}`, {
    [CREATE]: refusal('invalid_input', { placeId: 'unknown_place' }),
  });
  await press('Save');
  expect(screen.getByText('This place no longer exists')).toBeOnTheScreen();
  await press('Clear Place');
  server.routes[CREATE] = refusal('internal');
  await press('Save');
  server.routes[CREATE] = mine();
  await press('Retry');
  const [first, ...others] = sent(CREATE).map(({ clientId }) => clientId);
  expect(others).toEqual([first, first]);
  expect(first).toEqual(expect.any(String));
});

test('a save that outruns the suggested category is the same event after a restart', async () => {
  const first = await open('/events/new', { [CREATE]: refusal('internal') });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Barbecue');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  await pass(1000);
  await pass(1000);
  const [{ clientId, category }] = first.sent(CREATE);
  expect(category).toBe('other');
  screen.unmount();

  const { sent } = await open('/events/new');
  await press('Save');
  expect(sent(CREATE)).toMatchObject([{ clientId, category: 'food' }]);
  expect(sent(UPDATE)).toEqual([{ category: 'food' }]);
});

describe('after a lost reply and a restart', () => {
  async function restarted() {
    const first = await open('/events/new', { [CREATE]: refusal('internal') });
    await type('Title', 'Barbecue');
    await pass(1000);
    await press('Save');
    await pass(1000);
    const [{ clientId }] = first.sent(CREATE);
    screen.unmount();
    return { clientId, sent: (await open('/events/new')).sent };
  }

  test('new words go on top of the event that may be saved', async () => {
    const { clientId, sent } = await restarted();
    await type('Title', 'Barbecue at mine');
    await press('Save');
    expect(sent(CREATE)).toMatchObject([{ clientId, title: 'Barbecue at mine' }]);
    expect(sent(UPDATE)).toEqual([{ title: 'Barbecue at mine' }]);
  });

  test('starting over makes another event', async () => {
    const { clientId, sent } = await restarted();
    await press('Start over');
    await type('Title', 'Cinema');
    await press('Save');
    expect(sent(CREATE)[0].clientId).not.toBe(clientId);
    expect(sent(UPDATE)).toEqual([]);
  });
});

test('offline it cannot be saved, says why and keeps what was typed', async () => {
  const { services, server } = await open('/events/new');
  await type('Title', 'Pizza');
  server.reachable = false;
  act(() => services.connectivity.set(false));
  await pass(100);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/back online/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pizza')).toBeOnTheScreen();
});

test('going back from a changed form asks first', async () => {
  const app = await open('/events/new');
  await press('Tomorrow');
  await act(async () => router.back());
  await press('Keep editing');
  expect(app.getPathname()).toBe('/events/new');
  await press('Close');
  await press('Discard');
  expect(app.getPathname()).toBe('/');
});
