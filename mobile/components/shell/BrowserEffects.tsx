/** A phone's system tints its bars, and its store brings new releases. */
export const BrowserEffects = (): null => null;
