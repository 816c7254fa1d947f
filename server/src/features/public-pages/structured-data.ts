/** One date of an event in schema.org's words, for search engines. */
import { doorsAt } from '@debei/core/admission';
import { eventPath } from '@debei/core/links/addresses';
import { picturePath } from '@debei/core/pictures';
import { statusOn } from '@debei/core/recurrence';
import type { Place } from '@debei/core/schemas/place';
import { dayOf, lastDayOf } from '@debei/core/time';
import { Markup } from '../../platform/pages/html';
import { eventOn, type DatedEvent } from '../events/cards';
import type { EventRow } from '../events/tables';

function locationOf({ freeAddress, town, lat, lng, approximate }: EventRow, place?: Place) {
  const streetAddress = place?.address ?? freeAddress;
  if (!streetAddress) return null;
  return {
    '@type': 'Place',
    name: place?.name,
    address: { '@type': 'PostalAddress', streetAddress, addressLocality: town },
    geo:
      lat === null || approximate
        ? null
        : { '@type': 'GeoCoordinates', latitude: lat, longitude: lng },
  };
}

function offerOf({ free, price, ticketLink, soldOut }: EventRow) {
  if (!free && !price && !ticketLink && !soldOut) return null;
  return {
    '@type': 'Offer',
    url: ticketLink,
    description: price,
    availability: soldOut ? 'https://schema.org/SoldOut' : null,
    ...(free && { price: 0, priceCurrency: 'EUR' }),
  };
}

export function structuredData(
  publicUrl: string,
  date: DatedEvent<EventRow>,
  place?: Place,
): Markup {
  const event = eventOn(date);
  const { startAt, endAt } = date.occurrence;
  const isOn = statusOn(event, date.occurrence) === 'active';
  const data = {
    '@context': 'https://schema.org',
    '@type': 'Event',
    name: event.title,
    url: publicUrl + eventPath(event.id),
    description: event.description,
    image: event.picture && publicUrl + picturePath(event.picture, 'screen'),
    startDate: event.allDay ? dayOf(startAt) : startAt,
    endDate: event.allDay ? lastDayOf(date.occurrence) : endAt,
    doorTime: event.doorsMinutes ? doorsAt(startAt, event.doorsMinutes) : null,
    eventStatus: `https://schema.org/${isOn ? 'EventScheduled' : 'EventCancelled'}`,
    location: locationOf(event, place),
    organizer: event.organiser && { '@type': 'Organization', name: event.organiser },
    isAccessibleForFree: event.free || null,
    offers: offerOf(event),
  };
  // With no "<" left, no text can end the element.
  const json = JSON.stringify(data, (_key, value: unknown) => value ?? undefined).replaceAll(
    '<',
    '\\u003c',
  );
  return new Markup(`<script type="application/ld+json">${json}</script>`);
}
