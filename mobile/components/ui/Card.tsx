import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label' | 'testID'> {
  /** No padding, and the content is clipped to the corners: for pictures and rows. */
  flush?: boolean;
  /** The tighter corners and padding of an item in a list. */
  compact?: boolean;
  tinted?: boolean;
  onPress?: () => void;
}

export function Card({ flush, compact, tinted, onPress, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [
    styles.card,
    compact && styles.compact,
    flush && styles.flush,
    tinted ? styles.tinted : styles.raised,
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  compact: { padding: space.md, borderRadius: radius.row },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  raised: { backgroundColor: colors.surface, boxShadow: shadow.card },
  tinted: { backgroundColor: colors.accentTint },
}));
