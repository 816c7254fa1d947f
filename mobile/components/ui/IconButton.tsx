import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  variant?: 'outline' | 'plain' | 'primary';
  color?: ColorName;
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color = variant === 'primary' ? 'onAccent' : 'ink',
  count = 0,
  style,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-label={count > 0 ? t('common.withNew', { label, number: count }) : label}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon icon={icon} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  plain: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  primary: { backgroundColor: colors.accent },
  count: { position: 'absolute', top: -4, right: -4 },
}));
