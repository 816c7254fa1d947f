/** Makes the browser ask before it leaves the page. Gives the way to lift that again. */
export type GuardPage = (mayLeave: () => Promise<boolean>) => () => void;

/** On a phone every way out of a screen goes through the navigator. */
export const guardPage: GuardPage = () => () => undefined;
