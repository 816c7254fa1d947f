import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';
import { ensurePushKeys } from './features/devices/keys';
import { createPushSender } from './features/devices/push-sender';
import { createForecastSource } from './features/weather/forecast-source';
import { systemClock as clock } from './platform/clock';
import { CommandError, runCommand } from './platform/command';
import { exportedWebApp } from './platform/http/web-app';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mail/smtp-mailer';
import { createGuardedClient } from './platform/outgoing/guarded-client';
import { readSettings, serverSettings } from './platform/settings';
import { openPostgres } from './postgres';
import { buildServer } from './server';
import { startSideProcesses } from './side/processes';

await runCommand(async () => {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog();
  const webApp = await exportedWebApp(fileURLToPath(new URL('../../mobile/dist', import.meta.url)));
  const storage = await openPostgres(settings.DATABASE_URL, { log });
  const side = startSideProcesses((name) => new URL(`side/${name}.js`, import.meta.url));
  const http = createGuardedClient(settings);
  await ensurePushKeys(storage);
  const { app } = buildServer({
    ...storage,
    settings,
    clock,
    log,
    webApp,
    mailer: createSmtpMailer(settings),
    http,
    push: createPushSender(settings, { ...storage, http, clock, log }),
    ...side.parts,
    weather: createForecastSource(settings),
  });
  await app.ready();
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new CommandError(`Cannot listen at HOST and PORT: ${error.message}`);
  });
  closeWithGrace({ delay: 20_000, logger: log }, async ({ err }) => {
    if (err) log.fatal({ err }, 'Stopping after an uncaught error');
    await app.close();
    await Promise.all([storage.close(), side.close()]);
  });
});
