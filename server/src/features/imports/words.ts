/** The German and English words by which files name our fixed lists. */
import { fold } from '@debei/core/text';
import type { Category, PlaceType } from '@debei/core/vocabulary';

/** One spelling for a name, whatever its case, accents, spaces and punctuation. */
export const wordKey = (text: string): string => fold(fold(text).replace(/[\s\p{P}\p{Cf}]/gu, ''));

/** The same for "Hauptstr. 2" and "Hauptstraße 2". */
export const addressKey = (text: string): string => wordKey(text).replaceAll('strasse', 'str');

export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\d]+/gu) ?? [];

/** Makes a look-up from each meaning's comma-separated words. A meaning also names itself. */
export function dictionary<Meaning extends string>(
  words: Record<Meaning, string>,
): (word: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in words) {
    for (const word of [meaning, ...words[meaning].split(',')])
      meanings.set(wordKey(word), meaning);
  }
  return (word) => meanings.get(wordKey(word));
}

export const categoryNamed = dictionary<Category>({
  concert: 'concerts, music, live music, Konzert, Konzerte, Musik, Livemusik',
  festival: 'festivals, Fest, Feste, Stadtfest, Dorffest, Volksfest, Kirmes',
  sport: 'sports, football, Fußball, Sportveranstaltung',
  theatre: 'play, opera, comedy, Theater, Schauspiel, Oper, Musical, Kabarett, Bühne',
  nightlife: 'party, club, Nachtleben, Partys, Disco',
  games: 'game, quiz, Spiel, Spiele, Spieleabend, Brettspiele',
  food: 'food & drink, food and drink, Essen, Essen & Trinken, Essen und Trinken, Kulinarik, Genuss',
  culture: 'art, exhibition, film, Kultur, Kunst, Ausstellung, Lesung, Vortrag, Führung, Kino',
  other: 'others, misc, Sonstiges, Sonstige, Andere, Anderes',
});

export const placeTypeNamed = dictionary<PlaceType>({
  sports_field:
    'sports fields, sport, stadium, pitch, track, sports centre, sports hall, ice rink, Sportplatz, Sportplätze, Sportanlage, Sportstätte, Sporthalle, Stadion',
  restaurant: 'restaurants, fast food, Gaststätte, Gasthaus, Gastronomie, Café',
  cinema: 'cinemas, Kino, Kinos',
  club: 'clubs, nightclub, music venue, Klub, Disco, Diskothek',
  bar: 'bars, pub, Biergarten, Kneipe, Kneipen',
  theatre: 'theatres, Theater, Bühne',
  other:
    'others, arts centre, community centre, events venue, bowling alley, Sonstiges, Sonstige, Andere, Anderes',
});

export const statusNamed = dictionary({
  active:
    'confirmed, tentative, scheduled, public, aktiv, bestätigt, geplant, öffentlich, findet statt, neuer Termin, Nachholtermin',
  private: 'confidential, privat, intern, vertraulich, nicht öffentlich',
});

export const yesOrNo = dictionary({
  yes: 'y, true, 1, x, ja, j, wahr',
  no: 'n, false, 0, nein, falsch',
});

export const monthNamed = dictionary({
  '01': 'Jan, Januar, January',
  '02': 'Feb, Februar, February',
  '03': 'Mär, Mrz, März, March',
  '04': 'Apr, April',
  '05': 'Mai, May',
  '06': 'Jun, Juni, June',
  '07': 'Jul, Juli, July',
  '08': 'Aug, August',
  '09': 'Sep, Sept, September',
  '10': 'Okt, Oct, Oktober, October',
  '11': 'Nov, November',
  '12': 'Dez, Dec, Dezember, December',
});
