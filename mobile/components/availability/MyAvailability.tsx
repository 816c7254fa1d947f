import { LinearGradient } from 'expo-linear-gradient';
import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { freeGradients, moodIcons } from '@/theme/motifs';
import { radius, space } from '@/theme/tokens';
import { AvailabilitySheet } from './AvailabilitySheet';
import { useFreeWording } from './useFreeWording';
import { useMyAvailability } from './useMyAvailability';

/** Asks whether the user is free, or shows what their friends see. */
export function MyAvailability() {
  const { t } = useTranslation();
  const word = useFreeWording();
  const { mine, now } = useMyAvailability();
  const [open, setOpen] = useState(false);

  return (
    <>
      <LinearGradient
        colors={freeGradients[mine ? 'free' : 'asking']}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        <Icon
          icon={mine?.mood ? moodIcons[mine.mood] : Hand}
          size={30}
          color="onArtwork"
          strokeWidth={1.8}
        />
        <View style={styles.words}>
          <Text variant="heading" color="onArtwork">
            {t(mine ? 'availability.mine' : 'availability.ask')}
          </Text>
          <Text variant="small" color="onArtwork">
            {mine ? word(mine, [mine.mood], now) : t('availability.askText')}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          label={t(mine ? 'availability.change' : 'availability.set')}
          aria-label={mine ? t('availability.changeLabel') : undefined}
          onPress={() => setOpen(true)}
          style={styles.button}
        />
      </LinearGradient>
      {open && <AvailabilitySheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  // Where the words would be squeezed, the button drops below them and fills that line.
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 130 },
  button: { flexGrow: 1 },
});
