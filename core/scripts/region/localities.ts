import { haversineKm, type Position } from '../../src/distance';
import type { Spot } from './sources';

export interface TownSpot extends Spot {
  town: string;
}

/** Words that end the names of several stops without naming a locality. */
const NO_LOCALITIES = new Set(
  `Allee Au Bahnhof Berg Blau Blies Bohnental Brach Bremm Brücke Dorf Ende Friedhof Gewerbegebiet
  Grundschule Heidknüppel Hof Kapelle Kirche Kliniken Kreuz Lambert Markt Mitte Mühle Nord Ort Ost
  Parkplatz Platz Post Rathaus Ring Ritterstraße Sauerbrod Schule Schulzentrum Siedlung St.Josef
  Straße Süd Warndt Weg West Zoll`.split(/\s+/),
);
/** A name that a single stop bears must sound like a village's. */
const VILLAGE_ENDING = /(weiler|ingen|dorf|hausen|kirchen|hofen|losheim)$/;
/** Within this distance the same name is one locality whose stops spill over a border. */
const SAME_LOCALITY_KM = 6;

function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

export const middleOf = (stops: Spot[]): Position => ({
  lat: median(stops.map(({ lat }) => lat)),
  lng: median(stops.map(({ lng }) => lng)),
});

const localityIn = (stopName: string): string | undefined =>
  /^[^,]+ ((?:St\.)?\p{Lu}\p{Ll}[\p{L}-]*(?: \(Nahe\))?),/u.exec(stopName)?.[1];

/** Places each locality at the median of the stops that are named after it. */
export function findLocalities(stops: TownSpot[]): TownSpot[] {
  const groups = new Map<string, { name: string; town: string; members: Spot[] }>();
  for (const stop of stops) {
    const name = localityIn(stop.name);
    if (!name || NO_LOCALITIES.has(name)) continue;
    const key = `${name}, ${stop.town}`;
    const group = groups.get(key) ?? { name, town: stop.town, members: [] };
    group.members.push(stop);
    groups.set(key, group);
  }

  const candidates = [...groups.values()]
    .filter(({ name, members }) => members.length > 1 || VILLAGE_ENDING.test(name))
    .sort((a, b) => b.members.length - a.members.length)
    .map(({ name, town, members }) => ({
      name: name.replace('St.', 'St. '),
      town,
      ...middleOf(members),
    }));
  const isSame = (a: Spot, b: Spot): boolean =>
    a.name === b.name && haversineKm(a, b) < SAME_LOCALITY_KM;
  return candidates.filter((one) => candidates.find((other) => isSame(one, other)) === one);
}
