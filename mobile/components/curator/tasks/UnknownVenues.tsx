import type { DeskTasks } from '@debei/core/schemas/desk';
import { dotted } from '@debei/core/text';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkVenueMutation } from '@/api/sources';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';
import { CardGrid } from '../CardGrid';
import { PlaceSheet } from '../PickSheets';

export function UnknownVenues({ venues }: Pick<DeskTasks, 'venues'>) {
  const { t } = useTranslation();
  const write = useWrite();
  const [linkVenue] = useLinkVenueMutation();
  const [linking, setLinking] = useState<string>();
  const close = (): void => setLinking(undefined);
  if (venues.length === 0) return null;

  function link(name: string, placeId: string): void {
    close();
    void write(() => linkVenue({ name, placeId }), {
      onSuccess: () => showToast({ message: t('desk.venues.done'), tone: 'positive' }),
    });
  }

  function createPlace(): void {
    close();
    router.push('/curator/place');
  }

  return (
    <>
      <SectionHeading title={t('desk.venues.title')} />
      <Text variant="small" color="softInk">
        {t('desk.venues.hint')}
      </Text>
      <CardGrid>
        {venues.map(({ name, town, eventCount: count }) => (
          <RowGroup key={name + town}>
            <ListRow
              icon={town ? MapPin : MapPinOff}
              title={name}
              subtitle={dotted(
                t('sources.events', { count }),
                town ? t('desk.venues.near', { town }) : t('curator.events.only.unlocated'),
              )}
              onPress={() => setLinking(name)}
            />
          </RowGroup>
        ))}
      </CardGrid>
      {linking && (
        <PlaceSheet
          title={t('desk.venues.question', { name: linking })}
          footer={
            <Button variant="secondary" label={t('curator.places.create')} onPress={createPlace} />
          }
          onPick={(placeId) => link(linking, placeId)}
          onClose={close}
        />
      )}
    </>
  );
}
