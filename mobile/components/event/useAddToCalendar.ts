import type { EventDetail } from '@debei/core/schemas/event';
import { useTranslation } from 'react-i18next';
import { useCalendarFileMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useWrite } from '@/hooks/useWrite';

/** In code points of up to four bytes, which keeps a file's name under 255 bytes. */
const NAME_LENGTH = 60;

export function useAddToCalendar({ id, title, occurrence }: EventDetail): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const write = useWrite();
  const [fetchFile, { isLoading }] = useCalendarFileMutation();
  const name = `${[...title].slice(0, NAME_LENGTH).join('')}.ics`;

  const handOver = (text: string): Promise<void> =>
    sharing
      .shareFile({ name, mimeType: 'text/calendar', text })
      .catch(() => showToast({ message: t('event.calendarFailed'), tone: 'danger' }));

  return () => {
    const { occurrenceDate } = occurrence;
    if (!isLoading) void write(() => fetchFile({ id, occurrenceDate }), { onSuccess: handOver });
  };
}
