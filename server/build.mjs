// Bundles the server's own code with core, and compresses the exported browser app ahead of time.
import { build } from 'esbuild';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const dependenciesOf = async (folder) =>
  Object.keys(JSON.parse(await readFile(join(folder, 'package.json'), 'utf8')).dependencies);
const libraries = [...(await dependenciesOf('.')), ...(await dependenciesOf('../core'))];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/admin.ts',
    'src/side/read-import.ts',
    'src/side/scale-picture.ts',
  ],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: libraries.filter((name) => name !== '@debei/core'),
});

const WEB_APP = '../mobile/dist';
const files = (await readdir(WEB_APP, { recursive: true })).filter((name) =>
  /\.(js|css|ttf|wasm|svg)$/.test(name),
);
await Promise.all(
  files.map(async (name) => {
    const path = join(WEB_APP, name);
    const bytes = await readFile(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  }),
);
