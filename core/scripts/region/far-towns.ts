/** The German towns far away that give an address away as not ours. */
import { distinct, groupBy } from '../../src/collections';
import { NEEDS_TOWN } from '../../src/region/mentions';
import { isFarFromRegion, nameKey, wordsOf } from '../../src/region/towns';
import type { Settlement, Spot } from './sources';

const WELL_KNOWN_INHABITANTS = 20_000;
const EVERYDAY_WORDS = `Achim Datteln Essen Forst Glatten Halle Kamen Lage Langen Lauf Leer Norden
  Regen Reit Senden Singen Springe Stade Waren Weiden Weil Welle Wetter`;

interface FarTown {
  name: string;
  /** Those of our names that a part of it has too: Oranienburg has a Friedrichsthal. */
  namesakes: string[];
}

const shortName = (name: string): string =>
  name.replace(/ ?[(/].*| (?:(?:am|an|im|in|bei|ob|vor|unter) |[abi]\.).*/, '');

/** Those that are well known or have a namesake of ours, unless our own stops use their name. */
export function findFarTowns(
  settlements: Settlement[],
  stops: { all: Spot[]; ours: Spot[] },
  knownNames: string[],
): FarTown[] {
  const known = new Map(knownNames.map((name) => [nameKey(name), name]));
  const usedHere = new Set([
    ...known.keys(),
    ...wordsOf(EVERYDAY_WORDS),
    ...stops.ours.flatMap(({ name }) => wordsOf(name)),
  ]);
  // A stop is "Locality Stop, Municipality" or "Stop Locality, Municipality".
  const pairs = stops.all.flatMap((stop) => {
    const [own = '', town] = stop.name.split(', ');
    if (!town) return [];
    const words = wordsOf(own);
    return [words[0], words.at(-1)].flatMap((word = '') => {
      const name = NEEDS_TOWN.has(word) ? undefined : known.get(word);
      return name && isFarFromRegion(stop) ? { town: nameKey(shortName(town)), name } : [];
    });
  });
  const pairsIn = groupBy(pairs, ({ town }) => town);

  // The source lists a town's quarters too, under the town's key.
  const largestFirst = settlements
    .filter((each) => each.key && isFarFromRegion(each))
    .sort((a, b) => b.inhabitants - a.inhabitants);
  const seats = [...groupBy(largestFirst, ({ key }) => key).values()].flatMap(
    ([seat]) => seat ?? [],
  );
  return [...groupBy(seats, ({ name }) => nameKey(shortName(name)))].flatMap(([key, [town]]) => {
    if (!town || usedHere.has(key)) return [];
    const namesakes = distinct(pairsIn.get(key)?.map(({ name }) => name) ?? []).sort();
    const counts = namesakes.length > 0 || town.inhabitants >= WELL_KNOWN_INHABITANTS;
    return counts ? { name: shortName(town.name), namesakes } : [];
  });
}
