import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, dayOf, HOUR, plus, type Instant } from '@debei/core/time';
import { CATEGORIES } from '@debei/core/vocabulary';
import { newEventRow } from '@debei/server/features/events/new-event';
import type { EventRow } from '@debei/server/features/events/tables';
import { atPlace } from '@debei/server/features/events/whereabouts';
import { between, oneOf } from './dice';
import { PROGRAMME } from './programme';

/** Each category's series, and each other title twice: once within twelve days and once later. */
export const madeUpEvents = (places: readonly Place[], now: Instant): EventRow[] =>
  CATEGORIES.flatMap((category, strand) => {
    const { venues, starts, hours, organiser, titles } = PROGRAMME[category];
    const fitting = places.filter(({ type }) => venues.includes(type));
    return Object.entries(titles).flatMap(([title, about], index) => {
      const weekly = index === 0;
      // Picks fall within the forecast's reach, so that their cards show the weather.
      const soon = index === 1 ? 1 + (strand % 6) : between(0, 12);
      return (weekly ? [strand % 5] : [soon, between(13, 55)]).map((daysAhead) => {
        const startAt = atLocal(addDays(dayOf(now), daysAhead), oneOf(starts));
        const recommended = index === 1 && daysAhead === soon;
        return newEventRow(
          {
            title,
            category,
            description: `${about}\n\nErfundenes Beispiel (made-up example).`,
            organiser,
            startAt,
            endAt: between(1, 8) === 1 ? null : plus(startAt, hours * HOUR),
            recurrence: weekly ? 'weekly' : 'none',
            visibility: 'public',
            recommended,
            ...atPlace(oneOf(recommended ? fitting.slice(0, 2) : fitting)),
          },
          now,
        );
      });
    });
  });
