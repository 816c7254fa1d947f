import { haversineKm, type Position } from '../distance';
import { fold } from '../text';
import towns from './data/towns.json' with { type: 'json' };

export interface Town extends Position {
  /** The official name, by which the town is stored and shown. */
  name: string;
  district: string;
  /** 1 for the town with the most bus and rail stops. A crowded map names low ranks first. */
  rank: number;
}

/** Saarland's 52 municipalities, in alphabetical order. */
export const TOWNS: readonly Town[] = towns;

/** Further than this from every town, nothing is near enough for an evening out. */
const FAR_KM = 50;

/** Folded words without punctuation, with "Sankt" as "st" and "Straße" as "str". */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/\bsankt\b/g, 'st')
    .replace(/strasse(?![a-z])/g, 'str')
    .match(/[\p{L}\d]+/gu) ?? [];

/** The official name and the one that people use: without "/Saar" or "am See". */
export const spellingsOf = ({ name }: Town): string[] => [
  ...new Set([name, name.replace(/\/Saar$| am See$/, '')]),
];

/** Equal for all spellings of a name. */
export const nameKey = (name: string): string => wordsOf(name).join(' ');

const BY_KEY = new Map(
  TOWNS.flatMap((town) => spellingsOf(town).map((name) => [nameKey(name), town] as const)),
);

/** The town of that whole name, however it is spelt. */
export const townNamed = (name: string): Town | null => BY_KEY.get(nameKey(name)) ?? null;

/** By the distance to its centre. `townAt` knows the boundaries. */
export const nearestTown = (position: Position): Town =>
  TOWNS.reduce((best, town) =>
    haversineKm(position, town) < haversineKm(position, best) ? town : best,
  );

export const isFarFromRegion = (position: Position): boolean =>
  haversineKm(position, nearestTown(position)) > FAR_KM;
