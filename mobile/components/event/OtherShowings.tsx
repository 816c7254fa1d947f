import type { EventDetail } from '@debei/core/schemas/event';
import { dayOf } from '@debei/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideScroller } from '@/components/ui/SideScroller';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';

/** The production's other dates. Each is an event of its own, and takes this one's place. */
export function OtherShowings({ event: { otherShowings } }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const title = t('discover.showings.title');
  if (!otherShowings?.length) return null;

  return (
    <Card>
      <SectionHeading inCard title={title} />
      <SideScroller
        role="group"
        aria-label={title}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {otherShowings.map(({ id, occurrenceDate, recurrence, startAt, allDay, soldOut }) => (
          <Touchable
            key={`${id} ${occurrenceDate}`}
            onPress={() =>
              router.replace(
                recurrence === 'weekly' ? `/events/${id}?date=${occurrenceDate}` : `/events/${id}`,
              )
            }
            style={styles.tile}
          >
            <Text variant="strong">{format.shortDate(dayOf(startAt))}</Text>
            <Text variant="small" color="softInk">
              {soldOut
                ? t('admission.soldOut')
                : allDay
                  ? t('common.allDay')
                  : format.time(startAt)}
            </Text>
          </Touchable>
        ))}
      </SideScroller>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  scroller: { marginHorizontal: -space.lg, marginTop: space.xs },
  tiles: { gap: space.sm, paddingHorizontal: space.lg },
  tile: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
}));
