import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';
import { SideScroller } from './SideScroller';

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'style'> {
  children: ReactNode;
  /** Breaks into lines instead of scrolling. */
  wrap?: boolean;
}

/** Sits inside the gutters like any content, and scrolls out to the screen's edges. */
export function ChipRow({ wrap, style, ...rest }: Props) {
  if (wrap) return <View {...rest} style={[styles.wrap, style]} />;
  return (
    <SideScroller
      {...rest}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
