import { LOCALES } from '@debei/core/vocabulary';
import { loadSheets } from '@/components/browse/LazySheet';
import { loadEventForm } from '@/components/eventForm/lazyScreens';
import { loadSchemas } from '@/forms/resolverFor';
import type { ScriptLoader } from '@/hooks/useScript';
import { loadTexts } from '@/locales/i18n';

const OPEN_OFFLINE = /^(\(auth\)\/sign-in|\(tabs\)|events|chats|groups|places|recommended)/;

const screens = require.context('../../app', true, /\/[^_/][^/]*\.tsx$/, 'lazy');

/** By the route's name, such as `events/[id]/chat`. */
export const routeScripts = new Map<string, ScriptLoader>(
  screens.keys().map((file) => [file.replace(/^\.\/|\.tsx$/g, ''), async () => screens(file)]),
);

/** What must still open once the connection is gone. */
export const offlineScripts: ScriptLoader[] = [
  ...[...routeScripts].flatMap(([route, load]) => (OPEN_OFFLINE.test(route) ? load : [])),
  ...LOCALES.map((locale) => () => loadTexts(locale)),
  loadSheets,
  loadEventForm,
  loadSchemas,
];
