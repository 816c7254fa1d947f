import type { EventCard } from '@debei/core/schemas/event';
import { CURATION_FILTERS, type CurationFilter } from '@debei/core/vocabulary';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskEventsInfiniteQuery } from '@/api/curation';
import { useDeleteEventMutation } from '@/api/events';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useDebounced } from '@/hooks/useDebounced';
import { DeskEventRow } from './DeskEventRow';
import { DeskTools } from './DeskTools';
import { ItemSheet } from './ItemSheet';
import { NothingFound } from './NothingFound';

export function DeskEvents() {
  const { t } = useTranslation();
  const ask = useConfirmedWrite();
  const [deleteEvent] = useDeleteEventMutation();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<CurationFilter>();
  const [chosen, setChosen] = useState<EventCard>();
  const q = useDebounced(search.trim());
  const query = useDeskEventsInfiniteQuery({ q, only });
  const events = useMemo(() => itemsOf(query.data?.pages), [query.data]);
  const close = (): void => setChosen(undefined);

  function reset(): void {
    setSearch('');
    setOnly(undefined);
  }

  const remove = ({ id, status }: EventCard): Promise<void> =>
    ask({
      title: t('event.tools.delete.question'),
      message: t(status === 'active' ? 'event.tools.delete.textIfOpen' : 'event.tools.delete.text'),
      confirmLabel: t('event.tools.delete.label'),
      cancelLabel: t('event.tools.keep'),
      danger: true,
      send: () => deleteEvent({ id }),
      done: t('event.tools.delete.done'),
      onSuccess: close,
    });

  const preview = (
    <Button
      compact
      variant="secondary"
      icon={Sparkles}
      label={t('curator.preview.open')}
      onPress={() => router.push('/curator/preview')}
    />
  );

  return (
    <>
      <PagedList
        underFab
        query={query}
        items={events}
        renderRow={(event) => <DeskEventRow event={event} onPress={() => setChosen(event)} />}
        header={
          <DeskTools kind="events" search={search} onSearch={setSearch} button={preview}>
            <ChipRow>
              {CURATION_FILTERS.map((filter) => (
                <Chip
                  key={filter}
                  label={t(`curator.events.only.${filter}`)}
                  selected={filter === only}
                  onPress={() => setOnly(filter === only ? undefined : filter)}
                />
              ))}
            </ChipRow>
          </DeskTools>
        }
        empty={
          q || only ? (
            <NothingFound onReset={reset} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('curator.events.none')}
              text={t('curator.noneHint')}
            />
          )
        }
      />
      {chosen && (
        <ItemSheet
          title={chosen.title}
          view={`/events/${chosen.id}`}
          edit={chosen.status === 'active' && `/events/${chosen.id}/edit`}
          duplicate={`/events/new?copyOf=${chosen.id}`}
          onDelete={() => void remove(chosen)}
          onClose={close}
        />
      )}
    </>
  );
}
