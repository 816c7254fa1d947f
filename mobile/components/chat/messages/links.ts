import { find } from 'linkifyjs';

interface Piece {
  text: string;
  href?: string;
}

/** Cuts a text at its web addresses. Other schemes stay text, since they could start any app. */
export function splitAtLinks(text: string): Piece[] {
  const pieces: Piece[] = [];
  let position = 0;
  for (const { start, end, value, href } of find(text, 'url', { defaultProtocol: 'https' })) {
    if (!/^https?:\/\//i.test(href)) continue;
    pieces.push({ text: text.slice(position, start) }, { text: value, href });
    position = end;
  }
  return [...pieces, { text: text.slice(position) }];
}
