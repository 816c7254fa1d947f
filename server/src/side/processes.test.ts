import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startSideProcesses } from './processes';

test('a file is read beside the server as it is within it', async ({ onTestFinished }) => {
  const side = startSideProcesses(
    (name) => new URL(`${name}.ts`, import.meta.url),
    ['--import', 'tsx'],
  );
  onTestFinished(async () => void (await side.close()));
  const read = (file) =>
    side.parts.readImport({ file, kind: 'events', now: '2027-01-01T00:00:00.000Z' });

  const workbook = readFileSync(
    new URL('../features/imports/table/saved-by-libreoffice.xlsx', import.meta.url),
  );
  for (const file of [workbook, Buffer.from('Titel;Datum\nFrühschoppen;7.1.27')])
    expect((await read(file)).rows[0]).toMatchObject({ title: 'Frühschoppen' });
  await expect(read(Buffer.from('Gegner;Spieltag\nSV Wadern;7.1.27'))).rejects.toMatchObject({
    reason: { code: 'noEventHeader' },
    table: [{ key: 'Gegner' }, { key: 'Spieltag' }],
  });
});
