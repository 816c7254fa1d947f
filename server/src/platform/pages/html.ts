import escape from 'escape-html';

/** HTML that is safe as it stands. */
export class Markup {
  constructor(readonly text: string) {}
}

type Piece = Markup | string | number | false | null | undefined | readonly Piece[];

function textOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.text;
  if (typeof piece === 'string' || typeof piece === 'number') return escape(String(piece));
  return piece ? piece.map(textOf).join('') : '';
}

/** Escapes every value but other markup. Lists are joined; false, null and undefined leave nothing. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(String.raw({ raw: parts }, ...pieces.map(textOf)));
