/** Single values as organisers write them. Whatever is changed on the way is added to `remarks`. */
import { parseDegrees } from '@debei/core/degrees';
import type { Position } from '@debei/core/distance';
import type { ImportReason } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import { isFarFromRegion } from '@debei/core/region/towns';
import { tidy } from '@debei/core/text';
import { compile, type FormatCallback } from 'html-to-text';
import { stripVTControlCharacters } from 'node:util';
import { ImportRefusal, reason, type PictureLink } from './rows';
import { TEXT_LIMITS, withinLimit, type TextField } from './shortening';

/** Far more than any field keeps, even of markup, and little enough to convert in a moment. */
const READ_LENGTH = 50_000;
const HTML_TAG =
  /<\/?(a|b|i|u|p|br|hr|div|span|font|strong|em|h[1-6]|[uo]l|li|img|table|html|body|script|style|iframe)(\s[^<>]*)?\/?>/i;
const HTML_BREAK = /<(p|br|div|li)\b/i;
const HTML_ENTITY = /&(#\d+|#x[\da-f]+|[a-z]{2,8});/i;
const BARE_ADDRESS = /^[\p{L}\d-]+(\.[\p{L}\d-]+)*\.[a-z]{2,}(\/|$)/iu;

/** Calendars wrap their links in long redirects, so a link that shows an address keeps only that. */
const formatLink: FormatCallback = (element, walk, builder, options) => {
  const label = element.children[0]?.data?.trim() ?? '';
  const ignoreHref = BARE_ADDRESS.test(label.replace(/^https?:\/\//i, ''));
  builder.options.formatters?.anchor?.(element, walk, builder, { ...options, ignoreHref });
};

const htmlToText = compile({
  formatters: { link: formatLink },
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    {
      selector: 'a',
      format: 'link',
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] },
    },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
});

/** Only known tags make a text HTML: "Kinder <12 frei" and "<info@verein.de>" stay as they are. */
function withoutMarkup(text: string): string {
  const hasTags = HTML_TAG.test(text);
  if (!hasTags && !HTML_ENTITY.test(text)) return text;
  const html = hasTags ? text : text.replaceAll('<', '&lt;');
  return htmlToText(HTML_BREAK.test(html) ? html : html.replaceAll('\n', '<br>'));
}

export const plainText = (raw: string, field: TextField): string =>
  withoutMarkup(stripVTControlCharacters(raw.slice(0, READ_LENGTH)).replace(/\r\n?/g, '\n'))
    .replace(field === 'description' ? /[^\S\n]+/g : /\s+/g, ' ')
    .replace(/[^\P{Cc}\n]|[\p{Cs}\u200b\u00ad]/gu, '')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');

export function readText(raw: string, field: TextField, remarks: ImportReason[]): string | null {
  if (!raw) return null;
  const plain = plainText(raw, field);
  if (raw.length > READ_LENGTH && plain.length <= TEXT_LIMITS[field])
    remarks.push(reason('shortened', plain.length, field));
  return withinLimit(tidy(plain), field, remarks) || null;
}

export function readRequiredText(raw: string, field: TextField, remarks: ImportReason[]): string {
  const text = readText(raw, field, remarks);
  if (!text) throw new ImportRefusal('missing', undefined, field);
  return text;
}

export function readLink(raw: string, remarks: ImportReason[]): string | null {
  if (!raw) return null;
  const link = BARE_ADDRESS.test(raw) ? `https://${raw}` : raw;
  if (
    link.length <= LIMITS.link &&
    /^https?:\/\/[^\s\p{Cc}\p{Cs}]+$/iu.test(link) &&
    URL.canParse(link)
  )
    return link;
  remarks.push(reason('badLink', raw));
  return null;
}

export function readPicture(
  raw: string,
  credit: string,
  remarks: ImportReason[],
): PictureLink | null {
  // "plakat.jpg" would pass for a host's name.
  const url = raw.includes('/') ? readLink(raw, remarks) : null;
  return url ? { url, credit: readText(credit, 'credit', remarks) } : null;
}

/** Takes decimal commas. Null if the two are no position. */
export function parsePosition(rawLat: string, rawLng: string): Position | null {
  const [lat, lng] = [parseDegrees(rawLat), parseDegrees(rawLng)];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
    ? { lat, lng }
    : null;
}

export function remarkIfFar(position: Position, remarks: ImportReason[]): void {
  if (isFarFromRegion(position))
    remarks.push(reason('farAway', `${position.lat}, ${position.lng}`));
}

/** An event can do without coordinates, so wrong ones cost it only a remark. */
export function readPosition(lat: string, lng: string, remarks: ImportReason[]): Position | null {
  if (!lat && !lng) return null;
  const position = parsePosition(lat, lng);
  if (position) remarkIfFar(position, remarks);
  else remarks.push(reason('ignoredPosition', `${lat}; ${lng}`));
  return position;
}
