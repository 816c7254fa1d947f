/** What an event without a picture is drawn as, where its title says more than its category. */
import { CATEGORY_GRADIENTS } from './category-gradients';
import { fold } from './text';
import type { Category } from './vocabulary';

/**
 * The first that fits wins. Words are folded, so "ü" and "ue" read "u", even in "Brauerei". A subject holds in its own
 * categories and in `other`, which then takes the first one's colours.
 */
// prettier-ignore
const SUBJECTS = [
  ['birthday', /geburtstag|birthday|\bb-?day\b/, ['festival', 'nightlife', 'food', 'games']],
  ['christmas', /weihnacht|\badvent(?!ur)|nikolaus|christkind|christmas|xmas/, ['theatre', 'festival', 'food', 'culture']],
  ['carnival', /fas(t?nacht|ching|end)|faasend|karneval|kappensitzung|carnival/, ['festival', 'nightlife', 'culture']],
  ['halloween', /halloween|grusel/, ['nightlife', 'festival', 'games']],
  ['tableTennis', /tischtennis|table tennis|ping.?pong/, ['sport', 'games']],
  ['tennis', /tennis|padel|squash/, ['sport']],
  ['basketball', /basketball|streetball/, ['sport']],
  ['volleyball', /volleyball|handball/, ['sport']],
  ['football', /fussball|football|soccer|futsal|kick(en|er)?\b|bolz(en|platz)|\bfc\b/, ['sport', 'games']],
  ['cycling', /fahrrad|\brad(tour|renn|eln|sport|treff)|bike|\bcycling|\bmtb\b/, ['sport']],
  ['swimming', /schwimm|(frei|hallen)bad|\bswim/, ['sport']],
  ['hiking', /wander(?!ausstell|pokal)|kletter|boulder|\bhik(e|ing)|climbing/, ['sport', 'culture']],
  ['running', /(?<!\b(ab|auf|ver|vor|eis|schlittschuh))lauf(en)?\b|lauf(treff|runde|gruppe|training)|jogg|marathon|\brun(ning)?\b/, ['sport']],
  ['yoga', /yoga|pilates|qi.?gong|meditation/, ['sport']],
  ['fitness', /fitness|workout|\bgym\b|gymnastik/, ['sport']],
  ['walk', /spazier|rundgang|stadtfuhrung|\bwalk\b/, ['culture', 'sport']],
  ['chess', /schach(?!t(?!urn|reff))|chess\b/, ['games', 'sport']],
  ['cards', /\bskat(?!e|ing)|poker|doppelkopf|kartenspiel|card game/, ['games']],
  ['quiz', /quiz|trivia\b/, ['games', 'nightlife']],
  ['gaming', /gaming|\blan\b|zocken|\be-?sports?\b|video ?game/, ['games', 'sport']],
  ['contest', /turnier|liga\b|derby|meisterschaft|pokal|heimspiel|spieltag|\b(t?sv|vfb|vs)\b|tournament|league/, ['sport']],
  ['film', /kino|film|cinema|movie/, ['culture', 'festival']],
  ['reading', /(?<!vor)lesung|\bliest\b|literatur|\bbuch(club|vorstell|er)|\breading\b|book club/, ['culture', 'theatre']],
  ['microphone', /comedy|kabarett|slam\b|karaoke|open mic|stand.?up(?!.?paddl)/, ['theatre', 'culture', 'nightlife', 'concert']],
  ['art', /ausstellung|vernissage|atelier|malerei|exhibition|gallery/, ['culture']],
  ['talk', /vortrag|vorlesung|seminar|lecture/, ['culture']],
  ['piano', /klavier|piano|orgel/, ['concert']],
  ['guitar', /\brock|gitarre|guitar|punk\b|metal\b|blues/, ['concert', 'festival']],
  ['disco', /\bdjs?\b|techno\b|\brave\b|disco\b|vinyl/, ['nightlife', 'concert']],
  ['funfair', /kirmes|\bkerb\b|\bkirb\b|jahrmarkt|volksfest|funfair/, ['festival']],
  ['market', /\w(markt|basar)\b|trodel|\bmarket\b/, ['festival', 'food', 'culture']],
  ['barbecue', /grill|schwenk(en|er)|\bbbq\b|barbecu/, ['food', 'festival']],
  ['pizza', /pizz(a|eria)/, ['food']],
  ['wine', /\b(gluh)?wein|winzer|\bwine\b/, ['food', 'festival', 'nightlife']],
  ['beer', /\bbier|\bbeer\b|stammtisch|kneipentour|braurei|oktoberfest/, ['food', 'festival', 'nightlife']],
  ['coffee', /kaffee|coffee|fruhstuck|brunch|breakfast/, ['food']],
  ['party', /party|(?<!traur|gedenk)feier\b|\bfete\b|silvester|hochzeit|wedding|housewarming/, ['nightlife', 'festival']],
] as const satisfies [string, RegExp, [Category, ...Category[]]][];

export type Subject = (typeof SUBJECTS)[number][0];

export function lookOf(
  title: string,
  category: Category,
): { subject: Subject | null; gradient: readonly [string, string] } {
  const words = fold(title);
  const [subject = null, , homes] =
    SUBJECTS.find(
      ([, pattern, categories]) =>
        ['other', ...categories].includes(category) && pattern.test(words),
    ) ?? [];
  return {
    subject,
    gradient: CATEGORY_GRADIENTS[category === 'other' && homes ? homes[0] : category],
  };
}
