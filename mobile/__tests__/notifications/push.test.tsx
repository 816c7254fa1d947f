import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '@/api/base';
import { signedIn, signedOut, userUpdated } from '@/store/session';
import { accountRoutes, bodiesOf } from '../accounts/steps';
import { start } from '../shell/miniApp';
import { press } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

const REGISTER = 'PUT /me/push-token';
const device = (token) => ({ token, platform: Platform.OS });

/** A phone whose `answer` the test may change, as its owner would in the system's settings. */
function phone(answer, user = aUser()) {
  const options = {
    answer,
    user,
    routes: { ...accountRoutes(user), [REGISTER]: {} },
    services: {
      notifications: {
        permission: async () => options.answer,
        request: async () => (options.answer = 'granted'),
        pushToken: async () => device('first'),
      },
    },
  };
  return options;
}

async function happen(step) {
  act(() => void step());
  await pass(100);
}

describe('the device token', () => {
  test('is registered once, again when it changes, and anew for the next member', async () => {
    const app = await start('/', phone('granted'));
    const { replaceToken } = app.services.notifications;
    await pass(100);
    await happen(() => replaceToken(device('first')));
    await happen(() => replaceToken(device('second')));
    await happen(() => app.store.dispatch(signedOut('requested')));
    await happen(() => replaceToken(device('nobody’s')));
    expect(bodiesOf(app, REGISTER)).toEqual([device('first'), device('second')]);

    const user = aUser({ id: 'jonas' });
    app.server.routes['GET /me'] = user;
    await happen(() => app.store.dispatch(signedIn({ token: 'of-jonas', user })));
    expect(app.server.requestsTo(REGISTER)[2].headers.authorization).toBe('Bearer of-jonas');
  });

  test('waits for the permission that Setup asks for, and is sent again after a failure', async () => {
    const options = phone('undetermined', aUser({ setupDone: false }));
    const app = await start('/', options);
    await pass(100);
    expect(bodiesOf(app, REGISTER)).toEqual([]);

    options.answer = 'granted';
    app.server.routes[REGISTER] = refusal('internal');
    await happen(() => app.store.dispatch(userUpdated(aUser())));
    app.server.routes[REGISTER] = {};
    await pass(180_000);
    expect(bodiesOf(app, REGISTER)).toEqual([device('first'), device('first')]);
  });
});

describe('a tap', () => {
  function startedBy(push) {
    const waiting = [push];
    const onTap = (listener) => {
      waiting.splice(0).forEach(listener);
      return () => {};
    };
    return { notifications: { onTap } };
  }

  test('that starts the app opens the chat, with the tabs beneath it', async () => {
    const app = await renderApp('/', { services: startedBy({ path: '/events/7/chat' }) });
    await pass(100);
    expect(app.getPathname()).toBe('/events/7/chat');
    await happen(router.back);
    expect(app.getPathname()).toBe('/');
  });

  test('waits until Setup is done', async () => {
    const services = startedBy({ path: '/events/7' });
    const app = await start('/', { user: aUser({ setupDone: false }), services });
    await pass(100);
    expect(app.getPathname()).toBe('/setup');
    await happen(() => app.store.dispatch(userUpdated(aUser())));
    expect(app.getPathname()).toBe('/events/7');
  });

  test('in the running app opens an event once, a tab without a second set of tabs, and nothing else', async () => {
    const app = await start('/events/1');
    const tap = (path) => happen(() => app.services.notifications.tap({ path }));
    await tap('/events/7?date=2027-06-12');
    await tap('/events/7?date=2027-06-12');
    for (const path of [undefined, 7, '/i/token', '/events/7/../../i/token', '/unknown'])
      await tap(path);
    expect(app.getPathnameWithParams()).toBe('/events/7?date=2027-06-12');
    await happen(router.back);
    expect(app.getPathname()).toBe('/events/1');

    await tap('/calendar');
    expect([app.getPathname(), router.canDismiss()]).toEqual(['/calendar', false]);
    await tap('/');
    expect([app.getPathname(), router.canDismiss()]).toEqual(['/', false]);
  });
});

describe('Profile', () => {
  const HINT = /Notifications are off/;

  test('saves each switch by itself, and shows no hint while permitted', async () => {
    const app = await renderApp('/profile', phone('granted'));
    fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));
    await pass(100);
    expect(bodiesOf(app, 'PATCH /me')).toEqual([{ notifications: { reminders: false } }]);
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test.each(['undetermined', 'denied'])('asks from the hint row while %s', async (answer) => {
    const app = await renderApp('/profile', phone(answer));
    await press(HINT);
    expect(screen.queryByText(HINT)).toBeNull();
    expect(bodiesOf(app, REGISTER)).toEqual([device('first')]);
  });

  test('leads to the settings when blocked, and notices the change on return', async () => {
    const options = phone('blocked');
    const app = await renderApp('/profile', options);
    await press(HINT);
    expect(app.services.notifications.openSettings).toHaveBeenCalled();
    await happen(() => app.store.dispatch(api.internalActions.onFocusLost()));
    options.answer = 'granted';
    await happen(() => app.store.dispatch(api.internalActions.onFocus()));
    expect(screen.queryByText(HINT)).toBeNull();
    expect(bodiesOf(app, REGISTER)).toEqual([device('first')]);
  });
});
