// Browsers bring all of Intl themselves.
export {};
