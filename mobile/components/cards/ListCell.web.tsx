import { useLayoutEffect, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import './ListCell.css';

interface Props extends ViewProps {
  ref: RefObject<View | null>;
  index: number;
}

const unsorted = new Set<Element>();

const indexOf = (row: Element): number => Number(row.getAttribute('data-list-index'));
const precedes = (row: Element, other: Element): boolean =>
  Boolean(row.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);

/** A row that moves loses the focus, so the others gather around the one that has it. */
function sortRows(list: Element): void {
  const rows = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const fixed =
    rows.find((row) => row.contains(document.activeElement)) ?? rows[Math.floor(rows.length / 2)];
  if (!fixed) return;

  let [first, last] = [fixed, fixed];
  for (const row of rows.slice(0, rows.indexOf(fixed)).reverse()) {
    if (!precedes(row, first)) first.before(row);
    first = row;
  }
  for (const row of rows.slice(rows.indexOf(fixed) + 1)) {
    if (!precedes(last, row)) last.after(row);
    last = row;
  }
}

function placeRow(row: unknown, index: number): void {
  if (!(row instanceof Element) || !row.parentElement) return;
  const list = row.parentElement;
  row.setAttribute('data-list-index', String(index));
  unsorted.add(list);
  // Once for all the rows of a render.
  queueMicrotask(() => {
    if (unsorted.delete(list)) sortRows(list);
  });
}

/** Keyboards and screen readers follow the page's order, so a reused row moves to its new place. */
export function ListCell({ ref, index, ...cell }: Props) {
  useLayoutEffect(() => placeRow(ref.current, index));
  return <View {...cell} ref={ref} />;
}
