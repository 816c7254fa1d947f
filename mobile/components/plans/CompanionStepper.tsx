import type { Attendee, EventDetail } from '@debei/core/schemas/event';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props {
  event: EventDetail;
  guest: Attendee | undefined;
  onChange: (companions: number) => void;
}

/** How many a guest brings along, where they are going and the host allows any. */
export function CompanionStepper({ event, guest, onChange }: Props) {
  const { t } = useTranslation();
  if (guest?.answer !== 'going' || !(event.maxCompanions || guest.companions)) return null;
  const { companions, waitingPlace } = guest;
  const taken = waitingPlace ? 1 + companions : event.counts.going;
  return (
    <View style={styles.row}>
      <Text style={styles.fill}>{t('plans.companions.label')}</Text>
      <IconButton
        icon={Minus}
        label={t('plans.companions.fewer')}
        disabled={companions === 0}
        onPress={() => onChange(companions - 1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.number}>
        {companions}
      </Text>
      <IconButton
        icon={Plus}
        label={t('plans.companions.more')}
        disabled={companions >= event.maxCompanions || taken >= (event.capacity ?? Infinity)}
        onPress={() => onChange(companions + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  number: { minWidth: 28 },
});
