import type { ReactElement, Ref } from 'react';
import type { Row } from './rows';

/** Within this share of its height from the end, the list moves along with new messages. */
export const NEAR_END = 0.25;

export interface EndAnchor {
  scrollToEnd(): void;
}

export interface EndAnchoredListProps {
  ref: Ref<EndAnchor>;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** Stands above the oldest row. */
  header?: ReactElement;
  onStartReached?: () => void;
  onScroll: (isAwayFromEnd: boolean) => void;
}
