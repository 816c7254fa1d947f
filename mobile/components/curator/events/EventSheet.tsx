import type { DeskEvent } from '@debei/core/schemas/desk';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';
import { useDeleteEventMutation } from '@/api/events';
import { usePartListingMutation } from '@/api/sources';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { ItemSheet } from '../ItemSheet';

interface Props {
  event: DeskEvent;
  /** Starts a selection, where rows have no check boxes until then. */
  onSelect?: () => void;
  onClose: () => void;
}

export function EventSheet({
  event: { id, title, status, hosted, listings },
  onSelect,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const ask = useConfirmedWrite();
  const [deleteEvent] = useDeleteEventMutation();
  const [partListing] = usePartListingMutation();

  const remove = (): Promise<void> =>
    ask({
      title: t(hosted ? 'desk.unlist.question' : 'event.tools.delete.question'),
      message: t(
        hosted
          ? 'desk.unlist.text'
          : status === 'active'
            ? 'event.tools.delete.textIfOpen'
            : 'event.tools.delete.text',
      ),
      confirmLabel: t(hosted ? 'desk.unlist.label' : 'event.tools.delete.label'),
      cancelLabel: t('event.tools.keep'),
      danger: true,
      send: () => deleteEvent({ id }),
      done: t(hosted ? 'desk.unlist.done' : 'event.tools.delete.done'),
      onSuccess: onClose,
    });

  const part = (listing: DeskEvent['listings'][number]): Promise<void> =>
    ask({
      title: t('desk.part.question'),
      message: t('desk.part.text', { name: listing.name }),
      confirmLabel: t('desk.part.label'),
      send: () => partListing(listing.id),
      done: t('desk.part.done'),
      onSuccess: onClose,
    });

  const closingFirst = (then: () => void) => (): void => {
    onClose();
    then();
  };

  return (
    <ItemSheet
      title={title}
      view={`/events/${id}`}
      edit={status === 'active' && !hosted && `/events/${id}/edit`}
      duplicate={`/events/new?copyOf=${id}`}
      onDelete={() => void remove()}
      onClose={onClose}
    >
      {(onSelect ?? listings[0]) && (
        <RowGroup>
          {listings.map((listing) => (
            <ListRow
              key={listing.id}
              icon={Rss}
              title={listing.name}
              subtitle={t('desk.columns.source')}
              onPress={closingFirst(() => router.push(`/curator/source?id=${listing.sourceId}`))}
              trailing={
                listings.length > 1 && (
                  <Button
                    compact
                    variant="secondary"
                    label={t('desk.part.label')}
                    onPress={() => void part(listing)}
                  />
                )
              }
            />
          ))}
          {onSelect && (
            <ListRow
              icon={ListChecks}
              title={t('desk.bulk.start')}
              chevron={false}
              onPress={closingFirst(onSelect)}
            />
          )}
        </RowGroup>
      )}
    </ItemSheet>
  );
}
