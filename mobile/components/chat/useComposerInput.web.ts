import { useLayoutEffect, type KeyboardEvent } from 'react';
import type { useComposerInput as onPhones } from './useComposerInput';

/** Not every browser has `field-sizing`. */
function fitToText(area: unknown): void {
  if (!(area instanceof HTMLTextAreaElement)) return;
  // A scrollbar would narrow the lines while they are measured.
  Object.assign(area.style, { height: 'auto', overflowY: 'hidden' });
  Object.assign(area.style, { height: `${area.scrollHeight}px`, overflowY: '' });
}

export const useComposerInput: typeof onPhones = (input, draft, send) => {
  useLayoutEffect(() => fitToText(input.current), [input, draft]);

  return {
    numberOfLines: 1,
    onLayout: () => fitToText(input.current),
    // At a desk, Enter sends and Shift+Enter breaks the line. A touch keyboard has no such pair.
    onKeyPress(event) {
      const { key, shiftKey, nativeEvent } = event as unknown as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || nativeEvent.isComposing) return;
      if (matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
};
