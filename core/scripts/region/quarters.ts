import { nameKey } from '../../src/region/towns';
import { middleOf, type TownSpot } from './localities';

/**
 * By town, the localities that too few stops end on: central quarters go without saying, and
 * Homburg's come first. Each lies at the stops that hold its name, or the name after the colon.
 */
const QUARTERS: Record<string, string> = {
  Blieskastel: 'Bierbach; Wecklingen',
  Großrosseln: 'Dorf im Warndt',
  Homburg: 'Bruchhof; Kirrberg; Sanddorf',
  Kirkel: 'Neuhäusel: Ortsmitte',
  Lebach: 'Jabach',
  'Losheim am See': 'Scheiden',
  Merzig: 'Ballern; Rech',
  Namborn: 'Heisterberg',
  Perl: 'Wochern',
  Püttlingen: 'Etzenhofen',
  Riegelsberg: 'Güchenbach; Hixberg; Pflugscheid',
  Saarbrücken: `St. Johann: Johanneskirche; Alt-Saarbrücken: Ludwigskirche; Folsterhöhe; Krughütte;
    Nauwieser Viertel: Landwehrplatz; Neuscheidt; Ottenhausen; Rastpfuhl; Rodenhof; Rotenbühl;
    Rußhütte; Wackenberg`,
  'St. Ingbert': 'Schüren',
  Wadern: 'Kostenbach; Niederlöstern; Oberlöstern; Reidelbach',
  Wallerfangen: 'Oberlimberg',
  Weiskirchen: 'Zwalbach',
};

export function findQuarters(stops: TownSpot[]): TownSpot[] {
  return Object.entries(QUARTERS).flatMap(([town, list]) =>
    list.split(/;\s+/).map((entry) => {
      const [name = '', stopName = name] = entry.split(': ');
      const members = stops.filter(
        (stop) =>
          stop.town === town && ` ${nameKey(stop.name)} `.includes(` ${nameKey(stopName)} `),
      );
      if (members.length === 0) throw new Error(`No stop for ${name}`);
      return { name, town, ...middleOf(members) };
    }),
  );
}
