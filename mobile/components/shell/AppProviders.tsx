import { useLayoutEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppFrame } from './AppFrame';

interface Props {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

function WithPreferences({ children }: Pick<Props, 'children'>) {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const language = useLanguage();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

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
