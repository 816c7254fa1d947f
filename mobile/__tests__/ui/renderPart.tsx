import '@/locales/i18n';

import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '@/components/ui/Confirm';
import { Toasts } from '@/components/ui/Toasts';

const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a part of the kit with no store or router around it. */
export const renderPart = (part) =>
  render(
    <SafeAreaProvider initialMetrics={phone}>
      <ConfirmProvider>{part}</ConfirmProvider>
      <Toasts />
    </SafeAreaProvider>,
  );
