/** A change to a series leaves the answers for its past weeks unread. */
import { distinct } from '@debei/core/collections';
import { fallsOn, isComing, START_OF_TIME } from '@debei/core/recurrence';
import { eachOwnDate } from '@debei/core/series';
import { addDays, dayOf, type Day, type Instant } from '@debei/core/time';
import type { EventChange } from '../changes';
import type { Reach } from './change-stores';
import { firstOpenDay, isBegunSeries } from './history';

const FIRST_DAY = dayOf(START_OF_TIME);

export const resumes = ({ before, after }: EventChange, now: Instant): boolean =>
  !isComing(before, now) && isComing(after, now);

function keepsDatesBefore({ before, after }: EventChange, from: Day): boolean {
  const days = eachOwnDate(before).map(({ occurrenceDate }) => occurrenceDate);
  for (let day = dayOf(before.startAt); day < from; day = addDays(day, 7)) days.push(day);
  return days.every((day) => day >= from || fallsOn(after, day) || !fallsOn(before, day));
}

export function reachOf(change: EventChange, now: Instant): Reach {
  const { before, after, renamed = [] } = change;
  const whole = { eventId: after.id, from: FIRST_DAY, concernsAll: true };
  if (!isBegunSeries(before, now) || after.recurrence !== 'weekly') return whole;
  const renamedDays = distinct([...renamed].flat());
  const from = [firstOpenDay(before, now), firstOpenDay(after, now), ...renamedDays].reduce(
    (a, b) => (a < b ? a : b),
  );
  const concernsAll = before.status !== after.status || resumes(change, now);
  return keepsDatesBefore(change, from) ? { ...whole, from, concernsAll } : whole;
}
