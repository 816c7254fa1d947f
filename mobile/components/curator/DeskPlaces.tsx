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
import { DeskTools } from './DeskTools';
import { ItemSheet } from './ItemSheet';
import { NothingFound } from './NothingFound';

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

  return (
    <>
      <PagedList
        underFab
        query={query}
        items={places}
        renderRow={(place) => (
          <DeskRow
            picture={{ placeType: place.type, seed: place.id }}
            kicker={kickerOf(place)}
            title={place.name}
            detail={place.address}
            onPress={() => setChosen(place)}
          />
        )}
        header={<DeskTools kind="places" search={search} onSearch={setSearch} />}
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
