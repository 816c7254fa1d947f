import { createContext } from 'react';

/** Sets the app's greatest width. Null gives it back its column. */
export const SetFrameWidth = createContext<(width: number | null) => void>(() => undefined);
