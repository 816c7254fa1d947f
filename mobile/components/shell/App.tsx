import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import type { Services } from '@/services/types';
import { useAppFonts } from '@/theme/fonts';
import { AppProviders } from './AppProviders';
import { RootStack } from './RootStack';
import { useRestoredStore } from './useRestoredStore';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  const hasFonts = useAppFonts();
  const store = useRestoredStore(services);
  const isReady = hasFonts && store !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <RootStack />
    </AppProviders>
  );
}
