import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppFrame } from './AppFrame';
import { useTexts } from './useTexts';

interface Props {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

function WithPreferences({ children }: Pick<Props, 'children'>) {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  if (!useTexts()) return null;
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

/** All that a screen needs around it, apart from navigation. */
export function AppProviders({ services, store, children }: Props) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <WithPreferences>
          <AppFrame>{children}</AppFrame>
        </WithPreferences>
      </Provider>
    </ServicesContext>
  );
}
