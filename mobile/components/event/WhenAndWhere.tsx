import { dayOf, type Timed } from '@debei/core/time';
import Vote from 'lucide-react-native/icons/vote';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateBadge } from '@/components/ui/DateBadge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';

interface Props {
  when: Timed & { allDay: boolean };
  where: string | null;
  /** For a poll: the days that it still offers, in place of `when`. */
  optionCount?: number;
}

export function WhenAndWhere({ when, where, optionCount }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isPoll = optionCount !== undefined;
  const choice = optionCount
    ? t('plans.poll.options', { count: optionCount })
    : t('plans.poll.lapsed');
  return (
    <View style={styles.row}>
      {isPoll ? <IconTile icon={Vote} size={52} /> : <DateBadge day={dayOf(when.startAt)} solid />}
      <View style={styles.words}>
        <Text variant="strong">{isPoll ? choice : format.timeRange(when)}</Text>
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
