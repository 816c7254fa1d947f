import { App } from '@/components/shell/App';
import { deviceServices } from '@/services/device';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** The tabs lie beneath a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return <App services={deviceServices} />;
}
