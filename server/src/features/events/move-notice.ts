import { isAttending } from '@debei/core/answers';
import { dotted } from '@debei/core/text';
import { dayOf, lastDayOf, timeOf } from '@debei/core/time';
import type { Reading } from '../notices/notice';
import { eventNotice, type AboutEvent, type Spot } from './event-notice';
import { TEXTS } from './notice-texts';
import type { EventRow } from './tables';

export type Slot = Spot & Pick<EventRow, 'startAt' | 'endAt' | 'allDay'>;

export interface Move extends AboutEvent {
  kind: 'moved';
  time: boolean;
  place: boolean;
  /** Those that version 1 left waiting have neither. */
  from?: Slot;
  to?: Slot;
}

/** "Sat 5 Jun, 18:00–20:00" */
function timeInWords({ startAt, endAt, allDay }: Slot, { dates, locale }: Reading): string {
  const [first, last] = [dayOf(startAt), lastDayOf({ startAt, endAt })];
  const day = dates.shortDate(first);
  if (allDay)
    return last > first ? `${day} – ${dates.shortDate(last)}` : `${day}, ${TEXTS[locale].allDay}`;
  const start = `${day}, ${timeOf(startAt)}`;
  if (!endAt) return start;
  return last > first
    ? `${start} – ${dates.shortDate(dayOf(endAt))}, ${timeOf(endAt)}`
    : `${start}–${timeOf(endAt)}`;
}

export const moveNotice = eventNotice<Move>({
  switch: 'changes',
  icon: 'change',
  mail: 'bundled',
  marksEvent: true,
  answerable: true,
  word({ time, place, from, to, occurrenceDate: day }, facts) {
    const { event, date, where, myAnswer, spotInWords, dates, locale } = facts;
    if (!date) return null;
    const texts = TEXTS[locale];
    const what = time ? (place ? texts.newTimeAndPlace : texts.newTime) : texts.newPlace;
    const detail = dotted(time && dates.timeRange(date), place && (where ?? texts.noPlace));
    if (!from || !to) return { body: what, detail, question: null };

    const change = (label: string, inWords: (slot: Slot) => string) => ({
      label: dotted(label, day && dates.dayAndMonth(day)),
      from: inWords(from),
      to: inWords(to),
    });
    const body = day
      ? texts.onlyOn(what, dates.dayAndMonth(dayOf(from.startAt)))
      : event.recurrence === 'weekly'
        ? texts.fromOn(what, dates.dayAndMonth(dayOf(to.startAt)))
        : what;
    return {
      body,
      detail,
      changes: [
        ...(time ? [change(texts.time, (slot) => timeInWords(slot, facts))] : []),
        ...(place ? [change(texts.place, (slot) => spotInWords(slot) ?? texts.noPlace)] : []),
      ],
      // Whoever is coming need not say so again.
      ...(isAttending(myAnswer) && { question: null }),
    };
  },
});
