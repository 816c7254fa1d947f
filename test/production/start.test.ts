import { dayOf } from '@debei/core/time';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { freePort } from '../support/free-port';
import { concertTable, previewFile } from '../support/imports';
import { ROOT } from '../support/production';
import { aDatabase, aMailServer, aProcess, nextWeek, signUp } from './stage';

test('every wrong or missing setting is named', async () => {
  const failure = await aProcess('mysql://localhost', {
    PUBLIC_URL: 'http://debei.example.org',
    SMTP_URL: 'mail',
    PORT: 'x',
  }).catch(String);
  for (const problem of [
    'DATABASE_URL must be',
    'PUBLIC_URL must be https',
    'SMTP_URL must be',
    'PORT must be',
  ]) {
    expect(failure).toContain(problem);
  }
});

test('an unreachable database gets one line that names DATABASE_URL and keeps its password', async () => {
  const failure = await aProcess(
    `postgres://debei:secret@127.0.0.1:${await freePort()}/debei`,
  ).catch(String);
  expect(failure.trim().split('\n').slice(1)).toEqual([expect.stringContaining('DATABASE_URL')]);
  expect(failure).not.toContain('secret');
});

test('two processes that start together migrate once', async () => {
  const { url } = await aDatabase();
  const both = await Promise.all([aProcess(url), aProcess(url)]);
  for (const server of both)
    expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
  expect(both.filter((server) => /Applied \d+ migrations/.test(server.output()))).toHaveLength(1);
});

test('behind a proxy it sends HSTS, redirects plain http and serves the app', async () => {
  const server = await aProcess((await aDatabase()).url, {
    PUBLIC_URL: 'https://debei.example.org',
  });
  const via = (protocol, path) =>
    fetch(server.url + path, { redirect: 'manual', headers: { 'x-forwarded-proto': protocol } });

  expect((await via('http', '/calendar')).headers.get('location')).toBe(
    'https://debei.example.org/calendar',
  );
  const page = await via('https', '/calendar');
  expect(page.headers.get('strict-transport-security')).toMatch(/max-age=31536000/);
  const script = await via('https', /src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(script.headers.get('content-encoding')).toMatch(/gzip|br/);
  expect((await via('https', '/_expo/static/js/web/gone.js')).status).toBe(404);
});

test('the built server holds nothing from dev/ or test/', () => {
  const dist = `${ROOT}/server/dist`;
  const sources = readdirSync(dist)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${dist}/${name}`, 'utf8')).sources);
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => !/^\.\.\/(\.\.\/core\/)?src\//.test(source))).toEqual([]);
});

test('the built server reads an import in a process of its own', async () => {
  const [database, smtp] = [await aDatabase(), await aMailServer()];
  const curator = await signUp(await aProcess(database.url, { SMTP_URL: smtp.url }), smtp);
  await database.query(`update users set role = 'curator'`);
  const preview = (file: string) => previewFile(curator, file, { source: 'Town' });

  expect((await preview(concertTable(3, dayOf(nextWeek())))).report.counts.created).toBe(3);
  await expect(preview('%PDF-1.7')).rejects.toMatchObject({ code: 'unreadable_file' });
});
