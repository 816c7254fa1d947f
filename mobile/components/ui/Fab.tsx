import Plus from 'lucide-react-native/icons/plus';
import { themedStyles } from '@/theme/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { showToast } from './Toasts';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Why it cannot be used. It then turns grey, and answers a tap with this. */
  refusal?: string;
}

/** A screen's main action. Hand it to `Screen`, which places it. */
export function Fab({ label, onPress, refusal }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={refusal ? () => showToast({ message: refusal }) : onPress}
      style={[styles.fab, !!refusal && styles.unavailable]}
    >
      <Icon icon={Plus} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow }) => ({
  fab: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: shadow.floating,
  },
  unavailable: { backgroundColor: colors.grey },
}));
