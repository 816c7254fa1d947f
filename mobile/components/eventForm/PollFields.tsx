import type { Position } from '@debei/core/distance';
import { LIMITS } from '@debei/core/limits';
import { dayOf, timeOf, type Day } from '@debei/core/time';
import { withOption, withoutOption } from '@debei/core/timing';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { DayChips } from './DayChips';
import type { DraftProps } from './useDraft';

/** In the start's place: the days that guests vote on, each with its time. */
export function PollFields({
  draft,
  change,
  errorOf,
  position,
}: DraftProps & { position: Position | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = draft.dateOptions.map(dayOf);
  const add = (day: Day): void => void (!days.includes(day) && change(withOption(draft, day)));
  const remove = (day: Day): void => change(withoutOption(draft, day));

  return (
    <Field label={t('plans.poll.days')} error={errorOf('dateOptions') ?? errorOf('startAt')}>
      <DayChips
        start={draft}
        chosen={days}
        position={position}
        onChange={(day) => (days.includes(day) ? remove : add)(day)}
      />
      <Card compact tinted>
        {draft.dateOptions.map((startAt) => {
          const day = dayOf(startAt);
          const date = format.longDate(day);
          return (
            <View key={day} style={styles.option}>
              <Text variant="label" style={styles.day}>
                {format.shortDate(day)}
              </Text>
              {!draft.allDay && (
                <TimeField
                  hideLabel
                  label={t('plans.poll.timeOn', { date })}
                  value={timeOf(startAt)}
                  onChange={(time) => change(withOption(draft, day, time))}
                  style={styles.time}
                />
              )}
              <IconButton
                icon={X}
                variant="plain"
                label={t('plans.poll.removeDay', { date })}
                disabled={days.length === 1}
                vanishes
                onPress={() => remove(day)}
              />
            </View>
          );
        })}
        {days.length < LIMITS.dateOptions && (
          <DateField
            label={t('plans.poll.anotherDay')}
            value={null}
            min={format.today}
            onChange={add}
          />
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  day: { flex: 1 },
  time: { minWidth: 120, paddingTop: 0 },
});
