import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATEGORIES } from '../vocabulary';
import { inferCategory, judgeAmong, weigh } from './infer';

test.each([
  ['concert', { title: 'ORGELKONZERTE IM ADVENT' }],
  ['concert', { title: 'The Owls + Low Tide (UK)' }],
  ['concert', { title: 'Ida Quenzel', label: 'Rock & Pop' }],
  ['concert', { title: 'Ida Quenzel', description: 'Die Sängerin stellt ihr neues Album vor.' }],
  ['concert', { title: 'Neujahrskonzert', venue: 'Theater am Ring' }],
  ['theatre', { title: 'Der Besuch', venue: 'Theater am Ring' }],
  ['theatre', { title: 'Der Besuch', venueType: 'theatre' }],
  ['theatre', { title: 'Uraufführung: Der Besuch' }],
  ['festival', { title: 'Straßenfest' }],
  ['sport', { title: 'Fussball am Samstag' }],
  ['nightlife', { title: 'Ue30-Party' }],
  ['games', { title: 'Board games at mine' }],
  ['food', { title: 'Schwenken bei Jonas' }],
  ['culture', { title: 'Stadtführung' }],
  ['culture', { title: 'Theaterführung' }],
  ['culture', { title: 'Lesung im Theater' }],
  ['culture', { title: 'Nachts im Museum' }],
  ['concert', { title: 'Filmmusik' }],
  ['sport', { title: 'Sportfest' }],
  ['food', { title: 'Schlachtfest' }],
  ['theatre', { title: 'Macbeth', description: 'Es spielen Ida Quenzel und Gäste.' }],
  ['other', { title: 'Ida Quenzel', venue: 'Theaterstraße 3, Neunkirchen' }],
  ['other', { title: 'Kinderflohmarkt', venue: 'Sportplatz' }],
  ['other', { title: 'Einführung in die Steuererklärung' }],
  ['other', { title: 'Ida Quenzel' }],
  ['other', { title: 'Ida Quenzel', venue: 'Ludwigskirche' }],
  ['other', { title: 'Friedensgebet', venue: 'Ludwigskirche' }],
  ['concert', { title: 'Ida Quenzel solo', venue: 'Ludwigskirche' }],
  ['concert', { title: 'Ida & the Owls', venue: 'Stadthalle' }],
  ['concert', { title: 'Low Tide', venue: 'Werft Music Club' }],
  ['concert', { title: 'Blues – Club Werft', venue: 'Club Werft, Uferstraße 2' }],
  ['concert', { title: 'Rudelsingen im Ring-Theater', venue: 'Ring-Theater' }],
  ['theatre', { title: 'Der Besuch (Herbstfest)', venue: 'Theater am Ring' }],
  ['other', { title: 'Gottesdienst mit Chor und Orchester' }],
  ['concert', { title: 'Ein Abend mit Chor und Orchester' }],
  ['culture', { title: 'Lesung beim Stadtfest' }],
  ['games', { title: 'Spielen in der Stadtbibliothek' }],
  ['other', { title: 'Konzert oder Party' }],
  ['other', { title: 'Konzert oder Party', venue: 'Stadthalle' }],
  ['other', { title: 'Low Tide', venue: 'Hafen Bar' }],
  ['other', { title: 'Sven Quenzel live' }],
  ['concert', { title: 'Jazz im Museum' }],
  ['concert', { title: 'Rock im Historischen Museum', venue: 'Historisches Museum' }],
  ['theatre', { title: 'Puppentheater auf dem Weihnachtsmarkt' }],
  ['culture', { title: 'Vortrag über Fußball' }],
  ['culture', { title: 'Treffen im Kino' }],
  ['sport', { title: 'Wanderung zum Weinfest' }],
  ['culture', { title: 'Gassen-Tour', venue: 'Treffpunkt: Rathaus' }],
  ['concert', { title: 'Ida Quenzel', venue: 'Theater am Ring', description: 'Klavierkonzert' }],
  ['theatre', { title: 'Dieter Nuhr live', venue: 'Stadthalle' }],
  ['festival', { title: 'Einladung zum Sommerfest' }],
])('%s: %j', (category, clues) => {
  expect(inferCategory(clues)).toBe(category);
});

function inferCategories(events, listedAt?) {
  const all = events.map(weigh);
  return all.map(judgeAmong(all, listedAt));
}

test('a venue’s and a source’s other events speak for one that says nothing', () => {
  const at = (venue, ...titles) => titles.map((title) => ({ title, venue }));
  const concerts = ['Chorkonzert', 'Liederabend', 'Bigband', 'Serenade'];
  const mixed = at('Stadthalle', 'Kabarett', 'Lesung', 'Party', 'Weinprobe', 'Yoga');
  const last = (events, listedAt?) => inferCategories(events, listedAt).at(-1);

  expect(last([...mixed, ...at('Werft', ...concerts, 'Ida')])).toBe('concert');
  expect(last([...at('Werft', ...concerts), ...at('Scheune', 'Ida')])).toBe('concert');
  expect(last(at('Werft', 'Ida'), () => ['sport', 'sport', 'sport'])).toBe('sport');
  expect(last([...mixed, ...at('Stadthalle', 'Ida')])).toBe('other');
  expect(last(at('Werft', ...Array(20).fill('Kabarett'), 'Lesung', 'Ida'))).toBe('other');
  expect(last(at('Scheune', ...concerts, 'Kabarett', 'Comedy', 'Oper', 'Ida'))).toBe('other');
  expect(last(at('Werft', ...concerts, 'Lesung'))).toBe('culture');
});

test('a given category stays, and any text gives a category', () => {
  const text = fc.string({ unit: 'binary' });
  const event = fc.record({
    title: text,
    venue: fc.option(text),
    description: fc.option(text),
    category: fc.option(fc.constantFrom(...CATEGORIES)),
  });
  fc.assert(
    fc.property(fc.array(event), (events) => {
      inferCategories(events).forEach((category, index) => {
        expect(events[index].category ? [events[index].category] : CATEGORIES).toContain(category);
      });
    }),
  );
});
