import { systemClock as clock } from '@debei/server/platform/clock';
import { CommandError } from '@debei/server/platform/command';
import type { Storage } from '@debei/server/platform/context';
import { createLog, type Log } from '@debei/server/platform/log';
import { createGuardedClient } from '@debei/server/platform/outgoing/guarded-client';
import { appSettings, readSettings } from '@debei/server/platform/settings';
import { buildServer } from '@debei/server/server';
import { startSideProcesses } from '@debei/server/side/processes';
import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';
import { expoAnswers, expoWebApp, requireFreePort, startExpo } from './expo';
import { buildInboxPage } from './inbox-page';
import { LOGINS, PASSWORD } from './seed/people';
import { seedOnce } from './seed/seed';
import { devSettings, type DevSettings } from './settings';
import { FixedWeather } from './stand-ins/fixed-weather';
import { MailInbox } from './stand-ins/mail-inbox';
import { PushRecorder } from './stand-ins/push-recorder';

const LEGAL_PAGE = fileURLToPath(new URL('stand-ins/legal-page.md', import.meta.url));

const portTaken = (setting: keyof DevSettings) => (error: Error) => {
  throw new CommandError(`${error.message}. Set ${setting} to a free port.`);
};

/** Starts the server with the stand-ins handed in, their page, and Expo. */
export async function runDevServer(
  openStorage: (log: Log, dev: DevSettings) => Promise<Storage>,
): Promise<void> {
  const dev = readSettings(devSettings, process.env);
  const publicUrl = `http://${dev.DEV_HOST}:${dev.DEV_PORT}`;
  const log = createLog('warn');
  const storage = await openStorage(log, dev);
  const standIns = {
    mailer: new MailInbox(),
    push: new PushRecorder(storage),
    weather: new FixedWeather(),
  };
  const side = startSideProcesses(
    (name) => new URL(import.meta.resolve(`@debei/server/side/${name}`)),
    process.execArgv,
  );
  const settings = readSettings(appSettings, {
    PUBLIC_URL: publicUrl,
    WEATHER_CREDIT: 'Made-up weather',
    CONTACT_EMAIL: 'hallo@example.org',
    TERMS_FILE: LEGAL_PAGE,
    PRIVACY_FILE: LEGAL_PAGE,
    IMPRINT_FILE: LEGAL_PAGE,
    // The made-up organiser's feed is beside the inbox.
    FETCH_ALLOW_HOSTS: [`localhost:${dev.DEV_INBOX_PORT}`, process.env.FETCH_ALLOW_HOSTS]
      .filter(Boolean)
      .join(),
  });
  const { app, ctx } = buildServer({
    ...side.parts,
    ...storage,
    ...standIns,
    settings,
    http: createGuardedClient(settings),
    webApp: expoWebApp(dev.DEV_EXPO_PORT),
    clock,
    log,
  });
  const inbox = buildInboxPage(standIns, storage.stores);

  await app.ready();
  await seedOnce(ctx, `http://localhost:${dev.DEV_INBOX_PORT}`);
  await app.listen({ host: '0.0.0.0', port: dev.DEV_PORT }).catch(portTaken('DEV_PORT'));
  // It shows everyone's sign-in codes, so it stays on this computer.
  await inbox
    .listen({ host: 'localhost', port: dev.DEV_INBOX_PORT })
    .catch(portTaken('DEV_INBOX_PORT'));

  await requireFreePort(dev.DEV_EXPO_PORT).catch(portTaken('DEV_EXPO_PORT'));
  const expo = startExpo(dev, publicUrl);
  process.once('exit', () => expo.kill());
  const shutdown = closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expo.removeAllListeners('exit').kill();
    for (const { server } of [app, inbox]) server.closeAllConnections();
    await Promise.all([app.close(), inbox.close(), side.close()]);
    await storage.close();
  });
  // In a terminal Expo reads the keys, so it alone sees Ctrl-C.
  expo.once('exit', () => shutdown.close());

  await expoAnswers(dev.DEV_EXPO_PORT);
  console.log(`
Debei is running, with made-up people, venues and events. Ctrl-C stops it.

  Browser   http://localhost:${dev.DEV_PORT}
  Phone     ${publicUrl} in its browser, or exp://${dev.DEV_HOST}:${dev.DEV_EXPO_PORT} in Expo Go
  Inbox     http://localhost:${dev.DEV_INBOX_PORT} (mails, pushes and the weather switch)

  Logins, all with the password ${PASSWORD}
${LOGINS.map(({ email, about }) => `    ${email.padEnd(22)}${about}`).join('\n')}

The first page takes a moment while Expo bundles it. dev/README.md lists the logins too.
`);
  standIns.push.onPush = ({ path }) => console.log(`  A push for ${path} is in the inbox.`);
}
