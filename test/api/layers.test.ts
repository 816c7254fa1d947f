import { features } from '@debei/server/features';
import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

/** The lint rule sees imports, but stores are reached without one. */
test.each(features.map((_, index) => index))(
  'feature %i uses no store of a higher one',
  async (index) => {
    const root = new URL('../../server/src/features/', import.meta.url);
    const higher = features
      .slice(index + 1)
      .flatMap(({ stores }) => Object.keys(stores?.(undefined) ?? {}));
    const use = new RegExp(`stores\\.(${higher.join('|')})\\.`);
    const offenders = [];
    for (const folder of await readdir(root)) {
      if (
        !Object.values(await import(new URL(`${folder}/feature.ts`, root).href)).includes(
          features[index],
        )
      )
        continue;
      for (const file of await readdir(new URL(folder, root), { recursive: true })) {
        if (
          file.endsWith('.ts') &&
          use.test(await readFile(new URL(`${folder}/${file}`, root), 'utf8'))
        )
          offenders.push(`${folder}/${file}`);
      }
    }
    expect(offenders).toEqual([]);
  },
);

test('no migration imports code or data that may change after it', async () => {
  const folder = new URL('../../server/src/migrations/', import.meta.url);
  for (const file of await readdir(folder))
    expect(await readFile(new URL(file, folder), 'utf8'), file).not.toMatch(/from '(@|\.\.)/);
});
