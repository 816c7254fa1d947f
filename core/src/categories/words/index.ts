/**
 * The words that give an event's category away, in German and English, a file for each. Case,
 * accents, punctuation and plural endings do not matter. A star stands for the rest of a compound:
 * `*konzert` is also "Orgelkonzert", and `jazz*` is also "Jazznacht".
 */
import type { Category, PlaceType } from '../../vocabulary';
import { concert } from './concert';
import { culture } from './culture';
import { festival } from './festival';
import { food } from './food';
import { games } from './games';
import { nightlife } from './nightlife';
import { other } from './other';
import { sport } from './sport';
import { theatre } from './theatre';

interface Signs {
  /** Say what the event is. */
  sure: string;
  /** Those who tour under their bare name. They count as sure words. */
  performers?: string;
  /** Mostly belong here, but give way to a sure word. */
  likely: string;
  /** Well-known works and their makers. They count as likely words. */
  names?: string;
  /** Common elsewhere too: one tips the scales, but decides nothing alone. */
  faint?: string;
  /** In the name of a house that shows little else. */
  venues?: string;
  /** In the name of a house that has much else. It counts as a faint word. */
  faintVenues?: string;
}

export const SIGNS: Record<Category, Signs> = {
  concert,
  festival,
  sport,
  theatre,
  nightlife,
  games,
  food,
  culture,
  other,
};

/** What a listed place of each type mostly shows. */
export const USUAL_AT: Partial<Record<PlaceType, Category>> = {
  sports_field: 'sport',
  restaurant: 'food',
  cinema: 'culture',
  club: 'nightlife',
  bar: 'nightlife',
  theatre: 'theatre',
};

/** How a bill is written: "The Owls + Low Tide", "Ida & the Owls", "Low Tide (UK)". */
export const LINE_UP =
  /\p{L} \+ \p{L}|& (?:the|die|his|her|friends)\b|\((?:at|au|be|ca|ch|de|dk|es|fi|fr|gb|ie|it|nl|no|se|uk|usa?)\)/iu;

/** The parts of a title that tell when, where and with what, and not what the event is. */
export const OCCASION = /\([^()]*\)| beim \S+| im Rahmen .*/gi;
export const SETTING = / (?:im|in der|am|auf de[mr]|@) (?:\S+en )?\S+/gi;
export const EXTRAS = / (?:mit|über|zu[mr]|danach|anschließend|inkl\.?) .*/i;

/** Words that only end like a sign: an "Einführung" is no guided tour, a "Transport" no sport. */
export const FALSE_FRIENDS = `Einführung, Durchführung, Entführung, Verführung, Vorführung, *transport,
  Manifest, Ablauf, Verlauf, Lebenslauf, Verband, Cooper, Developer, Aftershowparty, Afterparty,
  Schacht*, Bierbach, Bierfeld, Rockenhausen, Rockershausen, Live Stream, Unternehmensführung,
  Umzug, Landkreis, After Show Party, Weihnachten, Roadshow, Zusatzshow, Passport,
  Pop-up, Sven, es spielen, wir spielen, sie spielen`;

/** Streets and towns say nothing of the house: "Theaterstraße 3, Neunkirchen". */
export const ONLY_ADDRESS = `*straße, *str, *weg, *gasse, *allee, *kirchen, Theaterplatz, Opernplatz,
  Museumsplatz, Schacht*, Rockenhausen, Rockershausen, an der Kirche`;

/** What has a meeting point is likely a tour, and no church concert if it meets at a church. */
export const MEETING_POINT = /^\s*(?:treffpunkt|start|meeting point):/i;
