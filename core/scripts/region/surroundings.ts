/** The towns around Saarland, and the far ones that could be mistaken for ours. */
import { distinct, groupBy } from '../../src/collections';
import { haversineKm } from '../../src/distance';
import { isFarFromRegion, nameKey, nearestTown } from '../../src/region/towns';
import { SAARLAND, type Settlement } from './sources';

/** Close to the border, smaller places count too. */
const BORDERLAND_KM = 10;
const INHABITANTS = { borderland: 1000, around: 2000, city: 100_000 };
/** The German postal regions within 50 km. */
const POSTAL_REGIONS = /^(54|55|56|66|67|768)/;

const EVERYDAY_WORDS = /^(Essen|Halle)\b/;

/** Where Saarlanders use other names than the source. The first is the one shown. */
const NAMES: Record<string, string[]> = {
  Luxembourg: ['Luxemburg', 'Luxembourg'],
  Sarreguemines: ['Sarreguemines', 'Saargemünd'],
  'Saint-Avold': ['Saint-Avold', 'St. Avold'],
  Bitche: ['Bitche', 'Bitsch'],
  Bouzonville: ['Bouzonville', 'Busendorf'],
  Grosbliederstroff: ['Grosbliederstroff', 'Großblittersdorf'],
  'Petite-Rosselle': ['Petite-Rosselle', 'Kleinrosseln'],
  Spicheren: ['Spicheren', 'Spichern'],
  'Esch-sur-Alzette': ['Esch-sur-Alzette', 'Esch/Alzette', 'Esch-Belval'],
};

export interface Neighbour {
  names: string[];
  lat: number;
  lng: number;
  /** Whole in Germany, the department's digits in France. */
  postcodes: string[];
}

/** A name that Saarland has too stays Saarland's; of two neighbours, the larger keeps it. */
export function findNeighbours(
  settlements: Settlement[],
  postcodes: Record<string, string[]>,
  ownNames: string[],
): Neighbour[] {
  const taken = new Set(ownNames.map(nameKey));
  const around = settlements.filter((each) => {
    if (each.key.startsWith(SAARLAND) || isFarFromRegion(each) || taken.has(nameKey(each.name)))
      return false;
    if (each.name === 'Schengen') return true;
    const isClose = haversineKm(each, nearestTown(each)) < BORDERLAND_KM;
    return each.inhabitants >= (isClose ? INHABITANTS.borderland : INHABITANTS.around);
  });
  const codes = Object.entries(postcodes).filter(([code]) => POSTAL_REGIONS.test(code));
  const codesOf = ({ name, country, department }: Settlement): string[] => {
    if (country !== 'DE') return country === 'FR' ? [department] : [];
    const isNamed = (served: string): boolean => served.replace(/ \(.*/, '') === name;
    return codes.filter(([, names]) => names.some(isNamed)).map(([code]) => code);
  };
  const largestFirst = around.sort((a, b) => b.inhabitants - a.inhabitants);
  return [...groupBy(largestFirst, ({ name }) => nameKey(name)).values()].flatMap(([town]) =>
    town
      ? {
          names: NAMES[town.name] ?? [town.name],
          lat: town.lat,
          lng: town.lng,
          postcodes: codesOf(town),
        }
      : [],
  );
}

/** Germany's cities, and longer names that hold one of ours, such as "Neunkirchen-Seelscheid". */
export function findFarNames(
  settlements: Settlement[],
  postcodes: Record<string, string[]>,
  knownNames: string[],
): string[] {
  const known = new Set(knownNames.map(nameKey));
  const far = settlements.filter((each) => each.country === 'DE' && isFarFromRegion(each));
  const served = Object.entries(postcodes).flatMap(([code, names]) =>
    POSTAL_REGIONS.test(code) ? [] : names,
  );
  const namesakes = [...far.map(({ name }) => name), ...served].filter((name) =>
    nameKey(name)
      .split(' ')
      .some((word) => known.has(word)),
  );
  // The source lists a city's large quarters too, under the city's key.
  const largestFirst = far.sort((a, b) => b.inhabitants - a.inhabitants);
  const cities = [...groupBy(largestFirst, ({ key }) => key).values()].flatMap(([city]) =>
    city?.key && city.inhabitants >= INHABITANTS.city && !EVERYDAY_WORDS.test(city.name)
      ? city.name.replace(/ (am|im|an) .*/, '')
      : [],
  );
  return distinct([...namesakes, ...cities])
    .filter((name) => !known.has(nameKey(name)))
    .sort();
}
