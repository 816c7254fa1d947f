import { Fragment, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { NEAR_END, type EndAnchoredListProps } from './endAnchor';

/** WebKit lacks scroll anchoring, so there a new message would push away what is being read. */
const holdsStillByItself = CSS.supports('overflow-anchor', 'auto');

const boxOf = (row: Element): DOMRect => row.getBoundingClientRect();

/**
 * A recycling list shuffles its elements, and screen readers and the Tab key follow the page's
 * order. So this one holds all loaded rows, in a reversed column, whose offset 0 is its end.
 */
export function EndAnchoredList({
  ref,
  rows,
  renderRow,
  header,
  onStartReached,
  onScroll,
}: EndAnchoredListProps) {
  const scroller = useRef<ScrollView>(null);
  const isAway = useRef(false);
  const lastRow = useRef<{ row: Element; height: number }>(null);
  const scrollToEnd = (): void => scroller.current?.scrollTo({ y: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  const newest = rows.at(-1)?.key;
  useLayoutEffect(() => {
    const list = scroller.current?.getScrollableNode() as Element | undefined;
    const before = lastRow.current;
    const last = list?.firstElementChild?.lastElementChild ?? null;
    lastRow.current = last && { row: last, height: boxOf(last).height };
    if (!isAway.current) scrollToEnd();
    else if (!holdsStillByItself && last && before?.row.isConnected)
      list?.scrollBy(0, boxOf(before.row).top + before.height - boxOf(last).bottom);
  }, [newest]);

  function track({ contentSize, contentOffset, layoutMeasurement: view }: NativeScrollEvent): void {
    const toEnd = -contentOffset.y;
    const toStart = contentSize.height - view.height - toEnd;
    isAway.current = toEnd > view.height * NEAR_END;
    onScroll(isAway.current);
    if (toStart < view.height) onStartReached?.();
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      onScroll={({ nativeEvent }) => track(nativeEvent)}
      scrollEventThrottle={16}
      style={styles.reversed}
    >
      {header}
      {rows.map((row) => (
        <Fragment key={row.key}>{renderRow(row)}</Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ reversed: { flexDirection: 'column-reverse' } });
