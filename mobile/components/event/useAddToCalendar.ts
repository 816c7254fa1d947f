import { eventPath } from '@debei/core/links/addresses';
import type { EventDetail } from '@debei/core/schemas/event';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarFileMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useWrite } from '@/hooks/useWrite';
import { serverOrigin } from '@/services/serverOrigin';
import type { CalendarEntry } from '@/services/types';

/** In code points of up to four bytes, which keeps a file's name under 255 bytes. */
const NAME_LENGTH = 60;

function entryOf(event: EventDetail): CalendarEntry {
  const { id, title, allDay, place, recurrence } = event;
  const { occurrenceDate, startAt, endAt } = event.occurrence;
  const url = serverOrigin + eventPath(id, recurrence === 'weekly' ? occurrenceDate : null);
  const location = (place ? [place.name, place.address] : [event.freeAddress])
    .filter(Boolean)
    .join(', ');
  // Android's form has no field for a link.
  const notes = [event.description, url].filter(Boolean).join('\n\n');
  return { title, startAt, endAt, allDay, location, notes, url };
}

/** An iPhone's share sheet offers no calendar for a file, so phones get the system's form first. */
export function useAddToCalendar(event: EventDetail): () => void {
  const { id, title, occurrence } = event;
  const { t } = useTranslation();
  const { calendarApp, sharing } = useServices();
  const write = useWrite();
  const [fetchFile, { isLoading }] = useCalendarFileMutation();
  const isFormOpen = useRef(false);
  const name = `${[...title].slice(0, NAME_LENGTH).join('')}.ics`;

  const handOver = (text: string): Promise<void> =>
    sharing
      .shareFile({ name, mimeType: 'text/calendar', text })
      .catch(() => showToast({ message: t('event.calendarFailed'), tone: 'danger' }));

  function shareAsFile(): void {
    const { occurrenceDate } = occurrence;
    if (!isLoading) void write(() => fetchFile({ id, occurrenceDate }), { onSuccess: handOver });
  }

  return () => {
    // Only the file can mark a poll's days as tentative.
    if (!calendarApp.add || event.dateOptions.length > 0) shareAsFile();
    else if (!isFormOpen.current) {
      isFormOpen.current = true;
      void calendarApp
        .add(entryOf(event))
        .catch(shareAsFile)
        .finally(() => {
          isFormOpen.current = false;
        });
    }
  };
}
