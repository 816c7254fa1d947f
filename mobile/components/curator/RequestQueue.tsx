import type { PublicRequest } from '@debei/core/schemas/curation';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublicRequestsInfiniteQuery } from '@/api/curation';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/useFormat';
import { DeskRow } from './DeskRow';
import { RequestSheet } from './RequestSheet';
import { useFollowCount } from './useWaiting';

export function RequestQueue() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePublicRequestsInfiniteQuery();
  const requests = useMemo(() => itemsOf(query.data?.pages), [query.data]);
  // Held as it was opened: the text must not change between reading it and approving it.
  const [reading, setReading] = useState<PublicRequest>();
  useFollowCount('requests', query);

  async function readAgain(): Promise<void> {
    const current = itemsOf((await query.refetch()).data?.pages);
    setReading((read) => current.find(({ id }) => id === read?.id));
  }

  return (
    <>
      <PagedList
        query={query}
        items={requests}
        renderRow={(request) => (
          <DeskRow
            subject={request}
            kicker={format.when({ ...request.occurrence, allDay: request.allDay })}
            title={request.title}
            detail={t('curator.requests.from', { name: request.host.displayName })}
            onPress={() => setReading(request)}
          />
        )}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('curator.requests.none')}
            text={t('curator.requests.noneHint')}
          />
        }
      />
      {reading && (
        <RequestSheet
          request={reading}
          onOutdated={() => void readAgain()}
          onClose={() => setReading(undefined)}
        />
      )}
    </>
  );
}
