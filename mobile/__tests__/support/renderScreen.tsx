import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '@/components/shell/AppProviders';
import { useOptionalMe } from '@/hooks/useMe';
import { createStore } from '@/store/createStore';
import { languageChosen } from '@/store/preferences';
import { signedIn } from '@/store/session';
import { cannedServer } from './server';
import { testServices } from './services';
import { aUser, tokenOf } from './users';

const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const UntilSignOut = ({ children }) => useOptionalMe() && children;

/** Renders one component inside the app's providers, without a navigator. `user: null` is a visitor. */
export function renderScreen(ui, { user = aUser(), routes, services: overrides, language } = {}) {
  const server = cannedServer({ 'GET /me': user, ...routes });
  const services = testServices(overrides);
  const store = createStore(services);
  if (user) store.dispatch(signedIn({ token: tokenOf(user), user }));
  if (language) store.dispatch(languageChosen(language));

  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={phone}>
      <AppProviders services={services} store={store}>
        {user ? <UntilSignOut>{children}</UntilSignOut> : children}
      </AppProviders>
    </SafeAreaProvider>
  );
  return Object.assign(render(ui, { wrapper }), { server, services, store });
}
