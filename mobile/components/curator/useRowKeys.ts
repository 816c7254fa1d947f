/** A phone has no keyboard. Gives a way to ask whether Shift is held. */
export const useRowKeys: (ids: readonly string[], onEscape?: () => void) => () => boolean =
  () => () =>
    false;
