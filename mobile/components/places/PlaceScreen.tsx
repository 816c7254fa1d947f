import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { useGetPlaceQuery } from '@/api/places';
import { EventSkeleton } from '@/components/event/EventSkeleton';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { PlaceDetails } from './PlaceDetails';

export function PlaceScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useGetPlaceQuery(id);
  const refreshControl = usePullToRefresh(query);
  useRefreshOnReturn([query]);
  if (query.data && !isGone(query.error)) {
    return <PlaceDetails place={query.data} refreshControl={refreshControl} />;
  }

  const gone = (
    <EmptyState
      icon={MapPinOff}
      title={t('places.gone.title')}
      action={{ label: t('places.gone.action'), onPress: () => router.dismissTo('/places') }}
    />
  );
  return (
    <Screen header={<BackHeader fallback="/places" />}>
      <QueryState query={query} skeleton={<EventSkeleton />} gone={gone}>
        {null}
      </QueryState>
    </Screen>
  );
}
