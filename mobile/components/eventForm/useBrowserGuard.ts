export type BrowserGuard = (hasChanges: boolean, mayLeave: () => Promise<boolean>) => void;

/** On a phone every way out of a screen goes through the navigator. */
export const useBrowserGuard: BrowserGuard = () => undefined;
