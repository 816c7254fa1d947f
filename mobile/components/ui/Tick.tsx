import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Icon } from './Icon';

interface Props {
  selected: boolean;
  square?: boolean;
  disabled?: boolean;
}

/** The mark of a radio button or, `square`, of a check box. */
export function Tick({ selected, square, disabled }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        square && styles.square,
        selected && (disabled ? styles.fixed : styles.selected),
      ]}
    >
      {selected && <Icon icon={Check} size={15} strokeWidth={3} color="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.grey,
  },
  square: { borderRadius: 8 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  fixed: { backgroundColor: colors.grey },
}));
