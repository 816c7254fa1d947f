import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, dayOf, HOUR, plus, type Instant } from '@debei/core/time';
import { CATEGORIES } from '@debei/core/vocabulary';
import { newEventRow } from '@debei/server/events/new-event';
import type { EventRow } from '@debei/server/events/tables';
import { atPlace } from '@debei/server/events/whereabouts';
import { between, oneOf } from './dice';
import { PROGRAMME } from './programme';

/** Each category's series, and each other title twice: once within twelve days and once later. */
export const madeUpEvents = (places: readonly Place[], now: Instant): EventRow[] =>
  CATEGORIES.flatMap((category, strand) => {
    const { venues, starts, hours, organiser, titles } = PROGRAMME[category];
    const fitting = places.filter(({ type }) => venues.includes(type));
    return Object.entries(titles).flatMap(([title, about], index) => {
      const weekly = index === 0;
      return (weekly ? [strand % 5] : [between(0, 12), between(13, 55)]).map((daysAhead) => {
        const startAt = atLocal(addDays(dayOf(now), daysAhead), oneOf(starts));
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
            recommended: index === 1 && daysAhead <= 12,
            ...atPlace(oneOf(fitting)),
          },
          now,
        );
      });
    });
  });
