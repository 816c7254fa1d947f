/** Replaces the page that the server drew once the screen is ready. Phones never show such a page. */
export function useTakeOver(_isReady: boolean): void {}

/** Whether that page shows its note about "Open in app", which the screen must then go on showing. */
export const hasAskedForApp = (): boolean => false;
