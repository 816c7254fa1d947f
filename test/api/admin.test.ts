import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, dayOf, toInstant } from '@debei/core/time';
import { afterAll, expect, test } from 'vitest';
import { startOrganiserSite } from '../support/organiser-site';
import { useServer } from '../support/use-server';

const server = useServer();
const folder = await mkdtemp(join(tmpdir(), 'debei-admin-'));
afterAll(() => rm(folder, { recursive: true }));

const admin = (...words) =>
  new Promise((resolve) => {
    const env = {
      ...process.env,
      DATABASE_URL: server.database.url,
      INIT_CWD: folder,
      FETCH_ALLOW_HOSTS: '127.0.0.1',
    };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin.ts', ...words],
      { env },
      (error, stdout, stderr) => resolve(`exit ${error?.code ?? 0}: ${stdout}${stderr}`),
    );
  });

test('grant-curator promotes a member, and makes no account', async () => {
  const mara = await server.member('Mara');
  expect(await admin('grant-curator', ' MARA@example.org')).toMatch(/^exit 0: .*now a curator/);
  expect((await mara.request('GET', '/imports/sources')).status).toBe(200);
  expect(await admin('grant-curator', 'nobody@example.org')).toMatch(/^exit 1: No account/);
});

test('places and events are imported with a report, and a dry run saves nothing', async () => {
  const day = addDays(dayOf(toInstant(Date.now())), 3);
  await writeFile(join(folder, 'orte.csv'), 'name,lat,lng\nHalle,49.44,6.64\nHalle,49.32,7.34');
  await writeFile(join(folder, 'Stadt (2).csv'), `Titel;Datum\nFest;${day}\nMarkt;bald`);
  expect(await admin('import-places', 'orte.csv')).toMatch(/^exit 0: 2 created, 0 updated/);

  const command = ['import-events', 'Stadt (2).csv', '--category', 'Konzert', '--place'];
  expect(await admin(...command, 'Halle')).toMatch(/^exit 1: --place: several places/);
  expect(await admin(...command, 'halle, Merzig', '--dry-run')).toMatch(
    /1 created.*nothing was saved/s,
  );
  expect(await admin(...command, 'halle, Merzig')).toMatch(
    /^exit 0: Row 3 refused: “Markt”. “bald” is not a date.*1 created/s,
  );
  expect(
    await server.database.query(
      'select title, category, town, (select name from sources) as source from events',
    ),
  ).toEqual([{ title: 'Fest', category: 'concert', town: 'Merzig', source: 'Stadt' }]);
});

test('add-source reads an address once, and refresh-sources again with its columns', async ({
  onTestFinished,
}) => {
  const site = await startOrganiserSite();
  onTestFinished(site.close);
  const fixtures = (time) =>
    `Gegner;Datum\nSV Wadern;${addDays(dayOf(toInstant(Date.now())), 3)} ${time}`;
  site.files['/spiele.csv'] = fixtures('15:00');
  expect(
    await admin(
      'add-source',
      `${site.url}/spiele.csv`,
      '--source',
      'Verein',
      '--column',
      'Gegner=title',
    ),
  ).toMatch(/^exit 0: .*1 created/s);
  site.files['/spiele.csv'] = fixtures('16:00');
  expect(await admin('refresh-sources')).toMatch(
    /^exit 0: Verein:\nRow 2 updated.*0 created, 1 updated/s,
  );
});
