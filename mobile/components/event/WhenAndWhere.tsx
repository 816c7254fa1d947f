import { dayOf, type Timed } from '@debei/core/time';
import { StyleSheet, View } from 'react-native';
import { DateBadge } from '@/components/ui/DateBadge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';

interface Props {
  when: Timed & { allDay: boolean };
  where: string | null;
}

export function WhenAndWhere({ when, where }: Props) {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <DateBadge day={dayOf(when.startAt)} solid />
      <View style={styles.words}>
        <Text variant="strong">{format.timeRange(when)}</Text>
        {where ? (
          <Text variant="small" color="softInk">
            {where}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xs },
  words: { flex: 1 },
});
