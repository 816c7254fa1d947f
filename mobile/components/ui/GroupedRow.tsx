import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives a row of a virtualised list its part of a `RowGroup`'s card. */
export function GroupedRow({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  row: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.row, borderTopRightRadius: radius.row },
  last: { borderBottomLeftRadius: radius.row, borderBottomRightRadius: radius.row },
}));
