// Derives every icon from assets/mark.svg. After changing the mark: node mobile/scripts/derive-icons.mjs
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const TERRACOTTA = '#AD4B14';
const CREAM = '#F7F0E2';
const TITLE_FONT =
  '@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf';

const pathOf = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));
const source = await readFile(pathOf('assets/mark.svg'), 'utf8');
const mark = source.replace(/<\/?svg[^>]*>/g, '');
const stencil = mark.replace(/<circle id="bright-eye"[^>]*>/, '').replace(CREAM, '#FFFFFF');

const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${TERRACOTTA}"/>`;
const scaled = (shapes, factor) =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${shapes}</g>`;
const draw = (shapes, width, height = width) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 ${(100 * width) / height} 100">${shapes}</svg>`,
    ),
  );

const wordmark = {
  text: `<span foreground="${CREAM}">Debei</span>`,
  font: 'Bricolage Grotesque ExtraBold 150',
  fontfile: fileURLToPath(import.meta.resolve(TITLE_FONT)),
  rgba: true,
};
const { width: wordWidth } = await sharp({ text: wordmark }).metadata();

// Centred, because some messengers crop a preview to a square.
const linkPreview = draw(
  `<rect width="200" height="100" fill="${TERRACOTTA}"/>
   <g fill="${CREAM}" opacity="0.1"><circle cx="172" cy="8" r="46"/><circle cx="12" cy="104" r="40"/></g>
   <g transform="translate(45.2 -14)">${scaled(mark, 0.64)}</g>`,
  1200,
  630,
).composite([{ input: { text: wordmark }, left: Math.round((1200 - wordWidth) / 2), top: 420 }]);

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'assets/icon.png': draw(tile(0) + mark, 1024).removeAlpha(),
  // Android's launchers may mask all but the middle 61%.
  'assets/adaptive-icon.png': draw(scaled(mark, 0.66), 1024),
  'assets/splash-icon.png': draw(scaled(tile(26) + mark, 0.75), 1024),
  'assets/notification-icon.png': draw(scaled(stencil, 1.25), 96),
  'assets/favicon.png': draw(tile(26) + scaled(mark, 1.1), 96),
  'assets/logo.png': draw(tile(26) + mark, 288),
  'public/link-preview.png': linkPreview,
  'public/icon-192.png': draw(tile(26) + mark, 192),
  'public/icon-512.png': draw(tile(26) + mark, 512),
  'public/icon-maskable.png': draw(tile(0) + scaled(mark, 0.85), 512),
  'public/apple-touch-icon.png': draw(tile(0) + mark, 180).removeAlpha(),
  'public/badge.png': draw(scaled(stencil, 1.25), 96),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(pathOf(name));
}
