import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover, type Pictured } from '@/components/pictures/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';

/** The same in a table's head and its rows. */
interface Layout {
  /** Each column's share of the width. */
  shares: readonly number[];
  /** Controls before and after the cells, outside the row's own target. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TableHead({
  shares,
  labels,
  leading,
  trailing,
  children,
}: Layout & { labels: string[]; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head, Boolean(children) && styles.selected]}>
      {leading}
      {children ?? (
        <>
          <View style={styles.cells}>
            {labels.map((label, index) => (
              <Text
                key={label}
                variant="caption"
                weight="bold"
                color="softInk"
                style={{ flex: shares[index] }}
              >
                {label}
              </Text>
            ))}
          </View>
          {trailing}
        </>
      )}
    </View>
  );
}

interface RowProps extends Layout {
  subject: Pictured;
  title: string;
  /** Those after the title. */
  cells: ReactNode[];
  selected?: boolean;
  onPress: () => void;
}

export function TableRow({
  shares,
  subject,
  title,
  cells,
  selected,
  leading,
  trailing,
  onPress,
}: RowProps) {
  const styles = useStyles();
  return (
    <View
      id={`row-${subject.id}`}
      testID="desk-row"
      style={[styles.row, selected && styles.selected]}
    >
      {leading}
      <Touchable onPress={onPress} style={styles.cells}>
        <View style={[styles.cell, { flex: shares[0] }]}>
          <Cover subject={subject} iconSize={16} style={styles.picture} />
          <Text variant="label" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
        </View>
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, { flex: shares[index + 1] }]}>
            {typeof cell === 'string' ? (
              <Text variant="small" color="softInk" numberOfLines={2} style={styles.text}>
                {cell}
              </Text>
            ) : (
              cell
            )}
          </View>
        ))}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: {
    minHeight: 46,
    // A click with Shift selects rows, not their text.
    userSelect: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.surface,
  },
  head: {
    minHeight: 52,
    marginHorizontal: space.gutter,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
  },
  selected: { backgroundColor: colors.accentTint },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
  },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
  picture: { width: 32, height: 32, marginRight: space.xs, borderRadius: space.sm },
}));
