import { createHash } from 'node:crypto';
import sharp from 'sharp';

export const plainImage = (width = 60, height = 90, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Coarse noise, which stays noise when it is scaled down: no picture packs worse. */
export function noisyImage(seed = 0) {
  const pixels = createHash('shake128', { outputLength: 360 * 240 * 3 })
    .update(String(seed))
    .digest();
  return sharp(pixels, { raw: { width: 360, height: 240, channels: 3 } }).resize(1440, 960, {
    kernel: 'nearest',
  });
}

export async function uploadPicture(client, image = plainImage().png().toBuffer(), query = '') {
  const form = new FormData();
  form.append('file', new Blob([await image]), 'poster');
  return client.post(`/pictures${query}`, form);
}
