import { checkSetup } from '@debei/server/check/check';
import { systemClock } from '@debei/server/platform/clock';
import { readSettings, serverSettings } from '@debei/server/platform/settings';
import { expect, onTestFinished, test } from 'vitest';
import { startForecastServer } from '../support/forecast-server';
import { freePort } from '../support/free-port';
import { startLoopback } from '../support/loopback';
import { startSmtpServer } from '../support/smtp-server';
import { useServer } from '../support/use-server';

const server = useServer();

async function running(starting) {
  const started = await starting;
  onTestFinished(started.close);
  return started;
}

const answering = async (body: object) =>
  (await running(startLoopback((_, response) => response.end(JSON.stringify(body))))).url;

/** The mail server takes its password only after STARTTLS, with a certificate that nobody trusts. */
async function check(env = {}, { login = 'debei:s%23cret', query = '', mailTo = undefined } = {}) {
  const smtp = await running(startSmtpServer({ password: 's#cret' }));
  const settings = readSettings(serverSettings, {
    DATABASE_URL: server.database.url,
    PUBLIC_URL: server.url,
    SMTP_URL: smtp.url.replace('//', `//${login}@`) + query,
    MAIL_FROM: 'hallo@example.org',
    TERMS_URL: `${server.url}/terms`,
    PRIVACY_URL: `${server.url}/privacy`,
    IMPRINT_URL: `${server.url}/imprint`,
    ...env,
  });
  return { ...(await checkSetup(settings, mailTo)), mails: smtp.mails };
}

test('a whole setup passes, and sends the mail that was asked for', async () => {
  const { report, isReady, mails } = await check(
    {
      WEATHER_URL: (await running(startForecastServer(systemClock))).url,
      PUSH_GATEWAY_URL: await answering({ total_count: 0 }),
    },
    { mailTo: 'mara@example.org' },
  );
  expect(report.match(/^ok /gm), report).toHaveLength(8);
  expect([isReady, mails.map(({ to }) => to.text)]).toEqual([true, ['mara@example.org']]);
});

test('what is optional may be off, and no mail goes out unasked', async () => {
  const { report, isReady, mails } = await check();
  expect(report).toMatch(/^off .*WEATHER_URL.*\noff .*PUSH_GATEWAY_URL/m);
  expect([isReady, mails]).toEqual([true, []]);
});

test('all that is down or missing is named with its setting, and no password', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  const down = {
    DATABASE_URL: `postgres://debei:hunter2@${host}/debei`,
    SMTP_URL: `smtp://debei:hunter2@${host}`,
    WEATHER_URL: `http://debei:hunter2@${host}`,
    PUSH_GATEWAY_URL: `http://debei:hunter2@${host}`,
    PUBLIC_URL: `http://${host}`,
  };
  const { report, isReady } = await check({ ...down, IMPRINT_URL: '' });
  for (const setting of Object.keys(down))
    expect(report).toMatch(new RegExp(`^FIX .*Nothing listens.*${setting}`, 'm'));
  expect(report).toMatch(/^FIX +Imprint: .*IMPRINT_FILE/m);
  expect(report).not.toContain('hunter2');
  expect([isReady, report.split('\n').at(-1)]).toEqual([false, '6 to fix.']);
});

test('what answers, but wrongly, is told apart', async () => {
  const stale = await running(startForecastServer({ now: () => '2020-01-01T00:00:00.000Z' }));
  const { report } = await check(
    {
      WEATHER_URL: stale.url,
      PUSH_GATEWAY_URL: await answering({}),
      PUBLIC_URL: await answering({ status: 'ok' }),
    },
    { login: 'debei:wrong' },
  );
  expect(report).toMatch(/^FIX +Mail: .*user and password/m);
  expect(report).toMatch(/^FIX +Forecast server: .*no current forecast/m);
  expect(report).toMatch(/^FIX +Push gateway: Something else/m);
  expect(report).toMatch(/^FIX +Public address: .*WebSocket/m);
});

test('requireTLS checks the certificate on loopback too', async () => {
  const { report } = await check({}, { query: '?requireTLS=true' });
  expect(report).toMatch(/^FIX +Mail: .*certificate/m);
});
