import { App } from '@/components/shell/App';
import { CrashedApp, CrashedScreen } from '@/components/shell/Crashed';
import { deviceServices } from '@/services/device';

export const ErrorBoundary = CrashedApp;

export const unstable_settings = {
  // The tabs lie beneath a screen that a link opens, so that Back stays in the app.
  anchor: '(tabs)',
  screenErrorBoundary: CrashedScreen,
};

export default function RootLayout() {
  return <App services={deviceServices} />;
}
