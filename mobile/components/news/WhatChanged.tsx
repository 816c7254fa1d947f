import { netChanges } from '@debei/core/changes';
import { distinct, groupBy } from '@debei/core/collections';
import { isPoll } from '@debei/core/recurrence';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import type { EventDetail } from '@debei/core/schemas/event';
import type { NewsItem } from '@debei/core/schemas/news';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';
import { ChangeLines } from './ChangeLines';
import { useReadOnSight } from './useReadOnSight';
import { useUnseen } from './useUnseen';

/** What several changes, the oldest first, come to. */
function Summary({ items, compact }: { items: readonly NewsItem[]; compact?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const alike = groupBy(items, ({ changes, occurrenceDate, body }) =>
    changes.length > 0 ? String(occurrenceDate) : body,
  );
  const parts = [...alike].flatMap(([key, some]) => {
    const steps = some.flatMap((item) => item.changes);
    const changes = netChanges(steps);
    const [body, other] = distinct(some.map((item) => item.body));
    if (steps.length > 0 && changes.length === 0) return [];
    const detail =
      steps.length === 0 && !compact && distinct(some.map((item) => item.detail)).join('\n');
    return (
      <View key={key}>
        <Text variant={compact ? 'label' : 'strong'} color={compact ? 'accent' : 'ink'}>
          {other ? t('news.changed') : body}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        <ChangeLines changes={changes} />
      </View>
    );
  });
  if (parts.length === 0) return null;
  return (
    <View
      testID="what-changed"
      role={compact ? undefined : 'status'}
      style={[styles.strip, compact && styles.compact]}
    >
      {!compact && <Icon icon={CalendarClock} size={20} color="accent" />}
      <View style={styles.parts}>{parts}</View>
    </View>
  );
}

/** Opening the event counts as having seen its news. The strip stays for this visit. */
export function EventChanges({ event, askedDate }: { event: EventDetail; askedDate?: string }) {
  const { t } = useTranslation();
  const fresh = useUnseen().items.filter(({ eventId }) => eventId === event.id);
  const changes = useReadOnSight(fresh, event.id).filter(
    ({ marksEvent, kind, occurrenceDate: day }) => {
      if (kind === 'daysChanged' && !isPoll(event)) return false;
      const isSkipped = event.skippedDates.includes(day ?? '');
      // The screen already says so of the date in its address.
      return marksEvent && (kind === 'skipped' ? isSkipped && day !== askedDate : !isSkipped);
    },
  );
  if (event.status === 'active') return <Summary items={changes} />;
  return event.cancelReason ? (
    <Banner tone="danger" icon={Ban} title={t('news.whyCancelled')} message={event.cancelReason} />
  ) : null;
}

export function DateChanges({ item }: { item: CalendarItem }) {
  const changes = useUnseen().items.filter(
    ({ marksEvent, eventId, occurrenceDate }) =>
      marksEvent &&
      eventId === item.eventId &&
      (occurrenceDate ?? item.occurrenceDate) === item.occurrenceDate,
  );
  return <Summary compact items={changes.reverse()} />;
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  strip: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.accentTint,
  },
  compact: {
    marginTop: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
  parts: { flex: 1, gap: space.sm },
}));
