import { chunksOf } from '@debei/core/collections';
import type { Source } from '@debei/core/schemas/sources';
import { dotted, matchesSearch, searchText, searchWords } from '@debei/core/text';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Rss from 'lucide-react-native/icons/rss';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSourcesQuery } from '@/api/sources';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/theme/tokens';
import { CardGrid } from '../CardGrid';
import { NothingFound } from '../NothingFound';
import { NEED_LOOKS } from '../tasks/SourceTask';
import { useWideDesk } from '../useWideDesk';

function SourceRow({ id, name, address, need, eventCount, heldCount, refusedCount }: Source) {
  const { t } = useTranslation();
  const look = need
    ? NEED_LOOKS[need]
    : ({ icon: address ? Rss : FileUp, tone: 'positive' } as const);
  const state = need
    ? t(`sources.need.${need}`)
    : t(address ? 'sources.hourly' : 'sources.uploaded');
  return (
    <RowGroup style={styles.card}>
      <ListRow
        leading={<IconTile {...look} size={40} />}
        title={name}
        subtitle={dotted(
          t('sources.events', { count: eventCount }),
          need === 'held' ? t('sources.missing', { count: heldCount }) : state,
          refusedCount > 0 && t('sources.refused', { count: refusedCount }),
        )}
        onPress={() => router.push(`/curator/source?id=${id}`)}
      />
    </RowGroup>
  );
}

export function DeskSources() {
  const { t } = useTranslation();
  const query = useSourcesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [search, setSearch] = useState('');
  const found = (query.data ?? []).filter(({ name, address }) =>
    matchesSearch(searchText(name, address), searchWords(search)),
  );
  const lines = chunksOf(found, useWideDesk() ? 3 : 1).map((sources) => ({
    id: sources.map(({ id }) => id).join(),
    sources,
  }));
  return (
    <PagedList
      underFab
      query={{ ...query, hasNextPage: false, fetchNextPage: () => undefined }}
      items={lines}
      renderRow={({ sources }) => (
        <CardGrid>
          {sources.map((source) => (
            <SourceRow key={source.id} {...source} />
          ))}
        </CardGrid>
      )}
      header={
        <View style={styles.search}>
          <SearchField label={t('sources.search')} value={search} onChangeText={setSearch} />
        </View>
      }
      empty={
        search ? (
          <NothingFound onReset={() => setSearch('')} />
        ) : (
          <EmptyState icon={Rss} title={t('sources.none')} text={t('sources.noneHint')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  search: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
