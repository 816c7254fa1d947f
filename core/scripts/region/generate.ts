// Rewrites core/src/region/data/. Run by hand: npx tsx core/scripts/region/generate.ts [FOLDER]
// The sources are installed into FOLDER and kept there, else into a temporary one.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shapeFinder } from '../../src/region/shape';
import { findFarTowns } from './far-towns';
import { findLandmarks } from './landmarks';
import { findFarNames, findNeighbours } from './surroundings';
import { findLocalities, type TownSpot } from './localities';
import { findQuarters } from './quarters';
import {
  installSources,
  readAreas,
  readPostcodes,
  readSettlements,
  readStops,
  type Area,
  type Spot,
} from './sources';

/** These municipalities have no settlement of their name, so a stop at their seat is the centre. */
const CENTRAL_STOPS: Record<string, string> = {
  Mandelbachtal: 'Rathaus Ormesheim',
  'Rehlingen-Siersburg': 'Ortsmitte Siersburg',
};

/** The sources differ on "Sankt", "/Saar" and "am See". */
const plainName = (name: string): string =>
  name.replace('Sankt ', 'St. ').replace(/\/Saar$| am See$/, '');
const isNamed = (area: Area, name: string): boolean => plainName(area.name) === plainName(name);
const byName = (a: Spot, b: Spot): number => a.name.localeCompare(b.name, 'de');

/** One row a line, for readable diffs. Four decimals of a degree are about ten metres. */
function write(file: string, rows: unknown[]): void {
  const round = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value;
  const text = `[\n${rows.map((row) => JSON.stringify(row, round)).join(',\n')}\n]\n`;
  writeFileSync(new URL(`../../src/region/data/${file}`, import.meta.url), text);
  console.log(`${file}: ${rows.length} rows, ${Buffer.byteLength(text)} bytes`);
}

function generate(folder: string): void {
  const { towns, districts } = readAreas(folder);
  const settlements = readSettlements(folder);
  const townAt = shapeFinder(towns);
  const allStops = readStops(folder);
  const stops = allStops.flatMap((stop): TownSpot[] => {
    const town = townAt(stop);
    return town ? [{ ...stop, town: town.name }] : [];
  });
  const stopsIn = (area: Area): Spot[] => stops.filter(({ town }) => town === area.name);

  function centreOf(town: Area): Spot {
    const stop = CENTRAL_STOPS[town.name];
    const centre = stop
      ? stopsIn(town).find(({ name }) => name.startsWith(stop))
      : settlements.find(({ key, name }) => key === town.key && isNamed(town, name));
    if (!centre) throw new Error(`No centre for ${town.name}`);
    return centre;
  }

  const ranked = towns
    .toSorted((a, b) => stopsIn(b).length - stopsIn(a).length)
    .map((town, index) => {
      const { lat, lng } = centreOf(town);
      const district = districts.find(({ key }) => town.key.startsWith(key))?.name;
      return { name: town.name, district, lat, lng, rank: index + 1 };
    });
  const localities = [...findLocalities(stops), ...findQuarters(stops)].filter(
    ({ name }) => !towns.some((town) => isNamed(town, name)),
  );
  const allPostcodes = readPostcodes(folder);
  // Other states have towns of the same names, but none in the postal region 66.
  const postcodes = Object.entries(allPostcodes)
    .filter(([code]) => code.startsWith('66'))
    .flatMap(([code, names]) => {
      const town = towns.find((area) => names.some((name) => isNamed(area, name)));
      return town ? { code, town: town.name } : [];
    });
  const shapes = (areas: Area[]): object[] => areas.map(({ name, ring }) => ({ name, ring }));

  const ownNames = [...towns, ...localities].flatMap(({ name }) => [name, plainName(name)]);
  const neighbours = findNeighbours(settlements, allPostcodes, ownNames);
  const knownNames = [...ownNames, ...neighbours.flatMap(({ names }) => names)];
  const farTowns = findFarTowns(settlements, { all: allStops, ours: stops }, knownNames);

  write('neighbours.json', neighbours);
  write('far-names.json', findFarNames(settlements, allPostcodes, knownNames));
  write('far-towns.json', farTowns.map(({ name, namesakes }) => [name, ...namesakes]).sort());
  write('landmarks.json', findLandmarks(localities, stops));
  write('towns.json', ranked.sort(byName));
  write('localities.json', localities.sort(byName));
  write('postcodes.json', postcodes);
  write('town-shapes.json', shapes(towns));
  write('district-shapes.json', shapes(districts));
}

const [keptFolder] = process.argv.slice(2);
const folder = keptFolder ?? mkdtempSync(join(tmpdir(), 'debei-region-'));
try {
  installSources(folder);
  generate(folder);
} finally {
  if (!keptFolder) rmSync(folder, { recursive: true });
}
