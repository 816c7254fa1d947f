import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export type SideScrollerProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A row that scrolls sideways. */
export function SideScroller(props: SideScrollerProps) {
  return <ScrollView horizontal showsHorizontalScrollIndicator={false} {...props} />;
}
