import { MINUTE, plus } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { importFile, table } from '../../support/imports';
import { describeApi } from '../../support/use-server';

const NAMES = Array.from({ length: 100 }, (_, index) => `Verein ${100 + index}`);
const namesOf = (items) => items.map(({ name }) => name);

async function pagesOf(client, path: string) {
  const pages = [await client.get(path)];
  while (pages.at(-1).nextCursor)
    pages.push(await client.get(`${path}?cursor=${pages.at(-1).nextCursor}`));
  return pages;
}

describeApi('long lists at the desk', (server) => {
  test('sources come by name, 100 a page, and 20 a page as tasks', async () => {
    const curator = await server.curator();
    await importFile(server, table('Basar;11.6.27;10:00;Merzig'), { source: 'Überherrn' });
    const [source] = await server.stores.sources.all();
    for (const name of NAMES.toReversed())
      await server.stores.sources.put({ ...source, id: randomUUID(), name });

    const pages = await pagesOf(curator, '/sources');
    const expected = [['Überherrn', ...NAMES.slice(0, -1)], NAMES.slice(-1)];
    expect(pages.map(({ items }) => namesOf(items))).toEqual(expected);
    expect(pages[0].items[0].eventCount).toBe(1);
    expect((await pagesOf(curator, '/imports/sources')).map(({ items }) => items)).toEqual(
      expected,
    );
    const tasks = await pagesOf(curator, '/curation/tasks');
    expect(tasks).toHaveLength(5);
    expect(tasks.flatMap(({ sources }) => namesOf(sources))).toEqual(NAMES);
  });

  test('offers come to curators oldest first, and to their member newest first', async () => {
    const [curator, member] = [await server.curator(), await server.member()];
    const names = [...NAMES, 'Latest'];
    const offer = {
      userId: member.id,
      contact: 'Mara',
      address: 'https://example.org/',
      state: 'pending',
    };
    for (const [index, name] of names.entries())
      await server.stores.offers.add({
        ...offer,
        id: randomUUID(),
        name,
        fileName: null,
        file: null,
        reason: null,
        createdAt: plus(server.clock.now(), index * MINUTE),
      });

    const tasks = await pagesOf(curator, '/curation/tasks');
    expect(tasks.map(({ offers }) => offers.length)).toEqual([20, 20, 20, 20, 20, 1]);
    expect(tasks.flatMap(({ offers }) => namesOf(offers))).toEqual(names);
    expect((await curator.get('/curation/waiting')).offers).toBe(101);
    const own = await pagesOf(member, '/me/programme-offers');
    expect(own.map(({ items }) => namesOf(items))).toEqual([names.slice(1).reverse(), [names[0]]]);
  });
});
