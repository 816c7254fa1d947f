import { dayOf } from '@debei/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { page } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

export const NOON = '2027-06-01T10:00:00.000Z';

export function aCard(overrides = {}) {
  const card = anEventDetail(overrides);
  return { ...card, id: card.title, occurrenceDate: dayOf(card.startAt) };
}

/** Starts the app at noon on Tuesday 1 June 2027, with a server that keeps changes to the user. */
export async function openDiscover({
  me = {},
  events = [aCard()],
  routes = {},
  location = {},
  path = '/',
  reachable = true,
} = {}) {
  jest.setSystemTime(new Date(NOON));
  let user = aUser(me);
  const app = await renderApp(path, {
    user,
    reachable,
    services: { location },
    routes: {
      'GET /me': () => user,
      'PATCH /me': ({ body }) => (user = { ...user, ...body }),
      'GET /events': page(events),
      'GET /events/recommended': page([]),
      'GET /places': page([]),
      ...routes,
    },
  });
  await pass(100);
  return Object.assign(app, { lastListing: () => app.server.requestsTo('GET /events').at(-1) });
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(100);
}
