import type { Position } from '@debei/core/distance';
import { dayOf, lastDayOf, timeOf, type Day, type Timed } from '@debei/core/time';
import {
  asAllDay,
  asTimed,
  withEndDay,
  withEndTime,
  withStartDay,
  withStartTime,
} from '@debei/core/timing';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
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
import { SeriesFields } from './SeriesFields';
import type { DraftProps } from './useDraft';

interface Props extends DraftProps {
  isNew: boolean;
  position: Position | null;
}

export function WhenFields({ isNew, position, ...parts }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [timed, setTimed] = useState<Timed | null>(null);
  const [isEndDayPicked, setEndDayPicked] = useState(false);
  const { draft, change, errorOf } = parts;
  const { startAt, endAt, allDay } = draft;
  const isWeekly = draft.recurrence === 'weekly';
  const moveTo = (day: Day): void => change(withStartDay(draft, day));

  function toggleAllDay(): void {
    setTimed({ startAt, endAt });
    change(allDay ? asTimed(draft, timed) : asAllDay(draft));
  }

  return (
    <>
      <Field
        label={t(isWeekly ? 'eventForm.firstStart' : 'eventForm.start')}
        error={errorOf('startAt')}
      >
        {(isNew || !isWeekly) && <DayChips start={draft} position={position} onChange={moveTo} />}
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
      <Field label={t('eventForm.end')} optional={!allDay} error={errorOf('endAt')}>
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
        <Chip
          role="checkbox"
          icon={Repeat}
          label={t('eventForm.series.weekly')}
          selected={isWeekly}
          onPress={() =>
            change({ recurrence: isWeekly ? 'none' : 'weekly', recurrenceUntil: null, weeks: null })
          }
        />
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
