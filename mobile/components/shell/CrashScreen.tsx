import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Stands in for the whole app, and so cannot count on the store. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // In the browser the usual cause is a screen's script that failed to load, which React remembers.
  const restart = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry());
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('shell.crashed.title')}
          text={t('shell.crashed.text')}
          action={{ label: t('common.retry'), onPress: restart }}
        />
      </Screen>
    </ThemeProvider>
  );
}
