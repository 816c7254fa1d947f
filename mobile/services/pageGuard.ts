/** Has the browser's Back call `onBack`, which may `leave` after all. Gives the way to end that. */
export type HoldBack = (onBack: (leave: () => void) => void) => () => void;

/** On a phone every way out of a screen goes through the navigator. */
export const holdBack: HoldBack = () => () => undefined;

/** Makes the browser ask before it reloads or closes the page. Gives the way to end that. */
export const holdUnload = (): (() => void) => () => undefined;
