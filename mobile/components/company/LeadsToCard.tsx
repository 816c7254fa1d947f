import { eventPath } from '@debei/core/links/addresses';
import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isGone } from '@/api/errors';
import { useGetEventQuery } from '@/api/events';
import { Cover } from '@/components/pictures/Cover';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/tokens';

/** On a plan to meet beforehand: the public event that follows it. */
export function LeadsToCard({ event: { leadsToId: id, leadsToDate } }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currentData: next, error } = useGetEventQuery(
    id ? { id, occurrenceDate: leadsToDate ?? undefined } : skipToken,
  );
  if (!next || isGone(error)) return null;

  const isOff = next.status === 'cancelled' || next.skippedDates.includes(leadsToDate ?? '');
  const when = isOff
    ? t('event.tags.cancelled')
    : format.when({ ...next.occurrence, allDay: next.allDay });
  return (
    <RowGroup>
      <ListRow
        leading={<Cover subject={next} iconSize={20} style={styles.cover} />}
        title={next.title}
        subtitle={dotted(t('company.before.afterwards'), when)}
        onPress={() => router.push(eventPath(next.id, leadsToDate))}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ cover: { width: 48, height: 48, borderRadius: radius.chip } });
