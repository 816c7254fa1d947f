import { loadSheets } from '@/components/browse/LazySheet';
import { loadEventForm } from '@/components/eventForm/lazyScreens';
import { loadSchemas } from '@/forms/resolverFor';

const screens = require.context(
  '../../app',
  true,
  /^\.\/(\(auth\)\/sign-in|\(tabs\)|events|chat|places|recommended).*\.tsx$/,
  'lazy',
);

/** Loaders for what must still open once the connection is gone. */
export const offlineScripts: (() => Promise<unknown>)[] = [
  ...screens.keys().map((file) => async () => screens(file)),
  loadSheets,
  loadEventForm,
  loadSchemas,
];
