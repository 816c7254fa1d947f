import type { ImportOutcome } from '@debei/core/import-reasons';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Equal from 'lucide-react-native/icons/equal';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';

const LOOKS: Record<ImportOutcome, { icon: LucideIcon; tone: Tone }> = {
  created: { icon: Plus, tone: 'positive' },
  updated: { icon: RefreshCw, tone: 'accent' },
  unchanged: { icon: Equal, tone: 'neutral' },
  cancelled: { icon: CalendarX, tone: 'danger' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  refused: { icon: TriangleAlert, tone: 'danger' },
  left: { icon: FileMinus, tone: 'accent' },
};

interface Props {
  outcome: ImportOutcome;
  count: number;
  selected: boolean;
  onPress: () => void;
}

export function OutcomeTile({ outcome, count, selected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [label, number] = [t(`imports.outcomes.${outcome}`), useFormat().number(count)];
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${number}`}
      selected={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <View style={styles.top}>
        <Text variant="subtitle">{number}</Text>
        <IconTile {...LOOKS[outcome]} size={28} />
      </View>
      <Text variant={selected ? 'label' : 'small'} color={selected ? 'ink' : 'softInk'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  selected: { borderColor: colors.accent },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
