import type { Position } from '@debei/core/distance';
import { weekdayShift } from '@debei/core/series';
import { addDays, atLocal, dayOf, lastDayOf, timeOf, type Day, type Timed } from '@debei/core/time';
import {
  asAllDay,
  asTimed,
  withEndDay,
  withEndTime,
  withOption,
  withStartDay,
  withStartTime,
} from '@debei/core/timing';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import Vote from 'lucide-react-native/icons/vote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TimeField } from '@/components/ui/TimeField';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { DayChips } from './DayChips';
import { PollFields } from './PollFields';
import { SeriesFields } from './SeriesFields';
import type { DraftProps } from './useDraft';

const ONCE = { recurrence: 'none' as const, recurrenceUntil: null, weeks: null, dateOptions: [] };

interface Props extends DraftProps {
  /** What gets its times here. A series that has begun stays one, and one of its dates is just that. */
  subject: 'new' | 'saved' | 'begunSeries' | 'date';
  position: Position | null;
}

export function WhenFields({ subject, position, ...parts }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [timed, setTimed] = useState<Timed | null>(null);
  const [isEndDayPicked, setEndDayPicked] = useState(false);
  const { draft, change, errorOf } = parts;
  const { startAt, endAt, allDay } = draft;
  const isNew = subject === 'new';
  const isWeekly = draft.recurrence === 'weekly' && subject !== 'date';
  const isPoll = draft.dateOptions.length > 0;
  const hasChoice = isNew || subject === 'saved';
  const seriesStart = hasChoice ? 'eventForm.firstStart' : 'plans.date.nextStart';

  function moveTo(day: Day): void {
    const moved = withStartDay(draft, day);
    if (!isNew && !draft.weeks && draft.recurrenceUntil) {
      // A saved series keeps its last week.
      const shift = weekdayShift({ ...draft, skippedDates: [] }, moved.startAt, atLocal(today));
      moved.recurrenceUntil = addDays(draft.recurrenceUntil, shift);
    }
    change(moved);
  }

  function togglePoll(): void {
    const day = dayOf(startAt);
    change(isPoll ? ONCE : withOption(withOption({ ...draft, ...ONCE }, day), addDays(day, 1)));
  }

  function toggleAllDay(): void {
    setTimed({ startAt, endAt });
    change(allDay ? asTimed(draft, timed) : asAllDay(draft));
  }

  return (
    <>
      {isPoll ? (
        <PollFields {...parts} position={position} />
      ) : (
        <Field label={t(isWeekly ? seriesStart : 'eventForm.start')} error={errorOf('startAt')}>
          {(isNew || draft.recurrence === 'none') && (
            <DayChips start={draft} position={position} onChange={moveTo} />
          )}
          <View style={styles.pair}>
            <DateField
              label={t('eventForm.startDate')}
              invalid={Boolean(errorOf('startAt'))}
              hideLabel
              value={dayOf(startAt)}
              min={isNew ? today : undefined}
              onChange={moveTo}
              style={styles.date}
            />
            {!allDay && (
              <TimeField
                label={t('eventForm.startTime')}
                invalid={Boolean(errorOf('startAt'))}
                hideLabel
                value={timeOf(startAt)}
                onChange={(time) => change(withStartTime(draft, time))}
                style={styles.time}
              />
            )}
          </View>
        </Field>
      )}
      <Field
        label={t(isPoll ? 'plans.poll.firstEnd' : 'eventForm.end')}
        optional={!allDay}
        error={errorOf('endAt')}
      >
        <View style={styles.pair}>
          <DateField
            label={t('eventForm.endDate')}
            invalid={Boolean(errorOf('endAt'))}
            hideLabel
            value={allDay ? lastDayOf(draft) : endAt && dayOf(endAt)}
            min={dayOf(startAt)}
            onChange={(day) => {
              setEndDayPicked(true);
              change(withEndDay(draft, day));
            }}
            style={styles.date}
          />
          {!allDay && (
            <TimeField
              label={t('eventForm.endTime')}
              invalid={Boolean(errorOf('endAt'))}
              hideLabel
              value={endAt && timeOf(endAt)}
              onChange={(time) => change(withEndTime(draft, time, isEndDayPicked))}
              onClear={() => change({ endAt: null })}
              style={styles.time}
            />
          )}
        </View>
      </Field>
      <ChipRow wrap>
        <Chip
          role="checkbox"
          icon={CalendarRange}
          label={t('common.allDay')}
          selected={allDay}
          onPress={toggleAllDay}
        />
        {hasChoice && (
          <Chip
            role="checkbox"
            icon={Repeat}
            label={t('eventForm.series.weekly')}
            selected={isWeekly}
            onPress={() => change({ ...ONCE, recurrence: isWeekly ? 'none' : 'weekly' })}
          />
        )}
        {isNew && draft.visibility !== 'public' && (
          <Chip
            role="checkbox"
            icon={Vote}
            label={t('plans.poll.offer')}
            selected={isPoll}
            onPress={togglePoll}
          />
        )}
      </ChipRow>
      {isWeekly && <SeriesFields {...parts} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  date: { flex: 3, paddingTop: 0 },
  time: { flex: 2, minWidth: 142, paddingTop: 0 },
});
