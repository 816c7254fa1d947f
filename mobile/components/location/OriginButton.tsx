import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/tokens';
import { LocationSheet } from './LocationSheet';
import { useOrigin } from './useOrigin';

/** The line under a tab's title that says where distances are measured from, and changes it. */
export function OriginButton() {
  const { t } = useTranslation();
  const { origin, isSearching, trouble } = useOrigin();
  const [open, setOpen] = useState(false);

  function label(): string {
    if (origin) return t(`location.origin.${origin.source}`, { town: origin.town });
    if (isSearching) return t('location.searching');
    return t(`location.origin.${trouble === 'farAway' || trouble === 'noFix' ? trouble : 'none'}`);
  }

  return (
    <>
      <Touchable
        aria-label={t('location.origin.spoken', { origin: label() })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon icon={origin?.source === 'home' ? House : Navigation} size={14} color="accent" />
        <Text variant="label" color="accent" numberOfLines={1} style={styles.label}>
          {label()}
        </Text>
        <Icon icon={ChevronDown} size={14} color="accent" />
      </Touchable>
      {open && <LocationSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A full target that takes the room of one line.
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.md,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
