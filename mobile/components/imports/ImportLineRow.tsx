import type { ImportLine } from '@debei/core/schemas/imports';
import { dotted } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useReasonText } from './useReasonText';

export function ImportLineRow({ line }: { line: ImportLine }) {
  const { row, eventId, outcome, title, startAt, allDay, weekly, where, reasons } = line;
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const reasonText = useReasonText();
  const date = startAt && format.shortDate(dayOf(startAt));
  const facts = [
    row !== null && t('imports.row', { row }),
    date && (weekly ? t('imports.weeklyFrom', { date }) : date),
    startAt && (allDay ? t('common.allDay') : format.time(startAt)),
    where,
  ];
  return (
    <ListRow
      title={title || t('imports.untitled')}
      onPress={eventId ? () => router.push(`/events/${eventId}`) : undefined}
    >
      <Text variant="small" color="softInk">
        {dotted(...facts)}
      </Text>
      {reasons.length > 0 && (
        <Text variant="small" color={outcome === 'refused' ? 'danger' : 'accent'}>
          {reasons.map(reasonText).join(' ')}
        </Text>
      )}
    </ListRow>
  );
}
