import sharp from 'sharp';
import { expect, test } from 'vitest';
import { reencode } from './pictures';

const photo = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const shrink = async (picture) =>
  reencode(await picture.toBuffer(), (decoded) => decoded.resize(8, 8).raw().toBuffer());

test("a phone's photo is taken, at 48 megapixels or progressive at 12", async () => {
  expect(await shrink(photo(8064, 6048).jpeg({ optimiseCoding: false }))).toHaveLength(192);
  expect(await shrink(photo(4032, 3024).jpeg({ progressive: true }))).toHaveLength(192);
});

test.each(['jpeg', 'png'])('a larger %s that must be decoded whole is refused', async (format) => {
  await expect(shrink(photo(5500, 5500)[format]({ progressive: true }))).rejects.toMatchObject({
    code: 'image_too_large',
  });
});
