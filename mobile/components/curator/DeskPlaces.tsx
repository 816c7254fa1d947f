import type { PlaceCard } from '@debei/core/schemas/place';
import { dotted } from '@debei/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePlaceMutation } from '@/api/curation';
import { itemsOf } from '@/api/paging';
import { usePlacesInfiniteQuery } from '@/api/places';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { DeskRow } from './DeskRow';
import { TableHead, TableRow } from './DeskTable';
import { DeskTools } from './DeskTools';
import { ItemSheet } from './ItemSheet';
import { NothingFound } from './NothingFound';
import { useRowKeys } from './useRowKeys';
import { useWideDesk } from './useWideDesk';

const SHARES = [3, 2.5, 4];

export function DeskPlaces() {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useConfirmedWrite();
  const [deletePlace] = useDeletePlaceMutation();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<PlaceCard>();
  const q = useDebounced(search.trim());
  const query = usePlacesInfiniteQuery({ q, sort: 'name' });
  const places = useMemo(() => itemsOf(query.data?.pages), [query.data]);
  const isWide = useWideDesk();
  useRowKeys(places.map(({ id }) => id));
  const close = (): void => setChosen(undefined);

  const remove = ({ id }: PlaceCard): Promise<void> =>
    ask({
      title: t('curator.places.delete.question'),
      message: t('curator.places.delete.text'),
      confirmLabel: t('curator.places.delete.label'),
      cancelLabel: t('event.tools.keep'),
      danger: true,
      send: () => deletePlace(id),
      done: t('curator.places.delete.done'),
      onSuccess: close,
    });

  const kickerOf = ({ type, partner, eventCount: count }: PlaceCard): string =>
    dotted(
      t(`vocabulary.placeType.${type}`),
      partner && t('places.partner'),
      count > 0 && t('places.events', { count, number: format.number(count) }),
    );

  const addressOf = ({ address, approximate }: PlaceCard): string =>
    dotted(address, approximate && t('desk.approximate'));
  const tools = <DeskTools kind="places" search={search} onSearch={setSearch} />;

  return (
    <>
      {isWide && tools}
      {isWide && places.length > 0 && (
        <TableHead
          shares={SHARES}
          labels={[t('curator.place.name'), t('curator.place.type'), t('curator.place.address')]}
        />
      )}
      <PagedList
        underFab
        flush={isWide}
        query={query}
        items={places}
        renderRow={(place) => {
          const row = { subject: place, title: place.name, onPress: () => setChosen(place) };
          return isWide ? (
            <TableRow {...row} shares={SHARES} cells={[kickerOf(place), addressOf(place)]} />
          ) : (
            <DeskRow {...row} kicker={kickerOf(place)} detail={addressOf(place)} />
          );
        }}
        header={isWide ? undefined : tools}
        empty={
          q ? (
            <NothingFound onReset={() => setSearch('')} />
          ) : (
            <EmptyState
              icon={MapPin}
              title={t('curator.places.none')}
              text={t('curator.noneHint')}
            />
          )
        }
      />
      {chosen && (
        <ItemSheet
          title={chosen.name}
          view={`/places/${chosen.id}`}
          edit={`/curator/place?id=${chosen.id}`}
          duplicate={`/curator/place?copyOf=${chosen.id}`}
          onDelete={() => void remove(chosen)}
          onClose={close}
        />
      )}
    </>
  );
}
