import type { ReportCase } from '@debei/core/schemas/moderation';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReportCasesInfiniteQuery } from '@/api/curation';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { space } from '@/theme/tokens';
import { CaseCard } from './CaseCard';
import { MeasuresSheet } from './MeasuresSheet';
import { useFollowCount } from './useWaiting';

export function ReportQueue() {
  const { t } = useTranslation();
  const query = useReportCasesInfiniteQuery();
  const cases = useMemo(() => itemsOf(query.data?.pages), [query.data]);
  const [acting, setActing] = useState<ReportCase>();
  useFollowCount('reports', query);

  return (
    <>
      <PagedList
        query={query}
        items={cases}
        renderRow={(item) => <CaseCard reported={item} onAct={() => setActing(item)} />}
        header={
          <RowGroup style={styles.suspended}>
            <ListRow
              icon={UserRoundX}
              title={t('curator.suspended.title')}
              onPress={() => router.push('/curator/suspended')}
            />
          </RowGroup>
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('curator.reports.none')}
            text={t('curator.reports.noneHint')}
          />
        }
      />
      {acting && <MeasuresSheet reported={acting} onClose={() => setActing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  suspended: { marginHorizontal: space.gutter, marginTop: 2, marginBottom: space.sm },
});
