import { DAY, plus, toInstant } from '@debei/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ConflictTask } from '@/components/curator/tasks/ComparingTasks';
import { ReportAction } from '@/components/safety/ReportAction';
import { press } from '../support/controls';
import { anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';
import { page, refusal } from '../support/server';
import { showMap } from '../support/showMap';
import { aUser } from '../support/users';

const user = aUser({ role: 'curator' });

it('refuses a member without asking the server', async () => {
  const { server } = await renderApp('/curator');
  expect(await screen.findByText('For curators only')).toBeOnTheScreen();
  expect(server.requestsTo('GET /curation/events')).toEqual([]);
});

it('gives both sides of a conflict their date, however near it is', () => {
  const [listed, offered] = [1, 9].map((days) => ({
    sources: [],
    startAt: plus(toInstant(Date.now()), days * DAY),
  }));
  renderScreen(<ConflictTask listed={listed} offered={offered} />, { user });
  expect(screen.getAllByText(/day, \d+ [A-Z]/)).toHaveLength(2);
});

it('lights the star at once, and puts it out if saving fails', async () => {
  let respond;
  const reply = new Promise((resolve) => (respond = resolve));
  const event = anEventDetail({ title: 'Jazz night', days: ['2099-06-05'] });
  await renderApp('/curator?section=events', {
    user,
    routes: {
      'GET /curation/waiting': { requests: 2, reports: 0 },
      'GET /curation/events': page([{ ...event, ...event.occurrence, listings: [] }]),
      'GET /sources': page([]),
      'PATCH /events/:id': () => reply,
    },
  });
  const name = 'Recommend Jazz night';
  expect(await screen.findByRole('tab', { name: 'Requests, 2 wait for you' })).toBeOnTheScreen();
  await press(name, 'switch');
  expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
  respond(refusal('internal'));
  expect(await screen.findByRole('switch', { name, checked: false })).toBeOnTheScreen();
});

it('moves a place by a tap on the platform’s map, and sends only what changed', async () => {
  Constants.expoConfig.extra = { ...Constants.expoConfig.extra, hasAndroidMapsKey: true };
  const place = {
    id: '1',
    name: 'Alte Werft',
    type: 'club',
    address: 'Uferweg 1',
    lat: 49.235,
    lng: 6.997,
    note: null,
    partner: true,
  };
  const { server } = await renderApp('/curator/place?id=1', {
    user,
    routes: {
      'GET /places/1': { ...place, events: page([]) },
      'PATCH /places/1': refusal('internal'),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Latitude'), '');
  await press('Pick on map');
  await showMap();
  fireEvent.press(await screen.findByTestId('platform-map'), {
    nativeEvent: { coordinate: { latitude: 49.4412345, longitude: 6.64 } },
  });
  await press('Use this position');
  await press('Save');

  await screen.findByText('Something went wrong on our side.');
  expect(server.requestsTo('PATCH /places/1').map(({ body }) => body)).toEqual([
    { lat: 49.44123, lng: 6.64 },
  ]);
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('49.44123');
});

it('keeps a report that could not be sent', async () => {
  const target = { kind: 'person', id: 'troll' } as const;
  const { server } = renderScreen(<ReportAction target={target} />, {
    routes: { 'POST /reports': refusal('too_many_reports') },
  });
  await press('Report person');
  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
  await press('Threat or danger', 'radio');
  expect(screen.getByText(/call the police on 110/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(/What should we know/), ' He waits outside ');
  await press('Send report');

  await screen.findByText('You can send up to 10 reports an hour.');
  expect(server.requestsTo('POST /reports')[0].body).toEqual({
    target,
    clientId: expect.any(String),
    reason: 'danger',
    note: 'He waits outside',
  });
  expect(screen.getByDisplayValue(' He waits outside ')).toBeOnTheScreen();
});

describe('an offer on a later page of the tasks', () => {
  const names = ['Chor', 'Kino', 'Theater'];
  const routes = {
    'GET /curation/waiting': { offers: 3 },
    'GET /sources': page([]),
    'GET /curation/tasks': ({ query }) => {
      const index = Number(query.cursor ?? 0);
      const name = names[index];
      const offer = {
        id: name,
        name,
        contact: 'Mara',
        address: `https://example.org/${name}`,
        createdAt: '2027-06-01T10:00:00.000Z',
      };
      const nextCursor = names[index + 1] ? String(index + 1) : null;
      return { sources: [], conflicts: [], doubles: [], venues: [], offers: [offer], nextCursor };
    },
  };

  it('comes with "Show more"', async () => {
    await renderApp('/curator', { user, routes });
    for (const name of names.slice(1)) {
      await press('Show more');
      expect(await screen.findByText(new RegExp(`example.org/${name}`))).toBeOnTheScreen();
    }
    expect(screen.getByText(/example.org\/Chor/)).toBeOnTheScreen();
    expect(screen.queryByText('Show more')).toBeNull();
  });

  it('fills the import form after a reload', async () => {
    await renderApp('/curator/import?offer=Theater', { user, routes });
    expect(await screen.findByDisplayValue('https://example.org/Theater')).toBeOnTheScreen();
  });
});
