import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scalePicture } from './scale';

const photo = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const shrink = async (picture) =>
  scalePicture(await picture.toBuffer(), [
    { width: 8, height: 8, fit: 'inside', format: 'jpeg', quality: 80 },
  ]);

test("a phone's photo is taken, at 48 megapixels or progressive at 12", async () => {
  expect(await shrink(photo(8064, 6048).jpeg({ optimiseCoding: false }))).toMatchObject([
    { width: 8, height: 6 },
  ]);
  expect(await shrink(photo(4032, 3024).jpeg({ progressive: true }))).toMatchObject([
    { width: 8, height: 6 },
  ]);
});

test.each(['jpeg', 'png'])('a larger %s that must be decoded whole is refused', async (format) => {
  await expect(shrink(photo(5500, 5500)[format]({ progressive: true }))).rejects.toMatchObject({
    code: 'image_too_large',
  });
});
