import type { EventDetail } from '@debei/core/schemas/event';
import { dayOf } from '@debei/core/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNudgeMutation } from '@/api/plans';
import { isDateOpen, isHosting } from '@/components/event/standing';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';
import { size, space } from '@/theme/tokens';
import { silentGuests } from './standing';

/** For the host: how many have not answered, and the way to remind them. */
export function SilentGuests({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const ask = useConfirmedWrite();
  const [nudge] = useNudgeMutation();
  const count = silentGuests(event).length;
  // They come last, so with more pages of guests to load the count is not the whole.
  const isCounted = !event.guestsCursor || !isHosting(event);
  if ((isCounted && count === 0) || !isDateOpen(event)) return null;

  const remind = (): Promise<void> =>
    ask({
      title: isCounted ? t('plans.silent.question', { count }) : t('plans.silent.questionAll'),
      message: t('plans.silent.text'),
      confirmLabel: t('plans.silent.remind'),
      send: () => nudge({ id: event.id, day: event.occurrence.occurrenceDate }),
    });

  return (
    <View style={styles.row}>
      <Text variant="small" color="softInk" style={styles.fill}>
        {isCounted ? t('plans.silent.count', { count }) : t('event.guests.unanswered')}
      </Text>
      {event.nudgedAt && dayOf(event.nudgedAt) === today ? (
        <Text variant="label" color="positive" aria-live="polite">
          {t('plans.silent.done')}
        </Text>
      ) : (
        <Button
          compact
          variant="secondary"
          icon={BellRing}
          label={t('plans.silent.remind')}
          onPress={remind}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
