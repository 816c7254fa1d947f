import { createRequire } from 'node:module';
import { expect, it, vi } from 'vitest';

const { transformer } = createRequire(import.meta.url)('../../mobile/metro.config.js');
const bundle = async (platform: string, dev: boolean) =>
  transformer.getTransformOptions([], { platform, dev });

it('needs the server’s address for a phone release, and for no other bundle', async () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', undefined);
  for (const platform of ['ios', 'android']) {
    await expect(bundle(platform, false)).rejects.toThrow('EXPO_PUBLIC_API_URL');
    await expect(bundle(platform, true)).resolves.toHaveProperty('transform');
  }
  await expect(bundle('web', false)).resolves.toHaveProperty('transform');

  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://debei.example');
  await expect(bundle('ios', false)).resolves.toHaveProperty('transform');
});
