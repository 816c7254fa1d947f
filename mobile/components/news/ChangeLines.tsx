import type { Change } from '@debei/core/schemas/news';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

/** Old → new, with the old struck through. */
export function ChangeLines({ changes }: { changes: readonly Change[] }) {
  const { t } = useTranslation();
  return changes.map((change) => (
    <View
      key={change.label}
      accessible
      role="img"
      aria-label={t('news.change', change)}
      style={styles.line}
    >
      <Text variant="small" color="softInk" style={[styles.part, styles.struck]}>
        {change.from}
      </Text>
      <Text variant="label" style={styles.part}>{`→ ${change.to}`}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingTop: space.xs },
  part: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
