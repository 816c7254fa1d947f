import {
  addDays,
  atLocal,
  DAY,
  dayOf,
  msOf,
  plus,
  timeOf,
  type Day,
  type Instant,
  type Span,
} from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TimeField } from '@/components/ui/TimeField';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';

const LAST_SMALL_HOUR = '06:00';

interface Props {
  span: Span;
  onChange: (span: Span) => void;
  error?: string;
}

export function RangeFields({ span, onChange, error }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();

  /** A new start takes the end along. */
  const move = (edge: keyof Span, instant: Instant): void =>
    onChange(
      edge === 'from'
        ? { from: instant, to: plus(span.to, msOf(instant) - msOf(span.from)) }
        : { from: span.from, to: instant },
    );

  /** Within one outing the end's day follows its time: from 20:00, 01:00 is on the next day. */
  function dayFor(edge: keyof Span, time: string): Day {
    if (edge === 'from' || span.to >= plus(span.from, DAY)) return dayOf(span[edge]);
    const wasOvernight = dayOf(span.to) > dayOf(span.from);
    const isOvernight = time <= timeOf(span.from) && (wasOvernight || time <= LAST_SMALL_HOUR);
    return addDays(dayOf(span.from), Number(isOvernight));
  }

  return (
    <Field hideLabel label={t('availability.range')} error={error}>
      {(['from', 'to'] as const).map((edge) => (
        <View key={edge} style={styles.row}>
          <DateField
            label={t(`availability.${edge}Day`)}
            value={dayOf(span[edge])}
            min={today}
            onChange={(day) => move(edge, atLocal(day, timeOf(span[edge])))}
            style={styles.day}
          />
          <TimeField
            label={t(`availability.${edge}Time`)}
            value={timeOf(span[edge])}
            onChange={(time) => move(edge, atLocal(dayFor(edge, time), time))}
            style={styles.time}
          />
        </View>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  day: { flex: 3 },
  time: { flex: 2 },
});
