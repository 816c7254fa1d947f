/** The JSON-LD of a page, as things that may refer to each other by `@id`. */
import { Parser } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';

export type Thing = Record<string, unknown>;

/** Mending takes much longer than parsing. */
const LONGEST_MENDED = 500_000;

const isThing = (value: unknown): value is Thing =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function scriptsOf(html: string): string[] {
  if (!html.trimStart().startsWith('<')) return [html];
  const scripts: string[] = [];
  let open: string[] | null = null;
  new Parser({
    onopentag: (name, { type = '' }) =>
      void (open = name === 'script' && /ld\+json/i.test(type) ? [] : null),
    ontext: (text) => open?.push(text),
    onclosetag(_name, isImplied) {
      // Mending a script that broke off would pass half a programme for the whole.
      if (open) scripts.push(isImplied ? '\\' : open.join(''));
      open = null;
    },
  }).end(html);
  return scripts.filter((script) => script.trim());
}

function parse(script: string): unknown {
  try {
    return JSON.parse(script);
  } catch {
    try {
      return script.length > LONGEST_MENDED ? undefined : JSON.parse(jsonrepair(script));
    } catch {
      return undefined;
    }
  }
}

export class Graph {
  /** Those that are nested come after those that hold them. */
  readonly things: Thing[] = [];
  /** Some of the page's JSON-LD could not be read. */
  readonly hasGaps: boolean;
  private readonly byId = new Map<unknown, Thing>();

  constructor(html: string) {
    const waiting = scriptsOf(html).map(parse);
    this.hasGaps = waiting.some((value) => typeof value !== 'object');
    for (const value of waiting) {
      if (typeof value !== 'object' || value === null) continue;
      for (const inner of Object.values(value)) if (typeof inner === 'object') waiting.push(inner);
      if (!isThing(value)) continue;
      this.things.push(value);
      if (value['@id'] && Object.keys(value).length > 1) this.byId.set(value['@id'], value);
    }
  }

  /** A property's values that are things, with references followed. */
  all(thing: Thing | undefined, property: string): Thing[] {
    return [thing?.[property]]
      .flat()
      .filter(isThing)
      .map((each) => ({ ...this.byId.get(each['@id']), ...each }));
  }

  /** A property's first value as text. Of a thing, that is its own property `inner`. */
  text(thing: Thing | undefined, property: string, inner = 'name'): string {
    const [first] = [thing?.[property]].flat();
    const whole = isThing(first) ? this.all(thing, property)[0] : undefined;
    const value = whole ? (whole['@value'] ?? whole[inner]) : first;
    const isPlain =
      typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';
    // PostgreSQL stores neither NUL nor half a surrogate pair.
    return isPlain
      ? String(value)
          .replace(/[\0\p{Cs}]/gu, '')
          .trim()
      : '';
  }
}

/** "https://schema.org/MusicEvent" is "MusicEvent". */
export const typesOf = (thing: Thing): string[] =>
  [thing['@type']]
    .flat()
    .flatMap((type) => (typeof type === 'string' ? type.split(/[/:]/).slice(-1) : []));
