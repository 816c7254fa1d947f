import { useEffect, useRef } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };
const controlsOf = (row: Element | null): HTMLElement[] => [
  ...(row?.querySelectorAll<HTMLElement>('[tabindex="0"]') ?? []),
];

/** The arrow keys move between a table's rows. Gives a way to ask whether Shift is held. */
export function useRowKeys(ids: readonly string[], onEscape?: () => void): () => boolean {
  const isShiftHeld = useRef(false);

  useEffect(() => {
    const noteShift = ({ shiftKey }: KeyboardEvent | PointerEvent): void =>
      void (isShiftHeld.current = shiftKey);
    function onKey(event: KeyboardEvent): void {
      noteShift(event);
      const focused = document.activeElement as HTMLElement | null;
      const row = focused?.closest('[id^="row-"]');
      if (!focused || !row) return;
      if (event.key === 'Escape') onEscape?.();
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      const next = ids[ids.findIndex((id) => row.id === `row-${id}`) + step];
      const controls = controlsOf(document.getElementById(`row-${next}`));
      (controls[controlsOf(row).indexOf(focused)] ?? controls.at(-1))?.focus();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('pointerdown', noteShift, options);
    return () => listening.abort();
  }, [ids, onEscape]);

  return () => isShiftHeld.current;
}
