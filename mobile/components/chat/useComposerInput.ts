import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** What the platform's text input needs to serve a chat. A phone's grows by itself. */
export const useComposerInput = (
  _input: RefObject<TextInput | null>,
  _draft: string,
  _send: () => void,
): TextInputProps => ({});
