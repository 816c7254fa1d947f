import type { Resource } from 'i18next';

/** The browser fetches only the language that it shows. */
export const bundledTexts: Resource = {};
