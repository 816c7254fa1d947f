/** Discover shows what has not ended and starts within so many days. */
export const WINDOW_DAYS = 60;
