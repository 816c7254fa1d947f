/** Web pages that describe their events with schema.org's JSON-LD. */
import type { Admission } from '@debei/core/admission';
import { ensure } from '@debei/core/collections';
import type { ImportReason } from '@debei/core/import-reasons';
import type { Category } from '@debei/core/vocabulary';
import { paced } from '../../../platform/paced';
import { admissionOf, minutesBefore, readPrice } from '../admission';
import {
  attempt,
  checkRowCount,
  ImportRefusal,
  ONCE,
  reason,
  type FileEvent,
  type Reading,
} from '../rows';
import { withStatus } from '../status/status';
import { splitTitle } from '../status/title';
import { readLink, readPicture, readPosition, readRequiredText, readText } from '../values';
import { dictionary, wordKey, yesOrNo } from '../words';
import { Graph, typesOf, type Thing } from './graph';
import { readPageTimes } from './page-times';

interface Hints {
  base?: string;
  utcIsLocal?: boolean;
}

const EVENT_TYPE = /Event$|^(Festival|EventSeries|Hackathon|CourseInstance)$/i;
const categoryOfType = dictionary<Exclude<Category, 'games' | 'nightlife' | 'other'>>({
  concert: 'MusicEvent',
  festival: 'Festival',
  sport: 'SportsEvent',
  theatre: 'TheaterEvent, ComedyEvent',
  food: 'FoodEvent',
  culture: 'ScreeningEvent, ExhibitionEvent, LiteraryEvent, VisualArtsEvent',
});
/** So many events of one title and start are compared with each other. */
const MOST_NAMESAKES = 20;

/** Publishing tools escape their text once too often, and leave their own codes in it. */
const unescaped = (text: string): string =>
  text
    .replace(/(%26|&amp;)(?=#?\w{2,8};)/g, '&')
    .replace(/&lt;(\/?[a-z][^<>&]{0,200})&gt;/gi, '<$1>')
    .replace(/\[\/?[a-z]+_[^[\]]*\]/g, '')
    .replaceAll('\\n', '\n');

function locationOf(graph: Graph, event: Thing, place: Thing | undefined): string {
  if (!place) return graph.text(event, 'location', '@value');
  const [address] = graph.all(place, 'address');
  const part = (name: string): string => graph.text(address ?? place, name);
  const town = `${part('postalCode')} ${part('addressLocality')}`.trim();
  return [graph.text(place, 'name'), part('streetAddress') || graph.text(place, 'address'), town]
    .filter(Boolean)
    .join(', ')
    .replaceAll(' | ', ', ');
}

function priceOf(graph: Graph, offers: Thing[], remarks: ImportReason[]): Partial<Admission> {
  const written = offers.flatMap((offer) =>
    ['price', 'lowPrice', 'highPrice'].map((name) => graph.text(offer, name)),
  );
  const amountOf = (price: string): number => Number.parseFloat(price.replace(',', '.'));
  const prices = written.filter(Boolean).sort((a, b) => amountOf(a) - amountOf(b));
  const [lowest, highest] = [prices[0], prices.at(-1)].map((price = '') =>
    readPrice(price, remarks),
  );
  if (!highest?.price) return highest ?? {};
  const from = lowest?.price === highest.price ? '' : `${lowest?.price?.replace(' €', '') ?? 0}–`;
  const currency = /^(?!EUR)[A-Z]{3}$/.exec(graph.text(offers[0], 'priceCurrency'))?.[0] ?? '€';
  return { price: readText(from + highest.price.replace('€', currency), 'price', remarks) };
}

function eventOf(graph: Graph, thing: Thing, row: number, { base, utcIsLocal }: Hints): FileEvent {
  const text = (property: string, inner?: string): string => graph.text(thing, property, inner);
  function absolute(link: string): string {
    if (!/^[^?#]/.test(link) || !URL.canParse(link, base)) return link;
    // The address that the page came from may hold a login.
    return Object.assign(new URL(link, base), { username: '', password: '' }).href;
  }
  const remarks: ImportReason[] = [];
  const [title, titleStatus] = splitTitle(unescaped(text('name') || text('workPresented')));
  const { doors, ...times } = readPageTimes(
    [text('startDate'), text('endDate'), text('doorTime')],
    { utcIsLocal },
  );
  const place = graph
    .all(thing, 'location')
    .find((each) => !typesOf(each).includes('VirtualLocation'));
  const [geo = place] = graph.all(place, 'geo');
  const [image] = graph.all(thing, 'image');
  const offers = graph.all(thing, 'offers');
  const link = readLink(absolute(text('url')), remarks);
  const description = unescaped(text('description'));
  const status = text('eventStatus');
  const isRescheduled = /Rescheduled/i.test(status);
  const hasNoNewDate = isRescheduled && text('previousStartDate') === text('startDate');

  const event: FileEvent = {
    row,
    uid: text('@id') || text('url') || null,
    title: readRequiredText(title, 'title', remarks),
    description: readText(description, 'description', remarks),
    category: typesOf(thing).map(categoryOfType).find(Boolean) ?? null,
    label: readText(text('genre') || text('keywords'), 'title', []),
    location: readText(unescaped(locationOf(graph, thing, place)), 'address', remarks),
    position: readPosition(graph.text(geo, 'latitude'), graph.text(geo, 'longitude'), remarks),
    organiser: readText(unescaped(text('organizer')), 'organiser', remarks),
    link,
    picture: readPicture(
      absolute(text('image', 'url') || text('image', 'contentUrl')),
      graph.text(image, 'creditText') || graph.text(image, 'copyrightHolder'),
      remarks,
    ),
    admission: admissionOf({
      free: yesOrNo(text('isAccessibleForFree')) === 'yes',
      ...priceOf(graph, offers, remarks),
      ticketLink: readLink(absolute(text('offers', 'url')), []),
      doorsMinutes: minutesBefore(times.startAt, doors),
      soldOut:
        offers.length > 0 &&
        offers.every((offer) => /SoldOut/i.test(graph.text(offer, 'availability'))),
    }),
    cancelled: /Cancell?ed/i.test(status),
    remarks,
    ...times,
    ...ONCE,
    seriesDate: null,
  };
  // Its text may still say "verschoben", but this is the new date.
  if (isRescheduled && !hasNoNewDate) return event;
  const postponed = /Postponed/i.test(status) || hasNoNewDate ? 'postponed to a later date' : '';
  return withStatus(event, {
    phrases: [titleStatus, postponed],
    texts: [description],
    times,
  });
}

/** Two plug-ins of one site each describe the event. Together they know more. */
function complete(known: FileEvent, again: FileEvent): void {
  const said = (fields: object): object =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
  const admission = { ...again.admission, ...said(known.admission) };
  const remarks = again.cancelled ? again.remarks : known.remarks;
  Object.assign(known, { ...again, ...said(known), admission, remarks });
}

export async function readPage(html: string, hints: Hints = {}): Promise<Reading<FileEvent>> {
  const graph = new Graph(html);
  const isEvent = (thing: Thing): boolean =>
    typesOf(thing).some((type) => EVENT_TYPE.test(type)) && 'startDate' in thing;
  // A series that lists its dates is no date itself.
  const things = graph.things.filter(
    (thing) =>
      isEvent(thing) &&
      (typesOf(thing).includes('Festival') || !graph.all(thing, 'subEvent').some(isEvent)),
  );
  if (things.length === 0) throw new ImportRefusal('noPageEvents');
  checkRowCount(things.length);

  const reading: Reading<FileEvent> = {
    rows: [],
    rejections: [],
    remarks: graph.hasGaps ? [reason('partlyRead')] : [],
  };
  const byTitleAndStart = new Map<string, FileEvent[]>();
  for await (const [index, thing] of paced(things.entries())) {
    const where = { row: index + 1, title: graph.text(thing, 'name') };
    const event = attempt(reading, where, () => eventOf(graph, thing, where.row, hints));
    if (!event) continue;
    const namesakes = ensure(byTitleAndStart, wordKey(event.title) + event.startAt, () => []);
    const known = namesakes.find(
      ({ location }) => !location || !event.location || location === event.location,
    );
    if (known) complete(known, event);
    else reading.rows.push(event);
    if (!known && namesakes.length < MOST_NAMESAKES) namesakes.push(event);
  }
  return reading;
}
