import { dotted } from '@debei/core/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Filtering } from '@/components/browse/useFilters';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import type { Filters } from './filters';
import { useFilterWords } from './useFilterWords';

/** Names every filter in force, since some of their chips are scrolled out of sight. */
export function FilterSummary({ filtering }: { filtering: Filtering<Filters> }) {
  const { t } = useTranslation();
  const { search, ...others } = useFilterWords(filtering.applied);
  // A search alone stands in its field, with a button to clear it.
  if (!Object.values(others).some(Boolean)) return null;
  return (
    <View style={styles.line}>
      <Text variant="small" color="softInk" style={styles.words}>
        {dotted(search, ...Object.values(others))}
      </Text>
      <Button label={t('common.reset')} variant="quiet" compact onPress={filtering.reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  words: { flex: 1, minWidth: 0 },
});
