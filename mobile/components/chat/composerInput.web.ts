import type { KeyboardEvent } from 'react';
import type { TextStyle } from 'react-native';
import type { composerInput as onPhones } from './composerInput';

export const composerInput: typeof onPhones = (send) => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  // At a desk, Enter sends and Shift+Enter breaks the line. A touch keyboard has no such pair.
  onKeyPress(event) {
    const { key, shiftKey, nativeEvent } = event as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || nativeEvent.isComposing) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    send();
  },
});
