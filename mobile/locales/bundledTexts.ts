import type { Resource } from 'i18next';
import { de } from './de';
import { en } from './en';

export const bundledTexts: Resource = { de: { translation: de }, en: { translation: en } };
