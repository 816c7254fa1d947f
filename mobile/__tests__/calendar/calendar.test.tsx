import { atLocal, dayOf } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { palettes } from '@/theme/colors';
import { button } from '../support/controls';
import { aPerson } from '../support/events';
import { renderApp } from '../support/renderApp';
import { page, refusal } from '../support/server';
import { pass } from '../support/time';

const anItem = (title, source, start, fields = {}) => {
  const startAt = atLocal(...start.split(' '));
  return {
    eventId: title,
    title,
    source,
    occurrenceDate: dayOf(startAt),
    startAt,
    endAt: null,
    allDay: false,
    recurrence: 'none',
    status: 'active',
    lat: null,
    lng: null,
    goingCount: 0,
    ...fields,
  };
};

const items = [
  anItem('Dinner', 'friends', '2027-06-01 17:00', { hostName: 'Lea' }),
  anItem('Football', 'own', '2027-06-01 20:00', { color: GROUP_COLORS.green, goingCount: 9 }),
  anItem('Camp', 'own', '2027-06-04 16:00', { endAt: atLocal('2027-06-06', '12:00') }),
  anItem('Football', 'own', '2027-06-08 20:00', { myAnswer: 'no' }),
  anItem('Hike', 'own', '2027-07-17 10:00'),
];
const readings = [1, 2, 3, 4, 5].map((n) => anItem(`Reading ${n}`, 'public', '2027-06-01 15:00'));

async function openCalendar({ routes, ...options } = {}) {
  jest.setSystemTime(new Date(atLocal('2027-06-01', '12:00')));
  const app = await renderApp('/', {
    ...options,
    screens: {
      '(tabs)/_layout': () => <Slot />,
      '(tabs)/index': CalendarScreen,
      'events/new': () => null,
    },
    routes: {
      'GET /calendar': ({ query }) => ({ ...query, items, publicCounts: { '2027-06-01': 5 } }),
      'GET /calendar/:day/public': page(readings),
      'GET /calendar/invitations': page([]),
      'GET /friends': page([]),
      'GET /availability': () => null,
      ...routes,
    },
  });
  await pass(500);
  return app;
}

const expectRows = (...texts) => {
  const rows = screen.queryAllByTestId('agenda-row');
  expect(rows).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
};

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(300);
}

async function drag(gesture, translation) {
  const still = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  fireGestureHandler(getByGestureTestId(gesture), [still, { ...still, ...translation }]);
  await pass(300);
}

test('own plans come first, in their group’s colour, and the public list is folded', async () => {
  await openCalendar();
  expectRows(/Football9 going/, /DinnerBy Lea/, /Reading 1/, /Reading 2/, /Reading 3/);
  const today = button(/1 June, Today, 1 plan of yours, 1 event of friends, 5 public events/);
  const dots = within(today).getAllByTestId('dot');
  [GROUP_COLORS.green, palettes.light.grey, palettes.light.accent].forEach((color, index) =>
    expect(dots[index]).toHaveStyle({ backgroundColor: color }),
  );
  await press('2 more public events');
  expect(screen.getByText('Reading 5')).toBeOnTheScreen();
});

test('a long event says on each day how much of it that day has', async () => {
  await openCalendar();
  await press(/, 4 June/);
  expectRows('from16:00CampUntil 6 Jun');
  await press(/, 5 June/);
  expectRows('All dayCampUntil 6 Jun');
  await press(/, 6 June/);
  expectRows('until12:00Camp');
});

test('drags fold the month and turn its pages, and a new event starts on the selected day', async () => {
  const app = await openCalendar();
  await drag('month-fold', { translationY: 20 });
  expect(button(/, 8 June/)).toBeNull();
  await drag('month-swipe', { translationX: -120 });
  expectRows(/FootballYou declined/);
  expect(button('Tuesday, 8 June')).toBeSelected();

  await drag('month-fold', { translationY: 120 });
  expect(button('Wednesday, 30 June')).toBeOnTheScreen();
  await drag('month-swipe', { translationX: -120 });
  await press(/, 17 July/);
  await press('Create event');
  expect(app.getPathnameWithParams()).toBe('/events/new?day=2027-07-17');
});

test('toggles, this month and the next are there after a restart with no connection', async () => {
  const first = await openCalendar();
  await press('Public', 'checkbox');
  await pass(5000);
  first.unmount();

  await openCalendar({ reachable: false });
  expect(screen.getByRole('checkbox', { name: 'Public' })).not.toBeChecked();
  expectRows(/Football/, /Dinner/);
  await press('Show the whole month');
  await press('Next month');
  await press(/, 17 July/);
  expectRows(/Hike/);
});

test('an invitation to one date is answered for that date, and stays open if that fails', async () => {
  const invitation = {
    ...anItem('Quiz', 'friends', '2027-06-10 19:00', { recurrence: 'weekly' }),
    id: 'quiz',
    counts: { going: 1, maybe: 0, no: 0 },
    invitedBy: aPerson('Lea'),
    invitedDate: '2027-06-10',
  };
  const { server } = await openCalendar({
    routes: {
      'GET /calendar/invitations': page([invitation]),
      'POST /events/quiz/rsvp': refusal('internal'),
    },
  });
  await press('Going');
  expect(button('Going')).not.toBeSelected();

  server.routes['POST /events/quiz/rsvp'] = {};
  server.routes['GET /calendar/invitations'] = page([]);
  await press('Retry');
  expect(server.requestsTo('POST /events/quiz/rsvp')[1].body).toEqual({
    answer: 'going',
    occurrenceDate: '2027-06-10',
  });
  expect(screen.queryByText('Lea invites you')).toBeNull();
});

test('what is over stands last and apart, and a series that goes on says so', async () => {
  const today = [anItem('Run', 'own', '2027-06-01 06:00'), items[0]];
  const laterDates = [{ title: 'Football', source: 'own', occurrenceDate: '2027-06-03' }];
  await openCalendar({
    routes: {
      'GET /calendar': ({ query }) => ({ ...query, items: today, publicCounts: {}, laterDates }),
    },
  });
  expectRows(/Dinner/, /Run/);
  expect(screen.getByText('Earlier today')).toBeOnTheScreen();
  expect(screen.getByText('Football goes on')).toBeOnTheScreen();
});
