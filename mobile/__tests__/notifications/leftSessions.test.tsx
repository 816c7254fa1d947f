import { start } from '../shell/miniApp';
import { press } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { testTokenStorage } from '../support/services';
import { pass } from '../support/time';

const LOG_OUT = 'POST /auth/logout';
const ended = ({ server }) =>
  server.requestsTo(LOG_OUT).map(({ headers }) => headers.authorization);

test('a sign-out without the server ends the session once it is back', async () => {
  const app = await renderApp('/profile', { routes: { [LOG_OUT]: {} } });
  app.server.reachable = false;
  for (const name of ['Sign out', 'Sign out', 'Sign out anyway']) await press(name);
  expect(app.services.notifications.unregister).toHaveBeenCalled();
  expect(await app.services.leftTokens.load()).toBe('token-of-mara');

  app.server.reachable = true;
  await pass(60_000);
  expect(ended(app)).toEqual(['Bearer token-of-mara']);
  expect(await app.services.leftTokens.load()).toBeNull();
});

test('sessions left before a restart are ended without signing the next member out', async () => {
  const leftTokens = testTokenStorage('older old');
  const app = await start('/', {
    services: { leftTokens },
    routes: { [LOG_OUT]: refusal('internal') },
  });
  await pass(100);
  expect(await leftTokens.load()).toBe('older old');

  app.server.routes[LOG_OUT] = refusal('unauthorized');
  await pass(60_000);
  expect(ended(app).slice(-2)).toEqual(['Bearer older', 'Bearer old']);
  expect([await leftTokens.load(), app.getPathname()]).toEqual([null, '/']);
});
