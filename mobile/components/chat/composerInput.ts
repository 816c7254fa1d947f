import type { TextInputProps } from 'react-native';

/** What the platform's text input needs to serve a chat. A phone's grows by itself. */
export const composerInput = (_send: () => void): TextInputProps => ({});
