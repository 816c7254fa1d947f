import { LIMITS } from '@debei/core/limits';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OriginButton } from '@/components/location/OriginButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  onMap: boolean;
  onToggleMap: () => void;
  actions?: ReactNode;
  search: { label: string; value: string; onChangeText: (text: string) => void } | null;
  /** The filter chips. */
  children: ReactNode;
}

/** The top of Discover and Places: title, origin, map toggle, search and chips. */
export function BrowseHeader({ title, onMap, onToggleMap, actions, search, children }: Props) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <IconButton
        icon={onMap ? List : MapIcon}
        label={t(onMap ? 'discover.showList' : 'discover.showMap')}
        onPress={onToggleMap}
      />
      {actions}
    </>
  );
  return (
    <>
      <TabHeader title={title} subtitle={<OriginButton />} actions={buttons} />
      <View style={styles.filters}>
        {search && <SearchField {...search} maxLength={LIMITS.search} />}
        <ChipRow role="group" aria-label={t('discover.filters.label')}>
          {children}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: 6 },
});
