import type { Viewer } from '../../platform/context';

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
