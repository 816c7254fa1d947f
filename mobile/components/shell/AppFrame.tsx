import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ConfirmProvider } from '@/components/ui/Confirm';
import { ScreenNotice } from '@/components/ui/Screen';
import { Toasts } from '@/components/ui/Toasts';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/theme/themedStyles';
import { SetFrameWidth } from './frameWidth';
import { useConnectionWatch } from './useConnectionWatch';
import { useFailureToasts } from './useFailureToasts';
import { useLeftSessions } from './useLeftSessions';

interface Props {
  children: ReactNode;
}

/** The column that the app fills, with what shows on any screen: banner, questions and toasts. */
export function AppFrame({ children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const [maxWidth, setMaxWidth] = useState<number | null>(null);
  useConnectionWatch();
  useFailureToasts();
  useLeftSessions();

  return (
    <View style={styles.page}>
      <View role="main" style={[styles.column, maxWidth !== null && { maxWidth }]}>
        <ScreenNotice
          value={online ? null : <Banner strip icon={WifiOff} message={t('shell.offline')} />}
        >
          <SetFrameWidth value={setMaxWidth}>
            <ConfirmProvider>{children}</ConfirmProvider>
          </SetFrameWidth>
        </ScreenNotice>
        <Toasts />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.sunken },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.ground,
  },
}));
