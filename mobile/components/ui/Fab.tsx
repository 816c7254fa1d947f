import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { themedStyles } from '@/theme/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon?: LucideIcon;
  disabled?: boolean;
}

/** A screen's main action. Hand it to `Screen`, which places it. */
export function Fab({ label, icon = Plus, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={styles.fab}>
      <Icon icon={icon} size={26} color="onAccent" />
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
}));
