import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  /** The current setting, at the right. */
  value?: string;
  /** Buttons or a badge at the right, outside the row's own target. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** False for a row that acts at once instead of leading on. */
  chevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  value,
  trailing,
  onPress,
  chevron = !trailing,
  disabled,
  ...content
}: Props) {
  const style = [rowStyles.row, styles.main, Boolean(trailing) && styles.beforeTrailing];
  const body = (
    <>
      <RowContent {...content} />
      {value ? (
        <Text variant="small" color="softInk" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && chevron && <Icon icon={ChevronRight} size={18} color="softInk" />}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={style}>
          {body}
        </Touchable>
      ) : (
        <View style={style}>{body}</View>
      )}
      {trailing && <View style={[styles.line, styles.trailing]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  beforeTrailing: { paddingRight: space.sm },
  value: { maxWidth: '40%' },
  trailing: { gap: space.xs, paddingRight: space.md },
});
