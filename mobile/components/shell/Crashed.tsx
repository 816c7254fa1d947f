import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useOnline';
import { ThemeProvider } from '@/theme/ThemeProvider';

function Apology({ retry }: Partial<ErrorBoundaryProps>) {
  const { t } = useTranslation();
  // In the browser the usual cause is a script that a newer release has replaced.
  const restart = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry?.());
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('shell.crashed.title')}
      text={t('shell.crashed.text')}
      action={retry && { label: t('common.retry'), onPress: restart }}
    />
  );
}

/** Takes the place of one screen, while the rest of the app goes on. */
export function CrashedScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  // Reloading a page without a connection would end the app altogether.
  const canRetry = useOnline() || Platform.OS !== 'web';
  return (
    <Screen header={<BackHeader />}>
      <Apology retry={canRetry ? retry : undefined} />
    </Screen>
  );
}

/** Takes the place of the whole app, and so cannot count on the store. */
export function CrashedApp({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <Apology retry={retry} />
      </Screen>
    </ThemeProvider>
  );
}
