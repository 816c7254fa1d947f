import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { haversineKm } from '../distance';
import { locateAddress, placeNamedIn } from './address';
import { townAt } from './boundaries';
import { LOCALITIES } from './localities';
import postcodes from './data/postcodes.json';
import { townNamed, TOWNS } from './towns';

const townOf = (address) => locateAddress(address, [])?.town;
const anyTown = fc.constantFrom(...TOWNS.map(({ name }) => name));

describe('the town of an address', () => {
  test.each([
    ['Lebacher Straße 5, Saarbrücken', 'Saarbrücken'],
    ['66663', 'Merzig'],
    ['Sankt Wendel', 'St. Wendel'],
    ['St. Wendeler Str. 12 Ottweiler', 'Ottweiler'],
    ['Am Homburg 3 Saarbruecken', 'Saarbrücken'],
    ['Alte Schmelz St.Ingbert', 'St. Ingbert'],
    ['D-66740 SLS, Deutschland', 'Saarlouis'],
    ['Postfach 12, 66041 Saarbrücken', 'Saarbrücken'],
    ['bei Tom in Losheim', 'Losheim am See'],
    ['Sparkasse Saarbrücken, Völklingen', 'Völklingen'],
    ['Sparkasse Saarbrücken\nKöllerbach', 'Püttlingen'],
    ['Homburg Platz der Einheit', 'Homburg'],
    ['SB-Dudweiler', 'Saarbrücken'],
    ['Elversberg', 'Spiesen-Elversberg'],
    ['Kirkel-Limbach', 'Kirkel'],
    ['Altstadt Saarlouis', 'Saarlouis'],
    ['Neunkirchen/Nahe', 'Nohfelden'],
    ['Neunkirchen Nähe Zoo', 'Neunkirchen'],
    ['Neunkirchen (Nähe Zoo)', 'Neunkirchen'],
    ['Neunkirchen-City', 'Neunkirchen'],
    ['am Bostalsee', 'Nohfelden'],
    ['Gebläsehalle der Völklinger Hütte', 'Völklingen'],
    ['Zweibrücken', 'Zweibrücken'],
    ['66482 Zweibrücken, Richtung Homburg', 'Zweibrücken'],
    ['Arena Trier', 'Trier'],
    ['Congress Center Ramstein', 'Ramstein-Miesenbach'],
    ['54290', 'Trier'],
    ['Forbach', 'Forbach'],
    ['3 rue de Metz, 57600 Forbach', 'Forbach'],
    ['Saargemünd', 'Sarreguemines'],
    ['L-5533 Remich', 'Remich'],
    ['Schengen', 'Schengen'],
    ['Markt 1, 54662 Speicher', 'Speicher'],
    ['Café Luxemburg Saarlouis', 'Saarlouis'],
    ['Berlin, Saarbrücken', 'Saarbrücken'],
    ['Oranienburg, Dudweiler', 'Saarbrücken'],
    ['Celle Saarlouis', 'Saarlouis'],
    ['Saarlouis, Celle', 'Saarlouis'],
    ['Café Weimar, Friedrichsthal', 'Friedrichsthal'],
    ['Oranienburger Straße 2, Friedrichsthal', 'Friedrichsthal'],
    ['Schloss Dagstuhl, Hof', 'Wadern'],
    ['Nauwieser Viertel', 'Saarbrücken'],
    ['Kirche St. Johann Alsweiler', 'Marpingen'],
    ['Halle, Dudweiler Mitte', 'Saarbrücken'],
    ['Sportplatz Merzig, Brühl', 'Merzig'],
    ['Merziger Stadthalle', 'Merzig'],
    ['Püttlinger Rathaus', 'Püttlingen'],
    ['St. Wendeler Schlossplatz', 'St. Wendel'],
    ['Sportheim Bliesmengen', 'Mandelbachtal'],
    ['Bürgerhaus Theley, Landkreis St. Wendel', 'Tholey'],
    ['Wadgassen (Kreis Saarlouis)', 'Wadgassen'],
    ['Stadthalle IGB', 'St. Ingbert'],
    ['Mainzer Str. 8, Sbr.', 'Saarbrücken'],
    ['Sportplatz Theley (WND)', 'Tholey'],
    ['Neunkirchen (Kreis St. Wendel)', 'Nohfelden'],
    ['Neunkirchen (WND)', 'Nohfelden'],
    ['Lebacher Sportheim Theley', 'Tholey'],
    ['Homburger Clubheim in Kirkel', 'Kirkel'],
    ['Saarbrücker Halle Trier', 'Trier'],
    ['Merziger Clubheim am Bostalsee', 'Nohfelden'],
    ['Merziger Straße 4, Dillingen', 'Dillingen/Saar'],
  ])('%j is in %s', (address, town) => {
    expect(locateAddress(address, [])).toMatchObject({ town, approximate: true });
  });

  test.each([
    'bei uns im Garten',
    '',
    'Lebacher Straße 5',
    'St. Wendeler Str.',
    'St.-Ingbert-Straße 4',
    'Perlenweg 1',
    'Bad Homburg',
    'Limbach',
    'Großer Saal',
    'Altstadt',
    'Kirche St. Nikolaus',
    'wir holen ihn ab, bringt Holz mit',
    'von Merzig nach Saarlouis',
    'Kölner Straße 1, 57290 Neunkirchen',
    'Neunkirchen-Seelscheid',
    'Rathaus, Neunkirchen am Brand',
    'Sulzbach/Taunus',
    'Forbach (Baden)',
    '76596 Forbach',
    'Heidelberg-Rohrbach',
    'Hotel Saarbrücken, Berlin',
    'Ludwigskirche, München',
    'Friedrichsthal, Oranienburg',
    'Dorfplatz 1, Oranienburg OT Friedrichsthal',
    'Bürgerhaus Wehrheim-Friedrichsthal',
    'Neunkirchen, Siegen',
    'Dorfkirche Neuenkirchen',
    'Hotel Merzig, Bad Oeynhausen, Deutschland',
    'Hotel Merzig, Brühl',
    'Sportplatz Rohrbach, Brühl',
    'Sportplatz Ensdorf, Amberg',
    'Saarbrücker Hof',
    'Bad Homburger Schloss',
    'Dillinger Schloss, Donau',
    'Ensdorfer Rathaus, Amberg',
    'Landkreis Saarlouis',
    'SB-Markt',
    'Homburger Hof, Berlin',
    'Homburger Stadion Frankfurt',
    'Sulzbacher Bürgerhaus (Taunus)',
    'Sulzbacher Festhalle an der Murr',
    'Dillinger Schloss an der Donau',
    'Weserstraße 58, Berlin-NK',
    'Celle, Edeka SB',
    'Khao Hom',
    'Limbach (HOM)',
    'Zoo',
    'Speicher',
  ])('%j is not guessed', (address) => {
    expect(locateAddress(address, [])).toBeNull();
  });

  test('a locality is more exact than its town', () => {
    for (const address of ['Saarbrücken-Dudweiler', 'Markt 1, 66125 Dudweiler']) {
      expect(haversineKm(locateAddress(address, []), { lat: 49.277, lng: 7.037 })).toBeLessThan(1);
    }
  });

  test.each([
    ['Völklinger Hütte', 49.249, 6.845],
    ['Zoo, Saarbrücken', 49.229, 7.037],
    ['Forbach', 49.188, 6.9],
  ])('%s lies where it is', (address, lat, lng) => {
    expect(haversineKm(locateAddress(address, []), { lat, lng })).toBeLessThan(0.8);
  });

  test('an everyday word is a locality only on its own and beside its town', () => {
    const { lat, lng } = townNamed('St. Wendel');
    expect(locateAddress('Großer Saal, St. Wendel', [])).toMatchObject({ lat, lng });
    expect(haversineKm(locateAddress('St. Wendel-Saal', []), { lat, lng })).toBeGreaterThan(4);
  });

  test('every town has a postcode, and every locality lies in its town', () => {
    expect(new Set(postcodes.map(({ code }) => townOf(code))).size).toBe(52);
    for (const { name, town, lat, lng } of LOCALITIES) {
      expect(locateAddress(`${name}, ${town}`, [])).toMatchObject({ town, lat, lng });
      expect(townAt({ lat, lng })?.name).toBe(town);
    }
  });

  test('the postcode outweighs any name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...postcodes), anyTown, ({ code, town }, other) => {
        expect(townOf(`Hauptstraße 1, ${code} ${other}`)).toBe(town);
      }),
    );
  });

  test('neither spelling nor a street named after another town matters', () => {
    const spelling = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => text.replaceAll('ü', 'ue').replaceAll('St. ', 'Sankt '),
      (text) => text.replaceAll('ü', 'u').replaceAll(',', ' '),
    );
    const suffix = fc.constantFrom('er Straße', 'er Str.', '-Weg', 'straße');
    fc.assert(
      fc.property(anyTown, anyTown, suffix, spelling, (town, other, street, spell) => {
        const namesake = other.split(/[-/]| am /)[0];
        expect(townOf(spell(`${namesake}${street} 5, ${town}`))).toBe(town);
      }),
    );
  });

  test('any text gives nothing or a position in the town that it names', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), anyTown);
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const found = locateAddress(pieces.join(' '), []);
        expect(found && townAt(found)?.name).toBe(found && found.town);
      }),
    );
  });
});

describe('our own places', () => {
  const place = (name, address, town, lat, lng) => ({ name, address, town, lat, lng });
  const places = {
    werft: place('Alte Werft', 'Uferstraße 2, 66111 Saarbrücken', 'Saarbrücken', 49.231, 6.991),
    cafe: place('Café Würfel', 'Markt 7, Saarbrücken', 'Saarbrücken', 49.232, 6.992),
    bar: place('Kellerbar', 'Markt 7, Saarbrücken', 'Saarbrücken', 49.2321, 6.9921),
    lebach: place('Sportplatz', 'Lebach', 'Lebach', 49.412, 6.905),
    bousNorth: place('Sportplatz', 'Bous', 'Bous', 49.283, 6.8),
    bousSouth: place('Sportplatz', 'Bous', 'Bous', 49.272, 6.81),
    merzig: place('Sportplatz Merzig', '66663 Merzig', 'Merzig', 49.452, 6.662),
    brotdorf: place('Sportplatz Brotdorf', '66663 Merzig', 'Merzig', 49.466, 6.678),
    roden: place('Sportplatz Roden', 'Saarlouis', 'Saarlouis', 49.333, 6.759),
  };
  const locate = (address) => locateAddress(address, Object.values(places).values());

  test.each([
    ['alte werft in saarbruecken', 'werft'],
    ['Uferstr. 2, Saarbrücken', 'werft'],
    ['Cafe Wuerfel, Markt 7, 66111', 'cafe'],
    ['Sportplatz Lebach', 'lebach'],
    ['Sportplatz Merzig', 'merzig'],
    ['Sportplatz Brotdorf', 'brotdorf'],
    ['Sportplatz, Merzig-Brotdorf', 'brotdorf'],
  ])('%j is the single match in its town', (address, key) => {
    const { lat, lng, town } = places[key];
    expect(locate(address)).toEqual({ lat, lng, town, approximate: false });
  });

  test.each([
    ['Sportplatz, Bous', 'there are two'],
    ['Markt 7, Saarbrücken', 'two share the address'],
    ['Sportplatz, Wadern', 'ours are in other towns'],
    ['Sportplatz, Saarlouis', 'ours is that of one locality'],
    ['Sportplatz Thalexweiler', 'ours is far from that locality'],
    ['Am Sportplatz 5, Lebach', 'that is a street'],
    ['Uferstraße 22, Saarbrücken', 'the number differs'],
    ['Alte Werft, Hafenweg 9, Saarbrücken', 'the street differs'],
    ['Uferstraße 2, 66130 Saarbrücken', 'the postcode differs'],
  ])('%j stays approximate: %s', (address) => {
    expect(locate(address)?.approximate).toBe(true);
  });

  test('a place without coordinates is found, and stays approximate', () => {
    const { lat, lng } = townNamed('Saarbrücken');
    const [alley, bar] = ['Kegelbahn Dudweiler', 'Kellerbar'].map((name) => ({
      ...place(name, 'Saarbrücken', 'Saarbrücken', lat, lng),
      approximate: true,
    }));
    expect(placeNamedIn('Kegelbahn Dudweiler, Saarbrücken', [alley, bar])).toBe(alley);
    expect(placeNamedIn('Stadtpark, Saarbrücken', [alley, bar])).toBeNull();
    expect(locateAddress('Kellerbar, Saarbrücken', [alley, bar]).approximate).toBe(true);
  });

  test('a place outside Saarland is found near its town', () => {
    const arena = place('Arena', 'Trier', null, 49.785, 6.68);
    expect(placeNamedIn('Arena, Trier', [arena])).toBe(arena);
    expect(placeNamedIn('Arena, Metz', [arena])).toBeNull();
  });

  test('a name with no town is no match', () => {
    expect(locate('Sportplatz')).toBeNull();
    expect(locate('Kellerbar')).toBeNull();
  });
});
