/** Made-up venues in real towns. */
import { townNamed } from '@debei/core/region/towns';
import type { Place } from '@debei/core/schemas/place';
import { PLACE_TYPES, type PlaceType } from '@debei/core/vocabulary';
import { randomUUID } from 'node:crypto';
import { between, oneOf } from './dice';

const VENUES: Record<PlaceType, { note: string; towns: Record<string, string> }> = {
  sports_field: {
    note: 'Täglich 8 bis 22 Uhr, Umkleiden vorhanden',
    towns: {
      'Soccerhalle Ost': 'Saarbrücken',
      'Sportpark Saarwiesen': 'Saarbrücken',
      Boulderwerk: 'Völklingen',
      'Waldstadion am Eichenhang': 'Homburg',
      'Beachfeld Altarm': 'Saarlouis',
      'Sportplatz Im Bruch': 'Lebach',
      'Turnhalle Lindenhof': 'Merzig',
      'Laufpark Seeufer': 'Losheim am See',
      'Bouleplatz Alte Mühle': 'Blieskastel',
    },
  },
  restaurant: {
    note: 'Di bis So 11:30 bis 22 Uhr, Montag Ruhetag',
    towns: {
      'Zum Goldenen Schwenker': 'Saarbrücken',
      'Trattoria Piccola Saar': 'Saarbrücken',
      'Dibbe & Labbes': 'St. Ingbert',
      'Brasserie Sechseck': 'Saarlouis',
      'Viezstube Apfelgarten': 'Merzig',
      'Landgasthof Hochwaldblick': 'Wadern',
      'Kantine Glückauf': 'Neunkirchen',
      'Weinhaus Dreiländereck': 'Perl',
      'Fährhaus an der Schleife': 'Mettlach',
    },
  },
  cinema: {
    note: 'Die Kasse öffnet 30 Minuten vor der ersten Vorstellung',
    towns: {
      'Lichtspiele Luna': 'Saarbrücken',
      'Kino Kulisse': 'Saarlouis',
      'Filmpalast Stern': 'Neunkirchen',
      'Das kleine Kino': 'St. Wendel',
      Flimmerkiste: 'Homburg',
      'Kino im Stellwerk': 'Illingen',
      Scheunenkino: 'Tholey',
    },
  },
  club: {
    note: 'Fr und Sa ab 22 Uhr, Konzerte laut Programm',
    towns: {
      'Alte Werft': 'Saarbrücken',
      'Club Nachtschicht': 'Saarbrücken',
      'Kesselhaus 7': 'Völklingen',
      Flöz: 'Neunkirchen',
      Bastion: 'Saarlouis',
      'Tanzlokal Paloma': 'Homburg',
      Glashütte: 'St. Ingbert',
      'Lokschuppen Nord': 'St. Wendel',
    },
  },
  bar: {
    note: 'Täglich ab 17 Uhr',
    towns: {
      'Café Würfel': 'Saarbrücken',
      'Bar Hemmlisch': 'Saarbrücken',
      'Zur Grubenlampe': 'Püttlingen',
      Altstadtkeller: 'Saarlouis',
      Kaffeeküch: 'Ottweiler',
      Hopfenhafen: 'Homburg',
      'Eckkneipe Ei jo': 'Lebach',
      'Weinbar Muschelkalk': 'Blieskastel',
      'Strandbar Nordufer': 'Nohfelden',
      'Die Knobelstube': 'St. Wendel',
    },
  },
  theatre: {
    note: 'Abendkasse eine Stunde vor Beginn',
    towns: {
      'Bühne am Markt': 'Saarlouis',
      'Kellertheater Souffleuse': 'Saarbrücken',
      'Theater im Hinterhof': 'Saarbrücken',
      'Kleinkunsthaus Laterne': 'St. Ingbert',
      'Puppenbühne Fädchen': 'Merzig',
      'Waldbühne Buchenrund': 'Weiskirchen',
      'Studiobühne Zeche': 'Neunkirchen',
      'Mundartbühne Sellemols': 'Eppelborn',
    },
  },
  other: {
    note: 'Mi bis So 10 bis 18 Uhr und zu Veranstaltungen',
    towns: {
      'Kulturhof Osthafen': 'Saarbrücken',
      Hüttenpark: 'Völklingen',
      'Galerie Lichtschacht': 'Saarlouis',
      'Festwiese Talaue': 'Wadern',
      'Museum für Alltagsdinge': 'Ottweiler',
      'Bürgerhaus Alte Schule': 'Schmelz',
      'Rosengarten am Wall': 'St. Wendel',
      'Markthalle Süd': 'Bexbach',
      'Sternwarte Haldenblick': 'Ensdorf',
    },
  },
};

const STREETS = [
  'Am Mühlgraben',
  'Lindenallee',
  'Uferweg',
  'Alte Poststraße',
  'Zechenweg',
  'Kirchgasse',
];
const scatter = (): number => between(-90, 90) / 10_000;

export const madeUpPlaces = (): Place[] =>
  PLACE_TYPES.flatMap((type) =>
    Object.entries(VENUES[type].towns).map(([name, townName], index) => {
      const town = townNamed(townName);
      if (!town) throw new Error(`${townName} is no town in Saarland`);
      return {
        id: randomUUID(),
        name,
        type,
        address: `${oneOf(STREETS)} ${between(1, 48)}, ${town.name}`,
        town: town.name,
        lat: town.lat + scatter(),
        lng: town.lng + scatter(),
        note: VENUES[type].note,
        website: null,
        picture: null,
        partner: index % 3 === 0,
        approximate: false,
      };
    }),
  );
