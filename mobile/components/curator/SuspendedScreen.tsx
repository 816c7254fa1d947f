import type { SuspendedPerson } from '@debei/core/schemas/moderation';
import { dayOf } from '@debei/core/time';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiftSuspensionMutation, useSuspensionsInfiniteQuery } from '@/api/curation';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useConfirmedWrite();
  const [liftSuspension] = useLiftSuspensionMutation();
  const query = useSuspensionsInfiniteQuery();
  const people = useMemo(() => itemsOf(query.data?.pages), [query.data]);

  const lift = ({ id, displayName: name }: SuspendedPerson): Promise<void> =>
    ask({
      title: t('curator.suspended.question'),
      message: t('curator.suspended.text', { name }),
      confirmLabel: t('curator.suspended.confirm'),
      send: () => liftSuspension(id),
      done: t('curator.suspended.done'),
    });

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader title={t('curator.suspended.title')} fallback="/curator?section=reports" />
      }
    >
      <PagedList
        query={query}
        items={people}
        renderRow={(person) => (
          <RowGroup>
            <ListRow
              leading={<Avatar user={person} />}
              title={person.displayName}
              subtitle={[
                `@${person.username}`,
                t('curator.suspended.since', {
                  date: format.dayAndMonth(dayOf(person.suspendedAt)),
                }),
              ].join('\n')}
              trailing={
                <Button
                  compact
                  variant="secondary"
                  label={t('curator.suspended.lift')}
                  aria-label={`${t('curator.suspended.lift')}: ${person.displayName}`}
                  onPress={() => void lift(person)}
                />
              }
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('curator.suspended.none')}
            text={t('curator.suspended.noneHint')}
          />
        }
      />
    </Screen>
  );
}
