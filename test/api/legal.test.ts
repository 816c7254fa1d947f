import { appSettings, readSettings } from '@debei/server/platform/settings';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { useServer } from '../support/use-server';

const folder = mkdtempSync(join(tmpdir(), 'debei-legal-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: string | Buffer) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const server = useServer({
  backend: 'memory',
  env: {
    IMPRINT_FILE: saved('imprint.md', '\ufeff# Impressum\r\n\r\nUferweg 1\r\n66111 Saarbrücken'),
    IMPRINT_URL: 'https://example.org/imprint',
    TERMS_FILE: saved('terms.md', 'Be **kind**. $& <script>alert(1)</script> [x](javascript:x)'),
    PRIVACY_URL: 'https://example.org/privacy',
    MAIL_FROM: 'Debei <hallo@example.org>',
  },
});

async function page(name: string) {
  const reply = await fetch(`${server.url}/legal/${name}`, {
    headers: { 'accept-language': 'en' },
  });
  return { status: reply.status, text: await reply.text() };
}

test('a file counts before an address, and the contact is the sender unless one is set', async () => {
  expect(await server.anonymous.get('/legal')).toEqual({
    terms: `${server.url}/legal/terms`,
    privacy: 'https://example.org/privacy',
    imprint: `${server.url}/legal/imprint`,
    contact: 'hallo@example.org',
  });
});

test('a file saved on Windows keeps its heading, its lines and its umlauts', async () => {
  const { status, text } = await page('imprint');
  expect([status, text.match(/<h1>.*?<\/h1>/g)]).toEqual([200, ['<h1>Impressum</h1>']]);
  expect(text).toContain('Uferweg 1<br>\n66111 Saarbrücken');
});

test('a file without a heading gets one, and its HTML stays text', async () => {
  const { text } = await page('terms');
  expect(text).toContain('<h1>Terms of use</h1>');
  expect(text).toContain('Be <strong>kind</strong>. $&amp; &lt;script&gt;');
  expect(text).not.toMatch(/<script|href="javascript/);
});

test('a page without a file is not found', async () => {
  expect((await page('privacy')).status).toBe(404);
});

test.each([
  [join(folder, 'absent.md'), 'names no file that can be read'],
  [saved('blank.md', ' \n'), 'names an empty file'],
  [saved('latin.md', Buffer.from('Saarbrücken', 'latin1')), 'must name a text file saved as UTF-8'],
])('file %# stops the start', (TERMS_FILE, why) => {
  expect(() => readSettings(appSettings, { PUBLIC_URL: server.url, TERMS_FILE })).toThrow(
    `TERMS_FILE ${why}`,
  );
});
