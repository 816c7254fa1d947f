import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { draftOf } from './draft';
import { EventForm } from './EventForm';
import { FormFrame } from './FormFrame';
import { WithEvent } from './WithEvent';

export function EditEventScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <WithEvent id={id}>
      {(event) =>
        event.canEdit && event.status === 'active' ? (
          <EventForm initial={draftOf(event)} event={event} />
        ) : (
          <FormFrame>
            <EmptyState
              icon={Lock}
              title={t('eventForm.locked.title')}
              text={t(
                event.status === 'active'
                  ? 'eventForm.locked.notYours'
                  : 'errors.codes.event_cancelled',
              )}
              action={{
                label: t('eventForm.locked.open'),
                onPress: () => router.dismissTo(`/events/${id}`),
              }}
            />
          </FormFrame>
        )
      }
    </WithEvent>
  );
}
