import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { NEAR_END, type EndAnchoredListProps } from './endAnchor';
import type { Row } from './rows';

const ANCHORED_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  // Halfway through an animation the list is not at its end, and would stop following.
  animateAutoScrollToBottom: false,
};

export function EndAnchoredList({
  ref,
  rows,
  renderRow,
  header,
  onStartReached,
  onScroll,
}: EndAnchoredListProps) {
  const list = useRef<FlashListRef<Row>>(null);
  useImperativeHandle(ref, () => ({
    scrollToEnd: () => void list.current?.scrollToEnd({ animated: false }),
  }));

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={({ key }) => key}
      getItemType={({ status }) => (status ? 'mine' : 'theirs')}
      maintainVisibleContentPosition={ANCHORED_AT_END}
      ListHeaderComponent={header}
      onStartReached={onStartReached}
      onStartReachedThreshold={1}
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement: view } }) =>
        onScroll(contentSize.height - contentOffset.y > view.height * (1 + NEAR_END))
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
