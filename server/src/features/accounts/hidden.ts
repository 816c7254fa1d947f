import type { Viewer } from '../../platform/context';
import type { PersonRow } from './tables';

declare module '../../platform/context' {
  interface Viewer {
    /** Those that they made and those against them, if there are any. */
    blocks?: { blockerId: string; blockedId: string }[] | null;
  }
}

/** Whether one of the two has blocked the other. */
export const isHiddenFrom = ({ id, blocks }: Viewer, personId: string | null): boolean =>
  personId !== id &&
  Boolean(
    blocks?.some(({ blockerId, blockedId }) => blockerId === personId || blockedId === personId),
  );

/** Whether the viewer may read this person's name. */
export const isShownTo = (viewer: Viewer, { id, suspendedAt }: PersonRow): boolean =>
  !suspendedAt && !isHiddenFrom(viewer, id);
