/** Replaces the page that the server drew once the screen is ready. Phones never show such a page. */
export function useTakeOver(_isReady: boolean): void {}
