import { toInstant } from '@debei/core/time';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { DateForm } from './DateForm';
import { draftToEdit } from './draft';
import { EventForm } from './EventForm';
import { FormFrame } from './FormFrame';
import { WithEvent } from './WithEvent';

/** With a `date`, for that one date of a series. */
export function EditEventScreen({ id, date }: { id: string; date?: string }) {
  const [now] = useState(() => toInstant(Date.now()));
  const { t } = useTranslation();
  return (
    <WithEvent id={id} date={date}>
      {(event) =>
        event.canEdit && event.status === 'active' ? (
          date && event.recurrence === 'weekly' ? (
            <DateForm event={event} />
          ) : (
            <EventForm initial={draftToEdit(event, now)} event={event} />
          )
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
