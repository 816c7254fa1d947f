import { LIMITS } from '@debei/core/limits';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/theme/tokens';
import { useWideDesk } from './useWideDesk';

interface Props {
  kind: 'events' | 'places';
  search: string;
  onSearch: (text: string) => void;
  /** Stands beside Import. */
  button?: ReactNode;
  /** Filters. */
  children?: ReactNode;
}

/** What stands above the list of events, and above that of places. */
export function DeskTools({ kind, search, onSearch, button, children }: Props) {
  const { t } = useTranslation();
  const isWide = useWideDesk();
  return (
    <View style={styles.tools}>
      <View style={[styles.top, isWide && styles.wideTop]}>
        <View style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            icon={FileUp}
            label={t('curator.import')}
            onPress={() => router.push(`/curator/import?kind=${kind}`)}
            style={styles.button}
          />
          {button && <View style={styles.button}>{button}</View>}
        </View>
        <View style={isWide && styles.button}>
          <SearchField
            label={t(`curator.${kind}.search`)}
            value={search}
            onChangeText={onSearch}
            maxLength={LIMITS.search}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  top: { gap: space.sm },
  wideTop: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  button: { flexGrow: 1 },
});
