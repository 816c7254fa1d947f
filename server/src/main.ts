import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';
import { systemClock as clock } from './clock';
import { CommandError, runCommand } from './command';
import { openPostgres } from './db/postgres';
import { createLog } from './log';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createGatewayPush } from './notices/gateway-push';
import { buildServer } from './server';
import { readSettings, serverSettings } from './settings';
import { createForecastSource } from './weather/forecast-source';
import { exportedWebApp } from './web/web-app';

await runCommand(async () => {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog();
  const webApp = await exportedWebApp(fileURLToPath(new URL('../../mobile/dist', import.meta.url)));
  const storage = await openPostgres(settings.DATABASE_URL, { clock, log });
  const { app } = buildServer({
    ...storage,
    settings,
    clock,
    log,
    webApp,
    mailer: createSmtpMailer(settings),
    push: createGatewayPush(settings, { stores: storage.stores, clock, log }),
    weather: createForecastSource(settings),
  });
  await app.ready();
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new CommandError(`Cannot listen at HOST and PORT: ${error.message}`);
  });
  closeWithGrace({ delay: 20_000, logger: log }, async ({ err }) => {
    if (err) log.fatal({ err }, 'Stopping after an uncaught error');
    await app.close();
    await storage.close();
  });
});
