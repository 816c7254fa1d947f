/** Each tries one thing that the settings name, and says that it works or what to fix. */
import { HOUR, plus, SECOND } from '@debei/core/time';
import type { LegalPage } from '@debei/core/vocabulary';
import pg from 'pg';
import { WebSocket } from 'undici';
import * as z from 'zod';
import { createForecastSource } from '../features/weather/forecast-source';
import { MissingHour } from '../features/weather/weather-source';
import { systemClock } from '../platform/clock';
import { createSmtpMailer } from '../platform/mail/smtp-mailer';
import { LEGAL_SETTINGS, legalUrl } from '../platform/operator';
import { isLoopback, type ServerSettings } from '../platform/settings';
import { askUpstream } from '../platform/upstream';
import { explain } from './explain';

interface Finding {
  state: 'ok' | 'off' | 'fix';
  text: string;
}

const PATIENCE_MS = 10 * SECOND;
const SAARBRUECKEN = [49.23, 7] as const;
const TRIAL_MAIL = 'This is the trial mail that you asked for. Debei can send mail.';

const ok = (text: string): Finding => ({ state: 'ok', text });
const off = (text: string): Finding => ({ state: 'off', text });
const fix = (text: string): Finding => ({ state: 'fix', text });

const ask = (address: string, name: string): Promise<unknown> =>
  askUpstream(address, { name, signal: AbortSignal.timeout(PATIENCE_MS) });

/** It migrates nothing, so it is safe before an upgrade. */
export async function tryDatabase({ DATABASE_URL }: ServerSettings): Promise<Finding> {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
  });
  try {
    const { rows } = await pool.query<{ version: number; encoding: string; mayCreate: boolean }>(
      `select current_setting('server_version_num')::int / 10000 as version,
        current_setting('server_encoding') as encoding,
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege(current_schema(), 'create') as "mayCreate"`,
    );
    const { version = 0, encoding, mayCreate } = rows[0] ?? {};
    if (version < 15) return fix(`This is PostgreSQL ${version}. Upgrade it to 15 or later.`);
    if (encoding !== 'UTF8') return fix(`It is encoded in ${encoding}. Create it anew in UTF8.`);
    if (!mayCreate) return fix("Its user may not create tables. Make them the database's owner.");
    return ok(`PostgreSQL ${version} answers.`);
  } catch (error) {
    return fix(`${explain(error)} Check that PostgreSQL runs, and DATABASE_URL.`);
  } finally {
    await pool.end();
  }
}

export async function tryMail(settings: ServerSettings, to?: string): Promise<Finding> {
  try {
    const mailer = createSmtpMailer(settings);
    if (!to) {
      await mailer.verify();
      return ok('The SMTP server lets Debei in. "check EMAIL" also sends a mail.');
    }
    const [text, html] = [TRIAL_MAIL, `<p>${TRIAL_MAIL}</p>`];
    await mailer.send({ to, subject: 'Debei can send mail', text, html, urgent: true });
    return ok(`The SMTP server took a mail for ${to}. See that it arrives, and not as spam.`);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const advice =
      code === 'EAUTH'
        ? 'Check the user and password in SMTP_URL, where signs such as # and / are percent-encoded.'
        : code === 'EENVELOPE'
          ? 'Check the recipient, and that the user in SMTP_URL may send as MAIL_FROM.'
          : 'Check SMTP_URL: smtps:// is for port 465, and smtp:// for STARTTLS on 587.';
    return fix(`${explain(error)} ${advice}`);
  }
}

export async function tryForecast(settings: ServerSettings): Promise<Finding> {
  const source = createForecastSource(settings);
  if (!source) return off('Events show no forecast. Set WEATHER_URL; see docs/weather.md.');
  try {
    const { tempC } = await source.get(...SAARBRUECKEN, new Date(plus(systemClock.now(), HOUR)));
    return ok(`It expects ${Math.round(tempC)} °C in Saarbrücken in an hour.`);
  } catch (error) {
    return fix(
      error instanceof MissingHour
        ? 'It answers, but has no current forecast for Saarland. Load its data; see docs/weather.md.'
        : `${explain(error)} Check that the forecast server runs, and WEATHER_URL.`,
    );
  }
}

export async function tryPushGateway({ PUSH_GATEWAY_URL }: ServerSettings): Promise<Finding> {
  if (!PUSH_GATEWAY_URL)
    return off('Browsers get pushes, the phone apps none. Set PUSH_GATEWAY_URL; see docs/push.md.');
  try {
    const statistics = await ask(`${PUSH_GATEWAY_URL}/api/stat/app`, 'push gateway');
    z.object({ total_count: z.number() }).parse(statistics);
    return ok('It answers. Only a push to a phone shows that its keys are right.');
  } catch (error) {
    return fix(`${explain(error)} Check that gorush runs, and PUSH_GATEWAY_URL.`);
  }
}

function opensSocket(publicUrl: string): Promise<boolean> {
  const socket = new WebSocket(`${publicUrl}/socket.io/?EIO=4&transport=websocket`);
  return new Promise<boolean>((resolve) => {
    socket.addEventListener('open', () => resolve(true));
    socket.addEventListener('error', () => resolve(false));
    setTimeout(resolve, PATIENCE_MS, false).unref();
  }).finally(() => socket.close());
}

export async function tryPublicAddress({ PUBLIC_URL, PORT }: ServerSettings): Promise<Finding> {
  try {
    z.object({ status: z.literal('ok') }).parse(await ask(`${PUBLIC_URL}/api/health`, 'address'));
  } catch (error) {
    return fix(
      `${explain(error)} Check that Debei runs, and that PUBLIC_URL leads to its port ${PORT}.`,
    );
  }
  if (!(await opensSocket(PUBLIC_URL)))
    return fix('Debei answers, but chats cannot connect. Let the proxy pass WebSocket upgrades.');
  const reach = isLoopback(PUBLIC_URL) ? ', which only this machine can reach' : '';
  return ok(`Debei and its chats answer at ${PUBLIC_URL}${reach}.`);
}

export function tryLegalPage(settings: ServerSettings, page: LegalPage): Finding {
  const address = legalUrl(settings, page);
  const { file, url } = LEGAL_SETTINGS[page];
  return address
    ? ok(`The app links to ${address}`)
    : fix(`It is missing. Set ${file} to a Markdown file, or ${url} to its address.`);
}
