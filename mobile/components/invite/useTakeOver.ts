/** Replaces the server's page for a link once the screen is ready. Phones never show that page. */
export function useTakeOver(_isReady: boolean): void {}
