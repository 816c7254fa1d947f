import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import { App } from '@/components/shell/App';
import { AppProviders } from '@/components/shell/AppProviders';
import { cannedServer } from './server';
import { testServices } from './services';
import { aUser, tokenOf } from './users';

/**
 * Starts the whole app at a path, with what earlier starts in the same test have stored.
 * `screens` stands in for all route files, as in `{ 'events/[id]': Component }`.
 */
export async function renderApp(
  path,
  { user = aUser(), routes, services: overrides, reachable = true, screens } = {},
) {
  const server = Object.assign(cannedServer({ 'GET /me': user, ...routes }), { reachable });
  const services = testServices(overrides, tokenOf(user));
  const _layout = {
    default: () => <App services={services} />,
    unstable_settings: { anchor: '(tabs)' },
  };

  const app = renderRouter(
    screens ? { _layout, ...screens } : { appDir: 'app', overrides: { _layout } },
    { initialUrl: path },
  );
  const { store } = await waitFor(() => app.UNSAFE_getByType(AppProviders).props);
  await act(async () => {});
  return Object.assign(app, { server, services, store });
}
