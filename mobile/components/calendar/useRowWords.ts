import type { CalendarItem } from '@debei/core/schemas/calendar';
import { dotted } from '@debei/core/text';
import { atLocal, addDays, DAY, dayOf, lastDayOf, plus, type Day } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** A date that stays in the agenda, but that the member will not be at. */
export const isOff = ({ status, myAnswer }: CalendarItem): boolean =>
  status === 'cancelled' || myAnswer === 'no';

/** The time column: `main` stands out, between a word above and the end below. */
interface Times {
  above?: string;
  main?: string;
  below?: string;
}

/** What a row says of an item on one of the days that it covers. */
export function useRowWords(item: CalendarItem, day: Day): { times: Times; details: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt, groupName, hostName, venue, goingCount, friendsGoing } = item;
  const lastDay = lastDayOf(item);
  const lastsDays = endAt !== null && endAt >= plus(startAt, DAY);

  function times(): Times {
    const allDay = { above: t('calendar.allDay') };
    if (item.allDay) return allDay;
    if (!endAt) return { main: format.time(startAt) };
    if (day === dayOf(startAt)) {
      return lastsDays
        ? { above: t('calendar.from'), main: format.time(startAt) }
        : { main: format.time(startAt), below: format.time(endAt) };
    }
    const endsToday = endAt < atLocal(addDays(day, 1));
    return endsToday ? { above: t('calendar.until'), main: format.time(endAt) } : allDay;
  }

  function turnout(): string {
    const { tentative, capacity } = item;
    if (tentative) return t('plans.poll.can', { count: goingCount });
    if (capacity) return t('plans.places.taken', { taken: goingCount, capacity });
    return t('calendar.going', { number: format.number(goingCount) });
  }

  function about(): string {
    const host = hostName && t('calendar.by', { name: hostName });
    const friends =
      friendsGoing &&
      t('calendar.friendsGoing', {
        count: friendsGoing.count,
        names: format.names([friendsGoing.name], friendsGoing.count),
      });
    if (item.source !== 'own')
      return dotted(host ?? friends ?? t(`calendar.source.${item.source}`), venue);
    const going = goingCount > 0 && turnout();
    return dotted(groupName ?? venue ?? host, item.status === 'active' && (friends ?? going));
  }

  const until =
    lastsDays && day < lastDay && t('calendar.untilDate', { date: format.dayAndMonth(lastDay) });
  return { times: times(), details: dotted(until, about()) };
}
