import type { ServerSettings } from '../platform/settings';
import {
  tryDatabase,
  tryForecast,
  tryLegalPage,
  tryMail,
  tryPublicAddress,
  tryPushGateway,
} from './trials';

const MARKS = { ok: 'ok ', off: 'off', fix: 'FIX' };

/** Tries all that the settings name. With `mailTo` it also sends a mail there. */
export async function checkSetup(
  settings: ServerSettings,
  mailTo?: string,
): Promise<{ report: string; isReady: boolean }> {
  const trials = {
    Database: tryDatabase(settings),
    Mail: tryMail(settings, mailTo),
    'Forecast server': tryForecast(settings),
    'Push gateway': tryPushGateway(settings),
    'Public address': tryPublicAddress(settings),
    Imprint: tryLegalPage(settings, 'imprint'),
    'Privacy notice': tryLegalPage(settings, 'privacy'),
    Terms: tryLegalPage(settings, 'terms'),
  };
  const findings = await Promise.all(
    Object.entries(trials).map(async ([name, trial]) => ({ name, ...(await trial) })),
  );
  const lines = findings.map(({ name, state, text }) => `${MARKS[state]}  ${name}: ${text}`);
  const toFix = findings.filter(({ state }) => state === 'fix').length;
  return { report: [...lines, '', `${toFix || 'Nothing'} to fix.`].join('\n'), isReady: !toFix };
}
