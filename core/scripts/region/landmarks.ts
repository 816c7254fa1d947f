import type { TownSpot } from './localities';

/**
 * The start of a stop's name or a locality's name, then what people call the spot. A name in
 * brackets is one that other towns have too, and counts only beside its town.
 */
const LANDMARKS: Record<string, string> = {
  'Weltkulturerbe, Völklingen': 'Völklinger Hütte, (Weltkulturerbe)',
  Bosen: 'Bostalsee',
  'Cloef Orscholz': 'Saarschleife, Cloef, (Baumwipfelpfad)',
  'Stausee Infostand, Losheim': 'Losheimer Stausee, Losheimer See, (Stausee), (Strandbad)',
  'Zum Schaumbergturm': 'Schaumberg, Schaumbergturm, Schaumbergplateau',
  'Saarpolygon, Ensdorf': 'Saarpolygon, Halde Duhamel',
  'Villa Borg': 'Villa Borg',
  'Kulturpark Reinheim': 'Europäischer Kulturpark, (Kulturpark)',
  'Ringwall Otzenhausen': 'Hunnenring, Keltenpark, (Ringwall)',
  'Grube Landsweiler-Reden': 'Erlebnisort Reden, Grube Reden, Gondwana, Bergmannsalm',
  'Finkenrech Dirmingen': 'Finkenrech',
  'Therme Rilchingen': 'Saarland Therme, Saarlandtherme',
  'Wolfspark, Merzig': 'Wolfspark',
  'Garten der Sinne, Merzig': '(Garten der Sinne)',
  'Brückweiher Jägersburg': 'Jägersburger Weiher',
  'Blumengarten, Bexbach': '(Blumengarten)',
  'Zoo, Neunkirchen': 'Neunkircher Zoo, (Zoo)',
  'Am Zoo Eschberg': 'Saarbrücker Zoo, (Zoo)',
  'Stadion Ludwigspark': 'Ludwigspark, Ludwigsparkstadion',
  'Saarlandhalle, Saarbrücken': 'Saarlandhalle',
  'Hansahaus/Ludwigskirche': 'Ludwigskirche, (Ludwigsplatz)',
  'Staatstheater, Saarbrücken': 'Saarländisches Staatstheater, (Staatstheater), Tbilisser Platz',
  'St.Johanner Markt': 'St. Johanner Markt',
  'Schlossplatz, Saarbrücken': 'Saarbrücker Schloss, (Schlossplatz)',
  'Deutsch-Franz. Garten DFG Süd':
    'Deutsch-Französischer Garten, Deutsch-Französischen Garten, (DFG)',
  'Universität Campus': 'Universität des Saarlandes, Saar-Uni, (Universität), (Uni)',
  'Flughafen Ensheim': '(Flughafen)',
  'Saarbrücken Hbf': '(Hauptbahnhof), (Hbf), Eurobahnhof',
};

export function findLandmarks(localities: TownSpot[], stops: TownSpot[]): object[] {
  return Object.entries(LANDMARKS).flatMap(([spotName, names]) => {
    const spot =
      localities.find(({ name }) => name === spotName) ??
      stops.find(({ name }) => name.startsWith(spotName));
    if (!spot) throw new Error(`No stop or locality for ${names}`);
    const { town, lat, lng } = spot;
    return names.split(', ').map((name) => ({
      name: name.replace(/[()]/g, ''),
      needsTown: name.startsWith('('),
      town,
      lat,
      lng,
    }));
  });
}
